import { expect, setDeviceState } from '../support';
import {
  alterCiphertext,
  dropSignal,
  expectMovingVideo,
  interceptCallFrames,
  reportDisconnection,
  test,
} from '../support/calls';

test('answered call', async ({
  kiosk,
  phone,
  callUnit,
  answerCall,
  captureScreen,
  t,
}) => {
  await callUnit();
  await expectMovingVideo(phone);
  await captureScreen(kiosk, 'kiosk-call-calling');
  await captureScreen(phone, 'call-ringing-preview');

  await answerCall();
  await captureScreen(kiosk, 'kiosk-call-connected');
  await captureScreen(phone, 'call-connected');

  await phone.getByRole('switch', { name: t('calls.actions.camera') }).click();
  await phone.getByRole('switch', { name: t('calls.actions.mute') }).click();
  await expectMovingVideo(kiosk);
  await captureScreen(phone, 'call-own-camera');
  await captureScreen(kiosk, 'kiosk-call-resident-video');

  await reportDisconnection(phone);
  await expect(phone.getByText(t('calls.status.reconnecting'))).toBeVisible();
  await captureScreen(phone, 'call-reconnecting');

  await phone.getByRole('button', { name: t('calls.actions.end') }).click();
  await Promise.all([
    captureScreen(phone, 'call-ended'),
    captureScreen(kiosk, 'kiosk-call-ended'),
  ]);
});

test('unlock in a call', async ({
  building,
  doors,
  phone,
  callUnit,
  answerCall,
  captureScreen,
  t,
}) => {
  const unlockButton = phone.getByRole('button', {
    name: t('home.unlock.action'),
  });
  await callUnit();
  await answerCall();
  await expectMovingVideo(phone);

  await unlockButton.click();
  await expect(
    phone.getByRole('dialog').getByText(t('home.unlock.open')),
  ).toBeVisible();
  await captureScreen(phone, 'call-door-open');

  await doors.updateDoor(building.entryPoint.id, {
    isWithholdingAcknowledgements: true,
  });
  await unlockButton.click();
  await captureScreen(phone, 'call-unlocking');
  await expect(phone.getByRole('alert')).toBeVisible();
  await captureScreen(phone, 'call-door-no-response');
});

test('call without video', async ({
  kiosk,
  phone,
  callUnit,
  answerCall,
  captureScreen,
  t,
}) => {
  await interceptCallFrames(kiosk, dropSignal);
  await callUnit();
  await expect(phone.getByText(t('calls.video.connecting'))).toBeVisible();
  await captureScreen(phone, 'call-ringing-before-first-frame');

  await expect(phone.getByText(t('calls.video.unavailable'))).toBeVisible();
  await answerCall();
  await captureScreen(phone, 'call-video-unavailable');

  await expect(
    phone.getByText(t('calls.outcomes.connectionLost.title')),
  ).toBeVisible();
  await captureScreen(phone, 'call-connection-lost');
  await captureScreen(kiosk, 'kiosk-call-failed');
});

test('call answered elsewhere', async ({
  secondPhone,
  callUnit,
  answerCall,
  captureScreen,
  t,
}) => {
  await callUnit();
  await expectMovingVideo(secondPhone);
  await answerCall();
  await expect(
    secondPhone.getByText(t('calls.outcomes.answeredElsewhere.title')),
  ).toBeVisible();
  await captureScreen(secondPhone, 'call-answered-elsewhere');
});

test('declined call', async ({
  kiosk,
  phone,
  secondPhone,
  callUnit,
  captureScreen,
  t,
}) => {
  await callUnit();
  for (const page of [phone, secondPhone]) {
    await page
      .getByRole('button', { name: t('calls.actions.decline') })
      .click();
  }
  await expect(kiosk.getByText(t('calls.kiosk.noAnswer.title'))).toBeVisible();
  await captureScreen(kiosk, 'kiosk-call-no-answer');
});

test('answer while offline', async ({ phone, callUnit, captureScreen, t }) => {
  await callUnit();
  await expectMovingVideo(phone);
  await setDeviceState(phone, { isOnline: false });
  await phone.getByRole('button', { name: t('calls.actions.answer') }).click();
  await expect(phone.getByRole('alert')).toBeVisible();
  await captureScreen(phone, 'call-answer-failed');
});

test('call security', async ({
  building,
  openKiosk,
  kiosk,
  phone,
  callUnit,
  captureScreen,
  t,
}) => {
  await interceptCallFrames(kiosk, alterCiphertext);
  await callUnit();
  await expect(
    phone.getByText(t('calls.outcomes.verificationFailed.title')),
  ).toBeVisible();
  await captureScreen(phone, 'call-verification-failed');

  await callUnit(await openKiosk(building));
  await expectMovingVideo(phone);
  await expect(
    phone.getByText(t('calls.notices.keyChanged.title')),
  ).toBeVisible();
  await captureScreen(phone, 'call-kiosk-key-changed');
});

test.describe('with the permissions of the phone denied', () => {
  test.use({ phonePermissions: { microphone: 'blocked', camera: 'blocked' } });

  test('connected call', async ({
    phone,
    callUnit,
    answerCall,
    captureScreen,
    t,
  }) => {
    await callUnit();
    await answerCall();
    await expectMovingVideo(phone);
    await captureScreen(phone, 'call-microphone-denied');

    await phone
      .getByRole('switch', { name: t('calls.actions.camera') })
      .click();
    await expect(phone.getByText(t('calls.actions.noCamera'))).toBeVisible();
    await captureScreen(phone, 'call-camera-denied');
  });
});

test.describe('with the permissions of the kiosk denied', () => {
  test.use({ kioskPermissions: { microphone: 'blocked', camera: 'blocked' } });

  test('ringing call', async ({ kiosk, callUnit, captureScreen, t }) => {
    await callUnit();
    await expect(
      kiosk.getByText(t('calls.kiosk.denied.both.title')),
    ).toBeVisible();
    await captureScreen(kiosk, 'kiosk-call-permissions-denied');
  });
});
