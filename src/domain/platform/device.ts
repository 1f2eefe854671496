import type { Unsubscribe } from './subscription';

export interface Device {
  os: 'android' | 'ios';
  /** Model name shown in the list of signed-in devices. */
  name: string;
  appVersion: string;
  /** BCP 47 tags in order of preference. */
  getLanguageTags(): string[];
  /** IANA time zone name. */
  getTimeZone(): string;
}

export interface AppLifecycle {
  isForeground(): boolean;
  onForegroundChange(handler: (isForeground: boolean) => void): Unsubscribe;
}

export interface Network {
  onConnectivityChange(handler: (isConnected: boolean) => void): Unsubscribe;
}

/** Fires while the app is in the background, where Android pauses JavaScript timers. */
export interface BackgroundTimer {
  startTimeout(handler: () => void, delayMs: number): Unsubscribe;
}

type HapticPattern = 'selection' | 'success' | 'error';

export interface Haptics {
  playPattern(pattern: HapticPattern): void;
}

export interface LockScreen {
  /** Resolves true when the device is unlocked, after a system prompt if it was locked. */
  requestDeviceUnlock(): Promise<boolean>;
}
