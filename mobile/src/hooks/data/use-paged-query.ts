import { hashKey } from '@tanstack/react-query';
import { useState } from 'react';

import type { CollectionName, DocumentOf, QuerySpec } from '../../services/document-store';
import type { LiveResult } from './use-listener';
import { useLiveQuery } from './use-live-query';

/** Hosted Firestore ends a listener whose limit is higher with an error. The emulator does not. */
const MAX_LISTENER_LIMIT = 10_000;

export interface PagedResult<Document> extends LiveResult<Document[]> {
  hasMore: boolean;
  isLoadingMore: boolean;
  /** Does nothing while a page is loading or after the last page, so it suits `onEndReached`. */
  loadMore: () => void;
}

interface Paging<Document> {
  specHash: string;
  limit: number;
  previousData: Document[];
}

/**
 * A live list whose first page has `spec.limit` documents. `loadMore` doubles the limit: a listener
 * re-reads its whole result when the limit changes, and doubling keeps the total reads linear.
 */
export function usePagedQuery<Name extends CollectionName>(
  spec: QuerySpec<Name> | null,
): PagedResult<DocumentOf<Name>> {
  const specHash = hashKey([spec]);
  const [lastPaging, setPaging] = useState<Paging<DocumentOf<Name>> | null>(null);
  const paging = lastPaging?.specHash === specHash ? lastPaging : null;

  const limit = paging?.limit ?? spec?.limit ?? 0;
  const result = useLiveQuery(spec && { ...spec, limit });
  const isLoadingMore = paging !== null && result.isPending;
  const hasNextPage = result.data?.length === limit && limit < MAX_LISTENER_LIMIT;

  return {
    ...result,
    data: isLoadingMore ? paging.previousData : result.data,
    isPending: result.isPending && !isLoadingMore,
    hasMore: isLoadingMore || hasNextPage,
    isLoadingMore,
    loadMore() {
      if (!result.data || !hasNextPage) return;
      setPaging({
        specHash,
        limit: Math.min(limit * 2, MAX_LISTENER_LIMIT),
        previousData: result.data,
      });
    },
  };
}
