import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useCommunity } from '../../contexts/session-context';
import { createThemedStyles } from '../../hooks/use-theme';
import type { WalletSummary } from '../../hooks/wallet/use-wallet-summary';
import { formatMoney } from '../../utils/format-number';
import { formatDate } from '../../utils/format-time';
import { Pressable } from '../shared/pressable';
import { Text } from '../shared/text';

const MAX_BAR_HEIGHT = 56;
const MIN_BAR_HEIGHT = 4;
const AXIS_FORMAT = { month: 'short' } as const;

interface EarningsChartProps {
  summary: WalletSummary;
  selectedIndex: number;
  onSelect: (index: number) => void;
}

export function EarningsChart({ summary, selectedIndex, onSelect }: EarningsChartProps) {
  const { t } = useTranslation('wallet');
  const styles = useStyles();
  const { timeZone } = useCommunity();
  const maxMinor = Math.max(1, ...summary.months.map((month) => month.earnedMinor));

  return (
    <View role="radiogroup" aria-label={t('summary.chart')} style={styles.chart}>
      {summary.months.map(({ startMs, earnedMinor }, index) => {
        const isSelected = index === selectedIndex;
        const height = Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * earnedMinor) / maxMinor);
        return (
          <Pressable
            key={startMs}
            role="radio"
            aria-checked={isSelected}
            label={t('summary.bar', {
              month: formatDate(startMs, timeZone, { month: 'long' }),
              amount: formatMoney(earnedMinor, summary.currency),
            })}
            onPress={() => onSelect(index)}
            style={styles.column}
          >
            <View style={[styles.bar, isSelected && styles.selectedBar, { height }]} />
            <Text
              variant={isSelected ? 'captionStrong' : 'caption'}
              color={isSelected ? 'text' : 'textSecondary'}
              align="center"
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {formatDate(startMs, timeZone, AXIS_FORMAT)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chart: { flexDirection: 'row', marginHorizontal: -spacing.xs },
  column: { flex: 1, justifyContent: 'flex-end', gap: spacing.xs },
  bar: {
    marginHorizontal: spacing.xs,
    borderRadius: spacing.sm,
    backgroundColor: colors.primaryContainer,
  },
  selectedBar: { backgroundColor: colors.primary },
}));
