import type { Unsubscribe } from './subscription';

export interface IncomingCallAlert {
  callId: string;
  title: string;
  body: string;
  answerLabel: string;
  declineLabel: string;
  /** Shown on the ongoing notification after the call is answered. */
  endLabel: string;
  timeoutMs: number;
}

export interface CallAlertAction {
  type: 'answer' | 'decline' | 'end' | 'mute' | 'unmute';
  callId: string;
}

/**
 * The system's side of a call: a full-screen notification on Android, CallKit on iOS.
 * It owns the only ringtone. Every method is idempotent for a `callId`.
 */
export interface CallAlert {
  startRinging(alert: IncomingCallAlert): Promise<void>;
  /** Stops the ringtone and keeps the call running in the background. */
  reportAnswered(callId: string): Promise<void>;
  reportEnded(callId: string): Promise<void>;
  /** Also delivers actions that occurred before registration, as on a cold start. */
  onAction(handler: (action: CallAlertAction) => void): Unsubscribe;
}
