import type { KioskConfiguration } from '../domain/api';
import type { SigningKeyPair } from '../domain/platform/cryptography';
import type { SecureStorage } from '../domain/platform/storage';

export interface KioskIdentity {
  credential: string;
  keyPair: SigningKeyPair;
}

/** The count applies to one PIN, so a manager who sets a new PIN also clears the lock. */
export interface PinFailures {
  pinHash: string;
  failureCount: number;
}

export type KioskStorage = ReturnType<typeof createKioskStorage>;

const IDENTITY_KEY = 'kioskIdentity';
const CONFIGURATION_KEY = 'kioskConfiguration';
const PIN_FAILURES_KEY = 'kioskPinFailures';

/** What a tablet keeps across restarts. The directory is never stored. */
export function createKioskStorage(secureStorage: SecureStorage) {
  async function readItem<Value>(key: string): Promise<Value | null> {
    const json = await secureStorage.getItem(key);
    return json === null ? null : JSON.parse(json);
  }

  function writeItem(key: string, value: object) {
    return secureStorage.setItem(key, JSON.stringify(value));
  }

  return {
    readIdentity: () => readItem<KioskIdentity>(IDENTITY_KEY),
    writeIdentity: (identity: KioskIdentity) =>
      writeItem(IDENTITY_KEY, identity),
    readConfiguration: () => readItem<KioskConfiguration>(CONFIGURATION_KEY),
    writeConfiguration: (configuration: KioskConfiguration) =>
      writeItem(CONFIGURATION_KEY, configuration),
    readPinFailures: () => readItem<PinFailures>(PIN_FAILURES_KEY),
    writePinFailures: (failures: PinFailures) =>
      writeItem(PIN_FAILURES_KEY, failures),
    async removeItems() {
      for (const key of [IDENTITY_KEY, CONFIGURATION_KEY, PIN_FAILURES_KEY]) {
        await secureStorage.removeItem(key);
      }
    },
  };
}
