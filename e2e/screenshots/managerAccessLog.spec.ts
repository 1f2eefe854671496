import { getButton } from '../support/kiosk';
import { openManagerTab } from '../support/manager';
import { test } from './managerFixtures';

test('the access log and its filters', async ({ captureState, phone, t }) => {
  await openManagerTab(phone, t, 'accessLog');
  await phone
    .getByText(t('manager.accessLog.result.success'), { exact: true })
    .first()
    .waitFor();
  await captureState(phone, 'access-log', t('manager.accessLog.title'));

  await getButton(phone, t('manager.accessLog.allEntryPoints')).click();
  await captureState(phone, 'access-log-entry-points', 'Bike room');

  await phone.getByRole('radio', { name: 'Front lobby' }).click();
  await getButton(phone, t('manager.accessLog.period.last7Days')).click();
  await captureState(
    phone,
    'access-log-periods',
    t('manager.accessLog.period.custom'),
  );

  await phone
    .getByRole('radio', { name: t('manager.accessLog.period.custom') })
    .click();
  await captureState(
    phone,
    'access-log-dates',
    t('manager.accessLog.period.apply'),
  );
});
