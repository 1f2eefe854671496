/** `locked` is lock task mode or Guided Access. `pinned` is screen pinning, which anyone can leave. */
export type KioskLockState = 'locked' | 'pinned' | 'unlocked';

export interface KioskLock {
  /** Keeps the screen awake and confines the tablet to the app as far as the system allows. */
  startLock(): Promise<void>;
  stopLock(): Promise<void>;
  getLockState(): Promise<KioskLockState>;
}
