import { expect } from '@playwright/test';
import type { DevTools, Email } from '../../dev/devTools';

/** Resolves the newest email to `recipient`, once there is one. */
export async function waitForEmail(
  devTools: DevTools,
  recipient: string,
): Promise<Email> {
  await expect.poll(() => devTools.listEmails(recipient)).not.toEqual([]);
  const [email] = await devTools.listEmails(recipient);
  return email!;
}
