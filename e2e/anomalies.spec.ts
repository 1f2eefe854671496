import { expect, test } from './support';
import { openAlertsTab } from './support/alerts';

test('anomaly: a forced door reaches the manager, with how long it stayed open', async ({
  building,
  doors,
  openPhone,
  t,
}) => {
  const phone = await openPhone(building.manager);
  await openAlertsTab(phone, t);

  await doors.updateDoor(building.entryPoint.id, { isDoorOpen: true });
  await doors.updateDoor(building.entryPoint.id, { isDoorOpen: false });

  await phone.getByRole('button', { name: 'Door forced open' }).click();
  await expect(phone.getByText(/Closed again after \d+\ss/)).toBeVisible();
});

test('anomaly: a door held open reaches the manager', async ({
  createBuilding,
  doors,
  openPhone,
  t,
}) => {
  const { entryPoint, manager } = await createBuilding({
    entryPoints: [{ name: 'Front lobby', thresholds: { heldOpenSeconds: 1 } }],
  });
  const phone = await openPhone(manager);
  await openAlertsTab(phone, t);

  await doors.pressExit(entryPoint.id);
  await doors.updateDoor(entryPoint.id, { isDoorOpen: true });

  await expect(
    phone.getByRole('button', { name: 'Door held open' }),
  ).toBeVisible();
});

test('anomaly: loitering reaches the manager', async ({
  createBuilding,
  doors,
  openPhone,
  t,
}) => {
  const { entryPoint, manager } = await createBuilding({
    entryPoints: [{ name: 'Front lobby', thresholds: { loiteringSeconds: 1 } }],
  });
  const phone = await openPhone(manager);
  await openAlertsTab(phone, t);

  await doors.updateDoor(entryPoint.id, { isPersonPresent: true });

  await expect(
    phone.getByRole('button', { name: 'Someone lingering' }),
  ).toBeVisible();
});

test('anomaly: tailgating at a garage reaches the manager', async ({
  createBuilding,
  doors,
  openPhone,
  t,
}) => {
  const { entryPoint, manager } = await createBuilding({
    entryPoints: [{ name: 'Parking P1', kind: 'garage' }],
  });
  const phone = await openPhone(manager);
  await openAlertsTab(phone, t);
  await doors.pressExit(entryPoint.id);
  await doors.updateDoor(entryPoint.id, { isDoorOpen: true });

  await doors.passThrough(entryPoint.id);
  await doors.passThrough(entryPoint.id);

  await expect(
    phone.getByRole('button', { name: 'Possible tailgating' }),
  ).toBeVisible();
});
