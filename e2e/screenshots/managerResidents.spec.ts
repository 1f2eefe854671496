import { getButton } from '../support/kiosk';
import {
  chooseCsvFile,
  getTextbox,
  getVisibleText,
  openManagerTab,
  selectManagerTab,
} from '../support/manager';
import { test } from './managerFixtures';

test('the directory', async ({ captureState, phone, t }) => {
  await openManagerTab(phone, t, 'directory');
  await captureState(phone, 'directory', 'É. Côté');

  await getButton(phone, t('common.add')).click();
  await getButton(phone, t('manager.directory.form.add')).click();
  await captureState(phone, 'unit-add', t('manager.unitField.required'));

  await getButton(phone, t('common.close')).click();
  await getVisibleText(phone, 'É. Côté').click();
  await captureState(phone, 'unit-edit', t('errors.unit_occupied'));

  await getButton(phone, t('common.close')).click();
  await phone.getByRole('searchbox').fill('Gagnon');
  await captureState(phone, 'directory-no-match', t('manager.noMatches.title'));

  await phone.getByRole('searchbox').fill('815');
  await getVisibleText(phone, 'J. Okafor').click();
  await getButton(phone, t('manager.directory.deletion.action')).click();
  await captureState(phone, 'unit-delete', t('common.cancel'));
});

test('residents and the invitation form', async ({
  building,
  captureState,
  database,
  phone,
  t,
}) => {
  await database.updateRows(
    'memberships',
    { user_id: building.residents.at(-1)!.id },
    { invitation_failure_count: 1 },
  );
  await openManagerTab(phone, t, 'residents');
  await captureState(phone, 'residents', 'Anaïs Côté');

  await getButton(phone, t('manager.residents.invite')).click();
  await captureState(
    phone,
    'resident-invite',
    t('manager.residents.invitation.send'),
  );

  await getTextbox(phone, t('manager.residents.invitation.email')).fill(
    'lea@example',
  );
  await getButton(phone, t('manager.residents.invitation.send')).click();
  await getTextbox(phone, t('manager.unitField.label')).fill('408');
  await captureState(
    phone,
    'resident-invite-error',
    t('manager.residents.invitation.emailInvalid'),
  );
});

test('moving and removing a resident', async ({ captureState, phone, t }) => {
  await openManagerTab(phone, t, 'residents');
  await getVisibleText(phone, 'Priya Nair').click();
  await captureState(phone, 'resident-invited', t('manager.residents.resend'));

  await getButton(phone, t('common.back')).click();
  await getVisibleText(phone, 'Émile Côté').click();
  await getVisibleText(phone, t('manager.residents.move.title')).click();
  await captureState(
    phone,
    'resident-move',
    t('manager.residents.move.confirm'),
  );

  await getButton(phone, t('common.close')).click();
  await getButton(phone, t('manager.residents.removal.action')).click();
  await captureState(phone, 'resident-remove', t('common.cancel'));
});

test('the resident import', async ({ building, captureState, phone, t }) => {
  const lines = [
    'unit,name,email',
    '204,Léa Roy,lea@example.com',
    '204,Olivier Roy,olivier@example.com',
    '12B,Harpreet Gill,harpreet@example.com',
    '611,Tomás Alvarez,tomas@example.com',
    '708,Ruth Goldberg,',
    `1204,Maya Chen,${building.resident.email}`,
  ];
  await openManagerTab(phone, t, 'residents');
  await getButton(phone, t('manager.import.title')).click();
  await captureState(phone, 'import', t('manager.import.heading'));

  await chooseCsvFile(phone, t('manager.import.choose'), lines.slice(1));
  await captureState(
    phone,
    'import-no-header',
    t('errors.import_header_missing'),
  );

  await chooseCsvFile(phone, t('manager.import.choose'), [
    ...lines,
    '902,Sam Lee,sam@example',
    ',Wei Zhang,wei@example.com',
    '101,Noah Côté,noah@example.com',
  ]);
  await captureState(
    phone,
    'import-row-errors',
    t('manager.import.problemHint'),
  );

  await chooseCsvFile(phone, t('manager.import.chooseAnother'), lines);
  await captureState(phone, 'import-preview', t('manager.import.ready'));

  await phone.getByRole('radio').last().click();
  await captureState(phone, 'import-not-invited', 'Ruth Goldberg');
});

test('a new building', async ({
  captureState,
  createBuilding,
  openPhone,
  t,
}) => {
  const building = await createBuilding({ entryPoints: [], units: [] });
  const phone = await openPhone(building.manager);
  await openManagerTab(phone, t, 'entryPoints');
  await captureState(
    phone,
    'entry-points-empty',
    t('manager.entryPoints.empty.message'),
  );

  await selectManagerTab(phone, t, 'directory');
  await captureState(
    phone,
    'directory-empty',
    t('manager.directory.empty.title'),
  );

  await selectManagerTab(phone, t, 'residents');
  await captureState(
    phone,
    'residents-empty',
    t('manager.residents.empty.title'),
  );

  await selectManagerTab(phone, t, 'accessLog');
  await captureState(
    phone,
    'access-log-empty',
    t('manager.accessLog.empty.message'),
  );
});
