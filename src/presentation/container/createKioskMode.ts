import type { KioskIdentity, KioskStorage } from '../../data/kioskStorage';
import type { SocketClient } from '../../data/socketClient';
import type { KioskConfiguration } from '../../domain/api';
import type { Platform } from '../../infrastructure/platform';
import type { KioskModeStore } from '../store/kioskMode.store';
import type { KioskQueries } from './createKioskQueries';

interface KioskModeDependencies {
  platform: Platform;
  modeStore: KioskModeStore;
  queries: KioskQueries;
  socket: SocketClient;
  storage: KioskStorage;
}

/** Starts, pauses and ends everything on a tablet that belongs to its pairing. */
export function createKioskMode({
  platform,
  modeStore,
  queries,
  socket,
  storage,
}: KioskModeDependencies) {
  const { kioskLock, permissions } = platform;
  const { queryClient } = queries;

  /** The prompts come first, so that the manager answers them and no visitor does. */
  async function lockTablet() {
    await permissions.requestPermission('camera');
    await permissions.requestPermission('microphone');
    const { identity, isPaused } = modeStore.getState();
    if (identity && !isPaused) {
      await kioskLock.startLock();
    }
  }

  function resumeMode() {
    modeStore.setState({ isPaused: false });
    // A tablet that cannot lock still serves visitors, and managers see that it is unlocked.
    lockTablet().catch(() => {});
  }

  function activateMode(
    identity: KioskIdentity,
    configuration: KioskConfiguration,
  ) {
    queryClient.setQueryData(queries.configuration.queryKey, configuration);
    modeStore.setState({ isKioskMode: true, identity });
    socket.connect();
    resumeMode();
  }

  return {
    resumeMode,
    async pauseMode() {
      modeStore.setState({ isPaused: true });
      await kioskLock.stopLock();
    },
    async savePairing(
      identity: KioskIdentity,
      configuration: KioskConfiguration,
    ) {
      await storage.writeConfiguration(configuration);
      await storage.writeIdentity(identity);
      activateMode(identity, configuration);
    },
    /** Reads only local storage, so a tablet with no network still locks and accepts its PIN. */
    async restorePairing() {
      const identity = await storage.readIdentity();
      const configuration = identity && (await storage.readConfiguration());
      if (identity && configuration) {
        activateMode(identity, configuration);
      }
    },
    async removePairing() {
      socket.disconnect();
      modeStore.setState({ identity: null, isPaused: false });
      queryClient.clear();
      await Promise.allSettled([storage.removeItems(), kioskLock.stopLock()]);
    },
  };
}
