import { expect, MANAGER_PIN, setDeviceState, test } from '../support';
import { createCodeThroughApi } from '../support/codes';
import {
  getButton,
  openPinScreen,
  pressDigits,
  showPairingCode,
} from '../support/kiosk';

const DIRECTORY_UNITS = [
  ['1204', 'M. Chen'],
  ['307', 'É. Côté'],
  ['1210', 'Côté-Lavoie'],
  ['502', 'J. Northcote'],
  ['815', 'P. Nair'],
  ['120', 'A. Abdi'],
  ['611', 'Beauchamp-Desrosiers et Vaillancourt-Roy'],
].map(([label, directoryName]) => ({
  label,
  directoryName,
  residents: [{ name: directoryName }],
}));
const LONG_BUILDING_NAME = 'Les Terrasses du Vieux-Port de Montréal';

test('tablet pairing', async ({ openDevice, captureScreen, t }) => {
  const tablet = await openDevice({ kind: 'tablet' });
  await tablet.clock.install();
  await showPairingCode(tablet, t('auth.setUpKiosk'));
  await captureScreen(tablet, 'kiosk-pairing-code');

  await tablet.clock.fastForward('10:01');
  await expect(
    tablet.getByText(t('kiosk.pairing.expired.title')),
  ).toBeVisible();
  await captureScreen(tablet, 'kiosk-pairing-expired');

  await setDeviceState(tablet, { isOnline: false });
  await getButton(tablet, t('kiosk.pairing.newCode')).click();
  await expect(tablet.getByText(t('kiosk.pairing.failed.title'))).toBeVisible();
  await captureScreen(tablet, 'kiosk-pairing-failed');
});

test('pairing opened on a phone', async ({ openPhone, captureScreen, t }) => {
  const phone = await openPhone();
  await showPairingCode(phone, t('auth.setUpKiosk'));
  await captureScreen(phone, 'kiosk-pairing-on-phone');
});

test('kiosk idle and privacy', async ({
  building,
  openKiosk,
  captureScreen,
  t,
}) => {
  const tablet = await openKiosk(building);
  await expect(getButton(tablet, t('kiosk.callResident'))).toBeVisible();
  await captureScreen(tablet, 'kiosk-idle');

  await tablet.clock.install();
  await getButton(tablet, t('kiosk.privacy.title')).click();
  await captureScreen(tablet, 'kiosk-privacy');

  await tablet.clock.fastForward('00:30');
  await expect(tablet.getByRole('alertdialog')).toBeVisible();
  await captureScreen(tablet, 'kiosk-inactivity');
});

test('kiosk unavailable', async ({
  createBuilding,
  openKiosk,
  captureScreen,
  t,
}) => {
  const tablet = await openKiosk(
    await createBuilding({ name: LONG_BUILDING_NAME }),
  );
  await expect(getButton(tablet, t('kiosk.callResident'))).toBeVisible();
  await captureScreen(tablet, 'kiosk-idle-long-name');

  await setDeviceState(tablet, { isOnline: false });
  await expect(tablet.getByText(t('kiosk.unavailable.title'))).toBeVisible();
  await captureScreen(tablet, 'kiosk-unavailable');
});

test('kiosk directory', async ({
  createBuilding,
  database,
  openKiosk,
  captureScreen,
  t,
}) => {
  const building = await createBuilding({ units: DIRECTORY_UNITS });
  const tablet = await openKiosk(building);
  await getButton(tablet, t('kiosk.callResident')).click();
  await expect(tablet.getByText('A. Abdi')).toBeVisible();
  await captureScreen(tablet, 'kiosk-directory');

  for (const [query, name] of [
    ['cote', 'kiosk-directory-name-search'],
    ['12', 'kiosk-directory-unit-search'],
    ['Tremblay', 'kiosk-directory-no-match'],
  ] as const) {
    await tablet.getByRole('searchbox').fill(query);
    await captureScreen(tablet, name);
  }

  await database.updateRows(
    'units',
    { building_id: building.id },
    { hidden_from_kiosk: true },
  );
  await tablet.reload();
  await getButton(tablet, t('kiosk.callResident')).click();
  await expect(
    tablet.getByText(t('kiosk.directory.empty.title')),
  ).toBeVisible();
  await captureScreen(tablet, 'kiosk-directory-empty');
});

test('kiosk keypad refusals', async ({
  building,
  openKiosk,
  captureScreen,
  t,
}) => {
  const tablet = await openKiosk(building);
  await getButton(tablet, t('kiosk.enterCode')).click();
  await pressDigits(tablet, '0042');
  await captureScreen(tablet, 'kiosk-keypad');

  await pressDigits(tablet, '17');
  await expect(
    tablet.getByText(t('kiosk.keypad.notValid.title')),
  ).toBeVisible();
  await captureScreen(tablet, 'kiosk-keypad-not-valid');

  await pressDigits(tablet, '004217'.repeat(4));
  await expect(tablet.getByText(t('kiosk.keypad.locked.title'))).toBeVisible();
  await captureScreen(tablet, 'kiosk-keypad-locked');
});

for (const [controller, titleKey, name] of [
  ['online', 'kiosk.doorOpen.title', 'kiosk-door-open'],
  ['offline', 'kiosk.keypad.noResponse.title', 'kiosk-keypad-no-response'],
] as const) {
  test(`valid code with an ${controller} door`, async ({
    createApiClient,
    createBuilding,
    openKiosk,
    captureScreen,
    t,
  }) => {
    const building = await createBuilding({
      entryPoints: [{ name: 'Front lobby', controller }],
    });
    const { code } = await createCodeThroughApi(
      await createApiClient(building.resident),
      building,
    );
    const tablet = await openKiosk(building);
    await getButton(tablet, t('kiosk.enterCode')).click();
    await pressDigits(tablet, code);
    await expect(tablet.getByText(t(titleKey))).toBeVisible();
    await captureScreen(tablet, name);
  });
}

test('kiosk manager PIN', async ({ building, openKiosk, captureScreen, t }) => {
  const tablet = await openKiosk(building, {
    permissions: { camera: 'blocked' },
  });
  await openPinScreen(tablet, t);
  await pressDigits(tablet, '111');
  await captureScreen(tablet, 'kiosk-pin');

  await pressDigits(tablet, '111');
  await expect(tablet.getByText(t('kiosk.pin.wrong.title'))).toBeVisible();
  await captureScreen(tablet, 'kiosk-pin-wrong');

  await pressDigits(tablet, MANAGER_PIN);
  await expect(getButton(tablet, t('kiosk.paused.openSettings'))).toBeVisible();
  await captureScreen(tablet, 'kiosk-paused-camera-denied');

  await getButton(tablet, t('kiosk.paused.unpair.label')).click();
  await captureScreen(tablet, 'kiosk-unpair-confirmation');

  await getButton(tablet, t('kiosk.paused.unpair.confirm')).click();
  await expect(
    tablet.getByText(t('kiosk.pairing.unpaired.title')),
  ).toBeVisible();
  await captureScreen(tablet, 'kiosk-unpaired');
});

test('kiosk manager PIN lock', async ({
  building,
  openKiosk,
  captureScreen,
  t,
}) => {
  const tablet = await openKiosk(building);
  await openPinScreen(tablet, t);
  await pressDigits(tablet, '111111'.repeat(5));
  await expect(tablet.getByText(t('kiosk.pin.locked.title'))).toBeVisible();
  await captureScreen(tablet, 'kiosk-pin-locked');
});
