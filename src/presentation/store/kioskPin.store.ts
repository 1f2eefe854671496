import { createStore } from 'zustand/vanilla';
import type { KioskStorage, PinFailures } from '../../data/kioskStorage';
import type { PinVerifier } from '../../domain/api';
import { getPinLockDurationMs } from '../../domain/managerPin';
import type { Cryptography } from '../../domain/platform/cryptography';

interface PinAttempts {
  failureCount: number;
  /** On the clock of `performance.now`, so changing the date ends no lock. A restart repeats it. */
  lockedUntilMs: number;
}

interface KioskPinState {
  pinHash: string | null;
  attempts: PinAttempts;
  restoreAttempts(): Promise<void>;
  /** Needs no network. Resolves false, without checking `pin`, while attempts are locked. */
  verifyPin(pin: string, verifier: PinVerifier): Promise<boolean>;
}

const NO_ATTEMPTS: PinAttempts = { failureCount: 0, lockedUntilMs: 0 };

export function selectPinAttempts(state: KioskPinState, verifier: PinVerifier) {
  return state.pinHash === verifier.hash ? state.attempts : NO_ATTEMPTS;
}

export function createKioskPinStore(
  storage: KioskStorage,
  cryptography: Cryptography,
) {
  return createStore<KioskPinState>()((set, get) => {
    function applyFailures({ pinHash, failureCount }: PinFailures) {
      const lockedUntilMs =
        performance.now() + getPinLockDurationMs(failureCount);
      set({ pinHash, attempts: { failureCount, lockedUntilMs } });
    }

    return {
      pinHash: null,
      attempts: NO_ATTEMPTS,

      async restoreAttempts() {
        const failures = await storage.readPinFailures();
        if (failures) {
          applyFailures(failures);
        }
      },

      async verifyPin(pin, verifier) {
        const { failureCount, lockedUntilMs } = selectPinAttempts(
          get(),
          verifier,
        );
        if (lockedUntilMs > performance.now()) {
          return false;
        }
        // Stored before the check, so that cutting the power does not give a free attempt.
        const failures = {
          pinHash: verifier.hash,
          failureCount: failureCount + 1,
        };
        await storage.writePinFailures(failures);

        const hash = await cryptography.derivePasswordHash(
          pin,
          verifier.salt,
          verifier.iterationCount,
        );
        const isMatch = hash === verifier.hash;
        if (isMatch) {
          failures.failureCount = 0;
          await storage.writePinFailures(failures);
        }
        applyFailures(failures);
        return isMatch;
      },
    };
  });
}
