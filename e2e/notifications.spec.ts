import { expect, readDeviceState, setDeviceState, test } from './support';

test('Test rings the phone through the server and its worker', async ({
  building,
  openPhone,
}) => {
  const phone = await openPhone(building.resident, { os: 'android' });
  await phone.getByRole('tab', { name: 'Settings' }).click();

  await phone.getByRole('button', { name: 'Test', exact: true }).click();

  await expect(phone.getByRole('heading', { name: 'Test call' })).toBeVisible({
    timeout: 30_000,
  });
});

test('a forced door notifies a manager in the background, and the press opens its alert', async ({
  building,
  database,
  doors,
  openPhone,
}) => {
  const phone = await openPhone(building.manager, { os: 'android' });
  await expect
    .poll(() =>
      database.listRows('device_tokens', { user_id: building.manager.id }),
    )
    .toHaveLength(1);
  await setDeviceState(phone, { isForeground: false });
  const listNotifications = async () =>
    (await readDeviceState(phone)).notifications;

  await doors.updateDoor(building.entryPoint.id, { isDoorOpen: true });
  await expect.poll(listNotifications).toHaveLength(1);
  const [notification] = await listNotifications();
  await setDeviceState(phone, {
    isForeground: true,
    pressedNotification: notification?.target,
  });

  await expect(
    phone.getByRole('button', { name: 'Acknowledge' }),
  ).toBeVisible();
});
