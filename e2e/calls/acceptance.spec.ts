import { expect, readDeviceState } from '../support';
import {
  countOpenConnections,
  expectMovingVideo,
  test,
} from '../support/calls';

test('acceptance 9: answering on one phone stops the other and shows video', async ({
  building,
  kiosk,
  phone,
  secondPhone,
  callUnit,
  answerCall,
  expectCallRow,
}) => {
  await callUnit();
  await expectMovingVideo(phone);
  await expectMovingVideo(secondPhone);
  expect((await readDeviceState(secondPhone)).ringingCall).not.toBeNull();

  await Promise.all([
    answerCall(),
    secondPhone.getByText('Answered on another phone').waitFor(),
  ]);

  expect((await readDeviceState(secondPhone)).ringingCall).toBeNull();
  await expect(phone.getByLabel('Live video of the visitor')).toBeVisible();
  await expectMovingVideo(phone);
  await expect(kiosk.getByRole('heading', { name: 'Maya Chen' })).toBeVisible();
  expect(await countOpenConnections(kiosk)).toBe(1);
  await expectCallRow({
    state: 'connected',
    answered_by: building.resident.id,
  });
});

test.describe('with a short ring timeout', () => {
  test.use({ serverSettings: { RING_TIMEOUT_SECONDS: '12' } });

  test('acceptance 10: an unanswered call shows No answer and is missed', async ({
    kiosk,
    phone,
    callUnit,
    expectCallRow,
  }) => {
    await callUnit();
    await expectMovingVideo(phone);

    await expect(
      kiosk.getByRole('heading', { name: 'No answer' }),
    ).toBeVisible();

    await expectCallRow({ state: 'missed', end_reason: 'no_answer' });
    await expect
      .poll(async () => (await readDeviceState(phone)).ringingCall)
      .toBeNull();
  });
});

test.describe('with the microphone denied', () => {
  test.use({ phonePermissions: { microphone: 'blocked' } });

  test('acceptance 11: video plays and the permission prompt is shown', async ({
    phone,
    callUnit,
    answerCall,
    expectCallRow,
  }) => {
    await callUnit();

    await answerCall();

    await expectMovingVideo(phone);
    const prompt = phone.getByRole('alert');
    await expect(prompt).toContainText('Allow the microphone to speak.');
    await expect(
      prompt.getByRole('button', { name: 'Settings' }),
    ).toBeVisible();
    await expectCallRow({ state: 'connected' });
  });
});
