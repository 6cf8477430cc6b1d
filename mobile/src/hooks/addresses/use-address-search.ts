import { addressQuerySchema } from '@liftgate/domain/address-search';
import { MINUTE_MS } from '@liftgate/domain/time';
import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { useApi } from '../../contexts/api-context';
import { useDebouncedValue } from '../use-debounced-value';

const DEBOUNCE_MS = 150;

/** Each keystroke and pin position is a cache entry, so they are collected sooner than others. */
export const LOOKUP_GC_TIME_MS = 5 * MINUTE_MS;

/** Responses are cached by query, so a slow one can never replace the results of a newer query. */
export function useAddressSearch(query: string) {
  const api = useApi();
  const debouncedQuery = useDebouncedValue(query, DEBOUNCE_MS);

  const input = { query: debouncedQuery };
  const { data, error, refetch, isPlaceholderData, isPaused } = useQuery(
    api.addresses.searchAddresses.queryOptions(input, {
      enabled: addressQuerySchema.safeParse(input).success,
      placeholderData: keepPreviousData,
      gcTime: LOOKUP_GC_TIME_MS,
    }),
  );

  // The previous results stay while the next load, but must not claim "no match" or hide "offline".
  const isOutdated = isPlaceholderData || query !== debouncedQuery;
  const isHidden = isOutdated && (isPaused || data?.length === 0);
  return { data: isHidden ? undefined : data, error, refetch };
}
