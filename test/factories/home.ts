import type {
  EntryPointSummary,
  FeedUnlock,
  UnlockReply,
} from '../../src/domain/api';

export const ENTRY_POINT_ID = '00000000-0000-4000-8000-0000000000e1';

export function buildEntryPoint(
  overrides: Partial<EntryPointSummary> = {},
): EntryPointSummary {
  return {
    id: ENTRY_POINT_ID,
    name: 'Front lobby',
    kind: 'door',
    enabled: true,
    hasController: true,
    online: true,
    lastSeenAt: '2027-01-09T09:00:00-05:00',
    doorPosition: 'closed',
    ...overrides,
  };
}

export function buildFeedUnlock(
  overrides: Partial<FeedUnlock> = {},
): FeedUnlock {
  return {
    kind: 'unlock',
    id: 'unlock-1',
    entryPointName: 'Front lobby',
    method: 'app',
    result: 'success',
    actorName: 'Maya Chen',
    isOwn: true,
    at: '2027-01-09T08:05:00-05:00',
    ...overrides,
  };
}

export function buildUnlockReply(
  overrides: Partial<UnlockReply> = {},
): UnlockReply {
  return {
    result: 'success',
    reason: null,
    openDurationMs: 5000,
    ...overrides,
  };
}
