import { expect, POPULATED_BUILDING, test } from '../support';

test('permissions and a phone that is not ready', async ({
  createBuilding,
  openPhone,
  captureScreen,
  t,
}) => {
  const building = await createBuilding(POPULATED_BUILDING);
  const phone = await openPhone(building.resident, {
    os: 'android',
    permissions: {
      notifications: 'requestable',
      microphone: 'requestable',
      camera: 'requestable',
      batteryExemption: 'requestable',
    },
  });
  const notReadyCard = phone.getByRole('button', {
    name: t('notifications.readiness.notReady.title'),
  });

  await expect(
    phone.getByText(t('notifications.onboarding.title')),
  ).toBeVisible();
  await captureScreen(phone, 'permissions-onboarding');

  await phone
    .getByRole('button', { name: t('notifications.onboarding.skip') })
    .click();
  await expect(
    phone.getByRole('button', { name: t('notifications.turnOn') }),
  ).toBeVisible();
  await expect(phone.getByText(building.entryPoint.name).first()).toBeVisible();
  await captureScreen(phone, 'home-notifications-denied');

  await phone.getByRole('tab', { name: t('settings.title') }).click();
  await expect(notReadyCard).toBeVisible();
  await captureScreen(phone, 'settings-not-ready');

  await notReadyCard.click();
  await expect(
    phone.getByText(t('notifications.readiness.title')),
  ).toBeVisible();
  await captureScreen(phone, 'call-readiness-not-ready');
});

test('do not disturb', async ({ building, openPhone, captureScreen, t }) => {
  const phone = await openPhone(building.resident);
  const name = t('notifications.doNotDisturb.title');
  await phone.getByRole('tab', { name: t('settings.title') }).click();

  await phone.getByRole('button', { name }).click();
  await expect(phone.getByRole('switch', { name })).toBeVisible();
  await captureScreen(phone, 'do-not-disturb-off');

  await phone.getByRole('switch', { name }).click();
  await expect(phone.getByRole('switch', { name })).toBeChecked();
  await captureScreen(phone, 'do-not-disturb-on');

  await phone.getByRole('button', { name: t('common.back') }).click();
  await expect(phone.getByRole('button', { name })).toBeVisible();
  await captureScreen(phone, 'settings-do-not-disturb-on');
});

test('a ready phone and its test call', async ({
  building,
  openPhone,
  captureScreen,
  t,
}) => {
  const phone = await openPhone(building.resident, { os: 'android' });
  const testButton = phone.getByRole('button', {
    name: t('notifications.test.action'),
  });
  const endButton = phone.getByRole('button', {
    name: t('notifications.test.end'),
  });
  await phone.getByRole('tab', { name: t('settings.title') }).click();

  await phone
    .getByRole('button', { name: t('notifications.readiness.ready.title') })
    .click();
  await expect(testButton).toBeVisible();
  await captureScreen(phone, 'call-readiness-ready');

  await testButton.click();
  await expect(
    phone.getByText(t('notifications.test.waiting.message')),
  ).toBeVisible();
  await captureScreen(phone, 'call-readiness-test-waiting');

  await expect(endButton).toBeVisible({ timeout: 30_000 });
  await captureScreen(phone, 'call-readiness-test-ringing');

  await endButton.click();
  await expect(
    phone.getByText(t('notifications.test.delivered.message')),
  ).toBeVisible();
  await captureScreen(phone, 'call-readiness-test-delivered');
});
