import { expect, setDeviceState, test } from './support';
import { getUnlockButton, unlockEntryPoint } from './support/home';

test('acceptance 1: a building with no entry points shows the empty state', async ({
  createBuilding,
  database,
  openPhone,
}) => {
  const building = await createBuilding({ entryPoints: [] });

  const phone = await openPhone(building.resident);

  await expect(phone.getByText('No entry points yet')).toBeVisible();
  expect(
    await database.listRows('entry_points', { building_id: building.id }),
  ).toEqual([]);
});

test('acceptance 3: a confirmed unlock opens the door and is logged', async ({
  building,
  database,
  doors,
  openPhone,
  t,
}) => {
  const phone = await openPhone(building.resident);

  await unlockEntryPoint(phone, t);

  await expect(phone.getByText('Door open')).toBeVisible();
  expect(await doors.getDoor(building.entryPoint.id)).toMatchObject({
    pulseCount: 1,
  });
  await expect
    .poll(() =>
      database.listRows('unlock_events', { building_id: building.id }),
    )
    .toMatchObject([
      {
        method: 'app',
        result: 'success',
        actor_user_id: building.resident.id,
        entry_point_id: building.entryPoint.id,
      },
    ]);
});

test('acceptance 4: an unlock with no acknowledgement fails and is logged', async ({
  building,
  database,
  doors,
  openPhone,
  t,
}) => {
  await doors.updateDoor(building.entryPoint.id, {
    isWithholdingAcknowledgements: true,
  });
  const phone = await openPhone(building.resident);

  await unlockEntryPoint(phone, t);

  await expect(phone.getByText('Unlocking…')).toBeVisible();
  await expect(phone.getByText("Door didn't respond")).toBeVisible({
    timeout: 20_000,
  });
  expect(
    await database.listRows('unlock_events', { building_id: building.id }),
  ).toMatchObject([
    { method: 'app', result: 'failed', reason: 'no_acknowledgement' },
  ]);
});

test('an unlock appears in the feed of another resident of the unit', async ({
  building,
  openPhone,
  t,
}) => {
  const phone = await openPhone(building.resident);
  const secondPhone = await openPhone(building.secondResident);
  await expect(secondPhone.getByText('Nothing yet')).toBeVisible();

  await unlockEntryPoint(phone, t);

  await expect(
    secondPhone.getByText('Maya Chen unlocked Front lobby'),
  ).toBeVisible();
});

test('Unlock is available again when the network returns', async ({
  building,
  openPhone,
  t,
}) => {
  const phone = await openPhone(building.resident);
  const unlockButton = getUnlockButton(phone, t, 'Front lobby');
  await expect(unlockButton).toBeEnabled();
  await setDeviceState(phone, { isOnline: false });
  await expect(unlockButton).toBeDisabled();

  await setDeviceState(phone, { isOnline: true });

  await expect(unlockButton).toBeEnabled();
});
