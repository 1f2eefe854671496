import { getCurrentKioskCall, listCurrentCalls } from '../../data/generated';
import type { HttpClient } from '../../data/httpClient';
import type { SocketClient } from '../../data/socketClient';
import type {
  CallEndRequest,
  CallSignalRequest,
  CallStartRequest,
} from '../../domain/api';
import type { UnlockRequest } from '../../domain/unlock';

export type CallsService = ReturnType<typeof createCallsService>;

export function createCallsService(client: HttpClient, socket: SocketClient) {
  /** On a cold start, a notification's Answer or Decline arrives while the socket is still connecting. */
  async function sendWhenReady<Reply>(sendRequest: () => Promise<Reply>) {
    if (socket.getStatus() === 'connecting') {
      await new Promise<void>(resolve => {
        const unsubscribe = socket.onStatusChange(() => {
          unsubscribe();
          resolve();
        });
      });
    }
    return sendRequest();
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
      sendWhenReady(() => socket.request('call:answer', { callId })),

    /** Never rejects: if the request is lost, the call ends at its deadline. */
    async declineCall(callId: string) {
      await sendWhenReady(() =>
        socket.request('call:decline', { callId }),
      ).catch(() => {});
    },

    /** Never rejects: if the request is lost, the peer's loss timeout ends the call. */
    async endCall(request: CallEndRequest) {
      await socket.request('call:end', request).catch(() => {});
    },
  };
}
