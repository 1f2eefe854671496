import type { Unsubscribe } from './subscription';

/** A push that wakes the app. It holds only an id: the server says whether the call still rings. */
export interface PushMessage {
  type: 'call' | 'test_ring';
  callId: string;
}

/** The tokens to which the server addresses this device's pushes. */
interface PushTokens {
  token: string;
  /** PushKit token. It is null wherever the system has no push service for calls. */
  voipToken: string | null;
}

export interface PushGateway {
  /**
   * Starts delivery to this device. `token` identifies the installation, and is
   * replaced in the result where the system issues tokens of its own.
   */
  register(token: string): Promise<PushTokens>;
  unregister(): Promise<void>;
  /** Also delivers the message that launched the app. */
  onMessage(handler: (message: PushMessage) => void): Unsubscribe;
}
