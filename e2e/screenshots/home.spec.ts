import { expect, POPULATED_BUILDING, setDeviceState, test } from '../support';
import {
  confirmUnlock,
  getUnlockButton,
  unlockEntryPoint,
} from '../support/home';

test('resident', async ({ captureScreen, createBuilding, openPhone, t }) => {
  const building = await createBuilding(POPULATED_BUILDING);
  const phone = await openPhone(building.resident);
  await expect(phone.getByText(t('home.feed.fromApp')).first()).toBeAttached();
  await captureScreen(phone, 'home-resident');

  await getUnlockButton(phone, t, 'Front lobby').click();
  await captureScreen(phone, 'home-confirmation');

  await confirmUnlock(phone, t);
  await expect(
    phone.getByText(t('home.unlock.open'), { exact: true }),
  ).toBeVisible();
  await captureScreen(phone, 'home-door-open');

  await expect(getUnlockButton(phone, t, 'Front lobby')).toBeVisible();
  await setDeviceState(phone, { isOnline: false });
  await expect(phone.getByText(t('common.offline.title'))).toBeVisible();
  await captureScreen(phone, 'home-offline');

  await setDeviceState(phone, { isOnline: true });
  await unlockEntryPoint(phone, t, 'Parking P1');
  await expect(
    phone.getByText(t('home.unlock.open'), { exact: true }),
  ).toBeVisible();
  await captureScreen(phone, 'home-row-open');

  await phone.getByLabel(t('home.featured.choose')).click();
  await captureScreen(phone, 'home-choose-featured');
});

test('failed unlocks', async ({
  captureScreen,
  createBuilding,
  database,
  doors,
  openPhone,
  t,
}) => {
  const building = await createBuilding(POPULATED_BUILDING);
  await doors.updateDoor(building.entryPoint.id, {
    isWithholdingAcknowledgements: true,
  });
  const phone = await openPhone(building.resident);

  await unlockEntryPoint(phone, t);
  await expect(phone.getByText(t('home.unlock.unlocking'))).toBeVisible();
  await captureScreen(phone, 'home-unlocking');

  await expect(phone.getByText(t('common.retry'))).toBeVisible({
    timeout: 20_000,
  });
  await captureScreen(phone, 'home-no-response');

  await database.updateRows(
    'entry_points',
    { building_id: building.id, name: 'Parking P1' },
    { enabled: false },
  );
  await unlockEntryPoint(phone, t, 'Parking P1');
  await expect(
    phone.getByText(t('home.unlock.failure.denied')).first(),
  ).toBeVisible();
  await captureScreen(phone, 'home-denied');
});

test('manager', async ({ captureScreen, createBuilding, openPhone, t }) => {
  const building = await createBuilding(POPULATED_BUILDING);
  const phone = await openPhone(building.manager);

  await expect(getUnlockButton(phone, t, 'Front lobby')).toBeVisible();
  await captureScreen(phone, 'home-manager');
});

for (const role of ['resident', 'manager'] as const) {
  test(`no entry points as a ${role}`, async ({
    captureScreen,
    createBuilding,
    openPhone,
    t,
  }) => {
    const building = await createBuilding({ entryPoints: [] });
    const phone = await openPhone(building[role]);

    await expect(phone.getByText(t('home.empty.title'))).toBeVisible();
    await captureScreen(phone, `home-empty-${role}`);
  });
}

test('two buildings and long names', async ({
  building,
  captureScreen,
  createBuilding,
  openPhone,
  t,
}) => {
  const name = 'Les Terrasses du Vieux-Port de Montréal';
  await createBuilding({
    name,
    manager: building.resident,
    entryPoints: [
      { name: 'Entrée principale, rue de la Commune Est' },
      {
        name: 'Stationnement souterrain des visiteurs',
        kind: 'garage',
        controller: 'none',
      },
    ],
  });
  const phone = await openPhone(building.resident);
  await expect(phone.getByText(t('home.feed.emptyTitle'))).toBeAttached();
  await captureScreen(phone, 'home-long-names');

  await phone.getByRole('button', { name }).click();
  await expect(phone.getByText(t('home.buildings.title'))).toBeVisible();
  await captureScreen(phone, 'home-building-switcher');
});

test('error recovery', async ({ building, captureScreen, openPhone, t }) => {
  const phone = await openPhone(building.resident);
  await phone.route('**/feed', route =>
    route.fulfill({ json: [{ id: 'malformed' }] }),
  );

  await phone.reload();

  await expect(phone.getByText(t('common.crash.title'))).toBeVisible();
  await captureScreen(phone, 'home-error-recovery');
});
