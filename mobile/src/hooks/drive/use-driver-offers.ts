import { useCommunity, useUserId } from '../../contexts/session-context';
import { useLiveQuery } from '../data/use-live-query';
import { usePagedQuery } from '../data/use-paged-query';

const PAGE_SIZE = 20;
const MAX_PENDING_OFFERS = 200;

function useDriverFilters() {
  return [
    ['communityId', '==', useCommunity().id],
    ['driverId', '==', useUserId()],
  ] as const;
}

/** The offers that the user has made, newest first. Nothing is read until `isEnabled`. */
export function useDriverOffers(isEnabled: boolean) {
  const where = useDriverFilters();
  return usePagedQuery(
    isEnabled
      ? { collection: 'offers', where, orderBy: [['createdAt', 'desc']], limit: PAGE_SIZE }
      : null,
  );
}

/** The ids of the rides on which the user has a pending offer. */
export function useOfferedRideIds(): string[] {
  const { data: offers = [] } = useLiveQuery({
    collection: 'offers',
    where: [...useDriverFilters(), ['status', '==', 'pending']],
    limit: MAX_PENDING_OFFERS,
  });
  return offers.map((offer) => offer.rideId);
}
