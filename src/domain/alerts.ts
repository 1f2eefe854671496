import type { AlertRead } from './api';

export type AlertFilter = 'all' | 'arrivals' | 'anomalies' | 'needsReview';

export interface AlertReference {
  buildingId: string;
  alertId: string;
}

export function listAlertFilters(isManager: boolean): AlertFilter[] {
  return isManager
    ? ['all', 'needsReview', 'arrivals', 'anomalies']
    : ['all', 'arrivals', 'anomalies'];
}

export function getAlertReference(alert: AlertRead): AlertReference {
  return { buildingId: alert.buildingId, alertId: alert.id };
}

export function needsReview(alert: AlertRead): boolean {
  return alert.type === 'anomaly' && alert.state === 'open';
}
