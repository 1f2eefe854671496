import { screen, waitFor } from '@testing-library/react-native';
import { createApp } from '../../App';
import { buildSignedCall } from '../factories/calls';
import { createFakePlatform } from '../fakes/platform';
import {
  CURRENT_CALLS_ROUTE,
  renderConnectedPhone,
  renderRingingPhone,
  stubCall,
} from '../support/calls';
import { registerCleanup } from '../support/cleanup';
import { pressButton } from '../support/interactions';
import { renderApp, startApp } from '../support/renderApp';

test('a ringing phone captures nothing of the resident', async () => {
  const { platform } = await renderRingingPhone();

  expect(screen.getByText("Live · they can't see or hear you")).toBeVisible();
  expect(platform.callMedia.openMicrophone).not.toHaveBeenCalled();
  expect(platform.callMedia.openCamera).not.toHaveBeenCalled();
});

test('a push rings the phone when the socket event was missed', async () => {
  const { server, platform } = await startApp();
  const { callId } = await stubCall(server);

  platform.pushGateway.deliverMessage({ type: 'call', callId });

  await waitFor(() =>
    expect(platform.callAlert.startRinging).toHaveBeenCalledWith(
      expect.objectContaining({ callId, title: 'Lobby kiosk' }),
    ),
  );
});

test('push and socket together ring once', async () => {
  const { platform, callId } = await renderRingingPhone();

  await Promise.all(
    platform.pushGateway.deliverMessage({ type: 'call', callId }),
  );

  expect(platform.callAlert.startRinging).toHaveBeenCalledTimes(1);
});

test('a push after the call was taken does not leave the phone ringing', async () => {
  const { server, platform } = await startApp();
  const { call } = await buildSignedCall({ status: 'answered_elsewhere' });
  server.stub(CURRENT_CALLS_ROUTE, [call]);

  await Promise.all(
    platform.pushGateway.deliverMessage({ type: 'call', callId: call.callId }),
  );

  expect(platform.callAlert.reportEnded).toHaveBeenCalledWith(call.callId);
  expect(platform.callAlert.startRinging).not.toHaveBeenCalled();
});

test('a late push does not end the call that this phone answered', async () => {
  const { server, platform, call, callId } = await renderConnectedPhone();
  server.stub(CURRENT_CALLS_ROUTE, [{ ...call, status: 'answered_here' }]);

  await Promise.all(
    platform.pushGateway.deliverMessage({ type: 'call', callId }),
  );

  expect(platform.callAlert.reportEnded).not.toHaveBeenCalled();
});

test('Answer on a notification connects from a cold start', async () => {
  const { server, container, platform: previousPlatform } = await startApp();
  container.stopApp();
  const { callId } = await stubCall(server);
  const platform = {
    ...createFakePlatform(server.url),
    secureStorage: previousPlatform.secureStorage,
  };
  platform.appLifecycle.setForeground(false);

  registerCleanup(createApp(platform).container.stopApp);
  platform.callAlert.emitAction({ type: 'answer', callId });

  await waitFor(() =>
    expect(platform.callMedia.connections).toMatchObject([
      {
        remoteDescription: { type: 'answer' },
        sentTracks: { audio: { enabled: true } },
      },
    ]),
  );
});

test('a phone in the background starts its preview only once it is opened', async () => {
  const { server, platform } = await startApp();
  platform.appLifecycle.setForeground(false);
  server.emit('call:ring', { call: await stubCall(server) });
  await waitFor(() =>
    expect(platform.callAlert.startRinging).toHaveBeenCalled(),
  );
  expect(platform.callMedia.connections).toHaveLength(0);

  platform.appLifecycle.setForeground(true);

  expect(platform.callMedia.connections).toHaveLength(1);
});

test('the ring stops at its deadline without the server', async () => {
  const { server, platform, callId } = await renderRingingPhone();
  server.setReachable(false);

  platform.backgroundTimer.advanceTime(60_000);

  expect(platform.callAlert.reportEnded).toHaveBeenCalledWith(callId);
  expect(await screen.findByText('Missed call')).toBeVisible();
});

test('a call that another phone takes stops ringing', async () => {
  const { server, platform, callId } = await renderRingingPhone();

  server.emit('call:taken', { callId });

  expect(await screen.findByText('Answered on another phone')).toBeVisible();
  expect(platform.callAlert.reportEnded).toHaveBeenCalledWith(callId);
});

test('the ring stops even when the call:taken event is lost', async () => {
  const { server, platform, call } = await renderRingingPhone();
  server.stub(CURRENT_CALLS_ROUTE, [{ ...call, status: 'answered_elsewhere' }]);

  platform.backgroundTimer.advanceTime(5000);

  expect(await screen.findByText('Answered on another phone')).toBeVisible();
});

test('Decline tells the server and closes the call screen', async () => {
  const { server, callId } = await renderRingingPhone();

  await pressButton('Decline');

  await waitFor(() => {
    expect(server.getEvents('call:decline')).toEqual([{ callId }]);
    expect(screen.queryAllByText('Lobby kiosk').length).toBe(0);
  });
});

test('a second call rings once the first has ended', async () => {
  const { server, callId } = await renderConnectedPhone();
  const { call: secondCall } = await buildSignedCall({
    kioskName: 'Garage kiosk',
  });
  server.stubEvent('call:signal', {});
  server.stub(CURRENT_CALLS_ROUTE, [secondCall]);
  server.emit('call:ring', { call: secondCall });

  server.emit('call:ended', { callId, reason: 'hung_up' });

  expect(
    await screen.findByRole('heading', { name: 'Garage kiosk' }),
  ).toBeVisible();
});

test('a call that was connected before the app restarted is ended', async () => {
  const { call } = await buildSignedCall({ status: 'answered_here' });

  const app = await renderApp({
    arrange: ({ server }) => server.stub(CURRENT_CALLS_ROUTE, [call]),
  });

  await waitFor(() =>
    expect(app.server.getEvents('call:end')).toContainEqual({
      callId: call.callId,
      reason: 'connection_lost',
    }),
  );
});
