import { getCurrentKioskCall, listCurrentCalls } from '../../data/generated';
import type { HttpClient } from '../../data/httpClient';
import type { SocketClient } from '../../data/socketClient';
import type {
  CallEndRequest,
  CallSignalRequest,
  CallStartRequest,
} from '../../domain/api';
import { hasErrorCode } from '../../domain/apiError';
import type { UnlockRequest } from '../../domain/unlock';

export type CallsService = ReturnType<typeof createCallsService>;

export function createCallsService(client: HttpClient, socket: SocketClient) {
  /**
   * A phone that a call has just woken has no socket yet, or one that died during sleep.
   * `sendRequest` must be idempotent, so an unlock never passes through here.
   */
  async function sendWithRetry<Reply>(sendRequest: () => Promise<Reply>) {
    try {
      return await sendRequest();
    } catch (error) {
      if (!hasErrorCode(error, 'network')) {
        throw error;
      }
      await socket.waitForConnection();
      return sendRequest();
    }
  }

  return {
    listCurrentCalls: async () => (await listCurrentCalls({ client })).data,
    getCurrentKioskCall: async () =>
      (await getCurrentKioskCall({ client })).data,
    startCall: (request: CallStartRequest) =>
      socket.request('call:start', request),
    sendSignal: (request: CallSignalRequest) =>
      socket.request('call:signal', request),
    unlockDoor: (callId: string, request: UnlockRequest) =>
      socket.request('call:unlock', { ...request, callId }),

    answerCall: (callId: string) =>
      sendWithRetry(() => socket.request('call:answer', { callId })),

    /** Never rejects: if the request is lost, the call ends at its deadline. */
    async declineCall(callId: string) {
      await sendWithRetry(() =>
        socket.request('call:decline', { callId }),
      ).catch(() => {});
    },

    /** Never rejects: if the request is lost, the peer's loss timeout ends the call. */
    async endCall(request: CallEndRequest) {
      await sendWithRetry(() => socket.request('call:end', request)).catch(
        () => {},
      );
    },
  };
}
