import { expect, test, waitForEmail } from '../support';
import {
  buildWrongCode,
  enterSignInCode,
  submitEmail,
} from '../support/signIn';

const CODES_PER_EMAIL = 5;

test('first sign-in', async ({
  captureScreen,
  createBuilding,
  devTools,
  openPhone,
  t,
}) => {
  const { resident } = await createBuilding({
    units: [
      { label: '307', directoryName: 'É. Côté', residents: [{ name: null }] },
    ],
  });
  const phone = await openPhone();
  await expect(phone.getByText(t('auth.email.title'))).toBeVisible();
  await captureScreen(phone, 'sign-in-email');

  await submitEmail(phone, t, 'maya@example');
  await expect(phone.getByText(t('auth.email.invalid'))).toBeVisible();
  await captureScreen(phone, 'sign-in-invalid-email');

  await submitEmail(phone, t, resident.email);
  await enterSignInCode(phone, t, '409');
  await captureScreen(phone, 'sign-in-code');

  const { code } = await waitForEmail(devTools, resident.email);
  await enterSignInCode(phone, t, buildWrongCode(code!));
  await expect(phone.getByText(t('errors.sign_in_code_invalid'))).toBeVisible();
  await captureScreen(phone, 'sign-in-wrong-code');

  await enterSignInCode(phone, t, code!);
  await expect(phone.getByText(t('auth.name.title'))).toBeVisible();
  await captureScreen(phone, 'sign-in-display-name');
});

test('expired code', async ({
  building,
  captureScreen,
  database,
  openPhone,
  t,
}) => {
  const { email } = building.resident;
  const phone = await openPhone();
  await submitEmail(phone, t, email);
  await expect(phone.getByText(t('auth.code.title'))).toBeVisible();
  await database.updateRows(
    'sign_in_challenges',
    { email },
    { expires_at: new Date(0) },
  );

  await enterSignInCode(phone, t, '409172');

  await expect(phone.getByText(t('errors.sign_in_code_expired'))).toBeVisible();
  await captureScreen(phone, 'sign-in-expired-code');
});

test('rate limit', async ({ building, captureScreen, openPhone, t }) => {
  const { email } = building.resident;
  const phone = await openPhone();
  for (let count = 0; count < CODES_PER_EMAIL; count += 1) {
    await submitEmail(phone, t, email);
    await phone.getByLabel(t('auth.code.changeLabel')).click();
  }

  await submitEmail(phone, t, email);

  await expect(phone.getByRole('alert')).toBeVisible();
  await captureScreen(phone, 'sign-in-rate-limited');
});

test('slow server', async ({ captureScreen, openPhone, t }) => {
  const phone = await openPhone();
  await phone.route('**/auth/request-code', () => {});

  await submitEmail(phone, t, 'maya@example.com');

  await expect(phone.getByText(t('errors.timeout'))).toBeVisible({
    timeout: 20_000,
  });
  await captureScreen(phone, 'sign-in-slow');
});

test('no building', async ({
  captureScreen,
  devTools,
  openPhone,
  t,
  variant,
}) => {
  const email = `sam.${variant.name}@example.com`;
  const phone = await openPhone();

  await submitEmail(phone, t, email);
  const { code } = await waitForEmail(devTools, email);
  await enterSignInCode(phone, t, code!);

  await expect(phone.getByText(t('auth.noBuilding.message'))).toBeVisible();
  await captureScreen(phone, 'sign-in-no-building');
});

test('signed out with a reason', async ({
  building,
  captureScreen,
  database,
  openPhone,
  t,
}) => {
  const phone = await openPhone(building.resident);
  await expect(phone.getByText('Front lobby')).toBeVisible();
  await database.updateRows(
    'user_sessions',
    { user_id: building.resident.id },
    { ended_at: new Date(), end_reason: 'membership_removed' },
  );

  await phone.reload();

  await expect(phone.getByText(t('auth.signedOut.title'))).toBeVisible();
  await captureScreen(phone, 'sign-in-signed-out');
});
