import { createStore } from 'zustand/vanilla';
import type { VideoStream } from '../../domain/platform/callMedia';
import type { BackgroundTimer } from '../../domain/platform/device';
import type { CaptureSnapshot } from '../../domain/platform/videoView';
import type { SharedCamera } from '../../infrastructure/calls/sharedCamera';
import type { KioskService } from '../../infrastructure/services/kiosk.service';

/** A camera's first frames are too dark to identify anyone. */
const EXPOSURE_DELAY_MS = 300;
const FIRST_FRAME_TIMEOUT_MS = 10_000;

/** A video view to mount. WebRTC has no still capture, so a snapshot is a picture of that view. */
interface SnapshotView {
  alertId: string;
  stream: VideoStream;
  onFirstFrame(captureSnapshot: CaptureSnapshot): void;
}

interface KioskSnapshotState {
  views: SnapshotView[];
  /** Never rejects: an alert without a photo is better than a delayed call or door. */
  takeSnapshot(alertId: string): Promise<void>;
}

export function createKioskSnapshotStore(
  service: KioskService,
  camera: SharedCamera,
  timer: BackgroundTimer,
) {
  return createStore<KioskSnapshotState>()((set, get) => {
    function mountView(alertId: string, stream: VideoStream) {
      return new Promise<CaptureSnapshot>((resolve, reject) => {
        const cancelTimeout = timer.startTimeout(
          () =>
            reject(
              new Error(`No camera frame within ${FIRST_FRAME_TIMEOUT_MS} ms`),
            ),
          FIRST_FRAME_TIMEOUT_MS,
        );
        function onFirstFrame(captureSnapshot: CaptureSnapshot) {
          cancelTimeout();
          timer.startTimeout(() => resolve(captureSnapshot), EXPOSURE_DELAY_MS);
        }
        set({ views: [...get().views, { alertId, stream, onFirstFrame }] });
      });
    }

    async function captureFile(alertId: string) {
      const capture = await camera.openCamera();
      if (!capture) {
        return null;
      }
      try {
        const captureSnapshot = await mountView(alertId, capture.stream);
        return await captureSnapshot();
      } finally {
        set({ views: get().views.filter(view => view.alertId !== alertId) });
        capture.release();
      }
    }

    async function captureAndUpload(alertId: string) {
      const file = await captureFile(alertId);
      if (file) {
        await service.uploadSnapshot(alertId, file);
      }
    }

    return {
      views: [],
      takeSnapshot: alertId => captureAndUpload(alertId).catch(() => {}),
    };
  });
}
