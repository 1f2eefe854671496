import type { SocketClient } from '../../data/socketClient';
import type {
  CallEndReason,
  CallEndRequest,
  KioskCall,
} from '../../domain/api';
import type { Unsubscribe } from '../../domain/platform/subscription';
import type { Platform } from '../platform';
import type { CallsService } from '../services/calls.service';
import type { KioskKeyExchange } from './callKeys';
import {
  INITIAL_KIOSK_MEDIA_STATE,
  KioskMedia,
  type KioskMediaState,
} from './kioskMedia';
import type { SharedCamera } from './sharedCamera';
import { startStatusPolling } from './statusPolling';

export interface OutgoingCallState {
  phase: 'calling' | 'connected' | 'ended';
  endReason: CallEndReason | null;
  residentName: string | null;
  connectedAtMs: number | null;
  media: KioskMediaState;
}

export const INITIAL_OUTGOING_CALL_STATE: OutgoingCallState = {
  phase: 'calling',
  endReason: null,
  residentName: null,
  connectedAtMs: null,
  media: INITIAL_KIOSK_MEDIA_STATE,
};

interface OutgoingCallOptions {
  platform: Platform;
  socket: SocketClient;
  service: CallsService;
  camera: SharedCamera;
  keyExchange: KioskKeyExchange;
  unitId: string;
  onChange(state: OutgoingCallState): void;
  onDoorOpen(openDurationMs: number): void;
}

/** One call on a kiosk, from the visitor's press to its end. */
export class OutgoingCall {
  private state = INITIAL_OUTGOING_CALL_STATE;
  private cancelDeadline: Unsubscribe | null = null;
  private readonly callId: string;
  private readonly media: KioskMedia;
  private readonly startReply: Promise<KioskCall | null>;
  private readonly subscriptions: Unsubscribe[];

  constructor(private readonly options: OutgoingCallOptions) {
    const { platform, service, camera, keyExchange, unitId } = options;
    const { callId, publicKey, signature } = keyExchange;
    this.callId = callId;
    this.startReply = service
      .startCall({ callId, unitId, publicKey, signature })
      .catch(() => null);
    this.media = new KioskMedia({
      platform,
      camera,
      keyExchange,
      sendSignal: (peerId, signal) =>
        service.sendSignal({ callId, peerId, signal }),
      onChange: media => this.updateState({ media }),
      onFailure: failure => this.endCall(failure),
    });
    this.subscriptions = this.subscribeToServer();
    void this.startReply.then(call => this.handleStartReply(call));
  }

  endCall(reason: CallEndRequest['reason']) {
    if (this.state.phase === 'ended') {
      return;
    }
    this.finishCall(reason);
    // The server runs handlers concurrently: an end that overtook the start would leave the phones ringing.
    void this.startReply.then(() =>
      this.options.service.endCall({ callId: this.callId, reason }),
    );
  }

  private subscribeToServer(): Unsubscribe[] {
    const { platform, socket, onDoorOpen } = this.options;
    return [
      socket.on('call:signal', async ({ callId, peerId, signal }) => {
        const call = await this.startReply;
        if (call?.callId === callId) {
          this.media.receiveSignal(peerId, signal, call.mediaSettings);
        }
      }),
      socket.on('call:answered', ({ call }) => {
        if (call.callId === this.callId) {
          this.applyAnswer(call);
        }
      }),
      socket.on('call:declined', ({ callId, peerIds }) => {
        if (callId === this.callId && this.state.phase === 'calling') {
          this.media.closePeers(peerIds);
        }
      }),
      socket.on('call:unlocked', ({ callId, openDurationMs }) => {
        if (callId === this.callId) {
          onDoorOpen(openDurationMs);
        }
      }),
      socket.on('call:ended', ({ callId, reason }) => {
        if (callId === this.callId) {
          this.finishCall(reason);
        }
      }),
      socket.onResync(() => this.syncCall()),
      startStatusPolling(platform.backgroundTimer, () => this.syncCall()),
    ];
  }

  private handleStartReply(call: KioskCall | null) {
    if (!call) {
      this.endCall('connection_lost');
    } else if (this.state.phase === 'calling') {
      this.setDeadline(call.remainingMs, 'no_answer');
    }
  }

  private async syncCall() {
    await this.startReply;
    const call = await this.options.service
      .getCurrentKioskCall()
      .catch(() => undefined);
    if (call?.callId === this.callId) {
      this.applyAnswer(call);
    } else if (call !== undefined) {
      this.finishCall('hung_up');
    }
  }

  private applyAnswer({
    answeringPeerId,
    residentName,
    remainingMs,
    mediaSettings,
  }: KioskCall) {
    if (answeringPeerId && this.state.phase === 'calling') {
      this.media.startConversation(answeringPeerId, mediaSettings);
      this.setDeadline(remainingMs, 'time_limit');
      this.updateState({
        phase: 'connected',
        residentName,
        connectedAtMs: Date.now(),
      });
    }
  }

  private setDeadline(remainingMs: number, reason: CallEndReason) {
    const { platform, service } = this.options;
    this.cancelDeadline?.();
    this.cancelDeadline = platform.backgroundTimer.startTimeout(() => {
      this.finishCall(reason);
      // The server records an overdue call as expired, even while its worker is down.
      void service.endCall({ callId: this.callId, reason: 'hung_up' });
    }, remainingMs);
  }

  private finishCall(endReason: CallEndReason) {
    this.cancelDeadline?.();
    this.subscriptions.forEach(unsubscribe => unsubscribe());
    this.media.close();
    this.updateState({ phase: 'ended', endReason });
  }

  private updateState(changes: Partial<OutgoingCallState>) {
    if (this.state.phase !== 'ended') {
      this.state = { ...this.state, ...changes };
      this.options.onChange(this.state);
    }
  }
}
