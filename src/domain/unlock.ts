import type { UnlockReply } from './api';

/** The server and the controller refuse a request this long after its confirmation. */
export const UNLOCK_DEADLINE_MS = 8000;

export interface UnlockRequest {
  requestId: string;
  deadlineMs: number;
}

/** `unconfirmed` means that the request was sent and its reply was lost, so the door may have opened. */
type UnlockFailure = 'noResponse' | 'denied' | 'notSent' | 'unconfirmed';

export type UnlockOutcome =
  | { status: 'open'; openDurationMs: number; locksAtMs: number }
  | { status: 'failed'; failure: UnlockFailure };

export type UnlockState =
  | { status: 'ready' }
  | { status: 'unlocking' }
  | UnlockOutcome;

export function getUnlockOutcome(
  { result, openDurationMs }: UnlockReply,
  nowMs: number,
): UnlockOutcome {
  return result === 'success'
    ? { status: 'open', openDurationMs, locksAtMs: nowMs + openDurationMs }
    : {
        status: 'failed',
        failure: result === 'denied' ? 'denied' : 'noResponse',
      };
}
