import { AppState } from 'react-native';
import type { AppLifecycle } from '../../domain/platform/device';

export function createNativeAppLifecycle(): AppLifecycle {
  return {
    isForeground: () => AppState.currentState === 'active',
    onForegroundChange(handler) {
      const subscription = AppState.addEventListener('change', state => {
        // iOS passes through `inactive` for every system prompt, with the app still on screen.
        if (state !== 'inactive') {
          handler(state === 'active');
        }
      });
      return () => subscription.remove();
    },
  };
}
