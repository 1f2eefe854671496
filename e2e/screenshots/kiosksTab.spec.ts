import { expect, MANAGER_PIN, POPULATED_BUILDING, test } from '../support';
import { getButton, openKiosksTab, showPairingCode } from '../support/kiosk';

test('pairing steps', async ({
  createBuilding,
  openDevice,
  openPhone,
  captureScreen,
  t,
}) => {
  const building = await createBuilding(POPULATED_BUILDING);
  const pairingCode = await showPairingCode(
    await openDevice({ kind: 'tablet' }),
    t('auth.setUpKiosk'),
  );
  const wrongCode = pairingCode.replace(/^\d/, digit =>
    String(9 - Number(digit)),
  );
  const phone = await openPhone(building.manager);
  await openKiosksTab(phone, t);
  await expect(phone.getByText(t('kioskManager.empty.title'))).toBeVisible();
  await captureScreen(phone, 'manager-kiosks-empty');

  await getButton(phone, t('kioskManager.pair')).click();
  const codeField = phone.getByLabel(t('kioskManager.pairing.codeLabel'));
  await codeField.fill(pairingCode.slice(0, 3));
  await captureScreen(phone, 'manager-pairing-code');

  await codeField.fill(wrongCode);
  await expect(phone.getByText(t('errors.pairing_code_invalid'))).toBeVisible();
  await captureScreen(phone, 'manager-pairing-code-invalid');

  await codeField.fill(pairingCode);
  await phone.getByRole('radio', { name: building.entryPoint.name }).click();
  await captureScreen(phone, 'manager-pairing-entry-point');

  await getButton(phone, t('common.continue')).click();
  await phone.getByLabel(t('kiosk.pin.title')).fill(MANAGER_PIN);
  await captureScreen(phone, 'manager-pairing-pin');

  await getButton(phone, t('kioskManager.pairing.submit')).click();
  await expect(getButton(phone, t('common.done'))).toBeVisible();
  await captureScreen(phone, 'manager-pairing-done');
});

test('pairing with no entry point', async ({
  createBuilding,
  openPhone,
  captureScreen,
  t,
}) => {
  const building = await createBuilding({ entryPoints: [] });
  const phone = await openPhone(building.manager);
  await openKiosksTab(phone, t);
  await getButton(phone, t('kioskManager.pair')).click();
  await expect(
    phone.getByText(t('kioskManager.pairing.noEntryPoints.title')),
  ).toBeVisible();
  await captureScreen(phone, 'manager-pairing-no-entry-points');
});

test('kiosk list and detail', async ({
  createBuilding,
  database,
  openKiosk,
  openPhone,
  captureScreen,
  t,
}) => {
  const building = await createBuilding(POPULATED_BUILDING);
  const [lobby, parking, parcelRoom] = building.entryPoints;
  const offlineTablet = await openKiosk(building, {
    entryPointId: parcelRoom.id,
  });
  await offlineTablet.close();
  await openKiosk(building);
  await openKiosk(building, {
    entryPointId: parking.id,
    permissions: { camera: 'blocked' },
  });
  await database.insertRows('keypad_states', [
    {
      entry_point_id: parking.id,
      failure_times: [],
      locked_until: new Date(Date.now() + 900_000),
    },
  ]);
  await database.updateRows(
    'kiosks',
    { entry_point_id: parcelRoom.id },
    { status: 'offline', lock_state: 'pinned' },
  );
  const phone = await openPhone(building.manager);
  const getRow = (name: string) => phone.getByRole('button', { name });
  await openKiosksTab(phone, t);
  await expect(getRow(t('kioskManager.problem.keypadLocked'))).toBeVisible();
  await captureScreen(phone, 'manager-kiosks');

  await getRow(parking.name).click();
  await captureScreen(phone, 'manager-kiosk-keypad-locked');

  await getButton(phone, t('common.back')).click();
  await getRow(parcelRoom.name).click();
  await captureScreen(phone, 'manager-kiosk-offline');

  await getButton(phone, t('common.back')).click();
  await getRow(lobby.name).click();
  await captureScreen(phone, 'manager-kiosk');

  await getRow(t('kioskManager.rename.title')).click();
  await captureScreen(phone, 'manager-kiosk-rename');

  await getButton(phone, t('common.save')).click();
  await getRow(t('kioskManager.pin.change')).click();
  // Focusing a field that is still off screen scrolls the opening sheet out of position.
  await expect(
    phone.getByText(t('kioskManager.pin.changeHint')),
  ).toBeInViewport();
  await phone.getByLabel(t('kiosk.pin.title')).click();
  await phone.keyboard.type('975310');
  await captureScreen(phone, 'manager-kiosk-change-pin');

  await getButton(phone, t('common.save')).click();
  await getRow(t('kioskManager.unpair.label')).click();
  await expect(phone.getByText(t('kioskManager.pin.changed'))).toBeHidden();
  await captureScreen(phone, 'manager-kiosk-unpair');
});
