import type { CallEndReason, ResidentCall } from '../../domain/api';
import type {
  CallAlertAction,
  IncomingCallAlert,
} from '../../domain/platform/callAlert';
import type { Platform } from '../platform';
import type { CallsService } from '../services/calls.service';
import { IncomingCall, type IncomingCallState } from './incomingCall';
import type { KioskKeyPins } from './kioskKeyPins';
import { startStatusPolling } from './statusPolling';

interface CallDispatcherOptions {
  platform: Platform;
  service: CallsService;
  keyPins: KioskKeyPins;
  /** Resolves whether a user is signed in, once the stored session has been read. */
  waitForSession(): Promise<boolean>;
  isRingingEnabled(): boolean;
  buildAlert(call: ResidentCall): IncomingCallAlert;
  onChange(state: IncomingCallState): void;
}

/** Decides which call a phone presents. A call rings once, however many times it is announced. */
export class CallDispatcher {
  activeCall: IncomingCall | null = null;
  private hasWaitingCall = false;
  private readonly handledCallIds = new Set<string>();

  constructor(private readonly options: CallDispatcherOptions) {}

  findCall(callId: string): IncomingCall | null {
    return this.activeCall?.state.callId === callId ? this.activeCall : null;
  }

  presentCall(call: ResidentCall) {
    if (
      this.handledCallIds.has(call.callId) ||
      !this.options.isRingingEnabled()
    ) {
      return;
    }
    if (this.activeCall) {
      this.hasWaitingCall = true;
    } else {
      this.startRinging(call);
    }
  }

  handleTakenEvent(callId: string) {
    // A response in flight can still list the call as ringing.
    this.handledCallIds.add(callId);
    this.findCall(callId)?.handleTakenEvent();
  }

  handleEndedEvent(callId: string, reason: CallEndReason) {
    this.handledCallIds.add(callId);
    this.findCall(callId)?.finishCall(reason);
  }

  /** Follows the server's list of current calls. A failed request changes nothing. */
  async syncCalls() {
    const { service, waitForSession } = this.options;
    if (!(await waitForSession())) {
      return;
    }
    // A call that starts during the request can be absent from the response.
    const callAtRequest = this.activeCall;
    const calls = await service.listCurrentCalls().catch(() => null);
    if (!calls) {
      return;
    }
    callAtRequest?.applyServerStatus(
      calls.find(({ callId }) => callId === callAtRequest.state.callId)?.status,
    );
    for (const call of calls) {
      if (call.status === 'ringing') {
        this.presentCall(call);
      } else if (
        call.status === 'answered_here' &&
        !this.findCall(call.callId)
      ) {
        // The app restarted during the call, or its hang-up was lost.
        void service.endCall({
          callId: call.callId,
          reason: 'connection_lost',
        });
      }
    }
  }

  /** The system can ring before the app runs, so an alert for a call that is over is withdrawn. */
  async confirmAlert(callId: string): Promise<IncomingCall | null> {
    await this.syncCalls();
    const call = this.findCall(callId);
    if (!call) {
      await this.options.platform.callAlert.reportEnded(callId);
    }
    return call;
  }

  async handleAlertAction({ type, callId }: CallAlertAction) {
    const call = this.findCall(callId) ?? (await this.confirmAlert(callId));
    switch (type) {
      case 'answer':
        return call?.answerCall();
      case 'decline':
      case 'end':
        return call?.leaveCall();
      case 'mute':
      case 'unmute':
        return call?.media.setMuted(type === 'mute');
    }
  }

  private startRinging(call: ResidentCall) {
    const { platform, service, keyPins, buildAlert, onChange } = this.options;
    const stopPolling = startStatusPolling(platform.backgroundTimer, () =>
      this.syncCalls(),
    );
    this.handledCallIds.add(call.callId);
    this.activeCall = new IncomingCall({
      platform,
      service,
      keyPins,
      call,
      onChange: state => {
        onChange(state);
        if (state.phase === 'ended') {
          stopPolling();
          this.releaseActiveCall();
        }
      },
    });
    // An app in the background shows no video, and must not take one of the kiosk's previews.
    if (platform.appLifecycle.isForeground()) {
      this.activeCall.media.startPreview();
    }
    void platform.callAlert.startRinging(buildAlert(call));
    onChange(this.activeCall.state);
  }

  private releaseActiveCall() {
    this.activeCall = null;
    if (this.hasWaitingCall) {
      this.hasWaitingCall = false;
      void this.syncCalls();
    }
  }
}
