import { type QueryKey, useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

interface Page<Item> {
  items: Item[];
  nextCursor?: string | null;
}

interface PagedListOptions<Item> {
  queryKey: QueryKey;
  /** `cursor` is undefined for the first page. */
  fetchPage(cursor: string | undefined): Promise<Page<Item>>;
  meta?: { isPersisted: boolean };
}

/** Returns the `items` and `query` props of a PagedList. */
export function usePagedList<Item>({
  queryKey,
  fetchPage,
  meta,
}: PagedListOptions<Item>) {
  const query = useInfiniteQuery({
    queryKey,
    meta,
    queryFn: ({ pageParam }) => fetchPage(pageParam ?? undefined),
    initialPageParam: null as string | null,
    getNextPageParam: page => page.nextCursor,
  });
  const items = useMemo(
    () => query.data?.pages.flatMap(page => page.items) ?? [],
    [query.data],
  );
  return { items, query };
}
