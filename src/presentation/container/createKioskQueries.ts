import {
  QueryClient,
  queryOptions,
  type QueryFilters,
} from '@tanstack/react-query';
import type { KioskStorage } from '../../data/kioskStorage';
import type { SocketClient } from '../../data/socketClient';
import { buildDirectoryIndex } from '../../domain/kioskDirectory';
import type { KioskService } from '../../infrastructure/services/kiosk.service';

const RETRY_DELAY_MS = 2000;
/** No event announces a daylight saving change, which moves the idle screen's clock. */
const CONFIGURATION_REFETCH_INTERVAL_MS = 10 * 60_000;

export type KioskQueries = ReturnType<typeof createKioskQueries>;

/** The tablet's server data. Its client is separate from the phone's, whose cache is persisted. */
export function createKioskQueries(
  service: KioskService,
  socket: SocketClient,
  storage: KioskStorage,
) {
  const queryClient = new QueryClient({
    defaultOptions: {
      // A kiosk is unattended, so a query retries until it succeeds.
      queries: {
        networkMode: 'always',
        retry: true,
        retryDelay: RETRY_DELAY_MS,
        staleTime: Infinity,
        gcTime: Infinity,
      },
      // A finished mutation is dropped at once, because it holds a code or a PIN.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });

  const configuration = queryOptions({
    queryKey: ['configuration'],
    async queryFn({ signal }) {
      const data = await service.getConfiguration(signal);
      await storage.writeConfiguration(data);
      return data;
    },
    refetchInterval: CONFIGURATION_REFETCH_INTERVAL_MS,
  });

  const directory = queryOptions({
    queryKey: ['directory'],
    queryFn: async ({ signal }) =>
      buildDirectoryIndex(await service.listDirectoryEntries(signal)),
    structuralSharing: false,
  });

  /** Invalidation alone would reuse a first load that is in flight and predates the change. */
  async function refetchQueries(filters?: QueryFilters) {
    await queryClient.cancelQueries(filters);
    await queryClient.invalidateQueries(filters);
  }

  socket.onResync(() => refetchQueries());
  socket.on('kiosk:update', () =>
    refetchQueries({ queryKey: configuration.queryKey }),
  );
  socket.on('directory:update', () =>
    refetchQueries({ queryKey: directory.queryKey }),
  );

  return { queryClient, configuration, directory };
}
