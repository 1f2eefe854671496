export type PermissionName =
  | 'microphone'
  | 'camera'
  | 'notifications'
  | 'fullScreenAlerts'
  | 'batteryExemption';

/**
 * `requestable` can still show a system prompt; `blocked` changes only in system settings;
 * `notApplicable` means that this operating system has no such permission.
 */
export type PermissionStatus =
  | 'granted'
  | 'requestable'
  | 'blocked'
  | 'notApplicable';

export interface Permissions {
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  openSettings(name: PermissionName): Promise<void>;
}
