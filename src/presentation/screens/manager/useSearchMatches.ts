import { useMemo } from 'react';
import { normalizeWords } from '../../../domain/words';

/** Returns the items whose text contains every word of `searchText`. `getText` must be stable. */
export function useSearchMatches<Item>(
  items: readonly Item[] | undefined,
  getText: (item: Item) => string,
  searchText: string,
): Item[] {
  // Normalized once for each list, so that a keystroke only filters.
  const index = useMemo(
    () =>
      (items ?? []).map(item => ({
        item,
        searchKey: normalizeWords(getText(item)).join(''),
      })),
    [items, getText],
  );

  return useMemo(() => {
    const terms = normalizeWords(searchText);
    return index
      .filter(({ searchKey }) => terms.every(term => searchKey.includes(term)))
      .map(({ item }) => item);
  }, [index, searchText]);
}
