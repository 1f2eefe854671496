import {
  act,
  fireEvent,
  screen,
  waitFor,
  waitForElementToBeRemoved,
} from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { BUILDING_ID } from '../factories/account';
import {
  buildEntryPoint,
  buildUnlockReply,
  ENTRY_POINT_ID,
} from '../factories/home';
import { goOffline, goOnline } from '../support/connection';
import { pressButton, pressDialogButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';

const withholdReply = () => new Promise(() => {});

function renderHome(entryPoints = [buildEntryPoint()]) {
  return renderApp({
    arrange({ server }) {
      server.stub('GET /buildings/:id/entry-points', entryPoints);
      server.stubEvent('unlock', buildUnlockReply());
    },
  });
}

const confirmUnlock = () => pressDialogButton(/^Unlock .+\?$/, 'Unlock');

async function unlockAndConfirm(entryPointName = 'Front lobby') {
  await pressButton(`Unlock ${entryPointName}`);
  await confirmUnlock();
}

describe('the confirmation', () => {
  test.each(['press', 'longPress'])(
    'opens on %s, before anything is sent',
    async gesture => {
      const { server } = await renderHome();

      fireEvent(
        await screen.findByRole('button', { name: 'Unlock Front lobby' }),
        gesture,
      );

      expect(await screen.findByText('Unlock Front lobby?')).toBeOnTheScreen();
      expect(server.getEvents('unlock')).toEqual([]);
    },
  );

  test('sends nothing when it is cancelled', async () => {
    const { container, server } = await renderHome();

    await pressButton('Unlock Front lobby');
    await pressButton('Cancel');

    await act(container.socket.syncClock);
    expect(server.getEvents('unlock')).toEqual([]);
  });

  test('stays closed when its entry point is disabled and enabled again', async () => {
    const { container } = await renderHome();
    const { queryKey } = container.home.getEntryPointsQuery(BUILDING_ID);
    await pressButton('Unlock Front lobby');
    container.queryClient.setQueryData(queryKey, [
      buildEntryPoint({ enabled: false }),
    ]);
    await waitForElementToBeRemoved(() =>
      screen.getByText('Unlock Front lobby?'),
    );

    container.queryClient.setQueryData(queryKey, [buildEntryPoint()]);

    await screen.findByText('Front lobby', { includeHiddenElements: true });
    expect(screen.queryByText('Unlock Front lobby?')).toBeNull();
  });

  test('sends nothing when the phone stays locked', async () => {
    const { container, platform, server } = await renderHome();
    platform.lockScreen.requestDeviceUnlock.mockResolvedValue(false);

    await unlockAndConfirm();

    await act(container.socket.syncClock);
    expect(server.getEvents('unlock')).toEqual([]);
  });
});

describe('a successful unlock', () => {
  test('shows "Door open" with a countdown', async () => {
    await renderHome();

    await unlockAndConfirm();

    expect(await screen.findByText('Door open')).toBeOnTheScreen();
    expect(screen.getByText(/Locks again in \d\ss/)).toBeOnTheScreen();
  });

  test('plays haptic feedback and is announced', async () => {
    const { platform } = await renderHome();
    jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

    await unlockAndConfirm();

    await screen.findByText('Door open');
    expect(platform.haptics.playPattern).toHaveBeenCalledWith('success');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Door open',
    );
  });

  test('offers Unlock again after 5 s', async () => {
    const { platform } = await renderHome();
    await unlockAndConfirm();
    await screen.findByText('Door open');

    act(() => platform.backgroundTimer.advanceTime(5000));

    expect(
      screen.getByRole('button', { name: 'Unlock Front lobby' }),
    ).toBeEnabled();
  });

  test('from a row opens the entry point of that row', async () => {
    const garage = buildEntryPoint({ id: 'garage', name: 'Parking P1' });
    const { server } = await renderHome([buildEntryPoint(), garage]);

    await unlockAndConfirm('Parking P1');

    await screen.findByText('Door open');
    expect(server.getEvents('unlock')).toMatchObject([
      { entryPointId: garage.id },
    ]);
  });
});

describe('a failed unlock', () => {
  test.each([
    ['failed', "Door didn't respond"],
    ['denied', 'Access denied. Ask your property manager.'],
  ] as const)('explains the result %s', async (result, expectedMessage) => {
    const { server } = await renderHome();
    server.stubEvent('unlock', buildUnlockReply({ result }));

    await unlockAndConfirm();

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  test('is retried under a new request id', async () => {
    const { server } = await renderHome();
    server.stubEvent('unlock', buildUnlockReply({ result: 'failed' }));
    await unlockAndConfirm();
    await pressButton('Try again: Front lobby');
    server.stubEvent('unlock', buildUnlockReply());

    await confirmUnlock();

    await screen.findByText('Door open');
    const [first, second] = server.getEvents('unlock');
    expect(second.requestId).not.toBe(first.requestId);
  });
});

describe('an unlock request', () => {
  test("has a deadline 8 s ahead of the server's clock, whatever the phone's says", async () => {
    const { container, server } = await renderHome();
    const serverTimeMs = Date.UTC(2020, 0, 1);
    server.stubEvent('clock:sync', { serverTimeMs });
    const monotonicClock = jest.spyOn(performance, 'now').mockReturnValue(1000);

    await act(async () => {
      await container.socket.syncClock();
      await container.unlocks.unlockEntryPoint(ENTRY_POINT_ID);
    });

    // The preset's performance.now is itself a mock, which mockRestore would leave returning undefined.
    monotonicClock.mockImplementation(Date.now);
    expect(server.getEvents('unlock')).toMatchObject([
      { deadlineMs: serverTimeMs + 8000 },
    ]);
  });

  test("that fails corrects the estimate of the server's clock", async () => {
    const { container, server } = await renderHome();
    const serverTimeMs = Date.UTC(2100, 0, 1);
    server.stubEvent('clock:sync', { serverTimeMs });
    server.stubEvent('unlock', buildUnlockReply({ result: 'failed' }));

    await unlockAndConfirm();

    await waitFor(() =>
      expect(container.socket.getServerTimeMs()).toBeGreaterThanOrEqual(
        serverTimeMs,
      ),
    );
  });

  test('is not queued when it is confirmed offline', async () => {
    const app = await renderHome();
    await pressButton('Unlock Front lobby');
    goOffline(app);

    await confirmUnlock();
    await screen.findByText('No connection. The door stayed locked.');
    await goOnline(app);

    expect(app.server.getEvents('unlock')).toEqual([]);
  });

  test('is not replayed when the connection drops before its reply', async () => {
    const app = await renderHome();
    app.server.stubEvent('unlock', withholdReply);
    await unlockAndConfirm();
    await waitFor(() => expect(app.server.getEvents('unlock')).toHaveLength(1));

    goOffline(app);
    await screen.findByText("We couldn't confirm that the door opened");
    await goOnline(app);

    expect(app.server.getEvents('unlock')).toHaveLength(1);
  });

  test('is sent once when it is confirmed twice', async () => {
    const { container, server } = await renderHome();
    const { unlockEntryPoint } = container.unlocks;

    await act(() =>
      Promise.all([
        unlockEntryPoint(ENTRY_POINT_ID),
        unlockEntryPoint(ENTRY_POINT_ID),
      ]),
    );

    expect(server.getEvents('unlock')).toHaveLength(1);
  });
});
