import { createStore } from 'zustand/vanilla';
import type { HttpClient } from '../../data/httpClient';
import type { SocketClient } from '../../data/socketClient';
import type { SigningKeyPair } from '../../domain/platform/cryptography';
import type { Unsubscribe } from '../../domain/platform/subscription';
import {
  createKioskKeyExchange,
  type KioskKeyExchange,
} from '../../infrastructure/calls/callKeys';
import { createCaptureDevice } from '../../infrastructure/calls/captureDevice';
import {
  INITIAL_OUTGOING_CALL_STATE,
  OutgoingCall,
  type OutgoingCallState,
} from '../../infrastructure/calls/outgoingCall';
import type { SharedCamera } from '../../infrastructure/calls/sharedCamera';
import type { Platform } from '../../infrastructure/platform';
import { createCallsService } from '../../infrastructure/services/calls.service';

/** Keeps the camera open from the moment the directory closes until the call has taken it. */
const CAMERA_HANDOVER_MS = 1000;

interface KioskCallDependencies {
  platform: Platform;
  client: HttpClient;
  socket: SocketClient;
  camera: SharedCamera;
  getIdentityKeyPair(): Promise<SigningKeyPair>;
}

interface KioskCallStoreState {
  call: OutgoingCallState;
  /** Set from the resident's unlock until `dismissDoorOpen`. */
  doorOpenDurationMs: number | null;
  /** Opens the camera and makes the next call's keys while the visitor chooses a unit. */
  prepareCall(): Unsubscribe;
  startCall(unitId: string): Promise<void>;
  /** Hangs up if a call is in progress, and clears its state. */
  closeCall(): void;
  dismissDoorOpen(): void;
}

export type KioskCallStore = ReturnType<typeof createKioskCallStore>;

export function createKioskCallStore({
  platform,
  client,
  socket,
  camera,
  getIdentityKeyPair,
}: KioskCallDependencies) {
  const service = createCallsService(client, socket);
  let preparedKeyExchange: Promise<KioskKeyExchange | null> | null = null;
  let activeCall: OutgoingCall | null = null;
  let attemptId = 0;

  function createKeyExchange() {
    return getIdentityKeyPair()
      .then(identity => createKioskKeyExchange(platform.cryptography, identity))
      .catch(() => null);
  }

  /** After a restart or a lost hang-up, the phones would ring for a visitor who has left. */
  async function endAbandonedCall() {
    const call = activeCall
      ? null
      : await service.getCurrentKioskCall().catch(() => null);
    if (call?.callId && !activeCall) {
      await service.endCall({ callId: call.callId, reason: 'connection_lost' });
    }
  }

  socket.onResync(endAbandonedCall);

  return createStore<KioskCallStoreState>()((set, get) => ({
    call: INITIAL_OUTGOING_CALL_STATE,
    doorOpenDurationMs: null,

    prepareCall() {
      preparedKeyExchange = createKeyExchange();
      const device = createCaptureDevice(() => camera.openCamera());
      void device.openCapture();
      return () => {
        platform.backgroundTimer.startTimeout(
          device.releaseCapture,
          CAMERA_HANDOVER_MS,
        );
      };
    },

    async startCall(unitId) {
      get().closeCall();
      const currentAttemptId = attemptId;
      const pendingKeyExchange = preparedKeyExchange ?? createKeyExchange();
      preparedKeyExchange = null;
      const keyExchange = await pendingKeyExchange;
      if (currentAttemptId !== attemptId) {
        return;
      }
      if (!keyExchange) {
        set({
          call: {
            ...get().call,
            phase: 'ended',
            endReason: 'verification_failed',
          },
        });
        return;
      }
      activeCall = new OutgoingCall({
        platform,
        socket,
        service,
        camera,
        keyExchange,
        unitId,
        onDoorOpen: doorOpenDurationMs => set({ doorOpenDurationMs }),
        onChange(call) {
          set({ call });
          if (call.phase === 'ended') {
            activeCall = null;
          }
        },
      });
    },

    closeCall() {
      attemptId += 1;
      activeCall?.endCall('hung_up');
      set({ call: INITIAL_OUTGOING_CALL_STATE, doorOpenDurationMs: null });
    },

    dismissDoorOpen: () => set({ doorOpenDurationMs: null }),
  }));
}
