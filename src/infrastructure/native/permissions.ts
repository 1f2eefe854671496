import { Platform } from 'react-native';
import {
  canUseFullScreenIntent,
  check,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  request,
  requestNotifications,
  type PermissionStatus as SystemStatus,
} from 'react-native-permissions';
import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from '../../domain/platform/permissions';
import type { KeyValueStorage } from '../../domain/platform/storage';
import { notifee } from './notifee';
import NativeBackgroundConnection from './specs/NativeBackgroundConnection';

interface SystemPermission {
  check(): Promise<SystemStatus>;
  /** Absent where the user can grant the permission only on a system screen. */
  request?(): Promise<SystemStatus>;
  openSettings(): Promise<void>;
}

const STATUSES: Record<SystemStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'requestable',
  blocked: 'blocked',
  unavailable: 'notApplicable',
};

function getSystemPermissions(): Record<PermissionName, SystemPermission> {
  const isIos = Platform.OS === 'ios';
  const { IOS, ANDROID } = PERMISSIONS;
  const microphone = isIos ? IOS.MICROPHONE : ANDROID.RECORD_AUDIO;
  const camera = isIos ? IOS.CAMERA : ANDROID.CAMERA;

  return {
    microphone: {
      check: () => check(microphone),
      request: () => request(microphone),
      openSettings: () => openSettings('application'),
    },
    camera: {
      check: () => check(camera),
      request: () => request(camera),
      openSettings: () => openSettings('application'),
    },
    notifications: {
      async check() {
        if (!isIos && (await notifee.isChannelBlocked('incomingCalls'))) {
          return 'blocked';
        }
        return (await checkNotifications()).status;
      },
      request: async () =>
        (await requestNotifications(['alert', 'sound'])).status,
      openSettings: () => openSettings('notifications'),
    },
    fullScreenAlerts: {
      async check() {
        if (isIos) {
          return 'unavailable';
        }
        return (await canUseFullScreenIntent()) ? 'granted' : 'blocked';
      },
      openSettings: () => openSettings('fullscreen'),
    },
    batteryExemption: {
      async check() {
        if (isIos) {
          return 'unavailable';
        }
        const isOptimized = await notifee.isBatteryOptimizationEnabled();
        return isOptimized ? 'denied' : 'granted';
      },
      // Some manufacturers remove the prompt, and leave only the list of apps.
      openSettings: async () =>
        NativeBackgroundConnection?.requestBatteryExemption().catch(() =>
          notifee.openBatteryOptimizationSettings(),
        ),
    },
  };
}

/** `storage` records refusals, because Android reveals a blocked permission only to a request. */
export function createNativePermissions(storage: KeyValueStorage): Permissions {
  const systemPermissions = getSystemPermissions();

  async function getStatus(name: PermissionName): Promise<PermissionStatus> {
    const status = STATUSES[await systemPermissions[name].check()];
    if (status === 'granted') {
      await storage.removeItem(name);
    }
    const wasBlocked =
      status === 'requestable' && (await storage.getItem(name)) === 'blocked';
    return wasBlocked ? 'blocked' : status;
  }

  return {
    getStatus,
    async requestPermission(name) {
      const permission = systemPermissions[name];
      if (!permission.request) {
        await permission.openSettings();
        return getStatus(name);
      }
      const status = STATUSES[await permission.request()];
      if (status === 'blocked' && Platform.OS === 'android') {
        await storage.setItem(name, status);
      }
      return status;
    },
    openSettings: name => systemPermissions[name].openSettings(),
  };
}
