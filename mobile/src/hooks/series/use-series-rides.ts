import { getDayRange } from '@liftgate/domain/periods';
import { getEffectiveStatus } from '@liftgate/domain/ride-rules';

import { useCommunity, useUserId } from '../../contexts/session-context';
import { isSuperseded } from '../../utils/is-superseded';
import { useLiveQuery } from '../data/use-live-query';
import { useNow } from '../use-now';

/** A series has one ride that is not replaced for each date, at most 7 days ahead. */
const MAX_RIDE_COUNT = 10;

/** The user's rides in one series from today on, as its rider or its driver, earliest first. */
export function useSeriesRides(seriesId: string) {
  const community = useCommunity();
  const nowMs = useNow();
  const result = useLiveQuery({
    collection: 'rides',
    where: [
      ['communityId', '==', community.id],
      ['partyIds', 'array-contains', useUserId()],
      ['seriesId', '==', seriesId],
      ['replacedByRideId', '==', null],
      ['scheduledAt', '>=', getDayRange(nowMs, community.timeZone).startMs],
    ],
    orderBy: [['scheduledAt', 'asc']],
    limit: MAX_RIDE_COUNT,
  });
  return {
    ...result,
    data: result.data
      ?.filter((ride) => !isSuperseded(ride))
      .map((ride) => ({ ...ride, status: getEffectiveStatus(ride, nowMs) })),
  };
}
