import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

export function getUnlockButton(phone: Page, t: TFunction, name: string) {
  return phone.getByRole('button', {
    name: t('home.unlock.actionLabel', { name }),
    exact: true,
  });
}

export function confirmUnlock(phone: Page, t: TFunction) {
  return phone
    .getByRole('button', { name: t('home.unlock.action'), exact: true })
    .click();
}

export async function unlockEntryPoint(
  phone: Page,
  t: TFunction,
  name = 'Front lobby',
) {
  await getUnlockButton(phone, t, name).click();
  await confirmUnlock(phone, t);
}
