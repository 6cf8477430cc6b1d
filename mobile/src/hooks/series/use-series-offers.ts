import type { Ride } from '@liftgate/domain/documents/ride';
import { CURRENT_SERIES_OFFER_STATUSES, type SeriesOffer } from '@liftgate/domain/documents/series';
import { getLocalWeekday } from '@liftgate/domain/time';

import { useCommunity, useUserId } from '../../contexts/session-context';
import type { QuerySpec } from '../../services/document-store';
import { useLiveQuery } from '../data/use-live-query';

const MAX_OFFER_COUNT = 100;

function useSeriesOffersSpec(role: 'rider' | 'driver'): QuerySpec<'seriesOffers'> {
  return {
    collection: 'seriesOffers',
    where: [
      ['communityId', '==', useCommunity().id],
      [`${role}Id`, '==', useUserId()],
      ['status', 'in', CURRENT_SERIES_OFFER_STATUSES],
    ],
    orderBy: [['createdAt', 'desc']],
    limit: MAX_OFFER_COUNT,
  };
}

/** The current regular offers and arrangements in which the user has `role`, newest first. */
export function useSeriesOffers(role: 'rider' | 'driver', seriesId?: string) {
  const result = useLiveQuery(useSeriesOffersSpec(role));
  if (seriesId === undefined) return result;
  return { ...result, data: result.data?.filter((offer) => offer.seriesId === seriesId) };
}

/** The pending regular offers whose acceptance would match the rider's open `ride`. */
export function usePendingRegularOffers(ride: Ride): SeriesOffer[] {
  const spec = useSeriesOffersSpec('rider');
  const isOpenOccurrence = ride.status === 'open' && ride.seriesId !== null;
  const { data: offers = [] } = useLiveQuery(isOpenOccurrence ? spec : null);
  return offers.filter(
    ({ seriesId, status, weekdays }) =>
      seriesId === ride.seriesId &&
      status === 'pending' &&
      weekdays.includes(getLocalWeekday(ride.scheduledAt, ride.timeZone)),
  );
}
