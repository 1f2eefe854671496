import { expect } from './support';
import { expectMovingVideo, test } from './support/calls';
import { createCodeThroughApi } from './support/codes';
import { getButton, pressDigits } from './support/kiosk';

test("Home shows a missed call with the kiosk's photo of the visitor", async ({
  callUnit,
  kiosk,
  phone,
}) => {
  await callUnit();
  await getButton(phone, 'Answer').waitFor();

  await getButton(kiosk, 'Cancel').click();

  // The time distinguishes the feed's row from the in-app banner.
  const photo = phone
    .getByRole('button', { name: /^Missed call Front lobby \d/ })
    .locator('img');
  await expect(photo).not.toHaveJSProperty('naturalWidth', 0);
});

test('a call connects when its snapshot is refused', async ({
  answerCall,
  callUnit,
  kiosk,
  phone,
}) => {
  await kiosk.route('**/snapshot', route => route.fulfill({ status: 413 }));
  await Promise.all([kiosk.waitForResponse('**/snapshot'), callUnit()]);

  await answerCall();

  await expectMovingVideo(phone);
});

test('an accepted code stores a snapshot of the visitor', async ({
  building,
  createApiClient,
  database,
  openKiosk,
}) => {
  const { code } = await createCodeThroughApi(
    await createApiClient(building.resident),
    building,
  );
  const tablet = await openKiosk(building);
  await getButton(tablet, 'Enter code').click();

  await pressDigits(tablet, code);

  await expect
    .poll(() => database.listRows('alerts', { building_id: building.id }))
    .toMatchObject([{ is_snapshot_stored: true }]);
});

test('a forced door stores a snapshot from the idle kiosk', async ({
  building,
  database,
  doors,
  openKiosk,
}) => {
  await openKiosk(building);
  // The tablet reports its permissions once its socket is connected.
  await expect
    .poll(() => database.listRows('kiosks', { building_id: building.id }))
    .toMatchObject([{ camera_allowed: true }]);

  await doors.updateDoor(building.entryPoint.id, { isDoorOpen: true });

  await expect
    .poll(() => database.listRows('alerts', { building_id: building.id }))
    .toMatchObject([{ anomaly_kind: 'forced_open', is_snapshot_stored: true }]);
});
