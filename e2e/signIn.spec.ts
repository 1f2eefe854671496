import { expect, test, waitForEmail } from './support';
import { enterSignInCode, submitEmail } from './support/signIn';

test('an invited resident reaches Home with the emailed code', async ({
  createBuilding,
  database,
  devTools,
  openPhone,
  t,
}) => {
  const { resident } = await createBuilding({
    units: [
      {
        label: '307',
        directoryName: 'É. Côté',
        residents: [{ name: null, status: 'invited' }],
      },
    ],
  });
  const phone = await openPhone();

  await submitEmail(phone, t, resident.email);
  const { code } = await waitForEmail(devTools, resident.email);
  await enterSignInCode(phone, t, code!);
  await phone.getByRole('textbox', { name: 'Your name' }).fill('Émile Côté');
  await phone.getByRole('button', { name: 'Continue' }).click();

  await expect(phone.getByRole('heading', { name: 'Émile' })).toBeVisible();
  expect(
    await database.listRows('memberships', { user_id: resident.id }),
  ).toMatchObject([{ status: 'active' }]);
});

test('a phone that is signed out from another says why', async ({
  building,
  openPhone,
}) => {
  const lostPhone = await openPhone(building.resident);
  await expect(lostPhone.getByText('Front lobby')).toBeVisible();
  const phone = await openPhone(building.resident);

  await phone.getByRole('tab', { name: 'Settings' }).click();
  await phone.getByRole('button', { name: 'Your devices' }).click();
  await phone.getByRole('button', { name: /^Sign out .+/ }).click();
  await phone
    .getByRole('dialog')
    .getByRole('button', { name: 'Sign out' })
    .click();

  await expect(
    lostPhone.getByText('signed out from another of your devices'),
  ).toBeVisible();
});
