import type { CallAudio } from '../../../src/domain/platform/callAudio';
import { getAudioContext, startTone } from './tone';

const RINGBACK_FREQUENCY_HZ = 440;
const RINGBACK_PULSE_HZ = 0.4;

/** A browser has one audio route, so only the ringback tone has an effect. */
export function createBrowserCallAudio(): CallAudio {
  let stopTone: (() => void) | null = null;

  return {
    startSession() {},
    stopSession() {},
    setSpeakerEnabled() {},
    startRingback() {
      stopTone ??= startTone(
        getAudioContext().destination,
        RINGBACK_FREQUENCY_HZ,
        RINGBACK_PULSE_HZ,
      );
    },
    stopRingback() {
      stopTone?.();
      stopTone = null;
    },
  };
}
