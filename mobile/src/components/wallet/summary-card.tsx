import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCommunity } from '../../contexts/session-context';
import { useWalletSummary, type WalletSummary } from '../../hooks/wallet/use-wallet-summary';
import { formatMoney } from '../../utils/format-number';
import { formatDate } from '../../utils/format-time';
import { Card, Divider } from '../shared/card';
import { ChartHeadline } from '../shared/chart-headline';
import { IconTile } from '../shared/icon';
import { MonthChart } from '../shared/month-chart';
import { QueryState } from '../shared/query-state';
import { CardSkeletons } from '../shared/skeleton';
import { Row, Stack } from '../shared/stack';
import { Text } from '../shared/text';

export function SummaryCard() {
  const { t } = useTranslation('wallet');
  return (
    <QueryState
      query={useWalletSummary()}
      skeleton={<CardSkeletons count={1} />}
      failureNotice={t('summary.loadFailed')}
    >
      {(summary) => (
        <Card>
          <Earnings summary={summary} />
          {summary.savedMinor > 0 && (
            <>
              <Divider />
              <Savings summary={summary} />
            </>
          )}
        </Card>
      )}
    </QueryState>
  );
}

function Earnings({ summary }: { summary: WalletSummary }) {
  const { t } = useTranslation('wallet');
  const { timeZone } = useCommunity();
  const { months, currency } = summary;
  const currentIndex = months.length - 1;
  const [selectedIndex, setSelectedIndex] = useState(currentIndex);
  const { startMs = 0, earnedMinor = 0 } = months[selectedIndex] ?? {};
  const formatMonth = (timeMs: number) => formatDate(timeMs, timeZone, { month: 'long' });

  return (
    <>
      <ChartHeadline
        selected={{
          label:
            selectedIndex === currentIndex
              ? t('summary.thisMonth')
              : t('summary.inMonth', { month: formatMonth(startMs) }),
          value: formatMoney(earnedMinor, currency),
          testID: 'monthly-earnings',
        }}
        total={{
          label: t('summary.allTime'),
          value: formatMoney(summary.earnedMinor, currency),
          testID: 'all-time-earnings',
        }}
      />
      {months.some((month) => month.earnedMinor > 0) && (
        <MonthChart
          label={t('summary.chart')}
          bars={months.map((month) => ({
            startMs: month.startMs,
            value: month.earnedMinor,
            label: t('summary.bar', {
              month: formatMonth(month.startMs),
              amount: formatMoney(month.earnedMinor, currency),
            }),
          }))}
          timeZone={timeZone}
          selectedIndex={selectedIndex}
          onSelect={setSelectedIndex}
        />
      )}
    </>
  );
}

function Savings({ summary: { savedMinor, spentMinor, currency } }: { summary: WalletSummary }) {
  const { t } = useTranslation('wallet');
  return (
    <Row accessible>
      <IconTile name="trending-down-outline" />
      <Stack gap="none" fill>
        <Text variant="bodyStrong">
          {t('summary.saved', { amount: formatMoney(savedMinor, currency) })}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t('summary.spent', { amount: formatMoney(spentMinor, currency) })}
        </Text>
      </Stack>
    </Row>
  );
}
