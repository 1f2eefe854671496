import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { StubbedError } from '../fakes/httpServer';
import { renderConnectedPhone, renderRingingPhone } from '../support/calls';
import { pressButton } from '../support/interactions';
import type { AppOptions } from '../support/renderApp';

const WITHOUT_MICROPHONE: AppOptions = {
  arrange: ({ platform }) => platform.callMedia.deniedKinds.add('audio'),
};

test('Answer opens the microphone but sends nothing until the server grants the call', async () => {
  const { server, platform, connection } = await renderRingingPhone();
  server.stubEvent('call:answer', () => new Promise(() => {}));

  await pressButton('Answer');

  await waitFor(() => expect(server.getEvents('call:answer')).toHaveLength(1));
  expect(platform.callMedia.getOpenKinds()).toEqual(['audio']);
  expect(connection.sentTracks.audio).toBeNull();
});

test.each([
  ['call_taken', 'Answered on another phone'],
  ['call_ended', 'Missed call'],
  ['service_unavailable', "We couldn't connect the call"],
])(
  'an answer refused with %s releases the microphone',
  async (code, expectedText) => {
    const { server, platform } = await renderRingingPhone();
    server.stubEvent('call:answer', () =>
      Promise.reject(new StubbedError(409, code)),
    );

    await pressButton('Answer');

    expect(await screen.findByText(expectedText)).toBeVisible();
    expect(platform.callMedia.getOpenKinds()).toEqual([]);
  },
);

test('the camera is off after Answer', async () => {
  const { platform } = await renderConnectedPhone();

  expect(screen.getByRole('switch', { name: 'Camera' })).not.toBeChecked();
  expect(platform.callMedia.openCamera).not.toHaveBeenCalled();
});

test('Mute silences the sent audio', async () => {
  const { connection } = await renderConnectedPhone();

  fireEvent.press(screen.getByRole('switch', { name: 'Mute' }));

  expect(connection.sentTracks.audio).toMatchObject({ enabled: false });
});

test('turning Speaker off changes the audio route', async () => {
  const { platform } = await renderConnectedPhone();

  fireEvent.press(screen.getByRole('switch', { name: 'Speaker' }));

  expect(platform.callAudio.setSpeakerEnabled).toHaveBeenCalledWith(false);
});

test('a denied microphone links to system settings', async () => {
  const { platform } = await renderConnectedPhone(WITHOUT_MICROPHONE);

  await pressButton('Settings');

  expect(platform.permissions.openSettings).toHaveBeenCalledWith('microphone');
});

test('a microphone allowed during the call is sent on return to the app', async () => {
  const { platform, connection } = await renderConnectedPhone(
    WITHOUT_MICROPHONE,
  );
  await screen.findByText("They can't hear you");
  platform.callMedia.deniedKinds.clear();

  platform.appLifecycle.setForeground(true);

  await waitFor(() => expect(connection.sentTracks.audio).not.toBeNull());
});

test('a door that does not respond is reported in the call', async () => {
  const { server } = await renderConnectedPhone();
  server.stubEvent('call:unlock', {
    result: 'failed',
    reason: 'no_acknowledgement',
    openDurationMs: 0,
  });

  await pressButton('Unlock');

  expect(await screen.findByText("Door didn't respond")).toBeVisible();
});

test('a phone that stays locked does not open the door', async () => {
  const { server, platform, container } = await renderConnectedPhone();
  platform.lockScreen.requestDeviceUnlock.mockResolvedValue(false);

  await pressButton('Unlock');

  await waitFor(() =>
    expect(platform.lockScreen.requestDeviceUnlock).toHaveBeenCalled(),
  );
  await container.socket.syncClock();
  expect(server.getEvents('call:unlock')).toEqual([]);
});
