import type { SecureStorage } from '../../domain/platform/storage';

const STORAGE_KEY = 'kioskKeyPins';

/** Trust on first use: the identity key that this phone expects from each entry point's kiosk. */
export function createKioskKeyPins(storage: SecureStorage) {
  async function loadPins(): Promise<Record<string, string>> {
    return JSON.parse((await storage.getItem(STORAGE_KEY)) ?? '{}');
  }

  async function pinKey(entryPointId: string, identityKey: string) {
    const pins = { ...(await loadPins()), [entryPointId]: identityKey };
    await storage.setItem(STORAGE_KEY, JSON.stringify(pins));
  }

  return {
    pinKey,

    /** Pins `identityKey` when the entry point has no key yet. */
    async verifyKey(
      entryPointId: string,
      identityKey: string,
    ): Promise<boolean> {
      const pinnedKey = (await loadPins())[entryPointId];
      if (pinnedKey === undefined) {
        await pinKey(entryPointId, identityKey);
        return true;
      }
      return pinnedKey === identityKey;
    },

    clearPins: () => storage.removeItem(STORAGE_KEY),
  };
}

export type KioskKeyPins = ReturnType<typeof createKioskKeyPins>;
