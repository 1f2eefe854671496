import { createHttpClient } from '../../data/httpClient';
import { createKioskStorage } from '../../data/kioskStorage';
import { createServerConnection } from '../../data/serverConnection';
import { createSharedCamera } from '../../infrastructure/calls/sharedCamera';
import { startHeartbeat } from '../../infrastructure/kiosk/heartbeat';
import { createKioskService } from '../../infrastructure/services/kiosk.service';
import { createKioskPairingService } from '../../infrastructure/services/kioskPairing.service';
import type { Core } from '../container/createCore';
import { createKioskMode } from '../container/createKioskMode';
import { createKioskQueries } from '../container/createKioskQueries';
import { createI18n, resolveLanguage } from '../i18n';
import { createKioskCallStore } from '../store/kioskCall.store';
import { createKioskModeStore } from '../store/kioskMode.store';
import { createKioskPairingStore } from '../store/kioskPairing.store';
import { createKioskPinStore } from '../store/kioskPin.store';
import { createKioskSnapshotStore } from '../store/kioskSnapshot.store';

/** The tablet has its own credential, clients and language, and shares none with the phone app. */
export function createKioskModule({ platform, onStop }: Core) {
  const { backgroundTimer, cryptography } = platform;
  const storage = createKioskStorage(platform.secureStorage);
  const modeStore = createKioskModeStore();
  const { client, socket } = createServerConnection(platform, {
    getToken: getCredential,
    renewToken: handleRefusedCredential,
  });
  const service = createKioskService(client, socket, cryptography);
  const pairingService = createKioskPairingService(
    createHttpClient(platform.serverUrl),
  );
  const queries = createKioskQueries(service, socket, storage);
  const camera = createSharedCamera(platform.callMedia);
  const mode = createKioskMode({
    platform,
    modeStore,
    queries,
    socket,
    storage,
  });
  const pairingStore = createKioskPairingStore({
    platform,
    service: pairingService,
    onPaired: mode.savePairing,
  });
  const pinStore = createKioskPinStore(storage, cryptography);
  const snapshotStore = createKioskSnapshotStore(
    service,
    camera,
    backgroundTimer,
  );

  function getCredential() {
    return modeStore.getState().identity?.credential ?? null;
  }

  function requireIdentity() {
    const { identity } = modeStore.getState();
    if (!identity) {
      throw new Error('identity is null: the tablet is not paired');
    }
    return identity;
  }

  /** Asks the server to confirm, because a 401 from a faulty proxy must not unpair the tablet. */
  async function handleRefusedCredential(credential: string): Promise<boolean> {
    const status = await pairingService.getStatus(credential);
    if (status !== 'paired' && credential === getCredential()) {
      await mode.removePairing();
    }
    return false;
  }

  startHeartbeat(platform, socket);
  socket.on('snapshot:request', ({ alertId }) =>
    snapshotStore.getState().takeSnapshot(alertId),
  );
  onStop(socket.disconnect);

  return {
    i18n: createI18n(resolveLanguage(platform.device.getLanguageTags())),
    camera,
    queries,
    socket,
    callStore: createKioskCallStore({
      client,
      platform,
      socket,
      camera,
      getIdentityKeyPair: async () => requireIdentity().keyPair,
    }),
    modeStore,
    pairingStore,
    pinStore,
    snapshotStore,
    pauseMode: mode.pauseMode,
    resumeMode: mode.resumeMode,
    async restoreMode() {
      // An unreadable keychain item must not keep the app on its launch screen.
      await Promise.allSettled([
        pinStore.getState().restoreAttempts(),
        mode.restorePairing(),
      ]);
    },
    startSetup() {
      modeStore.setState({ isKioskMode: true });
      return pairingStore.getState().requestCode();
    },
    cancelSetup() {
      modeStore.setState({ isKioskMode: false });
      pairingStore.getState().cancelPairing();
    },
    async unpairTablet() {
      void pairingService.revokeCredential(requireIdentity().credential);
      await mode.removePairing();
    },
    async submitCode(code: string) {
      const result = await service.submitCode(code);
      queries.queryClient.setQueryData(
        queries.configuration.queryKey,
        configuration =>
          configuration && {
            ...configuration,
            keypadLockedUntilMs: result.lockedUntilMs,
          },
      );
      return result;
    },
  };
}
