import { expect } from '../support';
import {
  expectAudibleAudio,
  expectMovingVideo,
  readInboundCounter,
  readLocalDescription,
  test,
} from '../support/calls';

test('no audio flows in either direction before Answer', async ({
  kiosk,
  phone,
  callUnit,
}) => {
  await callUnit();

  await expectMovingVideo(phone);

  expect(await readInboundCounter(phone, 'audio', 'packetsReceived')).toBe(0);
  expect(await readInboundCounter(kiosk, 'audio', 'packetsReceived')).toBe(0);
});

test('Answer starts two-way audio without renegotiation', async ({
  kiosk,
  phone,
  callUnit,
  answerCall,
}) => {
  await callUnit();
  await expectMovingVideo(phone);
  const previewDescription = await readLocalDescription(phone);

  await answerCall();

  await expectAudibleAudio(kiosk);
  await expectAudibleAudio(phone);
  expect(await readLocalDescription(phone)).toEqual(previewDescription);
});

test('the kiosk shows the resident only while their camera is on', async ({
  kiosk,
  phone,
  callUnit,
  answerCall,
}) => {
  await callUnit();
  await answerCall();
  const cameraToggle = phone.getByRole('switch', { name: 'Camera' });
  const residentVideo = kiosk.getByLabel('Live video of the resident');
  expect(await readInboundCounter(kiosk, 'video', 'framesDecoded')).toBe(0);

  await cameraToggle.click();
  await expect(residentVideo).toBeVisible();
  await expectMovingVideo(kiosk);

  await cameraToggle.click();
  await expect(residentVideo).toBeHidden();
});

test('one tap on Unlock opens the door and tells the visitor', async ({
  building,
  database,
  kiosk,
  phone,
  callUnit,
  answerCall,
}) => {
  await callUnit();
  await answerCall();
  const callScreen = phone.getByRole('dialog');

  await callScreen.getByRole('button', { name: 'Unlock' }).click();

  await Promise.all([
    callScreen.getByText('Door open').waitFor(),
    kiosk.getByText('Door open').waitFor(),
  ]);
  await expect
    .poll(() =>
      database.listRows('unlock_events', { building_id: building.id }),
    )
    .toMatchObject([{ method: 'call', result: 'success' }]);
});

test('Unlock appears above the position of Answer', async ({
  phone,
  callUnit,
  answerCall,
}) => {
  const getButtonBox = (name: string) =>
    phone.getByRole('dialog').getByRole('button', { name }).boundingBox();
  await callUnit();
  const answerBox = (await getButtonBox('Answer'))!;

  await answerCall();

  const unlockBox = (await getButtonBox('Unlock'))!;
  expect(unlockBox.y + unlockBox.height).toBeLessThan(answerBox.y);
});

test('a call that everyone declines shows No answer', async ({
  kiosk,
  phone,
  secondPhone,
  callUnit,
  expectCallRow,
}) => {
  await callUnit();

  await phone.getByRole('button', { name: 'Decline' }).click();
  await secondPhone.getByRole('button', { name: 'Decline' }).click();

  await expect(kiosk.getByRole('heading', { name: 'No answer' })).toBeVisible();
  await expectCallRow({ state: 'declined' });
});

test('Call again connects a new call', async ({
  kiosk,
  phone,
  callUnit,
  answerCall,
}) => {
  await callUnit();
  await answerCall();
  await phone.getByRole('button', { name: 'End' }).click();

  await kiosk.getByRole('button', { name: 'Call again' }).click();

  await expect(phone.getByRole('button', { name: 'Decline' })).toBeVisible();
  await expectMovingVideo(phone);
});

test('an app that restarts during the ring shows the preview again', async ({
  phone,
  callUnit,
}) => {
  await callUnit();
  await expectMovingVideo(phone);

  await phone.reload();

  await expect(
    phone.getByLabel('Live video of the visitor'),
  ).not.toHaveJSProperty('videoWidth', 0);
});
