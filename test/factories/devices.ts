import type {
  NotificationContent,
  NotificationPreferences,
  NotificationShowEvent,
  RegisteredDevice,
} from '../../src/domain/api';
import { BUILDING_ID } from './account';

export function buildRegisteredDevice(
  preferences: Partial<NotificationPreferences> = {},
): RegisteredDevice {
  return {
    deliveryStatus: 'ready',
    preferences: {
      calls: true,
      arrivals: true,
      anomalies: false,
      doNotDisturb: null,
      ...preferences,
    },
  };
}

export function buildNotificationEvent(
  content: Partial<NotificationContent> = {},
): NotificationShowEvent {
  return {
    isPushed: false,
    notification: {
      id: 'alert-1',
      category: 'arrivals',
      title: 'Someone has arrived',
      body: 'An access code was used.',
      buildingId: BUILDING_ID,
      alertId: 'alert-1',
      ...content,
    },
  };
}
