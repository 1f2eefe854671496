import { Platform } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import type { CallAudio } from '../../domain/platform/callAudio';

export function createNativeCallAudio(): CallAudio {
  return {
    startSession: () => InCallManager.start({ media: 'video' }),
    stopSession: () => InCallManager.stop(),
    setSpeakerEnabled: isEnabled =>
      InCallManager.setForceSpeakerphoneOn(isEnabled),
    startRingback() {
      // iOS has no tone generator: the library would play a system ringtone, which App Review refuses.
      if (Platform.OS === 'android') {
        InCallManager.startRingback('_DTMF_');
      }
    },
    stopRingback: () => InCallManager.stopRingback(),
  };
}
