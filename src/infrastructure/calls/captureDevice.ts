import type { MediaCapture } from '../../domain/platform/callMedia';

export interface CaptureDevice {
  /** Resolves null when the device is unavailable, or was released while it opened. */
  openCapture(): Promise<MediaCapture | null>;
  releaseCapture(): void;
}

/** Holds at most one capture, and releases it even when the call ends during the permission prompt. */
export function createCaptureDevice(
  openDevice: () => Promise<MediaCapture | null>,
): CaptureDevice {
  let currentRequest: Promise<MediaCapture | null> | null = null;

  return {
    async openCapture() {
      currentRequest ??= openDevice();
      const request = currentRequest;
      const capture = await request;
      if (request !== currentRequest) {
        return null;
      }
      if (!capture) {
        currentRequest = null;
      }
      return capture;
    },

    releaseCapture() {
      void currentRequest?.then(capture => capture?.release());
      currentRequest = null;
    },
  };
}
