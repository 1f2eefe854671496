import { webcrypto } from 'node:crypto';
import { deriveResidentSignallingKey } from '../../src/infrastructure/calls/callKeys';
import { createCryptography } from '../../src/infrastructure/calls/cryptography';
import { createSignallingChannel } from '../../src/infrastructure/calls/signallingChannel';
import { buildSignedCall } from '../factories/calls';

const OFFER = { type: 'offer', negotiationId: 1, sdp: 'v=0' } as const;

async function createChannels() {
  const { call, keyExchange } = await buildSignedCall();
  const deriveKey = () =>
    deriveResidentSignallingKey(
      createCryptography(webcrypto),
      call.callId,
      call.kioskKey,
    );
  const residentKey = deriveKey();
  const kioskKey = keyExchange.deriveSignallingKey(
    (await residentKey).publicKey,
  );
  return {
    kiosk: createSignallingChannel('kiosk', kioskKey),
    resident: createSignallingChannel('resident', residentKey),
    roommate: createSignallingChannel('resident', deriveKey()),
  };
}

test('signals are readable by the peer in any order', async () => {
  const { kiosk, resident } = await createChannels();
  const firstSignal = await resident.encryptMessage(OFFER);
  const secondSignal = await resident.encryptMessage(OFFER);

  expect(await kiosk.decryptSignal(secondSignal)).toEqual(OFFER);
  expect(await kiosk.decryptSignal(firstSignal)).toEqual(OFFER);
});

test('a replayed signal is ignored', async () => {
  const { kiosk, resident } = await createChannels();
  const signal = await resident.encryptMessage(OFFER);
  await kiosk.decryptSignal(signal);

  expect(await kiosk.decryptSignal(signal)).toBeNull();
});

test('a renumbered signal is rejected', async () => {
  const { kiosk, resident } = await createChannels();
  const signal = await resident.encryptMessage(OFFER);

  await expect(
    kiosk.decryptSignal({ ...signal, sequence: 7 }),
  ).rejects.toBeDefined();
});

test('a signal reflected to its sender is rejected', async () => {
  const { resident } = await createChannels();
  const signal = await resident.encryptMessage(OFFER);

  await expect(resident.decryptSignal(signal)).rejects.toBeDefined();
});

test('another device of the same call cannot read a signal', async () => {
  const { kiosk, roommate } = await createChannels();
  const signal = await kiosk.encryptMessage(OFFER);

  await expect(roommate.decryptSignal(signal)).rejects.toBeDefined();
});
