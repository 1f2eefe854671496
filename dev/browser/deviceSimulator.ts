import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type {
  CallAlertAction,
  IncomingCallAlert,
} from '../../src/domain/platform/callAlert';
import type { KioskLockState } from '../../src/domain/platform/kioskLock';
import type {
  LocalNotification,
  NotificationTarget,
} from '../../src/domain/platform/notifications';
import type {
  PermissionName,
  PermissionStatus,
} from '../../src/domain/platform/permissions';
import type { PushMessage } from '../../src/domain/platform/pushGateway';
import type { Unsubscribe } from '../../src/domain/platform/subscription';
import type { DeviceOptions, PermissionStatuses } from './deviceOptions';

interface TextFile {
  name: string;
  text: string;
}

/** Written by a test or the dev page, and read by the adapters. */
export interface DeviceInputs {
  isOnline: boolean;
  isForeground: boolean;
  /** Result of the system prompt that unlocks the device. */
  isDeviceUnlockAccepted: boolean;
  permissions: PermissionStatuses;
  /** Status that a `requestable` permission takes when the app requests it. */
  permissionPromptResult: 'granted' | 'blocked';
  /** Each new value is delivered as a press on a notification. */
  pressedNotification: NotificationTarget | null;
  /** Each new value is delivered as a press on the system's call alert. */
  callAlertAction: CallAlertAction | null;
  /** Each new value is delivered by the fake push gateway. */
  pushMessage: PushMessage | null;
}

/** Written by the adapters, and read by a test or the dev page. */
interface DeviceOutputs {
  sharedText: string | null;
  sharedFile: TextFile | null;
  copiedText: string | null;
  notifications: LocalNotification[];
  ringingCall: IncomingCallAlert | null;
  kioskLockState: KioskLockState;
  hasBackgroundConnection: boolean;
}

export type DeviceState = DeviceInputs & DeviceOutputs;

/** The simulated operating system behind the browser adapters. */
export type DeviceSimulator = StoreApi<DeviceState>;

declare global {
  interface Window {
    deviceSimulator: DeviceSimulator;
  }
}

export function createDeviceSimulator(options: DeviceOptions): DeviceSimulator {
  const androidOnlyStatus = options.os === 'ios' ? 'notApplicable' : 'granted';
  const initialState: DeviceState = {
    isOnline: true,
    isForeground: true,
    isDeviceUnlockAccepted: true,
    permissions: {
      microphone: 'granted',
      camera: 'granted',
      notifications: 'granted',
      fullScreenAlerts: androidOnlyStatus,
      batteryExemption: androidOnlyStatus,
      ...options.permissions,
    },
    permissionPromptResult: 'granted',
    pressedNotification: null,
    callAlertAction: null,
    pushMessage: null,
    sharedText: null,
    sharedFile: null,
    copiedText: null,
    notifications: [],
    ringingCall: null,
    kioskLockState: 'unlocked',
    hasBackgroundConnection: false,
  };
  // A reload is a cold start of the app, which changes neither connectivity nor permissions.
  return createStore(
    persist(() => initialState, {
      name: `${options.id}:simulator`,
      storage: createJSONStorage(() => sessionStorage),
      partialize: ({ isOnline, permissions }) => ({ isOnline, permissions }),
    }),
  );
}

/** Calls `handler` with each new non-null value of the input `key`. */
export function subscribeToInput<Key extends keyof DeviceInputs>(
  simulator: DeviceSimulator,
  key: Key,
  handler: (value: NonNullable<DeviceState[Key]>) => void,
): Unsubscribe {
  return simulator.subscribe((state, previousState) => {
    const value = state[key];
    if (value !== null && value !== previousState[key]) {
      handler(value);
    }
  });
}

export function setPermission(
  simulator: DeviceSimulator,
  name: PermissionName,
  status: PermissionStatus,
) {
  simulator.setState(({ permissions }) => ({
    permissions: { ...permissions, [name]: status },
  }));
}

/** Simulates a user who changes a permission in system settings and returns to the app. */
export function changeSystemPermission(
  simulator: DeviceSimulator,
  name: PermissionName,
  status: PermissionStatus,
) {
  simulator.setState({ isForeground: false });
  setPermission(simulator, name, status);
  simulator.setState({ isForeground: true });
}
