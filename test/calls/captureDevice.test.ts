import { waitFor } from '@testing-library/react-native';
import { createCaptureDevice } from '../../src/infrastructure/calls/captureDevice';
import { createSharedCamera } from '../../src/infrastructure/calls/sharedCamera';
import { createFakeCallMedia } from '../fakes/callMedia';

test('a device that is released while it opens does not stay open', async () => {
  const callMedia = createFakeCallMedia();
  const microphone = createCaptureDevice(callMedia.openMicrophone);
  const capture = microphone.openCapture();

  microphone.releaseCapture();

  expect(await capture).toBeNull();
  expect(callMedia.getOpenKinds()).toEqual([]);
});

test('a shared camera closes with its last reference', async () => {
  const callMedia = createFakeCallMedia();
  const camera = createSharedCamera(callMedia);
  const callCapture = await camera.openCamera();
  const snapshotCapture = await camera.openCamera();

  await snapshotCapture!.release();
  expect(callMedia.getOpenKinds()).toEqual(['video']);

  callCapture!.release();
  await waitFor(() => expect(callMedia.getOpenKinds()).toEqual([]));
});
