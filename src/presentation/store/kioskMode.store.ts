import { createStore } from 'zustand/vanilla';
import type { KioskIdentity } from '../../data/kioskStorage';

interface KioskModeState {
  /** True from the start of set-up: the kiosk's screens replace the phone app. */
  isKioskMode: boolean;
  /** Null until the tablet is paired. */
  identity: KioskIdentity | null;
  /** True after the manager PIN. It is not stored, so a restart resumes kiosk mode. */
  isPaused: boolean;
}

export type KioskModeStore = ReturnType<typeof createKioskModeStore>;

export function createKioskModeStore() {
  return createStore<KioskModeState>()(() => ({
    isKioskMode: false,
    identity: null,
    isPaused: false,
  }));
}
