import { expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { DevTools } from '../../dev/devTools';

export async function openAlertsTab(phone: Page, t: TFunction) {
  await phone.getByRole('tab', { name: t('alerts.title') }).click();
}

/** The server notifies only a device that has registered its token. */
export async function waitForDeviceToken(
  database: DevTools['database'],
  user: { id: string },
) {
  await expect
    .poll(() => database.listRows('device_tokens', { user_id: user.id }))
    .not.toEqual([]);
}
