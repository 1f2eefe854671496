import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { ManagedKiosk } from '../../src/domain/api';
import { BUILDING_ID, buildManagerProfile } from '../factories/account';
import { ENTRY_POINT_ID } from '../factories/home';
import { buildManagedKiosk } from '../factories/kiosk';
import { pressButton, pressDialogButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';

const LIST_ROUTE = 'GET /buildings/:id/kiosks';
const PAIR_ROUTE = 'POST /buildings/:id/kiosks';
const CHECK_ROUTE = 'POST /buildings/:id/pairing-code-checks';

async function openKiosksTab(kiosks: ManagedKiosk[] = []) {
  const app = await renderApp({ me: buildManagerProfile() });
  app.server.stub(LIST_ROUTE, kiosks);
  app.server.stub(CHECK_ROUTE);
  await pressButton(/Manage building/);
  fireEvent.press(await screen.findByText('Kiosks'));
  return app;
}

async function openKioskDetail(overrides: Partial<ManagedKiosk> = {}) {
  const app = await openKiosksTab([buildManagedKiosk(overrides)]);
  fireEvent.press(await screen.findByText('East vestibule'));
  return app;
}

async function enterPairingCode() {
  await pressButton('Pair');
  fireEvent.changeText(await screen.findByLabelText('Pairing code'), '004 217');
}

async function completePairingSteps(pin = '001234') {
  await enterPairingCode();
  fireEvent.press(await screen.findByRole('radio', { name: /Front lobby/ }));
  await pressButton('Continue');
  fireEvent.changeText(await screen.findByLabelText('Manager PIN'), pin);
  await pressButton('Pair tablet');
}

describe('pairing', () => {
  test("sends the code, the PIN and the entry point's name", async () => {
    const { server } = await openKiosksTab();
    server.stub(PAIR_ROUTE, buildManagedKiosk());

    await completePairingSteps();

    await screen.findByText('Tablet paired');
    expect(server.getRequests(PAIR_ROUTE)[0].body).toEqual({
      pairingCode: '004217',
      entryPointId: ENTRY_POINT_ID,
      name: 'Front lobby',
      pin: '001234',
    });
  });

  test('refuses a wrong code at the first step', async () => {
    const { server } = await openKiosksTab();
    server.stubError(CHECK_ROUTE, 422, 'pairing_code_invalid');

    await enterPairingCode();

    expect(await screen.findByText(/No tablet is showing/)).toBeOnTheScreen();
  });

  test('returns to the first step when the code has expired meanwhile', async () => {
    const { server } = await openKiosksTab();
    server.stubError(PAIR_ROUTE, 422, 'pairing_code_invalid');

    await completePairingSteps();

    expect(await screen.findByText('Step 1 of 3')).toBeOnTheScreen();
    expect(screen.getByText(/No tablet is showing/)).toBeOnTheScreen();
  });

  test('refuses a short PIN without a request', async () => {
    const { server } = await openKiosksTab();

    await completePairingSteps('12');

    expect(await screen.findByText('Enter all 6 digits.')).toBeOnTheScreen();
    expect(server.getRequests(PAIR_ROUTE)).toEqual([]);
  });
});

describe('a paired kiosk', () => {
  test('is shown as offline without a refresh', async () => {
    const { server } = await openKiosksTab([buildManagedKiosk()]);
    await screen.findByText('Online · Front lobby');
    server.stub(LIST_ROUTE, [buildManagedKiosk({ status: 'offline' })]);

    server.emit('kiosk:update', { buildingId: BUILDING_ID });

    expect(await screen.findByText(/Offline since/)).toBeOnTheScreen();
  });

  test('is not shown as locked when it is only pinned', async () => {
    await openKioskDetail({ lockState: 'pinned' });

    expect(await screen.findByText('Pinned, but not locked')).toBeOnTheScreen();
  });

  test('has its keypad lock cleared', async () => {
    const { server } = await openKioskDetail({
      keypadLockedUntilMs: Date.now() + 900_000,
    });
    server.stub('DELETE /buildings/:id/kiosks/:kioskId/keypad-lock');

    await pressButton('Clear lock');

    expect(await screen.findByText('Keypad lock cleared')).toBeOnTheScreen();
  });

  test('keeps a typed name after a failed save', async () => {
    const { server } = await openKioskDetail();
    server.stubError(
      'PATCH /buildings/:id/kiosks/:kioskId',
      503,
      'service_unavailable',
    );
    await pressButton('Rename');

    fireEvent.changeText(screen.getByLabelText('Kiosk name'), 'West door');
    await pressButton('Save');

    expect(await screen.findByText(/Perron is unavailable/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Kiosk name')).toHaveDisplayValue('West door');
  });

  test('gets a new PIN', async () => {
    const route = 'PUT /buildings/:id/kiosks/:kioskId/pin';
    const { server } = await openKioskDetail();
    server.stub(route);
    await pressButton('Change PIN');

    fireEvent.changeText(screen.getByLabelText('Manager PIN'), '009753');
    await pressButton('Save');

    await screen.findByText('PIN changed');
    expect(server.getRequests(route)[0].body).toEqual({ pin: '009753' });
  });

  test('is unpaired after a confirmation', async () => {
    const route = 'DELETE /buildings/:id/kiosks/:kioskId';
    const { server } = await openKioskDetail();
    server.stub(route);

    await pressButton('Unpair tablet');
    await pressDialogButton('Unpair East vestibule?', 'Unpair');

    await waitFor(() => expect(server.getRequests(route)).toHaveLength(1));
    expect(await screen.findByText('Tablet unpaired')).toBeOnTheScreen();
  });
});
