import { expect, readDeviceState, test } from './support';
import { getUnlockButton, unlockEntryPoint } from './support/home';
import { getButton } from './support/kiosk';
import {
  addEntryPoint,
  chooseCsvFile,
  getVisibleText,
  openManagerTab,
} from './support/manager';

const PROPAGATION_TIMEOUT_MS = 5000;

test('acceptance 2: a new door appears on the Home screens of residents within 5 s', async ({
  createBuilding,
  openPhone,
  t,
}) => {
  const building = await createBuilding({ entryPoints: [] });
  const residentPhones = [
    await openPhone(building.resident),
    await openPhone(building.secondResident),
  ];
  for (const phone of residentPhones) {
    await expect(phone.getByText('No entry points yet')).toBeVisible();
  }
  const managerPhone = await openPhone(building.manager);
  await openManagerTab(managerPhone, t, 'entryPoints');

  await addEntryPoint(managerPhone, 'Front lobby');

  await Promise.all(
    residentPhones.map(phone =>
      expect(getUnlockButton(phone, t, 'Front lobby')).toBeVisible({
        timeout: PROPAGATION_TIMEOUT_MS,
      }),
    ),
  );
});

test('a hidden unit leaves the open directory of a kiosk', async ({
  building,
  openKiosk,
  openPhone,
  t,
}) => {
  const phone = await openPhone(building.manager);
  await openManagerTab(phone, t, 'directory');
  const tablet = await openKiosk(building);
  await tablet.getByRole('button', { name: 'Call a resident' }).click();
  await expect(tablet.getByText('M. Chen')).toBeVisible();

  await phone
    .getByRole('switch', { name: 'Show unit 1204 on the kiosk' })
    .click();

  await expect(tablet.getByText('M. Chen')).toBeHidden();
});

test('a removed resident is signed out and told why', async ({
  building,
  openPhone,
  t,
}) => {
  const residentPhone = await openPhone(building.resident);
  const phone = await openPhone(building.manager);
  await openManagerTab(phone, t, 'residents');

  await phone.getByRole('button', { name: 'Maya Chen' }).click();
  await getButton(phone, 'Remove from building').click();
  await getButton(phone, 'Remove').click();

  await expect(
    residentPhone.getByText(t('auth.signedOut.membership_removed')),
  ).toBeVisible();
});

test('an unlock reaches the open access log and its export', async ({
  building,
  openPhone,
  t,
}) => {
  const residentPhone = await openPhone(building.resident);
  const phone = await openPhone(building.manager);
  await openManagerTab(phone, t, 'accessLog');

  await unlockEntryPoint(residentPhone, t);
  await expect(phone.getByText('Maya Chen · 1204')).toBeVisible();
  await getButton(phone, 'Export').click();

  await expect
    .poll(async () => (await readDeviceState(phone)).sharedFile?.text)
    .toContain('Front lobby,Maya Chen,1204,App,,Opened');
});

test('a directory of 2,000 imported units can be searched', async ({
  createBuilding,
  openPhone,
  t,
}) => {
  const building = await createBuilding({ units: [], entryPoints: [] });
  const phone = await openPhone(building.manager);
  const rows = Array.from(
    { length: 1999 },
    (_, index) => `${index + 1},Sam Lee,`,
  );
  await openManagerTab(phone, t, 'directory');
  await getButton(phone, 'Import a spreadsheet').click();
  await chooseCsvFile(phone, 'Choose a CSV file', [
    'unit,name,email',
    ...rows,
    '2000,Émile Côté,',
  ]);
  await getButton(phone, 'Import and invite').click();

  await phone
    .getByRole('searchbox', { name: 'Search 2000 units' })
    .fill('cote');

  await expect(getVisibleText(phone, '2000 · É. Côté')).toBeInViewport();
});
