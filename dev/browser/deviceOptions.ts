import type { Device } from '../../src/domain/platform/device';
import type {
  PermissionName,
  PermissionStatus,
} from '../../src/domain/platform/permissions';

/** Path of the dev page. The preview server proxies every path outside it. */
export const PREVIEW_PATH = '/preview/';

/** PIN of every kiosk that `kioskPairing` pairs. */
export const MANAGER_PIN = '246810';

export const SCREEN_SIZES = {
  phone: { width: 390, height: 844 },
  tablet: { width: 1024, height: 700 },
};

export type PermissionStatuses = Record<PermissionName, PermissionStatus>;

export interface KioskPairing {
  buildingId: string;
  entryPointId: string;
  managerEmail: string;
}

/** Describes one simulated device. It is passed in the URL of `device.html`. */
export interface DeviceOptions {
  /** Namespace of the device's storage, so that frames of one origin stay separate. */
  id: string;
  kind: keyof typeof SCREEN_SIZES;
  os?: Device['os'];
  /** Initial statuses. A permission that is not listed is granted. */
  permissions?: Partial<PermissionStatuses>;
  /** Signs this user in at the device's first launch. */
  signedInEmail?: string;
  /** Pairs the device as a kiosk at its first launch. */
  kioskPairing?: KioskPairing;
}

export function createDeviceUrl(options: DeviceOptions): string {
  const query = new URLSearchParams({ options: JSON.stringify(options) });
  return `${PREVIEW_PATH}device.html?${query}`;
}

export function parseDeviceOptions(search: string): DeviceOptions {
  const json = new URLSearchParams(search).get('options');
  return json ? JSON.parse(json) : { id: 'phone', kind: 'phone' };
}
