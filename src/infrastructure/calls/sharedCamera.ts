import type { CallMedia } from '../../domain/platform/callMedia';
import { createCaptureDevice } from './captureDevice';

export type SharedCamera = Pick<CallMedia, 'openCamera'>;

/** Reference-counts one capture, because opening the camera for a snapshot would take it from a call. */
export function createSharedCamera(callMedia: CallMedia): SharedCamera {
  const device = createCaptureDevice(() => callMedia.openCamera());
  let referenceCount = 0;

  function releaseReference() {
    referenceCount -= 1;
    if (referenceCount === 0) {
      device.releaseCapture();
    }
  }

  return {
    async openCamera() {
      referenceCount += 1;
      const capture = await device.openCapture();
      if (!capture) {
        releaseReference();
        return null;
      }
      return { ...capture, release: releaseReference };
    },
  };
}
