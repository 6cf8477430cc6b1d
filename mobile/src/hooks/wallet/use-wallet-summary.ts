import { getLocalMonth } from '@liftgate/domain/payment-rules';
import { DateTime } from 'luxon';

import { useCommunity, useUserId } from '../../contexts/session-context';
import { useLiveDocument } from '../data/use-live-document';
import { useNow } from '../use-now';

const CHART_MONTH_COUNT = 6;

export interface MonthlyEarnings {
  startMs: number;
  earnedMinor: number;
}

export interface WalletSummary {
  currency: string;
  earnedMinor: number;
  spentMinor: number;
  savedMinor: number;
  /** Oldest first, ending with the current month. */
  months: MonthlyEarnings[];
}

export function useWalletSummary() {
  const { pricing, timeZone } = useCommunity();
  const query = useLiveDocument('walletTotals', useUserId());
  const currentMonth = DateTime.fromMillis(useNow(), { zone: timeZone }).startOf('month');
  const totals = query.data?.[pricing.currency];

  const summary: WalletSummary = {
    currency: pricing.currency,
    earnedMinor: totals?.earnedMinor ?? 0,
    spentMinor: totals?.spentMinor ?? 0,
    savedMinor: totals?.savedMinor ?? 0,
    months: Array.from({ length: CHART_MONTH_COUNT }, (_value, index) => {
      const startMs = currentMonth.minus({ months: CHART_MONTH_COUNT - 1 - index }).toMillis();
      const earnedMinor = totals?.earnedMinorByMonth?.[getLocalMonth(startMs, timeZone)] ?? 0;
      return { startMs, earnedMinor };
    }),
  };
  return { ...query, data: query.data === undefined ? undefined : summary };
}
