import { getLocalMonth } from '@liftgate/domain/payment-rules';
import { DateTime } from 'luxon';

import { useCommunity } from '../contexts/session-context';
import { useNow } from './use-now';

const CHART_MONTH_COUNT = 6;

/** Oldest first, ending with the community's current month. */
export function useChartMonths(): { startMs: number; month: string }[] {
  const { timeZone } = useCommunity();
  const currentMonth = DateTime.fromMillis(useNow(), { zone: timeZone }).startOf('month');
  return Array.from({ length: CHART_MONTH_COUNT }, (_value, index) => {
    const startMs = currentMonth.minus({ months: CHART_MONTH_COUNT - 1 - index }).toMillis();
    return { startMs, month: getLocalMonth(startMs, timeZone) };
  });
}
