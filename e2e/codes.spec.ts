import type { Page } from '@playwright/test';
import { normalizeDigitCode } from '../src/domain/digitCode';
import { expect, readDeviceState, setDeviceState, test } from './support';
import {
  createCodeThroughApi,
  DISPLAYED_CODE_PATTERN,
  swipeRowLeft,
} from './support/codes';
import { pressDigits } from './support/kiosk';

const openCodes = (phone: Page) =>
  phone.getByRole('tab', { name: 'Codes' }).click();
const openKeypad = (kiosk: Page) =>
  kiosk.getByRole('button', { name: 'Enter code' }).click();
const getCodeRow = (phone: Page, label = 'Sofa delivery') =>
  phone.getByRole('button', { name: new RegExp(`${label}.*uses`) });

const readDeviceStorage = (phone: Page) =>
  phone.evaluate(() => Object.values(localStorage).join());

async function openCreateSheet(phone: Page) {
  await openCodes(phone);
  await phone.getByRole('button', { name: 'Create code' }).click();
  return phone.getByRole('dialog', { name: 'New code' });
}

async function readDisplayedCode(phone: Page) {
  return normalizeDigitCode(
    await phone.getByText(DISPLAYED_CODE_PATTERN).innerText(),
  );
}

async function enterFiveWrongCodes(kiosk: Page) {
  await openKeypad(kiosk);
  for (const code of ['111111', '222222', '333333', '444444']) {
    await pressDigits(kiosk, code);
    await expect(kiosk.getByText('Code not valid')).toBeVisible();
  }
  await pressDigits(kiosk, '555555');
}

test('acceptance 5: a one-use guest code for tomorrow is shown once and listed as active', async ({
  building,
  database,
  openPhone,
}) => {
  const phone = await openPhone(building.resident);
  const sheet = await openCreateSheet(phone);

  await sheet.getByRole('radio', { name: 'Guest' }).click();
  await sheet.getByRole('radio', { name: 'Tomorrow' }).click();
  await sheet.getByRole('button', { name: 'Create code' }).click();
  await expect(phone.getByText(DISPLAYED_CODE_PATTERN)).toBeVisible();
  await phone.getByRole('button', { name: 'Done' }).click();

  await expect(phone.getByText(DISPLAYED_CODE_PATTERN)).toHaveCount(0);
  await expect(getCodeRow(phone, 'Guest')).toContainText(
    /Starts tomorrow · 0\/1\suses.*Active/,
  );
  expect(
    await database.listRows('access_codes', { building_id: building.id }),
  ).toMatchObject([
    { category: 'guest', max_uses: 1, uses: 0, revoked_at: null },
  ]);
});

test('acceptance 6: a one-use code opens the door once and becomes used', async ({
  building,
  createApiClient,
  database,
  openKiosk,
  openPhone,
}) => {
  const { code, accessCode } = await createCodeThroughApi(
    await createApiClient(building.resident),
    building,
    { maxUses: 1 },
  );
  const phone = await openPhone(building.resident);
  const kiosk = await openKiosk(building);
  await openCodes(phone);

  await openKeypad(kiosk);
  await pressDigits(kiosk, code);
  await expect(kiosk.getByText('Door open')).toBeVisible();
  await openKeypad(kiosk);
  await pressDigits(kiosk, code);

  await expect(kiosk.getByText('Code not valid')).toBeVisible();
  await expect(getCodeRow(phone)).toContainText(/1\/1\suses.*Used/);
  const events = await database.listRows('unlock_events', {
    code_id: accessCode.id,
  });
  expect(events.map(({ result, reason }) => [result, reason]).sort()).toEqual([
    ['denied', 'code_used'],
    ['success', null],
  ]);
});

test('acceptance 7: a revoked code is rejected at the kiosk', async ({
  building,
  createApiClient,
  database,
  openKiosk,
  openPhone,
}) => {
  const { code } = await createCodeThroughApi(
    await createApiClient(building.resident),
    building,
  );
  const phone = await openPhone(building.resident);
  const kiosk = await openKiosk(building);
  await openCodes(phone);

  await swipeRowLeft(getCodeRow(phone));
  await phone.getByRole('button', { name: 'Revoke', exact: true }).click();
  await expect(getCodeRow(phone)).toContainText('Revoked');
  await openKeypad(kiosk);
  await pressDigits(kiosk, code);

  await expect(kiosk.getByText('Code not valid')).toBeVisible();
  expect(
    await database.listRows('unlock_events', { building_id: building.id }),
  ).toMatchObject([{ result: 'denied', reason: 'code_revoked' }]);
});

