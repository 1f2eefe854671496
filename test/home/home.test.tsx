import { fireEvent, screen } from '@testing-library/react-native';
import {
  buildBuildingAccess,
  BUILDING_ID,
  buildManagerProfile,
  buildProfile,
} from '../factories/account';
import { buildAlert } from '../factories/alerts';
import {
  buildEntryPoint,
  buildFeedUnlock,
  ENTRY_POINT_ID,
} from '../factories/home';
import { goOffline, goOnline, waitUntilCached } from '../support/connection';
import { renderApp, restartApp } from '../support/renderApp';

const ENTRY_POINTS_ROUTE = `GET /buildings/${BUILDING_ID}/entry-points`;
const FEED_ROUTE = `GET /buildings/${BUILDING_ID}/feed`;
const lobby = buildEntryPoint();
const garage = buildEntryPoint({
  id: 'garage',
  name: 'Parking P1',
  kind: 'garage',
});

function renderHome({
  me = buildProfile(),
  entryPoints = [lobby],
  feed = [] as object[],
} = {}) {
  return renderApp({
    me,
    arrange({ server }) {
      server.stub(ENTRY_POINTS_ROUTE, entryPoints);
      server.stub(FEED_ROUTE, feed);
    },
  });
}

describe('entry points', () => {
  test('a resident with none sees the empty state and no manager action', async () => {
    await renderHome({ entryPoints: [] });

    expect(await screen.findByText('No entry points yet')).toBeOnTheScreen();
    expect(screen.queryByText(/Add an entry point|Manage building/)).toBeNull();
  });

  test('a manager with none is asked to add one', async () => {
    await renderHome({ me: buildManagerProfile(), entryPoints: [] });

    expect(
      await screen.findByRole('button', { name: 'Add an entry point' }),
    ).toBeOnTheScreen();
  });

  test('a disabled one is not listed', async () => {
    await renderHome({ entryPoints: [{ ...garage, enabled: false }, lobby] });

    await screen.findByText('Front lobby');
    expect(screen.queryByText('Parking P1')).toBeNull();
  });

  test('one that goes offline can no longer be unlocked', async () => {
    const { server } = await renderHome();
    await screen.findByText('Online · Door');

    server.emit('entry:update', {
      buildingId: BUILDING_ID,
      entryPointId: ENTRY_POINT_ID,
      status: { online: false, lastSeenAt: null, doorPosition: 'unknown' },
    });

    await screen.findByText('Offline · Door');
    expect(
      screen.getByRole('button', { name: 'Unlock Front lobby' }),
    ).toBeDisabled();
  });

  test('a new one appears without a refresh', async () => {
    const { server } = await renderHome();
    await screen.findByText('Front lobby');

    server.stub(ENTRY_POINTS_ROUTE, [lobby, garage]);
    server.emit('entry:update', {
      buildingId: BUILDING_ID,
      entryPointId: garage.id,
      status: null,
    });

    expect(await screen.findByText('Parking P1')).toBeOnTheScreen();
  });

  test('one that is added during the first load still appears', async () => {
    const { container, server } = await renderApp({
      arrange: environment =>
        environment.server.stub(ENTRY_POINTS_ROUTE, respondAfterChange),
    });
    async function respondAfterChange() {
      server.stub(ENTRY_POINTS_ROUTE, [lobby, garage]);
      server.emit('entry:update', {
        buildingId: BUILDING_ID,
        entryPointId: garage.id,
        status: null,
      });
      await container.socket.syncClock();
      return [lobby];
    }

    expect(await screen.findByText('Parking P1')).toBeOnTheScreen();
  });

  test('the chosen one stays featured after a restart', async () => {
    const app = await renderHome({ entryPoints: [lobby, garage] });

    fireEvent.press(
      await screen.findByRole('button', {
        name: 'Choose your main entry point',
      }),
    );
    fireEvent.press(screen.getByRole('radio', { name: 'Parking P1' }));
    await restartApp(app);

    expect(
      await screen.findByRole('heading', { name: 'Parking P1' }),
    ).toBeOnTheScreen();
  });

  test('switching building lists those of the other building', async () => {
    const otherBuilding = buildBuildingAccess({
      id: 'birch',
      name: 'The Birch',
    });
    const { server } = await renderHome({
      me: buildProfile({ buildings: [buildBuildingAccess(), otherBuilding] }),
    });
    server.stub('GET /buildings/birch/entry-points', [garage]);

    fireEvent.press(
      await screen.findByRole('button', { name: /switch building/ }),
    );
    fireEvent.press(screen.getByRole('radio', { name: /The Birch/ }));

    expect(await screen.findByText('Parking P1')).toBeOnTheScreen();
    expect(screen.queryByText('Front lobby')).toBeNull();
  });
});

