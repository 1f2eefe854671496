import type { Page } from '@playwright/test';
import {
  expect,
  POPULATED_BUILDING,
  restartWithEmptyCache,
  setDeviceState,
  test as baseTest,
  type TestBuilding,
} from '../support';
import {
  createCodeThroughApi,
  DISPLAYED_CODE_PATTERN,
  swipeRowLeft,
} from '../support/codes';
import { suspendRequests } from '../support/requests';

const LIST_URL_PATTERN = '**/access-codes*';
const LONGEST_LABEL = 'Marie-Ève Tremblay-Beauchamp et sa tante';

const test = baseTest.extend<{
  openCodes(building: TestBuilding): Promise<Page>;
}>({
  openCodes: ({ openPhone, t }, provide) =>
    provide(async building => {
      const phone = await openPhone(building.resident);
      await phone.getByRole('tab', { name: t('codes.title') }).click();
      return phone;
    }),
});

const clickButton = (phone: Page, name: string) =>
  phone.getByRole('button', { name, exact: true }).click();

test('code list', async ({ captureScreen, createBuilding, openCodes, t }) => {
  const phone = await openCodes(await createBuilding(POPULATED_BUILDING));
  const row = phone.getByRole('button', { name: 'Sofa delivery' });
  await expect(row).toBeVisible();
  await captureScreen(phone, 'codes-list');

  await swipeRowLeft(row);
  await captureScreen(phone, 'codes-swipe');

  await clickButton(phone, t('codes.revoke.action'));
  await expect(row).toContainText(t('codes.status.revoked'));
  await captureScreen(phone, 'codes-revoked');

  await setDeviceState(phone, { isOnline: false });
  await expect(phone.getByText(t('common.offline.title')).last()).toBeVisible();
  await expect(phone.getByRole('status')).toBeHidden();
  await captureScreen(phone, 'codes-offline');
});

test('code detail', async ({ captureScreen, createBuilding, openCodes, t }) => {
  const phone = await openCodes(await createBuilding(POPULATED_BUILDING));
  await phone.getByRole('button', { name: 'Grocery delivery' }).click();
  await captureScreen(phone, 'codes-detail-used');

  await clickButton(phone, t('common.back'));
  await phone.getByRole('button', { name: 'Sofa delivery' }).click();
  await captureScreen(phone, 'codes-detail-active');

  await clickButton(phone, t('codes.revoke.button'));
  await captureScreen(phone, 'codes-revoke-confirmation');
});

test('code creation', async ({
  captureScreen,
  createBuilding,
  openCodes,
  t,
}) => {
  const phone = await openCodes(await createBuilding(POPULATED_BUILDING));
  await clickButton(phone, t('codes.create'));
  const label = phone.getByRole('textbox', { name: t('codes.form.label') });
  await expect(label).toBeInViewport();
  await captureScreen(phone, 'codes-create');

  await phone
    .getByRole('dialog')
    .getByRole('button', { name: t('codes.bounds.end') })
    .click();
  await captureScreen(phone, 'codes-create-picker');

  await clickButton(phone, t('common.cancel'));
  await label.fill('Piano delivery');
  await clickButton(phone, t('common.close'));
  await captureScreen(phone, 'codes-create-discard');

  await clickButton(phone, t('common.discard.cancel'));
  await phone.getByRole('checkbox', { name: 'Front lobby' }).click();
  await phone.getByRole('radio', { name: t('codes.presets.tomorrow') }).click();
  await clickButton(phone, t('codes.createCode'));
  await expect(
    phone.getByText(t('codes.form.entryPointRequired')),
  ).toBeVisible();
  await captureScreen(phone, 'codes-create-invalid');

  await phone.getByRole('checkbox', { name: 'Front lobby' }).click();
  await clickButton(phone, t('codes.createCode'));
  await expect(phone.getByText(DISPLAYED_CODE_PATTERN)).toBeVisible();
  await captureScreen(phone, 'codes-created');
});

test('no codes', async ({ building, captureScreen, openCodes, t }) => {
  const phone = await openCodes(building);
  await expect(phone.getByText(t('codes.empty.title'))).toBeVisible();
  await captureScreen(phone, 'codes-empty');
});

test('code limit', async ({
  building,
  captureScreen,
  createApiClient,
  openCodes,
  t,
}) => {
  const client = await createApiClient(building.resident);
  await Promise.all(
    Array.from({ length: 19 }, () => createCodeThroughApi(client, building)),
  );
  await createCodeThroughApi(client, building, {
    label: LONGEST_LABEL,
    category: 'guest',
    maxUses: 10,
  });
  const phone = await openCodes(building);
  await expect(phone.getByText(t('codes.limit.message'))).toBeVisible();
  await captureScreen(phone, 'codes-limit');

  await phone.getByRole('radio', { name: t('codes.filters.used') }).click();
  await expect(phone.getByText(t('codes.empty.used'))).toBeVisible();
  await captureScreen(phone, 'codes-filter-empty');
});

test('code list that fails to load', async ({
  building,
  captureScreen,
  openPhone,
  t,
}) => {
  const phone = await openPhone(building.resident);
  const failRequests = await suspendRequests(phone, LIST_URL_PATTERN);
  await restartWithEmptyCache(phone);
  await phone.getByRole('tab', { name: t('codes.title') }).click();
  await captureScreen(phone, 'codes-loading');

  await failRequests();
  await expect(phone.getByText(t('common.loadError.title'))).toBeVisible();
  await captureScreen(phone, 'codes-error');
});
