import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';
import type { KeyValueStorage } from '../../domain/platform/storage';

interface SettingsState {
  language: 'system' | 'en' | 'fr';
  theme: 'system' | 'light' | 'dark';
  selectedBuildingId: string | null;
  /** The entry point on Home's large card, by building id. */
  featuredEntryPointIds: Record<string, string>;
  /** Whether the permissions have been explained since sign-in. */
  hasOnboarded: boolean;
}

export type SettingsStore = ReturnType<typeof createSettingsStore>;

export const DEFAULT_SETTINGS: SettingsState = {
  language: 'system',
  theme: 'system',
  selectedBuildingId: null,
  featuredEntryPointIds: {},
  hasOnboarded: false,
};

export function createSettingsStore(storage: KeyValueStorage) {
  return createStore<SettingsState>()(
    persist(() => DEFAULT_SETTINGS, {
      name: 'settings',
      storage: createJSONStorage(() => storage),
      skipHydration: true,
    }),
  );
}
