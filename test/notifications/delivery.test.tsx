import {
  act,
  render,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import {
  BUILDING_ID,
  buildBuildingAccess,
  buildProfile,
} from '../factories/account';
import { buildAnomaly } from '../factories/alerts';
import {
  buildNotificationEvent,
  buildRegisteredDevice,
} from '../factories/devices';
import { renderApp, startApp, type TestApp } from '../support/renderApp';

const MISSED_CALL = buildNotificationEvent({
  category: 'missedCalls',
  title: 'Missed call',
});

function waitForShownTitles({ platform }: TestApp, expectedTitles: string[]) {
  return waitFor(() =>
    expect(
      platform.notifications.showNotification.mock.calls.map(
        ([{ title }]) => title,
      ),
    ).toEqual(expectedTitles),
  );
}

function waitForRegistration({ server }: TestApp, expectedBody: object) {
  return waitFor(() =>
    expect(server.getRequests('PUT /me/device').at(-1)?.body).toMatchObject(
      expectedBody,
    ),
  );
}

describe('registration', () => {
  test('sends the tokens that the gateway issued', async () => {
    const tokens = { token: 'system-token', voipToken: null };

    const app = await startApp({
      arrange: ({ platform }) =>
        platform.pushGateway.register.mockResolvedValue(tokens),
    });

    await waitForRegistration(app, { tokens });
  });

  test('proceeds without tokens when the gateway fails', async () => {
    const app = await startApp({
      arrange: ({ platform }) =>
        platform.pushGateway.register.mockRejectedValue(new Error()),
    });

    await waitForRegistration(app, { tokens: null });
  });

  test('reports a new time zone on return to the foreground', async () => {
    const app = await startApp();
    await waitFor(() => expect(app.container.queryClient.isFetching()).toBe(0));
    app.platform.device.getTimeZone = () => 'Europe/Paris';

    app.platform.appLifecycle.setForeground(true);

    await waitForRegistration(app, { timeZone: 'Europe/Paris' });
  });

  test('disables ringing when calls are switched off', async () => {
    const { container } = await startApp({
      arrange: ({ server }) =>
        server.stub('PUT /me/device', buildRegisteredDevice({ calls: false })),
    });

    await waitFor(() =>
      expect(container.notifications.isRingingEnabled()).toBe(false),
    );
  });
});

describe('a notification from the socket', () => {
  test('is shown while the app is in the background', async () => {
    const app = await startApp();
    app.platform.appLifecycle.setForeground(false);

    app.server.emit('notification:show', buildNotificationEvent());

    await waitForShownTitles(app, ['Someone has arrived']);
  });

  test('is not repeated when a push also shows it', async () => {
    const app = await startApp();
    app.platform.appLifecycle.setForeground(false);

    app.server.emit('notification:show', {
      ...buildNotificationEvent(),
      isPushed: true,
    });
    app.server.emit('notification:show', MISSED_CALL);

    await waitForShownTitles(app, ['Missed call']);
  });

  test('leaves an arrival in the foreground to the in-app banner', async () => {
    const app = await startApp();

    app.server.emit('notification:show', buildNotificationEvent());
    app.server.emit('notification:show', MISSED_CALL);

    await waitForShownTitles(app, ['Missed call']);
  });
});

describe('a pressed notification', () => {
  test('opens its alert in its building from a cold start', async () => {
    const otherBuilding = buildBuildingAccess({ id: 'building-2' });
    const alert = buildAnomaly({ buildingId: otherBuilding.id });
    const { App, container } = await startApp({
      me: buildProfile({ buildings: [buildBuildingAccess(), otherBuilding] }),
      async arrange({ server, platform }) {
        const settings = { state: { selectedBuildingId: BUILDING_ID } };
        await platform.cacheStorage.setItem(
          'settings',
          JSON.stringify(settings),
        );
        server.stub(`GET /buildings/building-2/alerts/${alert.id}`, alert);
        platform.notifications.onPress = handler => {
          handler({ buildingId: otherBuilding.id, alertId: alert.id });
          return () => {};
        };
      },
    });

    render(<App />);

    expect(await screen.findByText('Door forced open')).toBeOnTheScreen();
    expect(container.settingsStore.getState().selectedBuildingId).toBe(
      otherBuilding.id,
    );
  });

  test('opens the alert list when it is a summary', async () => {
    const { platform } = await renderApp();

    act(() => {
      platform.notifications.emitPress({
        buildingId: BUILDING_ID,
        alertId: null,
      });
    });

    expect(
      await screen.findByRole('heading', { name: 'Alerts' }),
    ).toBeOnTheScreen();
  });
});

test('an alert whose push never arrived is listed at the next launch', async () => {
  await renderApp({
    arrange: ({ server }) =>
      server.stub('GET /buildings/:id/alerts', {
        items: [buildAnomaly()],
        nextCursor: null,
      }),
  });

  await userEvent.press(await screen.findByRole('tab', { name: /Alerts/ }));

  expect(await screen.findByText('Door forced open')).toBeOnTheScreen();
});

test('a restored session starts the background connection with no screen', async () => {
  const { platform } = await startApp();

  expect(platform.backgroundConnection.startConnection).toHaveBeenCalled();
});

test('a dropped socket wakes the background connection', async () => {
  const { platform, server } = await startApp();
  platform.backgroundConnection.startConnection.mockClear();

  server.disconnectSockets();

  await waitFor(() =>
    expect(platform.backgroundConnection.startConnection).toHaveBeenCalled(),
  );
});

test('a push checks that the socket still reaches the server', async () => {
  const { platform, server } = await startApp();
  const previousCount = server.getEvents('clock:sync').length;

  await Promise.all(
    platform.pushGateway.deliverMessage({ type: 'call', callId: 'call-1' }),
  );

  expect(server.getEvents('clock:sync')).toHaveLength(previousCount + 1);
});

test('sign-out leaves no connection, push registration or notification', async () => {
  const { container, platform } = await startApp();

  await container.account.signOut();

  expect(platform.backgroundConnection.stopConnection).toHaveBeenCalled();
  expect(platform.pushGateway.unregister).toHaveBeenCalled();
  expect(platform.notifications.clearNotifications).toHaveBeenCalled();
});
