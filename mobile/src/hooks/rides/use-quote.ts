import type { Quote } from '@liftgate/domain/fare';
import type { TripInput } from '@liftgate/domain/ride-inputs';
import { keepPreviousData, skipToken, useQuery, useQueryClient } from '@tanstack/react-query';

import { useApi } from '../../contexts/api-context';
import { getErrorReason } from '../../utils/error-message';

export type QuoteState =
  | { status: 'incomplete' | 'offline' }
  /** `quote` is the previous trip's, kept so that its route stays on the map. */
  | { status: 'loading'; quote: Quote | undefined }
  | { status: 'ready'; quote: Quote }
  | { status: 'unavailable'; error: unknown; retry: () => void };

export function useQuote(trip: TripInput | null): QuoteState {
  const api = useApi();
  const query = useQuery(
    api.rides.getQuote.queryOptions(trip ?? skipToken, { placeholderData: keepPreviousData }),
  );

  if (!trip) return { status: 'incomplete' };
  if (query.isSuccess && !query.isPlaceholderData) return { status: 'ready', quote: query.data };
  if (query.isPaused) return { status: 'offline' };
  if (query.isError && !query.isFetching) {
    return { status: 'unavailable', error: query.error, retry: () => void query.refetch() };
  }
  return { status: 'loading', quote: query.data };
}

/** Returns an `onError` handler that loads the new quote when the server refuses the one shown. */
export function useQuoteRefresh(): (error: unknown) => Promise<void> {
  const api = useApi();
  const queryClient = useQueryClient();
  return async (error) => {
    if (getErrorReason(error) === 'quoteChanged') {
      await queryClient.invalidateQueries(api.rides.getQuote.queryFilter());
    }
  };
}
