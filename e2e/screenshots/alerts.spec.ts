import {
  expect,
  POPULATED_BUILDING,
  restartWithEmptyCache,
  setDeviceState,
  test,
} from '../support';
import { openAlertsTab, waitForDeviceToken } from '../support/alerts';
import { suspendRequests } from '../support/requests';

test("a resident's alerts", async ({
  captureScreen,
  createBuilding,
  openPhone,
  t,
}) => {
  const building = await createBuilding(POPULATED_BUILDING);
  const phone = await openPhone(building.resident);
  const missedCall = phone.getByRole('button', {
    name: t('alerts.kinds.call_missed.title'),
  });
  const heldOpen = phone.getByRole('button', {
    name: t('alerts.kinds.held_open.title'),
  });
  const backButton = phone.getByRole('button', { name: t('common.back') });

  await openAlertsTab(phone, t);
  await expect(missedCall.locator('img')).toBeVisible();
  await captureScreen(phone, 'alerts-all');

  await phone
    .getByRole('radio', { name: t('alerts.filters.anomalies') })
    .click();
  await expect(heldOpen).toBeVisible();
  await captureScreen(phone, 'alerts-anomalies');
  await heldOpen.click();
  await expect(phone.getByText(t('alerts.photo.none'))).toBeVisible();
  await captureScreen(phone, 'alerts-detail-without-snapshot');
  await backButton.click();

  await phone
    .getByRole('radio', { name: t('alerts.filters.arrivals') })
    .click();
  await expect(missedCall).toBeVisible();
  await captureScreen(phone, 'alerts-arrivals');
  await missedCall.click();
  await expect(phone.getByRole('img', { name: /Photo/ })).toBeVisible();
  await captureScreen(phone, 'alerts-detail-with-snapshot');
  await backButton.click();

  await setDeviceState(phone, { isOnline: false });
  await expect(phone.getByRole('alert')).toContainText(
    t('common.offline.title'),
  );
  await captureScreen(phone, 'alerts-offline');
});

test("a manager's review", async ({
  captureScreen,
  createBuilding,
  openPhone,
  t,
}) => {
  const building = await createBuilding(POPULATED_BUILDING);
  const phone = await openPhone(building.manager);
  const pressButton = (label: string) =>
    phone.getByRole('button', { name: label }).click();
  const { name } = building.manager;

  await openAlertsTab(phone, t);
  await phone
    .getByRole('radio', { name: t('alerts.filters.needsReview') })
    .click();
  await expect(
    phone.getByRole('button', { name: 'Front lobby' }),
  ).toBeVisible();
  await captureScreen(phone, 'alerts-needs-review');

  await pressButton(t('alerts.kinds.forced_open.title'));
  await expect(phone.getByRole('img', { name: /Photo/ })).toBeVisible();
  await captureScreen(phone, 'alerts-manager-actions');
  await pressButton(t('alerts.review.acknowledge'));
  await phone
    .getByText(t('alerts.review.acknowledgedBy', { name }))
    .scrollIntoViewIfNeeded();
  await captureScreen(phone, 'alerts-acknowledged');

  await pressButton(t('common.back'));
  await pressButton(t('alerts.kinds.held_open.title'));
  await pressButton(t('alerts.review.dismiss'));
  await phone
    .getByText(t('alerts.review.dismissedBy', { name }))
    .scrollIntoViewIfNeeded();
  await captureScreen(phone, 'alerts-dismissed');
});

test('the list without alerts', async ({
  building,
  captureScreen,
  openPhone,
  t,
}) => {
  const phone = await openPhone(building.resident);
  const failRequests = await suspendRequests(phone, '**/alerts');
  await restartWithEmptyCache(phone);

  await openAlertsTab(phone, t);
  await captureScreen(phone, 'alerts-loading');

  await failRequests();
  await expect(phone.getByText(t('common.loadError.title'))).toBeVisible();
  await captureScreen(phone, 'alerts-error');

  await phone.unroute('**/alerts');
  await phone.getByRole('button', { name: t('common.retry') }).click();
  await expect(phone.getByText(t('alerts.empty.title'))).toBeVisible();
  await captureScreen(phone, 'alerts-empty');
});

test('the in-app banner', async ({
  building,
  captureScreen,
  database,
  doors,
  openPhone,
}) => {
  const phone = await openPhone(building.manager);
  await waitForDeviceToken(database, building.manager);

  await doors.updateDoor(building.entryPoint.id, { isDoorOpen: true });

  await expect(phone.getByRole('status')).toContainText('Front lobby');
  await captureScreen(phone, 'alerts-banner');
});
