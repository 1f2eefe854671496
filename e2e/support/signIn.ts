import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

export async function submitEmail(phone: Page, t: TFunction, email: string) {
  await phone.getByRole('textbox', { name: t('auth.email.label') }).fill(email);
  await phone.getByRole('button', { name: t('auth.email.submit') }).click();
}

export function enterSignInCode(phone: Page, t: TFunction, code: string) {
  return phone.getByLabel(t('auth.code.label')).fill(code);
}

export function buildWrongCode(code: string) {
  return code === '409172' ? '409173' : '409172';
}
