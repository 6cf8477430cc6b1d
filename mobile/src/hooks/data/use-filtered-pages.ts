import { useEffect } from 'react';

import type { PagedResult } from './use-paged-query';

const MIN_SHOWN_COUNT = 5;

/**
 * Replaces the data of `result` with `shownItems`, a subset of it. A page that the filter empties
 * cannot be scrolled to its end, so the next one loads automatically.
 */
export function useFilteredPages<Item>(
  result: PagedResult<Item>,
  shownItems: Item[] | undefined,
): PagedResult<Item> {
  const needsNextPage =
    result.hasMore && shownItems !== undefined && shownItems.length < MIN_SHOWN_COUNT;
  useEffect(() => {
    if (needsNextPage) result.loadMore();
  });

  return { ...result, data: shownItems };
}
