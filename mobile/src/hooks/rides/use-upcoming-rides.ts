import { getEffectiveStatus } from '@liftgate/domain/ride-rules';
import { UNFINISHED_STATUSES } from '@liftgate/domain/ride-status';

import { useCommunity, useUserId } from '../../contexts/session-context';
import { usePagedQuery } from '../data/use-paged-query';
import { useNow } from '../use-now';

const PAGE_SIZE = 30;

/** The user's unfinished rides, as rider or driver, earliest first. */
export function useUpcomingRides() {
  const userId = useUserId();
  const community = useCommunity();
  const nowMs = useNow();
  const result = usePagedQuery({
    collection: 'rides',
    where: [
      ['communityId', '==', community.id],
      ['partyIds', 'array-contains', userId],
      ['status', 'in', UNFINISHED_STATUSES],
    ],
    orderBy: [['scheduledAt', 'asc']],
    limit: PAGE_SIZE,
  });
  return {
    ...result,
    data: result.data?.filter((ride) => getEffectiveStatus(ride, nowMs) === ride.status),
  };
}
