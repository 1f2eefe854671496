import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { getButton } from './kiosk';

type ManagerTabName =
  | 'entryPoints'
  | 'directory'
  | 'residents'
  | 'accessLog'
  | 'kiosks';

export function selectManagerTab(
  phone: Page,
  t: TFunction,
  tabName: ManagerTabName,
) {
  return phone
    .getByRole('tab', { name: t(`manager.tabs.${tabName}`), exact: true })
    .click();
}

/** `phone` starts on Home. */
export async function openManagerTab(
  phone: Page,
  t: TFunction,
  tabName: ManagerTabName,
) {
  await phone.getByRole('button', { name: t('home.manage.title') }).click();
  await selectManagerTab(phone, t, tabName);
}

export function getTextbox(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

/** Ignores the screens that are mounted beneath the current one. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true }).last();
}

/** `phone` starts on the Entry points tab. */
export async function addEntryPoint(phone: Page, name: string) {
  await getButton(phone, 'Add').click();
  await getTextbox(phone, 'Name').fill(name);
  await getButton(phone, 'Add entry point').click();
}

export async function chooseCsvFile(
  phone: Page,
  buttonName: string,
  lines: string[],
) {
  const pendingChooser = phone.waitForEvent('filechooser');
  await getButton(phone, buttonName).click();
  const chooser = await pendingChooser;
  await chooser.setFiles({
    name: 'residents.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(lines.join('\r\n')),
  });
}

export async function readCredential(phone: Page) {
  const configuration = await phone.getByText('credential = ').innerText();
  return /credential = "(.+)"/.exec(configuration)![1]!;
}
