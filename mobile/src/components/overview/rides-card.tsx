import { useTranslation } from 'react-i18next';

import { useCommunity } from '../../contexts/session-context';
import type { OverviewMonth } from '../../hooks/overview/use-overview';
import { formatInteger } from '../../utils/format-number';
import { formatDate } from '../../utils/format-time';
import { Card } from '../shared/card';
import { ChartHeadline } from '../shared/chart-headline';
import { MonthChart } from '../shared/month-chart';

interface RidesCardProps {
  months: OverviewMonth[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

export function RidesCard({ months, selectedIndex, onSelect }: RidesCardProps) {
  const { t } = useTranslation('overview');
  const { timeZone } = useCommunity();
  const { startMs = 0, completedCount = 0 } = months[selectedIndex] ?? {};
  const totalCount = months.reduce((sum, month) => sum + month.completedCount, 0);
  const formatMonth = (timeMs: number) => formatDate(timeMs, timeZone, { month: 'long' });

  return (
    <Card>
      <ChartHeadline
        selected={{
          label:
            selectedIndex === months.length - 1
              ? t('rides.thisMonth')
              : t('rides.inMonth', { month: formatMonth(startMs) }),
          value: formatInteger(completedCount),
          testID: 'monthly-rides',
        }}
        total={{
          label: t('rides.total', { monthCount: months.length }),
          value: formatInteger(totalCount),
        }}
      />
      <MonthChart
        label={t('rides.chart')}
        bars={months.map((month) => ({
          startMs: month.startMs,
          value: month.completedCount,
          label: t('rides.bar', { month: formatMonth(month.startMs), count: month.completedCount }),
        }))}
        timeZone={timeZone}
        selectedIndex={selectedIndex}
        onSelect={onSelect}
      />
    </Card>
  );
}
