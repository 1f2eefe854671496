import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  type DehydrateOptions,
  type Query,
  QueryClient,
} from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import { hasErrorCode } from '../domain/apiError';
import type { KeyValueStorage } from '../domain/platform/storage';
import type { Unsubscribe } from '../domain/platform/subscription';

export type QueryCache = ReturnType<typeof createQueryCache>;

const STALE_TIME_MS = 30_000;
const UNUSED_QUERY_RETENTION_MS = 30 * 24 * 60 * 60 * 1000;

/** The library's default drops a query whose last refetch failed, which empties the cache while offline. */
function shouldPersistQuery(query: Query): boolean {
  const { data, dataUpdatedAt } = query.state;
  const isInUse =
    query.isActive() || Date.now() - dataUpdatedAt < UNUSED_QUERY_RETENTION_MS;
  return data !== undefined && isInUse && query.meta?.isPersisted !== false;
}

const dehydrateOptions: DehydrateOptions = {
  shouldDehydrateQuery: shouldPersistQuery,
  shouldDehydrateMutation: () => false,
};

/** The library lets a query's first fetch satisfy a later invalidation, which would lose a change notice. */
function repeatEarlyInvalidations(queryClient: QueryClient) {
  queryClient.getQueryCache().subscribe(async event => {
    const { promise, queryKey, state } = event.query;
    const isInvalidation =
      event.type === 'updated' && event.action.type === 'invalidate';
    if (
      isInvalidation &&
      state.data === undefined &&
      state.fetchStatus === 'fetching'
    ) {
      await Promise.allSettled([promise]);
      await queryClient.invalidateQueries({ queryKey, exact: true });
    }
  });
}

/** Server data, kept in `storage` for offline use. Another `appVersion`'s data is discarded. */
export function createQueryCache(storage: KeyValueStorage, appVersion: string) {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'offlineFirst',
        retry: (failureCount, error) =>
          failureCount === 0 && hasErrorCode(error, 'network'),
        // The socket's resync already refetches every query.
        refetchOnReconnect: false,
        refetchOnWindowFocus: false,
        staleTime: STALE_TIME_MS,
        gcTime: Infinity,
      },
      // The default network mode queues a mutation while offline and sends it later.
      // A finished mutation is dropped at once, because its data can hold a code or a PIN.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  repeatEarlyInvalidations(queryClient);
  const persister = createAsyncStoragePersister({ storage, key: 'queries' });
  const options = { queryClient, persister, buster: appVersion };
  let stopPersisting: Unsubscribe | undefined;

  return {
    queryClient,
    async openCache() {
      // An unreadable cache is removed by the library, and must not prevent start-up.
      await persistQueryClientRestore({ ...options, maxAge: Infinity }).catch(
        () => {},
      );
      stopPersisting = persistQueryClientSubscribe({
        ...options,
        dehydrateOptions,
      });
    },
    async clearCache() {
      stopPersisting?.();
      queryClient.clear();
      await persister.removeClient();
    },
  };
}
