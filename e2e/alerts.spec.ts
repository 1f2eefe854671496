import { expect, test } from './support';
import { openAlertsTab, waitForDeviceToken } from './support/alerts';

test('a manager acknowledges a forced door from its banner', async ({
  building,
  database,
  doors,
  openPhone,
}) => {
  const phone = await openPhone(building.manager);
  await waitForDeviceToken(database, building.manager);

  await doors.updateDoor(building.entryPoint.id, { isDoorOpen: true });
  await phone.getByRole('status').getByText('Door forced open').click();
  await phone.getByRole('button', { name: 'Acknowledge' }).click();

  await expect(phone.getByText('Acknowledged by Nadia Haddad')).toBeVisible();
  expect(
    await database.listRows('alerts', { building_id: building.id }),
  ).toMatchObject([{ anomaly_kind: 'forced_open', state: 'acknowledged' }]);
});

test("opening Alerts clears the badge on the resident's other phone", async ({
  building,
  doors,
  openPhone,
  t,
}) => {
  const phone = await openPhone(building.resident);
  const otherPhone = await openPhone(building.resident);
  const otherTab = otherPhone.getByRole('tab', { name: 'Alerts' });
  await doors.updateDoor(building.entryPoint.id, { isDoorOpen: true });
  await expect(otherTab).toHaveAccessibleName(/1 unread/);

  await openAlertsTab(phone, t);

  await expect(otherTab).toHaveAccessibleName('Alerts');
});
