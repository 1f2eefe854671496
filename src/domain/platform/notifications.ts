import type { Unsubscribe } from './subscription';

export type NotificationCategory = 'arrivals' | 'anomalies' | 'missedCalls';

/** A press opens the alert, or the building's alert list when `alertId` is null. */
export interface NotificationTarget {
  buildingId: string;
  alertId: string | null;
}

export interface LocalNotification {
  /** A notification replaces an earlier one with the same id. */
  id: string;
  category: NotificationCategory;
  title: string;
  body: string;
  target: NotificationTarget;
}

export interface Notifications {
  showNotification(notification: LocalNotification): Promise<void>;
  clearNotifications(): Promise<void>;
  /** Also delivers the press that launched the app. */
  onPress(handler: (target: NotificationTarget) => void): Unsubscribe;
}
