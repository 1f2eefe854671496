import NativeBackgroundTimer from 'react-native-background-timer';
import type { BackgroundTimer } from '../../domain/platform/device';

export function createNativeBackgroundTimer(): BackgroundTimer {
  return {
    startTimeout(handler, delayMs) {
      const timeoutId = NativeBackgroundTimer.setTimeout(handler, delayMs);
      return () => NativeBackgroundTimer.clearTimeout(timeoutId);
    },
  };
}
