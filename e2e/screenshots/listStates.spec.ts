import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { expect, restartWithEmptyCache, setDeviceState } from '../support';
import { getVisibleText, openManagerTab } from '../support/manager';
import { suspendRequests } from '../support/requests';
import { test } from './managerFixtures';

interface ListScreen {
  name: string;
  urlPattern: string;
  openList?(phone: Page, t: TFunction): Promise<void>;
}

const LIST_SCREENS: ListScreen[] = [
  { name: 'home-manager', urlPattern: '**/entry-points' },
  {
    name: 'settings-devices',
    urlPattern: '**/me/sessions',
    async openList(phone, t) {
      await phone.getByRole('tab', { name: t('settings.title') }).click();
      await phone
        .getByRole('button', { name: t('settings.devices.title') })
        .click();
    },
  },
  {
    name: 'manager-entry-points',
    urlPattern: '**/entry-points',
    openList: (phone, t) => openManagerTab(phone, t, 'entryPoints'),
  },
  {
    name: 'manager-directory',
    urlPattern: '**/units',
    openList: (phone, t) => openManagerTab(phone, t, 'directory'),
  },
  {
    name: 'manager-residents',
    urlPattern: '**/residents',
    openList: (phone, t) => openManagerTab(phone, t, 'residents'),
  },
  {
    name: 'manager-access-log',
    urlPattern: '**/access-log*',
    openList: (phone, t) => openManagerTab(phone, t, 'accessLog'),
  },
  {
    name: 'manager-kiosks',
    urlPattern: '**/kiosks',
    openList: (phone, t) => openManagerTab(phone, t, 'kiosks'),
  },
];

for (const { name, urlPattern, openList } of LIST_SCREENS) {
  test(`${name} while loading, failed and offline`, async ({
    captureScreen,
    phone,
    t,
  }) => {
    const errorTitle = getVisibleText(phone, t('common.loadError.title'));
    const failRequests = await suspendRequests(phone, urlPattern);
    await restartWithEmptyCache(phone);
    await openList?.(phone, t);
    await expect(
      phone.getByLabel(t('common.loading')).filter({ visible: true }).last(),
    ).toBeVisible();
    await captureScreen(phone, `${name}-loading`);

    await failRequests();
    await expect(errorTitle).toBeVisible();
    await captureScreen(phone, `${name}-error`);

    await phone.unroute(urlPattern);
    const pendingResponse = phone.waitForResponse(urlPattern);
    await phone.getByRole('button', { name: t('common.retry') }).click();
    await (await pendingResponse).finished();
    await setDeviceState(phone, { isOnline: false });
    await expect(
      getVisibleText(phone, t('common.offline.title')),
    ).toBeVisible();
    await captureScreen(phone, `${name}-offline`);
  });
}

test('a list first opened offline', async ({ captureState, phone, t }) => {
  await expect(phone.getByText(t('home.manage.title'))).toBeVisible();
  await setDeviceState(phone, { isOnline: false });

  await openManagerTab(phone, t, 'accessLog');

  await captureState(
    phone,
    'access-log-not-cached',
    t('common.nothingCached.title'),
  );
});
