import {
  hashKey,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query';

/** Refetches at once, or while paused, once for each key when the pause ends. */
export function createRefetchQueue(queryClient: QueryClient) {
  const pendingKeys = new Map<string, QueryKey>();
  let isPaused = false;

  function flushQueue() {
    if (!isPaused) {
      for (const queryKey of pendingKeys.values()) {
        void queryClient.invalidateQueries({ queryKey });
      }
      pendingKeys.clear();
    }
  }

  return {
    requestRefetch(queryKey: QueryKey) {
      pendingKeys.set(hashKey(queryKey), queryKey);
      flushQueue();
    },
    setPaused(shouldPause: boolean) {
      isPaused = shouldPause;
      flushQueue();
    },
  };
}
