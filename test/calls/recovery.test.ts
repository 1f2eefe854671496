import { screen, waitFor } from '@testing-library/react-native';
import { StubbedError } from '../fakes/httpServer';
import {
  CURRENT_CALLS_ROUTE,
  renderConnectedPhone,
  renderRingingPhone,
  stubCall,
} from '../support/calls';
import { goOffline, goOnline } from '../support/connection';
import { pressButton } from '../support/interactions';
import { startApp, type TestApp } from '../support/renderApp';

const ANSWER_REPLY = { remainingMs: 300_000 };

const RESYNC_TRIGGERS: Record<string, (app: TestApp) => unknown> = {
  'the app is opened': ({ platform }) =>
    platform.appLifecycle.setForeground(true),
  'the socket reconnects': ({ server }) => server.disconnectSockets(),
};

/** Resolves after the requests at sign-in and on connect, so that only a later one finds a call. */
async function startIdleApp() {
  const app = await startApp();
  await waitFor(() =>
    expect(app.server.getRequests(CURRENT_CALLS_ROUTE)).toHaveLength(2),
  );
  return app;
}

test.each(Object.entries(RESYNC_TRIGGERS))(
  'a call whose event was lost rings when %s',
  async (_name, triggerResync) => {
    const app = await startIdleApp();
    await stubCall(app.server);

    triggerResync(app);

    await waitFor(() =>
      expect(app.platform.callAlert.startRinging).toHaveBeenCalled(),
    );
  },
);

test.each(['call:taken', 'call:ended'] as const)(
  'a list of calls that %s has overtaken does not ring',
  async eventName => {
    const { container, platform, server } = await startIdleApp();
    const call = await stubCall(server);
    const { callId } = call;
    server.stub(CURRENT_CALLS_ROUTE, async () => {
      server.emit(eventName, { callId, reason: 'hung_up' });
      await container.socket.syncClock();
      return [call];
    });

    await Promise.all(
      platform.pushGateway.deliverMessage({ type: 'call', callId }),
    );

    expect(platform.callAlert.startRinging).not.toHaveBeenCalled();
  },
);

test('an Answer while the socket is down connects when it returns', async () => {
  const phone = await renderRingingPhone();
  goOffline(phone);

  await pressButton('Answer');
  await goOnline(phone);

  expect(await screen.findByRole('button', { name: 'Unlock' })).toBeVisible();
});

test('an Answer fails when the socket stays down for 10 s', async () => {
  const phone = await renderRingingPhone();
  goOffline(phone);
  await pressButton('Answer');
  await screen.findByRole('button', { name: 'Answer', busy: true });

  phone.platform.backgroundTimer.advanceTime(10_000);

  expect(await screen.findByText("We couldn't connect the call")).toBeVisible();
});

test('an Answer that was granted despite its error connects at the next poll', async () => {
  const { call, platform, server } = await renderRingingPhone();
  server.stubEvent('call:answer', () =>
    Promise.reject(new StubbedError(503, 'service_unavailable')),
  );
  await pressButton('Answer');
  await screen.findByText("We couldn't connect the call");
  server.stubEvent('call:answer', ANSWER_REPLY);
  server.stub(CURRENT_CALLS_ROUTE, [{ ...call, status: 'answered_here' }]);

  platform.backgroundTimer.advanceTime(5000);

  expect(await screen.findByRole('button', { name: 'Unlock' })).toBeVisible();
});

test('a Decline while the socket is down is sent when it returns', async () => {
  const phone = await renderRingingPhone();
  goOffline(phone);

  await pressButton('Decline');
  await goOnline(phone);

  await waitFor(() =>
    expect(phone.server.getEvents('call:decline')).toEqual([
      { callId: phone.callId },
    ]),
  );
});

test('an End while the socket is down is sent when it returns', async () => {
  const phone = await renderConnectedPhone();
  goOffline(phone);

  await pressButton('End');
  await goOnline(phone);

  await waitFor(() =>
    expect(phone.server.getEvents('call:end')).toEqual([
      { callId: phone.callId, reason: 'hung_up' },
    ]),
  );
});

test('an Unlock while the socket is down is never sent', async () => {
  const phone = await renderConnectedPhone();
  goOffline(phone);

  await pressButton('Unlock');
  await screen.findByText('No connection. The door stayed locked.');
  await goOnline(phone);

  await phone.container.socket.syncClock();
  expect(phone.server.getEvents('call:unlock')).toEqual([]);
});

test('a call that an ICE restart recovers outlasts the 15 s timeout', async () => {
  const { connection, platform } = await renderConnectedPhone();
  const handleStateChange = jest.spyOn(connection.handlers, 'onStateChange');
  connection.handlers.onStateChange('disconnected');
  await waitFor(() =>
    expect(handleStateChange).toHaveBeenLastCalledWith('connected'),
  );

  platform.backgroundTimer.advanceTime(15_000);

  expect(platform.callAlert.reportEnded).not.toHaveBeenCalled();
});
