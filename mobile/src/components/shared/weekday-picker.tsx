import { ALL_WEEKDAYS } from '@liftgate/domain/series-schedule';
import { useState } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';

import { radii, sizes, spacing, typography } from '../../constants/theme';
import { useFontScale } from '../../hooks/use-font-scale';
import { createThemedStyles } from '../../hooks/use-theme';
import { formatWeekday } from '../../utils/format-schedule';
import { FieldError } from './field-error';
import { Pressable } from './pressable';
import { Stack } from './stack';
import { Text } from './text';

/** In order of preference: one row, then the weekend on a second row. */
const COLUMN_COUNTS = [7, 5];
const MIN_COLUMN_COUNT = 4;
const DAY_MARGIN = 2;

interface WeekdayPickerProps {
  /** Names the group for screen readers. */
  label: string;
  /** ISO weekdays, in order. */
  value: number[];
  onChange: (weekdays: number[]) => void;
  enabledWeekdays?: number[];
  error?: string;
}

export function WeekdayPicker({
  label,
  value,
  onChange,
  enabledWeekdays = ALL_WEEKDAYS,
  error,
}: WeekdayPickerProps) {
  const styles = useStyles();
  const [rowWidth, setRowWidth] = useState(ALL_WEEKDAYS.length * sizes.touchTarget);
  const textHeight = typography.bodyStrong.lineHeight * useFontScale();
  const targetSize = Math.max(sizes.touchTarget, textHeight + spacing.md);
  const columnCount =
    COLUMN_COUNTS.find((count) => count * targetSize <= rowWidth) ?? MIN_COLUMN_COUNT;
  const targetStyle = { width: Math.floor(rowWidth / columnCount), height: targetSize };
  const days = ALL_WEEKDAYS.map((weekday) => ({
    weekday,
    name: formatWeekday(weekday, 'long'),
    initial: formatWeekday(weekday, 'narrow'),
  }));

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A hidden screen has no width.
    if (layout.width > 0) setRowWidth(layout.width);
  }

  function toggleWeekday(weekday: number) {
    onChange(
      value.includes(weekday)
        ? value.filter((other) => other !== weekday)
        : [...value, weekday].sort(),
    );
  }

  return (
    <Stack gap="xs">
      <View role="group" aria-label={label} style={styles.row} onLayout={handleLayout}>
        {days.map(({ weekday, name, initial }) => {
          const isSelected = value.includes(weekday);
          const isDisabled = !enabledWeekdays.includes(weekday);
          return (
            <Pressable
              key={weekday}
              role="checkbox"
              aria-checked={isSelected}
              label={name}
              disabled={isDisabled}
              onPress={() => toggleWeekday(weekday)}
              style={[styles.target, targetStyle]}
            >
              <View
                style={[styles.day, isSelected && styles.selected, isDisabled && styles.disabled]}
              >
                <Text variant="bodyStrong" color={isSelected ? 'onPrimary' : 'text'}>
                  {initial}
                </Text>
              </View>
            </Pressable>
          );
        })}
      </View>
      <FieldError message={error} />
    </Stack>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.xs },
  target: { alignItems: 'center', paddingVertical: DAY_MARGIN },
  day: {
    height: '100%',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  disabled: { opacity: 0.35, borderColor: colors.transparent },
}));
