import { UNDER_WAY_STATUSES } from '@liftgate/domain/ride-status';

import { useCommunity, useUserId } from '../../contexts/session-context';
import { useLiveQuery } from '../data/use-live-query';

/** A member drives one trip at a time, but may have booked several for their family. */
const MAX_RIDES_UNDER_WAY = 20;

/** The user's rides as rider or driver, earliest first. Undefined until they are known. */
export function useRidesUnderWay() {
  const userId = useUserId();
  const community = useCommunity();
  return useLiveQuery({
    collection: 'rides',
    where: [
      ['communityId', '==', community.id],
      ['partyIds', 'array-contains', userId],
      ['status', 'in', UNDER_WAY_STATUSES],
    ],
    orderBy: [['scheduledAt', 'asc']],
    limit: MAX_RIDES_UNDER_WAY,
  }).data;
}
