import { AppRegistry } from 'react-native';
import type { BackgroundConnection } from '../../domain/platform/backgroundConnection';
import NativeBackgroundConnection from './specs/NativeBackgroundConnection';

export function createNativeBackgroundConnection(): BackgroundConnection {
  // The task only keeps timers running. ConnectionTask.kt starts and finishes it.
  AppRegistry.registerHeadlessTask(
    'PerronConnection',
    () => () => new Promise(() => {}),
  );

  return {
    startConnection: async () => NativeBackgroundConnection?.startConnection(),
    stopConnection: async () => NativeBackgroundConnection?.stopConnection(),
  };
}
