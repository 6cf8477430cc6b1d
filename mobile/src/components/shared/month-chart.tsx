import { View } from 'react-native';

import { spacing } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/use-theme';
import { formatDate } from '../../utils/format-time';
import { Pressable } from './pressable';
import { Text } from './text';

const MAX_BAR_HEIGHT = 56;
const MIN_BAR_HEIGHT = 4;
const AXIS_FORMAT = { month: 'short' } as const;

interface MonthChartProps {
  label: string;
  /** Oldest first. `label` states the month and its value for a screen reader. */
  bars: { startMs: number; value: number; label: string }[];
  timeZone: string;
  selectedIndex: number;
  onSelect: (index: number) => void;
}

export function MonthChart({ label, bars, timeZone, selectedIndex, onSelect }: MonthChartProps) {
  const styles = useStyles();
  const maxValue = Math.max(1, ...bars.map(({ value }) => value));

  return (
    <View role="radiogroup" aria-label={label} style={styles.chart}>
      {bars.map(({ startMs, value, label: barLabel }, index) => {
        const isSelected = index === selectedIndex;
        const height = Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * value) / maxValue);
        return (
          <Pressable
            key={startMs}
            role="radio"
            aria-checked={isSelected}
            label={barLabel}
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
              maxFontSizeMultiplier={1.5}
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
