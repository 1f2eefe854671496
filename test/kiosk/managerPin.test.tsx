import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getPinLockDurationMs } from '../../src/domain/managerPin';
import { BUILDING_ID } from '../factories/account';
import {
  buildKioskConfiguration,
  buildPinVerifier,
  MANAGER_PIN,
} from '../factories/kiosk';
import { pressButton } from '../support/interactions';
import { restartApp } from '../support/renderApp';
import { advanceTime, pressDigits, renderKiosk } from '../support/renderKiosk';

const WRONG_PIN = '111111';

function openPinScreen() {
  fireEvent(screen.getByLabelText('Manager access'), 'longPress');
}

async function leaveKioskMode() {
  openPinScreen();
  pressDigits(MANAGER_PIN);
  await screen.findByText('Kiosk mode is off');
}

async function enterFourWrongPins() {
  openPinScreen();
  for (const remainingCount of [4, 3, 2, 1]) {
    pressDigits(WRONG_PIN);
    await screen.findByText(new RegExp(`${remainingCount} attempts? left`));
  }
}

async function lockPinEntry() {
  await enterFourWrongPins();
  pressDigits(WRONG_PIN);
  await screen.findByText('Too many wrong PINs');
}

test('the PIN releases the tablet after a restart with no network', async () => {
  const app = await renderKiosk();
  app.server.setReachable(false);
  const { platform } = await restartApp(app);

  await leaveKioskMode();

  expect(platform.kioskLock.stopLock).toHaveBeenCalledTimes(1);
});

test('wrong PINs keep the tablet locked', async () => {
  const { platform } = await renderKiosk();

  await lockPinEntry();

  expect(platform.kioskLock.stopLock).not.toHaveBeenCalled();
});

test('a restart does not reset the count of wrong PINs', async () => {
  const app = await renderKiosk();
  await enterFourWrongPins();
  await restartApp(app);

  openPinScreen();
  pressDigits(WRONG_PIN);

  expect(await screen.findByText('Too many wrong PINs')).toBeOnTheScreen();
});

test('the correct PIN is refused during a lock, after a restart too', async () => {
  const app = await renderKiosk();
  await lockPinEntry();
  const { container } = await restartApp(app);

  const isAccepted = await container.kiosk.pinStore
    .getState()
    .verifyPin(MANAGER_PIN, buildPinVerifier(MANAGER_PIN));

  expect(isAccepted).toBe(false);
});

test('a new PIN from the manager ends the lock', async () => {
  const { server } = await renderKiosk();
  await lockPinEntry();
  server.stub(
    'GET /kiosk',
    buildKioskConfiguration({ pinVerifier: buildPinVerifier('975310') }),
  );
  server.emit('kiosk:update', { buildingId: BUILDING_ID });
  await screen.findByText('Type the PIN to leave kiosk mode.');

  pressDigits('975310');

  expect(await screen.findByText('Kiosk mode is off')).toBeOnTheScreen();
});

test.each([
  [4, 0],
  [5, 1],
  [6, 2],
  [11, 60],
  [5000, 60],
])(
  '%i failures lock PIN entry for %i minutes',
  (failureCount, expectedMinutes) => {
    expect(getPinLockDurationMs(failureCount)).toBe(expectedMinutes * 60_000);
  },
);

test('the tablet stores no readable PIN', async () => {
  const { platform } = await renderKiosk();

  await leaveKioskMode();

  const storedValues = [
    ...platform.secureStorage.items.values(),
    ...platform.cacheStorage.items.values(),
  ];
  expect(storedValues.join()).not.toContain(MANAGER_PIN);
});

test('resuming kiosk mode locks the tablet again', async () => {
  const { platform } = await renderKiosk();
  await leaveKioskMode();

  await pressButton('Resume kiosk mode');

  await waitFor(() =>
    expect(platform.kioskLock.startLock).toHaveBeenCalledTimes(2),
  );
  expect(screen.getByText('Welcome to')).toBeOnTheScreen();
});

test('kiosk mode resumes by itself when the manager walks away', async () => {
  const app = await renderKiosk();
  await leaveKioskMode();

  await advanceTime(app, 120_000);

  expect(screen.getByText('Welcome to')).toBeOnTheScreen();
});

test('unpairing at the tablet revokes its credential', async () => {
  const { server } = await renderKiosk();
  await leaveKioskMode();

  await pressButton('Unpair this tablet');
  await pressButton('Unpair');

  await waitFor(() =>
    expect(server.getRequests('DELETE /kiosk/pairing')).toHaveLength(1),
  );
});
