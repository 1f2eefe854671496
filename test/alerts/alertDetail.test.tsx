import { act, screen, waitFor } from '@testing-library/react-native';
import type { AlertReview } from '../../src/domain/api';
import { buildManagerProfile } from '../factories/account';
import { buildAlert, buildAnomaly } from '../factories/alerts';
import { DETAIL_ROUTE, openAlertDetail, pressByRole } from './alertSteps';

const REVIEW_ROUTE = 'PUT /buildings/:id/alerts/:alertId/review';
const SNAPSHOT_URL = '/buildings/1/alerts/1/snapshot';
const SNAPSHOT_ROUTE = `GET ${SNAPSHOT_URL}`;
const PHOTO_LABEL = 'Photo taken at Front lobby';

describe('the alert detail', () => {
  test('shows the kind, the entry point and the time in the building', async () => {
    await openAlertDetail(
      buildAnomaly({ at: '2027-01-06T16:18:00-07:00', durationSeconds: 12 }),
    );

    expect(
      screen.getByRole('heading', { name: 'Door forced open' }),
    ).toBeOnTheScreen();
    expect(screen.getByText('Front lobby')).toBeOnTheScreen();
    expect(screen.getByText('Closed again after 12 s')).toBeOnTheScreen();
    expect(screen.getByText(/4:18\sp\.m\./)).toBeOnTheScreen();
  });

  test('says so when the alert can no longer be read', async () => {
    await openAlertDetail(buildAlert(), {
      arrange: ({ server }) => server.stubError(DETAIL_ROUTE, 404, 'not_found'),
    });

    expect(
      await screen.findByText('This alert is no longer available'),
    ).toBeOnTheScreen();
  });
});

describe('a snapshot', () => {
  async function openSnapshot() {
    const app = await openAlertDetail(
      buildAnomaly({ snapshotUrl: SNAPSHOT_URL }),
      {
        arrange: ({ server }) => server.stub(SNAPSHOT_ROUTE, {}),
      },
    );
    await screen.findByLabelText(PHOTO_LABEL);
    return app;
  }

  test("is downloaded with the session's token", async () => {
    const { server } = await openSnapshot();

    const [request] = server.getRequests(SNAPSHOT_ROUTE);
    expect(request.headers.authorization).toBe('Bearer access-1');
  });

  test('is not written to the offline cache', async () => {
    const { container, platform } = await openSnapshot();

    container.queryClient.setQueryData(['marker'], 'later-write');

    const cacheJson = await waitFor(async () => {
      const json = await platform.cacheStorage.getItem('queries');
      expect(json).toContain('later-write');
      return json;
    });
    expect(cacheJson).not.toContain('data:image');
  });

  test('is removed from memory at sign-out', async () => {
    const { container } = await openSnapshot();
    const { queryKey } = container.alerts.getSnapshotQuery(SNAPSHOT_URL);

    await act(() => container.session.endSession());

    expect(container.queryClient.getQueryData(queryKey)).toBeUndefined();
  });

  test('can be loaded again after a failed download', async () => {
    const { server } = await openAlertDetail(
      buildAnomaly({ snapshotUrl: SNAPSHOT_URL }),
    );
    await screen.findByText("We couldn't load the photo.");
    server.stub(SNAPSHOT_ROUTE, {});

    await pressByRole('button', 'Try again');

    expect(await screen.findByLabelText(PHOTO_LABEL)).toBeOnTheScreen();
  });
});

describe('a review', () => {
  const me = buildManagerProfile();

  test.each([
    ['Acknowledge', 'Acknowledged by Nadia'],
    ['Dismiss', 'Dismissed by Nadia'],
  ])('by "%s" replaces the actions with its result', async (action, result) => {
    const alert = buildAnomaly();
    const { server } = await openAlertDetail(alert, { me });
    server.stub(REVIEW_ROUTE, ({ body }) => ({
      ...alert,
      ...(body as AlertReview),
      reviewerName: 'Nadia',
      reviewedAt: alert.at,
    }));

    await pressByRole('button', action);

    expect(await screen.findByText(result)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: action })).toBeNull();
  });

  test('shows a failure and keeps the actions', async () => {
    const { server } = await openAlertDetail(buildAnomaly(), { me });
    server.stubError(REVIEW_ROUTE, 503, 'service_unavailable');

    await pressByRole('button', 'Acknowledge');

    expect(await screen.findByRole('alert')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Acknowledge' })).toBeEnabled();
  });

  test('is disabled while offline', async () => {
    const { server } = await openAlertDetail(buildAnomaly(), { me });

    server.setReachable(false);

    await screen.findByText("You're offline");
    expect(screen.getByRole('button', { name: 'Acknowledge' })).toBeDisabled();
  });

  test('is not offered to a resident', async () => {
    await openAlertDetail(buildAnomaly());

    expect(screen.queryByRole('button', { name: 'Acknowledge' })).toBeNull();
  });

  test('is not offered for an arrival', async () => {
    await openAlertDetail(buildAlert(), { me });

    expect(screen.queryByRole('button', { name: 'Acknowledge' })).toBeNull();
  });
});
