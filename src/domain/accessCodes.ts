import type { AccessCodeDetail } from './api';

/** Marks a cached code as expired once its window ends, since no server event reports that. */
export function applyExpiry(
  accessCode: AccessCodeDetail,
  nowMs: number,
): AccessCodeDetail {
  const hasExpired =
    accessCode.status === 'active' &&
    Date.parse(accessCode.validUntil) <= nowMs;
  return hasExpired ? { ...accessCode, status: 'expired' } : accessCode;
}

/** A code that started at its creation is never scheduled, even if `nowMs` lags behind the server. */
export function isScheduled(
  accessCode: AccessCodeDetail,
  nowMs: number,
): boolean {
  return (
    Date.parse(accessCode.validFrom) >
    Math.max(nowMs, Date.parse(accessCode.createdAt))
  );
}

export function joinEntryPointNames(accessCode: AccessCodeDetail): string {
  return accessCode.entryPoints.map(entryPoint => entryPoint.name).join(', ');
}
