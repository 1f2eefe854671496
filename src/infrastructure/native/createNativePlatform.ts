import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { Permissions } from '../../domain/platform/permissions';
import type { Platform } from '../platform';
import { createAndroidCallAlert } from './androidCallAlert';
import { createNativeAppLifecycle } from './appLifecycle';
import { createNativeBackgroundConnection } from './backgroundConnection';
import { createNativeBackgroundTimer } from './backgroundTimer';
import { createNativeCallAudio } from './callAudio';
import { createCallKitEvents } from './callKitEvents';
import { createNativeCallMedia } from './callMedia';
import { createNativeCryptography } from './cryptography';
import { createNativeDevice } from './device';
import { createNativeDocumentPicker } from './documentPicker';
import { createNativeHaptics } from './haptics';
import { createIosCallAlert } from './iosCallAlert';
import { shareIdleTimer } from './iosIdleTimer';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { NativeVideoView } from './NativeVideoView';
import { createNativeNetwork } from './network';
import { createPressSource, type PressSource } from './notifee';
import { createNativeNotifications } from './notifications';
import { createNativePermissions } from './permissions';
import { createAndroidPushGateway, createIosPushGateway } from './pushGateway';
import { createNativeSecureStorage } from './secureStorage';
import { createNativeSharing } from './sharing';
import NativeBuildConfiguration from './specs/NativeBuildConfiguration';
import NativeKioskLock from './specs/NativeKioskLock';
import NativeLockScreen from './specs/NativeLockScreen';

function createIosAdapters(presses: PressSource) {
  const events = createCallKitEvents();
  return {
    ...shareIdleTimer({
      callAudio: createNativeCallAudio(),
      kioskLock: NativeKioskLock,
    }),
    callAlert: createIosCallAlert(events),
    notifications: createNativeNotifications(presses),
    pushGateway: createIosPushGateway(events),
  };
}

function createAndroidAdapters(presses: PressSource, permissions: Permissions) {
  const callAlert = createAndroidCallAlert(presses, permissions);
  return {
    callAlert,
    callAudio: createNativeCallAudio(),
    kioskLock: NativeKioskLock,
    notifications: createNativeNotifications(presses, callAlert.hasActiveCall),
    pushGateway: createAndroidPushGateway(),
  };
}

export function createNativePlatform(): Platform {
  const device = createNativeDevice();
  const presses = createPressSource();
  const permissions = createNativePermissions(
    createAsyncStorage('permissions'),
  );

  return {
    ...(device.os === 'ios'
      ? createIosAdapters(presses)
      : createAndroidAdapters(presses, permissions)),
    serverUrl: NativeBuildConfiguration.getServerUrl().replace(/\/+$/, ''),
    appLifecycle: createNativeAppLifecycle(),
    backgroundConnection: createNativeBackgroundConnection(),
    backgroundTimer: createNativeBackgroundTimer(),
    cacheStorage: createAsyncStorage('cache'),
    callMedia: createNativeCallMedia(),
    cryptography: createNativeCryptography(),
    device,
    documentPicker: createNativeDocumentPicker(),
    haptics: createNativeHaptics(),
    lockScreen: NativeLockScreen,
    network: createNativeNetwork(),
    permissions,
    secureStorage: createNativeSecureStorage(),
    sharing: createNativeSharing(),
    DateTimePicker: NativeDateTimePicker,
    VideoView: NativeVideoView,
  };
}