describe('the feed', () => {
  test.each([
    [{}, 'You unlocked Front lobby'],
    [
      { isOwn: false, actorName: 'Daniel Chen' },
      'Daniel Chen unlocked Front lobby',
    ],
    [{ result: 'failed' }, 'Unlock failed'],
  ] as const)('words an unlock with %j', async (overrides, expectedTitle) => {
    await renderHome({ feed: [buildFeedUnlock(overrides)] });

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });

  test('lists a missed call', async () => {
    const alert = buildAlert({ callId: 'call-1', callState: 'missed' });

    await renderHome({ feed: [{ ...alert, kind: 'alert' }] });

    expect(
      await screen.findByRole('button', { name: /Missed call/ }),
    ).toBeOnTheScreen();
  });

  test('shows a new event without a refresh', async () => {
    const { server } = await renderHome();
    await screen.findByText('Nothing yet');

    server.stub(FEED_ROUTE, [buildFeedUnlock()]);
    server.emit('feed:update', { buildingId: BUILDING_ID });

    expect(
      await screen.findByText('You unlocked Front lobby'),
    ).toBeOnTheScreen();
  });

  test('is refetched when the server reports lost events', async () => {
    const { server } = await renderHome();
    await screen.findByText('Nothing yet');

    server.stub(FEED_ROUTE, [buildFeedUnlock()]);
    server.emit('state:stale', {});

    expect(
      await screen.findByText('You unlocked Front lobby'),
    ).toBeOnTheScreen();
  });

  test('leaves Unlock available when it fails to load', async () => {
    await renderApp({
      arrange: ({ server }) =>
        server.stubError(FEED_ROUTE, 500, 'internal_error'),
    });

    await screen.findByText("We couldn't load this");
    expect(
      screen.getByRole('button', { name: 'Unlock Front lobby' }),
    ).toBeEnabled();
  });
});

describe('offline', () => {
  test('Home opens from cache on a cold start, with Unlock disabled', async () => {
    const app = await renderHome({ feed: [buildFeedUnlock()] });
    await waitUntilCached(app, ENTRY_POINT_ID);
    await waitUntilCached(app, 'unlock-1');
    app.server.setReachable(false);

    await restartApp(app);

    expect(
      await screen.findByText('You unlocked Front lobby'),
    ).toBeOnTheScreen();
    expect(screen.getByText("You're offline")).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: 'Unlock Front lobby' }),
    ).toBeDisabled();
  });

  test('a cached status is not shown as current', async () => {
    const app = await renderHome();
    await screen.findByText('Online · Door');

    goOffline(app);

    expect(screen.getByText('Status unknown · Door')).toBeOnTheScreen();
  });

  test('reconnecting removes the banner and refetches', async () => {
    const app = await renderHome();
    await screen.findByText('Front lobby');
    goOffline(app);
    app.server.stub(ENTRY_POINTS_ROUTE, [lobby, garage]);

    await goOnline(app);

    expect(await screen.findByText('Parking P1')).toBeOnTheScreen();
    expect(screen.queryByText("You're offline")).toBeNull();
  });
});
