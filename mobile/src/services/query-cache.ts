import { API_VERSION } from '@liftgate/domain/api-version';
import { DAY_MS } from '@liftgate/domain/time';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, type Query } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import { isTRPCClientError } from '@trpc/client';

import type { KeyValueStorage } from './key-value-storage';

/** Raise this when a stored document changes shape: caches of other versions are discarded. */
const CACHE_FORMAT_VERSION = 3;

/** Android cannot read an AsyncStorage value over 2 MB. */
const MAX_CACHE_LENGTH = 900_000;

// A timer overflows past 24.8 days, and `gcTime` is a timer.
const CACHE_MAX_AGE_MS = 21 * DAY_MS;
const API_STALE_TIME_MS = 30_000;
const MAX_API_RETRY_COUNT = 2;

/** Passed as a query's `meta`, keeps its data readable after an offline restart. */
export const PERSISTED_QUERY = { isPersisted: true };

function isApiRefusal(error: unknown): boolean {
  return isTRPCClientError(error) && error.data !== undefined;
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        gcTime: CACHE_MAX_AGE_MS,
        staleTime: API_STALE_TIME_MS,
        retry: (failureCount, error) => !isApiRefusal(error) && failureCount < MAX_API_RETRY_COUNT,
      },
      // A submit fails at once when offline. Only chat has a queue.
      mutations: { networkMode: 'always' },
    },
  });
}

/** Keeps the queries on screen, then the most recently updated, up to `MAX_CACHE_LENGTH`. */
function serializeCache(queryClient: QueryClient, cache: PersistedClient): string {
  const isOnScreen = (queryHash: string) =>
    Boolean(queryClient.getQueryCache().get(queryHash)?.getObserversCount());

  let cacheLength = 0;
  const queries = [...cache.clientState.queries]
    .sort(
      (first, second) =>
        Number(isOnScreen(second.queryHash)) - Number(isOnScreen(first.queryHash)) ||
        second.state.dataUpdatedAt - first.state.dataUpdatedAt,
    )
    .map((query) => ({ ...query, state: { ...query.state, status: 'success', error: null } }))
    .filter((query) => {
      const queryLength = JSON.stringify(query).length;
      if (cacheLength + queryLength > MAX_CACHE_LENGTH) return false;
      cacheLength += queryLength;
      return true;
    });
  return JSON.stringify({ ...cache, clientState: { mutations: [], queries } });
}

// The default drops a query whose last refresh failed, and its stored data with it.
function shouldDehydrateQuery(query: Query): boolean {
  return query.meta?.isPersisted === true && query.state.data !== undefined;
}

export function createPersistOptions(
  queryClient: QueryClient,
  storage: KeyValueStorage,
): Omit<PersistQueryClientOptions, 'queryClient'> {
  return {
    persister: createAsyncStoragePersister({
      storage,
      key: 'queryCache',
      serialize: (cache) => serializeCache(queryClient, cache),
    }),
    buster: `${API_VERSION}.${CACHE_FORMAT_VERSION}`,
    maxAge: CACHE_MAX_AGE_MS,
    dehydrateOptions: { shouldDehydrateQuery, shouldDehydrateMutation: () => false },
  };
}
