import { useCommunity, useUserId } from '../../contexts/session-context';
import { useLiveQuery } from '../data/use-live-query';

/** The user's ratings of `rideIds`. It is a query because the rules deny a missing document. */
export function useOwnRatings(rideIds: string[]) {
  const communityId = useCommunity().id;
  const userId = useUserId();
  return useLiveQuery(
    rideIds.length === 0
      ? null
      : {
          collection: 'ratings',
          where: [
            ['communityId', '==', communityId],
            ['fromId', '==', userId],
            ['rideId', 'in', rideIds],
          ],
          limit: rideIds.length,
        },
  );
}
