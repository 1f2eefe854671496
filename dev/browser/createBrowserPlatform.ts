import { version } from '../../package.json';
import type { Platform } from '../../src/infrastructure/platform';
import { createFakePushGateway } from '../push/fakePushGateway';
import {
  createBrowserDocumentPicker,
  createBrowserSharing,
} from './adapters/files';
import {
  createBrowserCallAlert,
  createBrowserNotifications,
} from './adapters/notifications';
import { createBrowserPermissions } from './adapters/permissions';
import { createBrowserStorage } from './adapters/storage';
import { createBrowserCallAdapters } from './calls';
import type { DeviceOptions } from './deviceOptions';
import { type DeviceSimulator, subscribeToInput } from './deviceSimulator';
import { BrowserDateTimePicker } from './picker/BrowserDateTimePicker';

const DEVICE_NAMES = { android: 'Pixel 9', ios: 'iPhone 16' };

export function createBrowserPlatform(
  { id, kind, os = 'android' }: DeviceOptions,
  simulator: DeviceSimulator,
): Platform {
  const { getState, setState } = simulator;
  const permissions = createBrowserPermissions(simulator);
  const pushGateway = createFakePushGateway();
  subscribeToInput(simulator, 'pushMessage', pushGateway.deliverMessage);

  return {
    serverUrl: location.origin,
    secureStorage: createBrowserStorage(`${id}:secure`),
    cacheStorage: createBrowserStorage(`${id}:cache`),
    device: {
      os,
      name: DEVICE_NAMES[os],
      appVersion: version,
      getLanguageTags: () => [...navigator.languages],
      getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
    },
    appLifecycle: {
      isForeground: () => getState().isForeground,
      onForegroundChange: handler =>
        subscribeToInput(simulator, 'isForeground', handler),
    },
    network: {
      onConnectivityChange: handler =>
        subscribeToInput(simulator, 'isOnline', handler),
    },
    backgroundTimer: {
      startTimeout(handler, delayMs) {
        const timeoutId = setTimeout(handler, delayMs);
        return () => clearTimeout(timeoutId);
      },
    },
    backgroundConnection: {
      startConnection: async () => setState({ hasBackgroundConnection: true }),
      stopConnection: async () => setState({ hasBackgroundConnection: false }),
    },
    haptics: { playPattern: pattern => console.debug('Haptics:', pattern) },
    lockScreen: {
      requestDeviceUnlock: async () => getState().isDeviceUnlockAccepted,
    },
    kioskLock: {
      startLock: async () => setState({ kioskLockState: 'locked' }),
      stopLock: async () => setState({ kioskLockState: 'unlocked' }),
      getLockState: async () => getState().kioskLockState,
    },
    permissions,
    sharing: createBrowserSharing(simulator),
    documentPicker: createBrowserDocumentPicker(),
    notifications: createBrowserNotifications(simulator),
    pushGateway,
    callAlert: createBrowserCallAlert(simulator),
    ...createBrowserCallAdapters({
      permissions,
      cameraSubject: kind === 'tablet' ? 'visitor' : 'resident',
    }),
    DateTimePicker: BrowserDateTimePicker,
  };
}
