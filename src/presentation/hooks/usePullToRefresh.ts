import { useState } from 'react';

/** Tracks only the user's own refresh, so that a background refetch shows no spinner. */
export function usePullToRefresh(refetch: () => Promise<unknown>) {
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refresh() {
    setIsRefreshing(true);
    try {
      await refetch();
    } finally {
      setIsRefreshing(false);
    }
  }

  return { isRefreshing, refresh };
}
