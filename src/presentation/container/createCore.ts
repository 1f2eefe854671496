import { onlineManager } from '@tanstack/react-query';
import { createQueryCache } from '../../data/queryCache';
import { createRefetchQueue } from '../../data/refetchQueue';
import { createServerConnection } from '../../data/serverConnection';
import { createSessionCredentials } from '../../data/sessionCredentials';
import { createTokenStorage } from '../../data/tokenStorage';
import { createEmitter } from '../../domain/emitter';
import type { Platform } from '../../infrastructure/platform';
import { createRootNavigation } from '../navigation/rootNavigation';
import { createSettingsStore } from '../store/settings.store';
import { createAppI18n } from './createAppI18n';
import { createSession } from './createSession';

export type Core = ReturnType<typeof createCore>;

/** Creates what every feature module shares. */
export function createCore(platform: Platform) {
  const { serverUrl, secureStorage, cacheStorage, device } = platform;
  const credentials = createSessionCredentials(
    serverUrl,
    createTokenStorage(secureStorage),
  );
  const { client, socket } = createServerConnection(platform, credentials);
  const queryCache = createQueryCache(cacheStorage, device.appVersion);
  const { queryClient } = queryCache;
  const settingsStore = createSettingsStore(cacheStorage);
  const stops = createEmitter();

  socket.onResync(() => queryClient.invalidateQueries());
  socket.onStatusChange(status =>
    onlineManager.setOnline(status !== 'offline'),
  );
  stops.subscribe(socket.disconnect);

  return {
    platform,
    client,
    socket,
    queryClient,
    refetchQueue: createRefetchQueue(queryClient),
    settingsStore,
    i18n: createAppI18n(device, settingsStore),
    session: createSession({ credentials, queryCache, settingsStore, socket }),
    navigation: createRootNavigation(),
    /** The handler releases its feature's sockets and timers, and keeps what is stored. */
    onStop: stops.subscribe,
    stopApp: stops.emit,
  };
}
