/** The system's audio routing during a call. */
export interface CallAudio {
  /** Enters call mode on the loudspeaker, or on a headset when one is connected. */
  startSession(): void;
  stopSession(): void;
  setSpeakerEnabled(isEnabled: boolean): void;
  /** Plays the tone that the visitor hears while the unit rings. */
  startRingback(): void;
  stopRingback(): void;
}
