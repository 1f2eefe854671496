import { createStore } from 'zustand/vanilla';
import type { PermissionStatuses } from '../../domain/callReadiness';
import type {
  PermissionName,
  Permissions,
} from '../../domain/platform/permissions';

interface PermissionsState {
  /** Null until the system has first been asked. */
  statuses: PermissionStatuses | null;
  refreshStatuses(): Promise<void>;
  /** Shows the system prompt, or system settings when the prompt is no longer available. */
  changePermission(name: PermissionName): Promise<void>;
}

export function createPermissionsStore(permissions: Permissions) {
  return createStore<PermissionsState>((set, get) => ({
    statuses: null,
    async refreshStatuses() {
      set({
        statuses: {
          notifications: await permissions.getStatus('notifications'),
          fullScreenAlerts: await permissions.getStatus('fullScreenAlerts'),
          batteryExemption: await permissions.getStatus('batteryExemption'),
          microphone: await permissions.getStatus('microphone'),
          camera: await permissions.getStatus('camera'),
        },
      });
    },
    async changePermission(name) {
      if (get().statuses?.[name] === 'requestable') {
        await permissions.requestPermission(name);
      } else {
        await permissions.openSettings(name);
      }
      await get().refreshStatuses();
    },
  }));
}
