import { screen } from '@testing-library/react-native';
import { createKioskKeyPins } from '../../src/infrastructure/calls/kioskKeyPins';
import { buildSignedCall } from '../factories/calls';
import {
  renderConnectedPhone,
  renderRingingPhone,
  type TestPhone,
} from '../support/calls';
import { type AppOptions, renderApp } from '../support/renderApp';

const WARNING = "This kiosk's security key changed";

const WITH_PREVIOUS_KEY: AppOptions = {
  arrange: ({ platform }) =>
    createKioskKeyPins(platform.secureStorage).pinKey(
      'entry-point-1',
      'previous-key',
    ),
};

function isKeyTrusted({ platform, call }: TestPhone, identityKey: string) {
  return createKioskKeyPins(platform.secureStorage).verifyKey(
    call.entryPointId,
    identityKey,
  );
}

test('the first key of an entry point is pinned without a warning', async () => {
  const phone = await renderRingingPhone();

  expect(screen.queryByText(WARNING)).toBeNull();
  expect(await isKeyTrusted(phone, 'another-key')).toBe(false);
});

test('a changed key is reported, and stays unpinned while the phone rings', async () => {
  const phone = await renderRingingPhone(WITH_PREVIOUS_KEY);

  expect(screen.getByText(WARNING)).toBeVisible();
  expect(await isKeyTrusted(phone, phone.call.kioskKey.identityKey)).toBe(
    false,
  );
});

test('Answer pins a changed key', async () => {
  const phone = await renderConnectedPhone(WITH_PREVIOUS_KEY);

  expect(await isKeyTrusted(phone, phone.call.kioskKey.identityKey)).toBe(true);
});

test('an Answer on the system screen leaves a changed key unpinned', async () => {
  const phone = await renderRingingPhone(WITH_PREVIOUS_KEY);
  phone.platform.appLifecycle.setForeground(false);

  phone.platform.callAlert.emitAction({ type: 'answer', callId: phone.callId });

  await screen.findByRole('button', { name: 'Unlock' });
  expect(await isKeyTrusted(phone, 'previous-key')).toBe(true);
});

test('sign-out removes the pinned keys', async () => {
  const phone = await renderRingingPhone();

  await phone.container.session.endSession();

  expect(await isKeyTrusted(phone, 'another-key')).toBe(true);
});

test('a key signed for another call ends the call before any signal is sent', async () => {
  const { server } = await renderApp();
  const { kioskKey } = (await buildSignedCall()).call;
  const call = { ...(await buildSignedCall()).call, kioskKey };

  server.emit('call:ring', { call });

  expect(await screen.findByText('Call ended for your security')).toBeVisible();
  expect(server.getEvents('call:signal')).toEqual([]);
});
