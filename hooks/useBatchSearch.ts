import { useDeferredValue, useMemo } from 'react';

import { BatchSearch, type SearchResult } from '@/domain/search';
import type { Batch } from '@/types/records';

/** Filters `items` without holding up typing. The index is built at the first keystroke. */
export function useBatchSearch<Item extends { batch: Batch }>(
  items: readonly Item[],
  searchText: string
): SearchResult<Item> {
  const query = useDeferredValue(searchText);
  const hasQuery = query !== '';
  const batchSearch = useMemo(
    () => (hasQuery ? new BatchSearch(items) : null),
    [items, hasQuery]
  );
  return useMemo(
    () =>
      batchSearch?.search(query) ?? { items: [...items], isCloseMatch: false },
    [batchSearch, items, query]
  );
}
