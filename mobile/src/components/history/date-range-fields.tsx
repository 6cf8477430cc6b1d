import { getDayRange, type TimeRange } from '@liftgate/domain/periods';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { useServices } from '../../contexts/services-context';
import { useCommunity } from '../../contexts/session-context';
import { formatDate } from '../../utils/format-time';
import { PressableCard } from '../shared/card';
import { Row } from '../shared/stack';
import { Text } from '../shared/text';

const BOUNDS = ['from', 'to'] as const;
const DATE_FORMAT = { day: 'numeric', month: 'short', year: 'numeric' } as const;

interface DateRangeFieldsProps {
  range: TimeRange;
  onChange: (range: TimeRange) => void;
}

/** The first and last day of `range`. Moving one past the other moves both. */
export function DateRangeFields({ range, onChange }: DateRangeFieldsProps) {
  const { t } = useTranslation('history');
  const { DateTimePicker } = useServices();
  const { timeZone } = useCommunity();
  const [openBound, setOpenBound] = useState<(typeof BOUNDS)[number] | null>(null);
  const timesByBound = { from: range.startMs, to: range.endMs - 1 };

  function selectDay(timeMs: number) {
    const day = getDayRange(timeMs, timeZone);
    onChange(
      openBound === 'from'
        ? { startMs: day.startMs, endMs: Math.max(day.endMs, range.endMs) }
        : { startMs: Math.min(day.startMs, range.startMs), endMs: day.endMs },
    );
    setOpenBound(null);
  }

  return (
    <>
      <Row align="stretch">
        {BOUNDS.map((bound) => {
          const label = t(`filters.${bound}`);
          const date = formatDate(timesByBound[bound], timeZone, DATE_FORMAT);
          return (
            <PressableCard
              key={bound}
              label={`${label} ${date}`}
              onPress={() => setOpenBound(bound)}
              style={styles.field}
            >
              <Text variant="caption" color="textSecondary">
                {label}
              </Text>
              <Text variant="bodyStrong">{date}</Text>
            </PressableCard>
          );
        })}
      </Row>
      {openBound && (
        <DateTimePicker
          mode="date"
          title={t(`filters.${openBound}`)}
          timeZone={timeZone}
          valueMs={timesByBound[openBound]}
          onConfirm={selectDay}
          onCancel={() => setOpenBound(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ field: { flex: 1, gap: 0, paddingVertical: spacing.sm } });
