import type { Offer, OpenRequest } from '@liftgate/domain/documents/ride';

import { useCommunity, useUserId } from '../../contexts/session-context';
import { combineResults } from '../data/combine-results';
import { useFilteredPages } from '../data/use-filtered-pages';
import { useLiveQuery } from '../data/use-live-query';
import { usePagedQuery } from '../data/use-paged-query';
import { useSeriesOffers } from '../series/use-series-offers';

const PAGE_SIZE = 20;
const MAX_PENDING_OFFERS = 200;

function useDriverFilters() {
  return [
    ['communityId', '==', useCommunity().id],
    ['driverId', '==', useUserId()],
  ] as const;
}

/**
 * The user's regular offers and arrangements, then their other offers, newest first. An arrangement
 * represents the rides matched under it. Offers for single rides are not read until `isEnabled`.
 */
export function useDriverOffers(isEnabled: boolean) {
  const where = useDriverFilters();
  const seriesOffers = useSeriesOffers('driver');
  const rideOffers = usePagedQuery(
    isEnabled
      ? { collection: 'offers', where, orderBy: [['createdAt', 'desc']], limit: PAGE_SIZE }
      : null,
  );

  const result = combineResults(seriesOffers, rideOffers, (regularOffers, singleOffers) => {
    const isListedAlone = ({ status, request }: Offer) =>
      status === 'pending' || !regularOffers.some(({ seriesId }) => seriesId === request.seriesId);
    return [...regularOffers, ...singleOffers.filter(isListedAlone)];
  });
  return useFilteredPages({ ...rideOffers, ...result }, result.data);
}

/** The user's pending offers for single rides. */
export function usePendingOffers(): Offer[] {
  const { data: offers = [] } = useLiveQuery({
    collection: 'offers',
    where: [...useDriverFilters(), ['status', '==', 'pending']],
    limit: MAX_PENDING_OFFERS,
  });
  return offers;
}

/** Returns a test for whether the user has a pending offer on a request, or anywhere in its series. */
export function useHasPendingOffer(): (request: OpenRequest) => boolean {
  const { data: seriesOffers = [] } = useSeriesOffers('driver');
  const offers = [...usePendingOffers(), ...seriesOffers];
  return ({ id, seriesId }) =>
    offers.some(
      ({ status, rideId, request }) =>
        status === 'pending' && (seriesId ? request.seriesId === seriesId : rideId === id),
    );
}
