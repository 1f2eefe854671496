import InCallManager from 'react-native-incall-manager';
import type { CallAudio } from '../../domain/platform/callAudio';
import type { KioskLock } from '../../domain/platform/kioskLock';

interface ScreenAdapters {
  callAudio: CallAudio;
  kioskLock: KioskLock;
}

/**
 * The kiosk lock and InCallManager share the app's one idle timer. InCallManager enables it at
 * the end of every call, after which a kiosk's screen would turn off.
 */
export function shareIdleTimer({
  callAudio,
  kioskLock,
}: ScreenAdapters): ScreenAdapters {
  let isLockStarted = false;

  return {
    callAudio: {
      ...callAudio,
      stopSession() {
        callAudio.stopSession();
        InCallManager.setKeepScreenOn(isLockStarted);
      },
    },
    kioskLock: {
      getLockState: () => kioskLock.getLockState(),
      startLock() {
        isLockStarted = true;
        return kioskLock.startLock();
      },
      stopLock() {
        isLockStarted = false;
        return kioskLock.stopLock();
      },
    },
  };
}
