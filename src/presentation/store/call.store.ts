import { createStore } from 'zustand/vanilla';
import type { BackgroundTimer } from '../../domain/platform/device';
import type {
  IncomingCallEndReason,
  IncomingCallState,
} from '../../infrastructure/calls/incomingCall';

/** An outcome that needs an explanation stays long enough to read it. */
const OUTCOME_DISPLAY_MS: Record<IncomingCallEndReason, number> = {
  declined: 0,
  hung_up: 2500,
  no_answer: 2500,
  access_revoked: 2500,
  answered_elsewhere: 4000,
  time_limit: 6000,
  connection_lost: 10_000,
  verification_failed: 30_000,
};

interface CallStoreState {
  call: IncomingCallState | null;
  showCall(call: IncomingCallState): void;
  dismissCall(callId: string): void;
}

export function createCallStore(timer: BackgroundTimer) {
  return createStore<CallStoreState>()((set, get) => ({
    call: null,

    showCall(call) {
      set({ call });
      if (call.endReason) {
        timer.startTimeout(
          () => get().dismissCall(call.callId),
          OUTCOME_DISPLAY_MS[call.endReason],
        );
      }
    },

    dismissCall(callId) {
      if (get().call?.callId === callId) {
        set({ call: null });
      }
    },
  }));
}
