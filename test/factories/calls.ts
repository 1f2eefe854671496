import { webcrypto } from 'node:crypto';
import type { KioskCall, ResidentCall } from '../../src/domain/api';
import { createKioskKeyExchange } from '../../src/infrastructure/calls/callKeys';
import { createCryptography } from '../../src/infrastructure/calls/cryptography';

export const MEDIA_SETTINGS = { iceServers: [], peerLossTimeoutMs: 15_000 };

const cryptography = createCryptography(webcrypto);

/** Builds a ringing call, signed by a new identity key. */
export async function buildSignedCall(overrides?: Partial<ResidentCall>) {
  const identity = await cryptography.generateSigningKeyPair();
  const keyExchange = await createKioskKeyExchange(cryptography, identity);
  const { callId, publicKey, signature } = keyExchange;
  const call: ResidentCall = {
    callId,
    status: 'ringing',
    buildingId: 'building-1',
    buildingName: 'The Alder',
    entryPointId: 'entry-point-1',
    kioskName: 'Lobby kiosk',
    kioskKey: { identityKey: identity.publicKey, publicKey, signature },
    mediaSettings: MEDIA_SETTINGS,
    remainingMs: 60_000,
    ...overrides,
  };
  return { call, keyExchange };
}

export function buildKioskCall(
  callId: string,
  overrides?: Partial<KioskCall>,
): KioskCall {
  return {
    callId,
    answeringPeerId: null,
    residentName: null,
    mediaSettings: MEDIA_SETTINGS,
    remainingMs: 60_000,
    ...overrides,
  };
}
