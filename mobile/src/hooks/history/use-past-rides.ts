import type { TimeRange } from '@liftgate/domain/periods';
import { ENDED_STATUSES } from '@liftgate/domain/ride-status';

import { useCommunity, useUserId } from '../../contexts/session-context';
import type { QuerySpec } from '../../services/document-store';
import { isSuperseded } from '../../utils/is-superseded';
import { useFilteredPages } from '../data/use-filtered-pages';
import { usePagedQuery } from '../data/use-paged-query';

const PAGE_SIZE = 20;

export interface RideFilters {
  role: 'rider' | 'driver' | null;
  range: TimeRange | null;
}

export const NO_FILTERS: RideFilters = { role: null, range: null };

export function usePastRides({ role, range }: RideFilters, isEnabled: boolean) {
  const userId = useUserId();
  const where: QuerySpec<'rides'>['where'][number][] = [
    ['communityId', '==', useCommunity().id],
    ['partyIds', 'array-contains', userId],
    ['status', 'in', ENDED_STATUSES],
  ];
  if (role) where.push([`${role}Id`, '==', userId]);
  if (range) where.push(['scheduledAt', '>=', range.startMs], ['scheduledAt', '<', range.endMs]);

  const result = usePagedQuery(
    isEnabled
      ? {
          collection: 'rides',
          where,
          orderBy: [['scheduledAt', 'desc']],
          limit: PAGE_SIZE,
        }
      : null,
  );
  return useFilteredPages(
    result,
    result.data?.filter((ride) => !isSuperseded(ride)),
  );
}
