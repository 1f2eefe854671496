import { expect, test } from '../support';

test('settings', async ({ building, captureScreen, openPhone, t }) => {
  await openPhone(building.resident, { os: 'ios' });
  const phone = await openPhone(building.resident);
  const getButton = (name: string) => phone.getByRole('button', { name });
  await phone.getByRole('tab', { name: t('home.tabs.settings') }).click();
  await expect(
    phone.getByText(t('settings.devices.count', { count: 2 })),
  ).toBeAttached();
  await captureScreen(phone, 'settings-main');

  await phone.getByText(t('auth.privacyNote')).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'settings-account');

  const rowsBySheet = {
    name: 'Maya Chen',
    language: t('settings.display.language'),
    theme: t('settings.display.theme'),
  };
  for (const [sheet, row] of Object.entries(rowsBySheet)) {
    await getButton(row).click();
    await expect(phone.getByRole('dialog')).toBeVisible();
    await captureScreen(phone, `settings-${sheet}`);
    await getButton(t('common.close')).click();
  }

  await getButton(t('settings.signOut.label')).click();
  await captureScreen(phone, 'settings-sign-out');
  await getButton(t('common.cancel')).click();

  await getButton(t('settings.devices.title')).click();
  await expect(phone.getByText(t('settings.devices.note'))).toBeVisible();
  await captureScreen(phone, 'settings-devices');

  await getButton(t('settings.devices.signOut')).click();
  await captureScreen(phone, 'settings-device-sign-out');
});
