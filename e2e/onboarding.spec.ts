import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { DevTools } from '../dev/devTools';
import type { Environment } from '../dev/scripts/services';
import { expect, test, waitForEmail } from './support';
import { getButton, pairThroughScreens } from './support/kiosk';
import {
  addEntryPoint,
  chooseCsvFile,
  getTextbox,
  getVisibleText,
  openManagerTab,
  readCredential,
  selectManagerTab,
} from './support/manager';
import { enterSignInCode, submitEmail } from './support/signIn';

const MANAGER_EMAIL = 'nadia@example.com';
const RESIDENT_EMAIL = 'emile@example.com';
const SIMULATED_DOOR_ID = '00000000-0000-4000-8000-000000000001';

// Settings of its own give this test its own services and an empty database.
test.use({ serverSettings: {} });

function runPerron(environment: Environment, args: string[]) {
  return promisify(execFile)('.venv/bin/python', ['-m', 'dev.cli', ...args], {
    cwd: 'server',
    env: { ...process.env, ...environment },
  });
}

async function acceptInvitation(
  phone: Page,
  t: TFunction,
  devTools: DevTools,
  email: string,
) {
  expect((await waitForEmail(devTools, email)).subject).toContain('Le Bouleau');
  await submitEmail(phone, t, email);
  await expect(phone.getByText(t('auth.code.title'))).toBeVisible();
  const { code } = await waitForEmail(devTools, email);
  await enterSignInCode(phone, t, code!);
}

test('onboarding: an empty database reaches an answered call and an open door', async ({
  devTools,
  doors,
  openDevice,
  openPhone,
  stack,
  t,
}) => {
  test.slow();
  const phone = await openPhone();
  const residentPhone = await openPhone();
  const tablet = await openDevice({ kind: 'tablet' });

  await test.step('the provider creates the building', () =>
    runPerron(stack.environment, [
      'buildings',
      'create',
      '--name=Le Bouleau',
      '--timezone=America/Toronto',
      `--manager-email=${MANAGER_EMAIL}`,
    ]));

  await test.step('the manager signs in', async () => {
    await acceptInvitation(phone, t, devTools, MANAGER_EMAIL);
    await getTextbox(phone, 'Your name').fill('Nadia Haddad');
    await getButton(phone, 'Continue').click();
  });

  await test.step('the manager adds a door and enrols its controller', async () => {
    await openManagerTab(phone, t, 'entryPoints');
    await addEntryPoint(phone, 'Front lobby');
    await getButton(phone, 'Connect Front lobby').click();
    await getButton(phone, 'Create credential').click();
    await doors.addDoor(SIMULATED_DOOR_ID, {
      name: 'Front lobby',
      credential: await readCredential(phone),
    });
    await expect(phone.getByText('Controller connected')).toBeVisible();
    await getButton(phone, 'Done').click();
  });

  await test.step('the manager imports the residents', async () => {
    await selectManagerTab(phone, t, 'residents');
    await getButton(phone, 'Import a spreadsheet').click();
    await chooseCsvFile(phone, 'Choose a CSV file', [
      'Logement;Nom;Courriel',
      `0101;Émile Côté;${RESIDENT_EMAIL}`,
      '307;Priya Nair;priya@example.com',
    ]);
    await getButton(phone, 'Import and invite').click();
  });

  await test.step('the manager pairs the tablet', async () => {
    await selectManagerTab(phone, t, 'kiosks');
    await pairThroughScreens(tablet, phone, 'Front lobby');
  });

  await test.step('the resident signs in', async () => {
    await acceptInvitation(residentPhone, t, devTools, RESIDENT_EMAIL);
    await expect(residentPhone.getByText('Front lobby')).toBeVisible();
  });

  await test.step('the resident answers a visitor and opens the door', async () => {
    await tablet.getByRole('button', { name: 'Call a resident' }).click();
    await getButton(tablet, 'Call É. Côté').click();
    await getButton(residentPhone, 'Answer').click();
    await getButton(residentPhone, 'Unlock').click();
  });

  await expect(getVisibleText(tablet, 'Door open')).toBeVisible();
  expect((await doors.getDoor(SIMULATED_DOOR_ID)).pulseCount).toBe(1);
});
