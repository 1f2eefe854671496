import type { Page } from '@playwright/test';
import { expect, test } from './support';
import { openAlertsTab } from './support/alerts';

/** The time tells the list's row from the banner of the same alert. */
function getAlertRow(phone: Page, title: string) {
  return phone
    .getByRole('button', { name: title })
    .filter({ hasText: /\d:\d\d/ });
}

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

  await getAlertRow(phone, 'Door forced open').click();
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

  await expect(getAlertRow(phone, 'Door held open')).toBeVisible();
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

  await expect(getAlertRow(phone, 'Someone lingering')).toBeVisible();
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

  await doors.simulatePassage(entryPoint.id);
  await doors.simulatePassage(entryPoint.id);

  await expect(getAlertRow(phone, 'Possible tailgating')).toBeVisible();
});
