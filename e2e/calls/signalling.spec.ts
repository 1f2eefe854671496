import { expect } from '../support';
import {
  alterCiphertext,
  dropSignal,
  expectAudibleAudio,
  expectMovingVideo,
  interceptCallFrames,
  test,
} from '../support/calls';

const SDP_PATTERN = /fingerprint|ice-ufrag|candidate/;

test('the server receives no readable SDP', async ({
  kiosk,
  phone,
  callUnit,
}) => {
  const frames: string[] = [];
  for (const page of [kiosk, phone]) {
    await interceptCallFrames(page, frame => {
      frames.push(frame);
      return frame;
    });
  }

  await callUnit();
  await expectMovingVideo(phone);

  const ciphertexts = frames.flatMap(
    frame => frame.match(/(?<="ciphertext":")[^"]+/) ?? [],
  );
  expect(ciphertexts.length).toBeGreaterThanOrEqual(4);
  expect(frames.join()).not.toMatch(SDP_PATTERN);
  expect(ciphertexts.map(atob).join()).not.toMatch(SDP_PATTERN);
});

test('a tampered message to the phone ends the call', async ({
  kiosk,
  phone,
  callUnit,
  expectCallRow,
}) => {
  await interceptCallFrames(kiosk, alterCiphertext);

  await callUnit();

  await expect(phone.getByText('Call ended for your security')).toBeVisible();
  await expectCallRow({ end_reason: 'verification_failed' });
});

test('a tampered message to the kiosk ends the call', async ({
  kiosk,
  phone,
  callUnit,
  expectCallRow,
}) => {
  await interceptCallFrames(phone, alterCiphertext);

  await callUnit();

  await expect(kiosk.getByText("We couldn't complete the call")).toBeVisible();
  await expectCallRow({ end_reason: 'verification_failed' });
});

test('the preview recovers from lost signalling', async ({
  kiosk,
  phone,
  callUnit,
}) => {
  let isDroppingSignals = true;
  await interceptCallFrames(kiosk, frame =>
    isDroppingSignals ? dropSignal(frame) : frame,
  );
  await callUnit();
  await expect(phone.getByText('Video unavailable')).toBeVisible();

  isDroppingSignals = false;

  await expectMovingVideo(phone);
  await expect(phone.getByText('Video unavailable')).toBeHidden();
});

test('an Answer before the preview is negotiated connects video and audio', async ({
  kiosk,
  phone,
  callUnit,
  answerCall,
}) => {
  let isDroppingSignals = true;
  await interceptCallFrames(phone, frame => {
    isDroppingSignals &&= !frame.includes('"call:answer"');
    return isDroppingSignals ? dropSignal(frame) : frame;
  });
  await callUnit();

  await answerCall();

  await expectMovingVideo(phone);
  await expectAudibleAudio(phone);
  await expectAudibleAudio(kiosk);
});
