import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCommunity } from '../../contexts/session-context';
import { useWalletSummary, type WalletSummary } from '../../hooks/wallet/use-wallet-summary';
import { formatMoney } from '../../utils/format-number';
import { formatDate } from '../../utils/format-time';
import { Card, Divider } from '../shared/card';
import { IconTile } from '../shared/icon';
import { QueryState } from '../shared/query-state';
import { CardSkeletons } from '../shared/skeleton';
import { Row, Stack } from '../shared/stack';
import { Text } from '../shared/text';
import { EarningsChart } from './earnings-chart';

export function SummaryCard() {
  return (
    <QueryState query={useWalletSummary()} skeleton={<CardSkeletons count={1} />} isCompact>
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

  return (
    <>
      <Row justify="space-between" align="flex-end" wrap>
        <Stack accessible gap="none">
          <Text variant="caption" color="textSecondary">
            {selectedIndex === currentIndex
              ? t('summary.thisMonth')
              : t('summary.inMonth', { month: formatDate(startMs, timeZone, { month: 'long' }) })}
          </Text>
          <Text variant="title" color="primary" testID="monthly-earnings">
            {formatMoney(earnedMinor, currency)}
          </Text>
        </Stack>
        <Stack accessible gap="none" align="flex-end">
          <Text variant="caption" color="textSecondary">
            {t('summary.allTime')}
          </Text>
          <Text variant="subheading" testID="all-time-earnings">
            {formatMoney(summary.earnedMinor, currency)}
          </Text>
        </Stack>
      </Row>
      {months.some((month) => month.earnedMinor > 0) && (
        <EarningsChart
          summary={summary}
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
