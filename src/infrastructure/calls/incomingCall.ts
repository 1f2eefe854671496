import type {
  CallEndReason,
  CallEndRequest,
  ResidentCall,
  ResidentCallStatus,
} from '../../domain/api';
import { hasErrorCode } from '../../domain/apiError';
import type { Unsubscribe } from '../../domain/platform/subscription';
import type { Platform } from '../platform';
import type { CallsService } from '../services/calls.service';
import type { KioskKeyPins } from './kioskKeyPins';
import {
  INITIAL_RESIDENT_MEDIA_STATE,
  ResidentMedia,
  type ResidentMediaState,
} from './residentMedia';

export type IncomingCallEndReason = CallEndReason | 'answered_elsewhere';

export interface IncomingCallState {
  callId: string;
  kioskName: string;
  buildingName: string;
  phase: 'ringing' | 'answering' | 'connected' | 'ended';
  endReason: IncomingCallEndReason | null;
  connectedAtMs: number | null;
  hasAnswerFailed: boolean;
  hasKioskKeyChanged: boolean;
  media: ResidentMediaState;
}

interface IncomingCallOptions {
  platform: Platform;
  service: CallsService;
  keyPins: KioskKeyPins;
  call: ResidentCall;
  onChange(state: IncomingCallState): void;
}

/** One call on a resident's phone, from its first ring to its end. */
export class IncomingCall {
  state: IncomingCallState;
  readonly media: ResidentMedia;
  private cancelDeadline: Unsubscribe | null = null;

  constructor(private readonly options: IncomingCallOptions) {
    const { platform, service, call } = options;
    const { callId, kioskName, buildingName } = call;
    this.state = {
      callId,
      kioskName,
      buildingName,
      phase: 'ringing',
      endReason: null,
      connectedAtMs: null,
      hasAnswerFailed: false,
      hasKioskKeyChanged: false,
      media: INITIAL_RESIDENT_MEDIA_STATE,
    };
    this.media = new ResidentMedia({
      platform,
      call,
      sendSignal: signal => service.sendSignal({ callId, signal }),
      onChange: media => this.updateState({ media }),
      onFailure: failure => this.endCall(failure),
    });
    this.setDeadline(call.remainingMs, 'no_answer');
    void this.verifyKioskKey();
  }

  async answerCall() {
    if (this.state.phase !== 'ringing') {
      return;
    }
    const { platform, service, call } = this.options;
    const reply = service.answerCall(call.callId);
    void this.media.openMicrophone();
    void platform.callAlert.reportAnswered(call.callId);
    this.updateState({ phase: 'answering', hasAnswerFailed: false });
    await reply.then(
      ({ remainingMs }) => this.startConversation(remainingMs),
      error => this.handleAnswerError(error),
    );
  }

  /** Declines a ringing call and hangs up an answered one. */
  leaveCall() {
    if (this.state.phase === 'ringing') {
      void this.options.service.declineCall(this.state.callId);
      this.finishCall('declined');
    } else {
      this.endCall('hung_up');
    }
  }

  handleTakenEvent() {
    // After a lost reply, the device that took the call may be this one.
    if (this.state.phase === 'ringing' && !this.state.hasAnswerFailed) {
      this.finishCall('answered_elsewhere');
    }
  }

  /** `status` is undefined when the server no longer lists the call. */
  applyServerStatus(status: ResidentCallStatus | undefined) {
    if (status === undefined) {
      this.finishCall('hung_up');
    } else if (status === 'answered_elsewhere') {
      this.finishCall(status);
    } else if (status === 'answered_here' && this.state.hasAnswerFailed) {
      void this.answerCall();
    }
  }

  /** Every way of ending passes through here, so each one releases the camera and microphone. */
  finishCall(endReason: IncomingCallEndReason) {
    if (this.state.phase === 'ended') {
      return;
    }
    this.cancelDeadline?.();
    this.media.close();
    void this.options.platform.callAlert.reportEnded(this.state.callId);
    this.updateState({ phase: 'ended', endReason });
  }

  private endCall(reason: CallEndRequest['reason']) {
    void this.options.service.endCall({ callId: this.state.callId, reason });
    this.finishCall(reason);
  }

  private startConversation(remainingMs: number) {
    if (this.state.phase === 'ended') {
      // The call was granted after it ended on this phone, and would leave the visitor waiting.
      this.endCall('hung_up');
      return;
    }
    const { platform, keyPins, call } = this.options;
    this.media.startConversation();
    this.setDeadline(remainingMs, 'time_limit');
    this.updateState({ phase: 'connected', connectedAtMs: Date.now() });
    // Pinning clears the warning, which is unseen in a missed call or one answered on the system's screen.
    if (this.state.hasKioskKeyChanged && platform.appLifecycle.isForeground()) {
      void keyPins.pinKey(call.entryPointId, call.kioskKey.identityKey);
    }
  }

  private handleAnswerError(error: unknown) {
    if (hasErrorCode(error, 'call_taken')) {
      this.finishCall('answered_elsewhere');
    } else if (hasErrorCode(error, 'call_ended', 'not_found')) {
      this.finishCall('no_answer');
    } else {
      this.media.releaseMicrophone();
      this.updateState({ phase: 'ringing', hasAnswerFailed: true });
    }
  }

  private async verifyKioskKey() {
    const { keyPins, call } = this.options;
    const isPinned = await keyPins
      .verifyKey(call.entryPointId, call.kioskKey.identityKey)
      .catch(() => false);
    if (!isPinned) {
      this.updateState({ hasKioskKeyChanged: true });
    }
  }

  private setDeadline(remainingMs: number, reason: CallEndReason) {
    this.cancelDeadline?.();
    this.cancelDeadline = this.options.platform.backgroundTimer.startTimeout(
      () => this.finishCall(reason),
      remainingMs,
    );
  }

  private updateState(changes: Partial<IncomingCallState>) {
    if (this.state.phase !== 'ended') {
      this.state = { ...this.state, ...changes };
      this.options.onChange(this.state);
    }
  }
}
