import type { RideSeries, SeriesOffer } from '@liftgate/domain/documents/series';
import { DAY_MS, toLocalDate } from '@liftgate/domain/time';

import { useCommunity, useUserId } from '../../contexts/session-context';
import { combineResults } from '../data/combine-results';
import { useFilteredPages } from '../data/use-filtered-pages';
import { usePagedQuery } from '../data/use-paged-query';
import type { RideFilters } from './use-past-rides';

const PAGE_SIZE = 20;
/** A series ends within a year of its creation, which bounds the query for a date range. */
const MAX_SERIES_LIFETIME_MS = 367 * DAY_MS;

export type SeriesEntry = RideSeries | SeriesOffer;

function getPeriod(entry: SeriesEntry, timeZone: string) {
  if (!('request' in entry)) return entry;
  const startDate = toLocalDate(entry.createdAt, timeZone);
  return { startDate, endDate: entry.request.recurrence?.endDate ?? startDate };
}

/** The user's series and the arrangements that they drive or drove, newest first. */
export function useSeriesHistory({ role, range }: RideFilters, isEnabled: boolean) {
  const userId = useUserId();
  const { id: communityId, timeZone } = useCommunity();
  const paging = { orderBy: [['createdAt', 'desc']], limit: PAGE_SIZE } as const;
  const rangeFilters = range
    ? ([
        ['createdAt', '>=', range.startMs - MAX_SERIES_LIFETIME_MS],
        ['createdAt', '<', range.endMs],
      ] as const)
    : [];
  const where = [['communityId', '==', communityId], ...rangeFilters] as const;

  const series = usePagedQuery(
    isEnabled
      ? { collection: 'rideSeries', where: [...where, ['riderId', '==', userId]], ...paging }
      : null,
  );
  const arrangements = usePagedQuery(
    isEnabled
      ? {
          collection: 'seriesOffers',
          where: [
            ...where,
            ['driverId', '==', userId],
            ['status', 'in', ['accepted', 'termsChanged', 'ended']],
          ],
          ...paging,
        }
      : null,
  );

  const sources = role ? [{ rider: series, driver: arrangements }[role]] : [series, arrangements];
  // Older entries wait for the other source's next page, so that the order never changes.
  const oldestCompleteTime = Math.max(
    ...sources.map(({ hasMore, data }) => (hasMore ? (data?.at(-1)?.createdAt ?? 0) : 0)),
  );

  function isShown(entry: SeriesEntry): boolean {
    if (entry.createdAt < oldestCompleteTime) return false;
    if (!range) return true;
    const { startDate, endDate } = getPeriod(entry, timeZone);
    return (
      startDate < toLocalDate(range.endMs, timeZone) &&
      endDate >= toLocalDate(range.startMs, timeZone)
    );
  }

  const result = combineResults(series, arrangements, () =>
    sources
      .flatMap<SeriesEntry>(({ data = [] }) => data)
      .sort((first, second) => second.createdAt - first.createdAt),
  );
  return useFilteredPages(
    {
      ...result,
      hasMore: sources.some(({ hasMore }) => hasMore),
      isLoadingMore: sources.some(({ isLoadingMore }) => isLoadingMore),
      loadMore: () => sources.forEach(({ loadMore }) => loadMore()),
    },
    result.data?.filter(isShown),
  );
}
