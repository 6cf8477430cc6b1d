import { ALL_WEEKDAYS } from '@liftgate/domain/series-schedule';
import { View } from 'react-native';

import { radii, sizes, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/use-theme';
import { formatWeekday } from '../../utils/format-schedule';
import { FieldError } from './field-error';
import { Pressable } from './pressable';
import { Row, Stack } from './stack';
import { Text } from './text';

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

  function toggleWeekday(weekday: number) {
    onChange(
      value.includes(weekday)
        ? value.filter((other) => other !== weekday)
        : [...value, weekday].sort(),
    );
  }

  return (
    <Stack gap="xs">
      <Row role="group" aria-label={label} gap="none">
        {ALL_WEEKDAYS.map((weekday) => {
          const isSelected = value.includes(weekday);
          const isDisabled = !enabledWeekdays.includes(weekday);
          const name = formatWeekday(weekday, 'long');
          const initial = formatWeekday(weekday, 'narrow');
          return (
            <Pressable
              key={weekday}
              role="checkbox"
              aria-checked={isSelected}
              label={name}
              disabled={isDisabled}
              onPress={() => toggleWeekday(weekday)}
              style={styles.target}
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
      </Row>
      <FieldError message={error} />
    </Stack>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { flex: 1, minHeight: sizes.touchTarget, padding: spacing.xs / 2 },
  day: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  disabled: { opacity: 0.35, borderColor: colors.transparent },
}));
