import { expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { MANAGER_PIN } from '../../dev/browser/deviceOptions';

export function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

/** Types on the tablet's own number pad, where the sixth digit submits. */
export async function pressDigits(tablet: Page, digits: string) {
  for (const digit of digits) {
    await getButton(tablet, digit).click();
  }
}

/** Holds the logo until the manager PIN screen opens. */
export async function openPinScreen(tablet: Page, t: TFunction) {
  await getButton(tablet, t('kiosk.idle.managerAccess')).hover();
  await tablet.mouse.down();
  await expect(
    tablet.getByRole('heading', { name: t('kiosk.pin.title') }),
  ).toBeVisible();
  await tablet.mouse.up();
}

/** Starts set-up from the sign-in screen, and returns the pairing code. */
export async function showPairingCode(
  tablet: Page,
  setUpLabel = 'Set up this tablet as a kiosk',
) {
  await getButton(tablet, setUpLabel).click();
  return tablet.getByText(/^\d{3}\s\d{3}$/).innerText();
}

/** `tablet` starts on the sign-in screen and `phone` on the manager's Kiosks tab. */
export async function pairThroughScreens(
  tablet: Page,
  phone: Page,
  entryPointName: string,
) {
  const pairingCode = await showPairingCode(tablet);
  await getButton(phone, 'Pair').click();
  await phone.getByLabel('Pairing code').fill(pairingCode);
  await phone.getByRole('radio', { name: entryPointName }).click();
  await getButton(phone, 'Continue').click();
  await phone.getByLabel('Manager PIN').fill(MANAGER_PIN);
  await getButton(phone, 'Pair tablet').click();
  await getButton(phone, 'Done').click();
}

export async function openKiosksTab(phone: Page, t: TFunction) {
  await phone.getByRole('button', { name: t('home.manage.title') }).click();
  await phone.getByRole('tab', { name: t('kioskManager.title') }).click();
}
