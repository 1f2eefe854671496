import { updateUnit } from '../src/data/generated';
import {
  expect,
  MANAGER_PIN,
  readDeviceState,
  setDeviceState,
  test,
} from './support';
import {
  getButton,
  openKiosksTab,
  openPinScreen,
  pairThroughScreens,
  pressDigits,
} from './support/kiosk';

test('a directory change reaches an open directory', async ({
  building,
  createApiClient,
  openKiosk,
}) => {
  const tablet = await openKiosk(building);
  await getButton(tablet, 'Call a resident').click();
  await tablet.getByRole('searchbox').fill('cote');
  await expect(tablet.getByText('No match for “cote”')).toBeVisible();

  await updateUnit({
    client: await createApiClient(building.manager),
    path: { building_id: building.id, unit_id: building.unit.id },
    body: { directoryName: 'É. Côté' },
  });

  await expect(getButton(tablet, 'Call É. Côté')).toBeVisible();
});

test('an offline kiosk says so, and recovers by itself', async ({
  building,
  openKiosk,
}) => {
  const tablet = await openKiosk(building);

  await setDeviceState(tablet, { isOnline: false });
  await expect(
    tablet.getByText('Service unavailable, please try later'),
  ).toBeVisible();

  await setDeviceState(tablet, { isOnline: true });
  await getButton(tablet, 'Call a resident').click();
  await expect(getButton(tablet, 'Call M. Chen')).toBeVisible();
});

test('the PIN chosen at pairing works after an offline restart', async ({
  building,
  openKiosk,
  t,
}) => {
  const tablet = await openKiosk(building);
  await setDeviceState(tablet, { isOnline: false });
  await tablet.reload();

  await openPinScreen(tablet, t);
  await pressDigits(tablet, MANAGER_PIN);

  await expect(tablet.getByText('Kiosk mode is off')).toBeVisible();
  await expect
    .poll(() => readDeviceState(tablet))
    .toMatchObject({ kioskLockState: 'unlocked' });
});

test('a manager pairs a tablet through the screens', async ({
  building,
  openDevice,
  openPhone,
  t,
}) => {
  const tablet = await openDevice({ kind: 'tablet' });
  const phone = await openPhone(building.manager);
  await openKiosksTab(phone, t);

  await pairThroughScreens(tablet, phone, 'Front lobby');

  await expect(
    tablet.getByRole('heading', { name: 'The Alder' }),
  ).toBeVisible();
  await phone.getByText('Online · Front lobby').click();
  await expect(
    phone.getByText('Locked to Perron', { exact: true }),
  ).toBeVisible();
});

test('a tablet leaves kiosk mode when a manager unpairs it', async ({
  building,
  openKiosk,
  openPhone,
  t,
}) => {
  const tablet = await openKiosk(building);
  const phone = await openPhone(building.manager);
  await openKiosksTab(phone, t);
  await phone.getByText('Online · Front lobby').click();

  await getButton(phone, 'Unpair tablet').click();
  await getButton(phone, 'Unpair').click();

  await expect(tablet.getByText('This tablet was unpaired')).toBeVisible();
  await expect(phone.getByText('No kiosks yet')).toBeVisible();
});
