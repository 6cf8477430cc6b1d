import type { Waypoint } from '@liftgate/domain/geography';

import { useCommunity, useUserId } from '../../contexts/session-context';
import { isSameAddress } from '../../utils/is-same-address';
import { useLiveQuery } from '../data/use-live-query';

/** The distinct destinations of the member's latest `rideCount` requests, newest first. */
export function useRecentDestinations(rideCount: number): Waypoint[] {
  const userId = useUserId();
  const community = useCommunity();
  const { data: rides = [] } = useLiveQuery({
    collection: 'rides',
    where: [
      ['communityId', '==', community.id],
      ['partyIds', 'array-contains', userId],
      ['riderId', '==', userId],
    ],
    orderBy: [['createdAt', 'desc']],
    limit: rideCount,
  });
  const destinations = rides.map(({ destination }) => destination);
  return destinations.filter(
    (destination, index) =>
      destinations.findIndex((other) => isSameAddress(destination, other)) === index,
  );
}
