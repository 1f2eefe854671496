import { POPULATED_BUILDING, test } from '../support';
test('smoke', async ({
  createBuilding,
  openPhone,
  captureScreen,
  page,
  devTools,
  database,
}) => {
  const building = await createBuilding(POPULATED_BUILDING);
  await captureScreen(await openPhone(), 'smoke-out');
  await captureScreen(await openPhone(building.resident), 'smoke-in');
  await database.updateRows(
    'alerts',
    { building_id: building.id },
    { at: new Date(), state: 'dismissed' },
  );
  const rows = await database.listRows('alerts', { building_id: building.id });
  await database.insertRows('alerts', [{ ...rows[0], id: undefined }]);
  console.log(rows[0]);
  await page.setViewportSize({ width: 1440, height: 900 });
  const seed = await devTools.applySeed();
  for (const e of seed.building.entryPoints) await devTools.connectDoor(e);
  await page.goto('/');
  await page.waitForTimeout(4000);
  await captureScreen(page, 'smoke-page');
});
