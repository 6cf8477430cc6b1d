import type { Ride } from '@liftgate/domain/documents/ride';
import { isRatingOpen } from '@liftgate/domain/rating-rules';

import { useCommunity, useUserId } from '../../contexts/session-context';
import { useLiveQuery } from '../data/use-live-query';
import { useNow } from '../use-now';
import { useOwnRatings } from './use-own-ratings';

const RECENT_RIDE_COUNT = 15;

/** The user's newest completed ride that they can still rate. */
export function useUnratedRide(): Ride | null {
  const nowMs = useNow();
  const { data: recentRides = [] } = useLiveQuery({
    collection: 'rides',
    where: [
      ['communityId', '==', useCommunity().id],
      ['partyIds', 'array-contains', useUserId()],
      ['status', '==', 'completed'],
    ],
    orderBy: [['scheduledAt', 'desc']],
    limit: RECENT_RIDE_COUNT,
  });
  const rides = recentRides.filter((ride) => isRatingOpen(ride, nowMs));
  const ratings = useOwnRatings(rides.map((ride) => ride.id)).data;
  if (!ratings) return null;
  return rides.find((ride) => ratings.every((rating) => rating.rideId !== ride.id)) ?? null;
}
