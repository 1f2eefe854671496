import { createStore } from 'zustand/vanilla';
import type { KioskIdentity } from '../../data/kioskStorage';
import type { KioskConfiguration } from '../../domain/api';
import type { Platform } from '../../infrastructure/platform';
import type { KioskPairingService } from '../../infrastructure/services/kioskPairing.service';

const PAIRING_POLL_INTERVAL_MS = 1000;

/** `expiresAtMs` is on the clock of `performance.now`. `unpaired` follows a revoked credential. */
type Pairing =
  | { status: 'unpaired' | 'requesting' | 'expired' }
  | { status: 'failed'; error: unknown }
  | WaitingPairing;

interface WaitingPairing {
  status: 'waiting';
  code: string;
  expiresAtMs: number;
  identity: KioskIdentity;
}

interface KioskPairingState {
  pairing: Pairing;
  requestCode(): Promise<void>;
  cancelPairing(): void;
}

interface KioskPairingDependencies {
  platform: Platform;
  service: KioskPairingService;
  onPaired(
    identity: KioskIdentity,
    configuration: KioskConfiguration,
  ): Promise<void>;
}

export function createKioskPairingStore({
  platform,
  service,
  onPaired,
}: KioskPairingDependencies) {
  return createStore<KioskPairingState>()((set, get) => {
    const isCurrent = (pairing: Pairing) => get().pairing === pairing;

    async function createPairing(): Promise<Pairing> {
      try {
        const keyPair = await platform.cryptography.generateSigningKeyPair();
        const { pairingCode, credential, lifetimeMs } =
          await service.requestCode(keyPair.publicKey);
        return {
          status: 'waiting',
          code: pairingCode,
          expiresAtMs: performance.now() + lifetimeMs,
          identity: { credential, keyPair },
        };
      } catch (error) {
        return { status: 'failed', error };
      }
    }

    async function checkProgress(pairing: WaitingPairing) {
      const { identity } = pairing;
      const status = await service.getStatus(identity.credential);
      if (status === 'expired' && isCurrent(pairing)) {
        set({ pairing: { status } });
      }
      if (status !== 'paired') {
        return;
      }
      // The configuration holds the PIN hash. A tablet that locked without it could not be unlocked.
      const configuration = await service.getConfiguration(identity.credential);
      if (isCurrent(pairing)) {
        await onPaired(identity, configuration);
        set({ pairing: { status: 'unpaired' } });
      }
    }

    function schedulePoll(pairing: WaitingPairing) {
      platform.backgroundTimer.startTimeout(async () => {
        if (isCurrent(pairing)) {
          // A failed check is repeated, because the manager may already have entered the code.
          await checkProgress(pairing).catch(() => {});
        }
        if (isCurrent(pairing)) {
          schedulePoll(pairing);
        }
      }, PAIRING_POLL_INTERVAL_MS);
    }

    function cancelPairing() {
      const { pairing } = get();
      set({ pairing: { status: 'unpaired' } });
      if (pairing.status === 'waiting') {
        void service.revokeCredential(pairing.identity.credential);
      }
    }

    async function requestCode() {
      cancelPairing();
      const request: Pairing = { status: 'requesting' };
      set({ pairing: request });
      const pairing = await createPairing();
      if (!isCurrent(request)) {
        return;
      }
      set({ pairing });
      if (pairing.status === 'waiting') {
        schedulePoll(pairing);
      }
    }

    return { pairing: { status: 'unpaired' }, requestCode, cancelPairing };
  });
}