test('acceptance 8: five wrong codes lock the keypad for 60 s and alert managers', async ({
  building,
  database,
  openKiosk,
  openPhone,
}) => {
  const managerPhone = await openPhone(building.manager);
  const kiosk = await openKiosk(building);
  await managerPhone.getByRole('tab', { name: 'Alerts' }).click();

  await enterFiveWrongCodes(kiosk);

  await expect(kiosk.getByText('Keypad locked')).toBeVisible();
  await expect(
    managerPhone.getByRole('button', { name: /(wrong|failed) codes/i }).first(),
  ).toBeVisible();
  expect(
    await database.listRows('alerts', { building_id: building.id }),
  ).toMatchObject([{ anomaly_kind: 'repeated_failed_codes' }]);
  const [keypad] = await database.listRows('keypad_states', {
    entry_point_id: building.entryPoint.id,
  });
  expect(
    Date.parse(keypad.locked_until) - Date.parse(keypad.failure_times.at(-1)),
  ).toBe(60_000);
});

test('acceptance 12: offline, Codes lists cached codes and disables Create', async ({
  building,
  createApiClient,
  openPhone,
}) => {
  const { accessCode } = await createCodeThroughApi(
    await createApiClient(building.resident),
    building,
  );
  const phone = await openPhone(building.resident);
  await expect.poll(() => readDeviceStorage(phone)).toContain(accessCode.id);

  await setDeviceState(phone, { isOnline: false });
  await phone.reload();
  await openCodes(phone);

  await expect(getCodeRow(phone)).toBeVisible();
  await expect(phone.getByRole('button', { name: 'Create' })).toBeDisabled();
});

test('four taps from Home share a code that opens the door', async ({
  building,
  openKiosk,
  openPhone,
}) => {
  const phone = await openPhone(building.resident);
  const kiosk = await openKiosk(building);

  const sheet = await openCreateSheet(phone);
  await sheet.getByRole('button', { name: 'Create code' }).click();
  await phone.getByRole('button', { name: 'Share' }).click();

  const { sharedText } = await readDeviceState(phone);
  await openKeypad(kiosk);
  await pressDigits(kiosk, normalizeDigitCode(sharedText!));
  await expect(kiosk.getByText('Door open')).toBeVisible();
});

test.describe('on a phone in Tokyo', () => {
  test.use({ timezoneId: 'Asia/Tokyo' });

  test('a window that starts at 09:00 in Vancouver opens at 16:00Z', async ({
    createBuilding,
    database,
    openPhone,
  }) => {
    const building = await createBuilding({ timezone: 'America/Vancouver' });
    const phone = await openPhone(building.resident);
    const sheet = await openCreateSheet(phone);

    await sheet.getByRole('radio', { name: 'Tomorrow' }).click();
    await sheet.getByRole('button', { name: 'From' }).click();
    await phone.locator('input[type=time]').fill('09:00');
    await phone.getByRole('button', { name: 'Confirm' }).click();
    await sheet.getByRole('button', { name: 'Create code' }).click();

    await expect(phone.getByText(DISPLAYED_CODE_PATTERN)).toBeVisible();
    await expect(phone.getByText(/Tomorrow, 9:00\sa\.m\./)).toBeVisible();
    const [row] = await database.listRows('access_codes', {
      building_id: building.id,
    });
    expect(new Date(row.valid_from).toISOString()).toContain('T16:00:00');
  });
});

test('the digits of a new code are not stored on the phone', async ({
  building,
  openPhone,
}) => {
  const phone = await openPhone(building.resident);
  const sheet = await openCreateSheet(phone);

  await sheet.getByRole('textbox', { name: 'Label' }).fill('Piano tuner');
  await sheet.getByRole('button', { name: 'Create code' }).click();

  const code = await readDisplayedCode(phone);
  await expect.poll(() => readDeviceStorage(phone)).toContain('Piano tuner');
  expect(await readDeviceStorage(phone)).not.toContain(`"${code}"`);
});

test('restarting the tablet does not clear a keypad lock', async ({
  building,
  openKiosk,
}) => {
  const kiosk = await openKiosk(building);
  await enterFiveWrongCodes(kiosk);
  await expect(kiosk.getByText('Keypad locked')).toBeVisible();

  await kiosk.reload();
  await openKeypad(kiosk);

  await expect(kiosk.getByText('Keypad locked')).toBeVisible();
});
