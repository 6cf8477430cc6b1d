import { useCommunity, useUserId } from '../../contexts/session-context';
import { useLiveDocument } from '../data/use-live-document';
import { useChartMonths } from '../use-chart-months';

interface MonthlyEarnings {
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
  const { pricing } = useCommunity();
  const query = useLiveDocument('walletTotals', useUserId());
  const chartMonths = useChartMonths();
  const totals = query.data?.[pricing.currency];

  const summary: WalletSummary = {
    currency: pricing.currency,
    earnedMinor: totals?.earnedMinor ?? 0,
    spentMinor: totals?.spentMinor ?? 0,
    savedMinor: totals?.savedMinor ?? 0,
    months: chartMonths.map(({ startMs, month }) => ({
      startMs,
      earnedMinor: totals?.earnedMinorByMonth?.[month] ?? 0,
    })),
  };
  return { ...query, data: query.data === undefined ? undefined : summary };
}
