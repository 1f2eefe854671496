import type {
  PermissionName,
  PermissionStatus,
} from '../../src/domain/platform/permissions';

/** Everything starts as granted, and a request for a `requestable` permission grants it. */
export function createFakePermissions() {
  const statuses: Record<PermissionName, PermissionStatus> = {
    microphone: 'granted',
    camera: 'granted',
    notifications: 'granted',
    fullScreenAlerts: 'granted',
    batteryExemption: 'granted',
  };

  return {
    statuses,
    getStatus: async (name: PermissionName) => statuses[name],
    requestPermission: jest.fn(async (name: PermissionName) => {
      if (statuses[name] === 'requestable') {
        statuses[name] = 'granted';
      }
      return statuses[name];
    }),
    openSettings: jest.fn(async (_name: PermissionName) => {}),
  };
}
