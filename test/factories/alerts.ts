import { randomUUID } from 'node:crypto';
import type { AlertRead, AlertSummary } from '../../src/domain/api';
import { BUILDING_ID } from './account';

/** A missed call without a snapshot. */
export function buildAlert(overrides: Partial<AlertRead> = {}): AlertRead {
  return {
    id: randomUUID(),
    buildingId: BUILDING_ID,
    entryPointId: randomUUID(),
    entryPointName: 'Front lobby',
    type: 'arrival',
    anomalyKind: null,
    severity: 'low',
    state: 'open',
    callId: randomUUID(),
    callState: 'missed',
    codeId: null,
    codeLabel: null,
    durationSeconds: null,
    snapshotUrl: null,
    reviewerName: null,
    reviewedAt: null,
    at: '2027-01-06T16:18:00-05:00',
    ...overrides,
  };
}

/** A forced door that needs review. */
export function buildAnomaly(overrides: Partial<AlertRead> = {}): AlertRead {
  return buildAlert({
    type: 'anomaly',
    anomalyKind: 'forced_open',
    severity: 'high',
    callId: null,
    callState: null,
    ...overrides,
  });
}

export function buildAlertSummary(
  overrides: Partial<AlertSummary> = {},
): AlertSummary {
  return {
    unreadCount: 0,
    needsReviewCount: 0,
    latestNeedingReview: null,
    ...overrides,
  };
}
