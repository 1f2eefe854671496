import type { SocketClient } from '../../data/socketClient';
import type { UnlockReply } from '../../domain/api';
import { hasErrorCode } from '../../domain/apiError';
import type { Cryptography } from '../../domain/platform/cryptography';
import {
  getUnlockOutcome,
  UNLOCK_DEADLINE_MS,
  type UnlockOutcome,
  type UnlockRequest,
} from '../../domain/unlock';

export type SendUnlock = (request: UnlockRequest) => Promise<UnlockReply>;

export function createUnlocksService(
  socket: SocketClient,
  cryptography: Cryptography,
) {
  async function sendRequest(sendUnlock: SendUnlock): Promise<UnlockOutcome> {
    if (socket.getStatus() !== 'connected') {
      return { status: 'failed', failure: 'notSent' };
    }
    try {
      const reply = await sendUnlock({
        requestId: cryptography.generateUuid(),
        deadlineMs: socket.getServerTimeMs() + UNLOCK_DEADLINE_MS,
      });
      return getUnlockOutcome(reply, Date.now());
    } catch (error) {
      const isRefused = hasErrorCode(
        error,
        'not_found',
        'forbidden',
        'session_ended',
      );
      return {
        status: 'failed',
        failure: isRefused ? 'denied' : 'unconfirmed',
      };
    }
  }

  return {
    /** Calls `sendUnlock` at most once, with a new request id and a deadline in server time. */
    async requestUnlock(sendUnlock: SendUnlock): Promise<UnlockOutcome> {
      const outcome = await sendRequest(sendUnlock);
      if (outcome.status === 'failed') {
        // A dead socket or a lagging estimate of server time would fail the next attempt too.
        void socket.checkConnection({ shouldResync: false });
      }
      return outcome;
    },
  };
}
