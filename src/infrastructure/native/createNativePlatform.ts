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

function createIosRingAdapters() {
  const events = createCallKitEvents();
  return {
    callAlert: createIosCallAlert(events),
    pushGateway: createIosPushGateway(events),
  };
}

function createAndroidRingAdapters(
  presses: PressSource,
  permissions: Permissions,
) {
  return {
    callAlert: createAndroidCallAlert(presses, permissions),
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
      ? createIosRingAdapters()
      : createAndroidRingAdapters(presses, permissions)),
    serverUrl: NativeBuildConfiguration.getServerUrl().replace(/\/+$/, ''),
    appLifecycle: createNativeAppLifecycle(),
    backgroundConnection: createNativeBackgroundConnection(),
    backgroundTimer: createNativeBackgroundTimer(),
    cacheStorage: createAsyncStorage('cache'),
    callAudio: createNativeCallAudio(),
    callMedia: createNativeCallMedia(),
    cryptography: createNativeCryptography(),
    device,
    documentPicker: createNativeDocumentPicker(),
    haptics: createNativeHaptics(),
    kioskLock: NativeKioskLock,
    lockScreen: NativeLockScreen,
    network: createNativeNetwork(),
    notifications: createNativeNotifications(presses),
    permissions,
    secureStorage: createNativeSecureStorage(),
    sharing: createNativeSharing(),
    DateTimePicker: NativeDateTimePicker,
    VideoView: NativeVideoView,
  };
}
