import { act, screen, waitFor } from '@testing-library/react-native';
import { buildManagerProfile } from '../factories/account';
import {
  buildAlert,
  buildAlertSummary,
  buildAnomaly,
} from '../factories/alerts';
import { waitUntilCached } from '../support/connection';
import { restartApp } from '../support/renderApp';
import {
  LIST_ROUTE,
  openAlertList,
  pressByRole,
  renderWithAlerts,
  stubAlerts,
  SUMMARY_ROUTE,
} from './alertSteps';

const READ_MARKER_ROUTE = 'PUT /buildings/:id/alert-read-marker';

describe('the alert list', () => {
  test('says "No alerts" when there are none', async () => {
    await openAlertList([]);

    expect(await screen.findByText('No alerts')).toBeOnTheScreen();
  });

  test('names an arrival after the code that was used', async () => {
    await openAlertList([
      buildAlert({ callState: null, codeLabel: 'Grocery delivery' }),
    ]);

    expect(
      await screen.findByText('Grocery delivery arrived'),
    ).toBeOnTheScreen();
  });

  test('shows a new alert without a refresh', async () => {
    const { server } = await openAlertList([]);
    await screen.findByText('No alerts');
    const alert = buildAnomaly();

    stubAlerts(server, [alert]);
    server.emit('alert:new', { alert });

    expect(await screen.findByText('Door forced open')).toBeOnTheScreen();
  });

  test('rewords a ringing call once it is missed', async () => {
    const alert = buildAlert({ callState: 'ringing' });
    const { server } = await openAlertList([alert]);
    await screen.findByText('Visitor calling');

    stubAlerts(server, [{ ...alert, callState: 'missed' }]);
    server.emit('feed:update', { buildingId: alert.buildingId });

    expect(await screen.findByText('Missed call')).toBeOnTheScreen();
  });

  test.each([
    ['Arrivals', { type: 'arrival' }],
    ['Unusual activity', { type: 'anomaly' }],
    ['To review', { needsReview: 'true' }],
  ])('sends the "%s" filter to the server', async (label, expectedQuery) => {
    const { server } = await openAlertList([], { me: buildManagerProfile() });

    await pressByRole('radio', label);

    await waitFor(() =>
      expect(server.getRequests(LIST_ROUTE).at(-1)?.query).toEqual(
        expectedQuery,
      ),
    );
  });

  test('offers a resident no review filter', async () => {
    await openAlertList([]);
    await screen.findByText('No alerts');

    expect(screen.queryByRole('radio', { name: 'To review' })).toBeNull();
  });

  test('loads the next page at the end of the list', async () => {
    const firstPage = { items: [buildAlert()], nextCursor: 'page-2' };
    const secondPage = { items: [buildAnomaly()], nextCursor: null };

    await openAlertList([], {
      arrange: ({ server }) =>
        server.stub(LIST_ROUTE, ({ query }) =>
          query.cursor === 'page-2' ? secondPage : firstPage,
        ),
    });

    expect(await screen.findByText('Door forced open')).toBeOnTheScreen();
  });

  test('loads again on request after a failure', async () => {
    const { server } = await openAlertList([], {
      arrange: app => app.server.stubError(LIST_ROUTE, 500, 'internal_error'),
    });
    await screen.findByText("We couldn't load this");
    stubAlerts(server, [buildAlert()]);

    await pressByRole('button', 'Try again');

    expect(await screen.findByText('Missed call')).toBeOnTheScreen();
  });

  test('opens on a cold start with no network, even if it was never opened before', async () => {
    const alert = buildAlert();
    const app = await renderWithAlerts([alert]);
    await waitUntilCached(app, alert.id);
    app.server.setReachable(false);

    await restartApp(app);
    await pressByRole('tab', /Alerts/);

    expect(await screen.findByText('Missed call')).toBeOnTheScreen();
    expect(screen.getByText("You're offline")).toBeOnTheScreen();
  });
});

describe('unread alerts', () => {
  test('are counted on the tab, and stay unread while another tab is open', async () => {
    const { server } = await renderWithAlerts([]);
    await screen.findByRole('tab', { name: 'Alerts' });

    server.stub(SUMMARY_ROUTE, buildAlertSummary({ unreadCount: 2 }));
    server.emit('alert:new', { alert: buildAlert() });

    expect(
      await screen.findByRole('tab', { name: /2 unread/ }),
    ).toBeOnTheScreen();
    expect(server.getRequests(READ_MARKER_ROUTE)).toEqual([]);
  });

  test('are marked read when the list opens', async () => {
    const summary = buildAlertSummary({ unreadCount: 1 });

    const { server } = await openAlertList([buildAlert()], {
      arrange: app => app.server.stub(SUMMARY_ROUTE, summary),
    });

    await waitFor(() =>
      expect(server.getRequests(READ_MARKER_ROUTE)).toHaveLength(1),
    );
  });

  test('stay unread while the open list is in the background', async () => {
    const { platform, server } = await openAlertList([]);
    await screen.findByText('No alerts');
    await act(async () => platform.appLifecycle.setForeground(false));

    server.stub(SUMMARY_ROUTE, buildAlertSummary({ unreadCount: 1 }));
    server.emit('alert:new', { alert: buildAlert() });

    await screen.findByRole('tab', { name: /1 unread/ });
    expect(server.getRequests(READ_MARKER_ROUTE)).toEqual([]);
  });
});
