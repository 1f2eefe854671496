import {
  registerDevice,
  scheduleTestRing,
  updateNotificationPreferences,
} from '../../data/generated';
import type { HttpClient } from '../../data/httpClient';
import type { NotificationPreferencesUpdate } from '../../domain/api';
import type { Platform } from '../platform';

export type DevicesService = ReturnType<typeof createDevicesService>;

export function createDevicesService(
  client: HttpClient,
  { cryptography, device, pushGateway }: Platform,
) {
  const installationToken = cryptography.generateUuid();

  return {
    /** Idempotent. It also reports the time zone that do-not-disturb follows. */
    async registerDevice() {
      // Without tokens the device still registers, and the server reports it as unreachable.
      const tokens = await pushGateway
        .register(installationToken)
        .catch(() => null);
      const body = { tokens, timeZone: device.getTimeZone() };
      return (await registerDevice({ client, body })).data;
    },
    async updatePreferences(body: NotificationPreferencesUpdate) {
      return (await updateNotificationPreferences({ client, body })).data;
    },
    async scheduleTestRing() {
      return (await scheduleTestRing({ client })).data;
    },
  };
}
