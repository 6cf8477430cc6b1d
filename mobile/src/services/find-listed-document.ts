import type { QueryClient } from '@tanstack/react-query';

import type { CollectionName } from './document-store';

/** Returns the newest copy of a document in the query results cached after `afterMs`. */
export function findListedDocument(
  queryClient: QueryClient,
  collection: CollectionName,
  id: string,
  afterMs: number,
): object | undefined {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: ['query', { collection }] })
    .filter(({ state }) => state.dataUpdatedAt > afterMs)
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .flatMap(({ state }) => (state.data ?? []) as { id?: string }[])
    .find((document) => document.id === id);
}
