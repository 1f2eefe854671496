import { getButton } from '../support/kiosk';
import {
  getTextbox,
  getVisibleText,
  openManagerTab,
  readCredential,
} from '../support/manager';
import { test } from './managerFixtures';

test('entry points and their form', async ({ captureState, phone, t }) => {
  await openManagerTab(phone, t, 'entryPoints');
  await captureState(phone, 'entry-points', 'Parking P1');

  await getButton(phone, t('common.add')).click();
  await captureState(
    phone,
    'entry-point-add',
    t('manager.entryPoints.form.add'),
  );

  await getTextbox(phone, t('manager.entryPoints.form.name')).fill(
    'Front lobby',
  );
  await getButton(phone, t('manager.entryPoints.form.add')).click();
  await captureState(
    phone,
    'entry-point-name-taken',
    t('errors.entry_point_name_taken'),
  );
});

test('editing and deleting an entry point', async ({
  captureState,
  phone,
  t,
}) => {
  await openManagerTab(phone, t, 'entryPoints');
  await phone.getByRole('button', { name: /^Front lobby/ }).click();
  await captureState(
    phone,
    'entry-point-detail',
    t('manager.entryPoints.detail.edit'),
  );

  await getButton(phone, t('manager.entryPoints.detail.edit')).click();
  await captureState(phone, 'entry-point-edit', t('common.save'));

  await getButton(phone, t('common.close')).click();
  await getButton(phone, t('manager.controller.replaceTitle')).click();
  await captureState(
    phone,
    'controller-replace',
    t('manager.controller.replace'),
  );

  await getButton(phone, t('common.close')).click();
  await getButton(phone, t('manager.entryPoints.deletion.action')).click();
  await captureState(phone, 'entry-point-delete', t('common.cancel'));

  await getButton(phone, t('common.delete')).click();
  await getVisibleText(phone, 'Parking P1').waitFor();
  await captureState(
    phone,
    'entry-point-deleted',
    t('manager.entryPoints.deletion.success'),
  );
});

test('controller enrolment', async ({
  building,
  captureState,
  doors,
  phone,
  t,
}) => {
  const { id, name } = building.entryPoints.at(-1)!;
  await openManagerTab(phone, t, 'entryPoints');

  await getButton(
    phone,
    t('manager.controller.connectNamed', { name }),
  ).click();
  await captureState(
    phone,
    'controller-connect',
    t('manager.controller.create'),
  );

  await getButton(phone, t('manager.controller.create')).click();
  await captureState(
    phone,
    'controller-credential',
    t('manager.controller.waiting.title'),
  );

  await doors.addDoor(id, { name, credential: await readCredential(phone) });
  await captureState(
    phone,
    'controller-connected',
    t('manager.controller.connected'),
  );
});

test('building settings', async ({ captureState, phone, t }) => {
  await openManagerTab(phone, t, 'entryPoints');
  await getButton(phone, t('manager.settings.title')).click();
  await captureState(phone, 'settings', t('manager.settings.language'));

  await getVisibleText(
    phone,
    t('manager.settings.privacyContact.title'),
  ).click();
  await captureState(phone, 'settings-privacy-contact', t('common.save'));
});

test('the console on a tablet', async ({
  building,
  captureState,
  openDevice,
  t,
}) => {
  const tablet = await openDevice({
    kind: 'tablet',
    signedInEmail: building.manager.email,
  });

  await openManagerTab(tablet, t, 'entryPoints');
  await captureState(tablet, 'tablet', 'Parking P1');

  await getButton(tablet, t('common.add')).click();
  await captureState(tablet, 'tablet-sheet', t('manager.entryPoints.form.add'));
});
