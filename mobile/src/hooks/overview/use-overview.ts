import type { OverviewCounts } from '@liftgate/domain/documents/overview';

import { useCommunity } from '../../contexts/session-context';
import { useLiveQuery } from '../data/use-live-query';
import { useChartMonths } from '../use-chart-months';

export const NO_COUNTS: OverviewCounts = {
  requestCount: 0,
  matchedCount: 0,
  completedCount: 0,
  distanceMetres: 0,
  savedMinor: 0,
};

export interface OverviewMonth extends OverviewCounts {
  startMs: number;
}

/** `data` has one entry for each month of the chart, or none when all of them are empty. */
export function useOverview() {
  const chartMonths = useChartMonths();
  const query = useLiveQuery({
    collection: 'monthlyTotals',
    where: [
      ['communityId', '==', useCommunity().id],
      ['month', 'in', chartMonths.map(({ month }) => month)],
    ],
    limit: chartMonths.length,
  });
  const months = chartMonths.map(({ startMs, month }): OverviewMonth => ({
    ...(query.data?.find((totals) => totals.month === month) ?? NO_COUNTS),
    startMs,
  }));
  return { ...query, data: query.data && (query.data.length === 0 ? [] : months) };
}
