import { getDayRange, getPeriodRange, PERIODS, type TimeRange } from '@liftgate/domain/periods';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCommunity } from '../../contexts/session-context';
import type { RideFilters } from '../../hooks/history/use-past-rides';
import { useNow } from '../../hooks/use-now';
import { Chip, ChipRow } from '../shared/chip';
import { useOverlays } from '../shared/overlay-provider';
import { DateRangeFields } from './date-range-fields';

const ROLES = ['rider', 'driver'] as const;

interface RideFilterChipsProps {
  filters: RideFilters;
  onChange: (filters: RideFilters) => void;
}

export function RideFilterChips({ filters, onChange }: RideFilterChipsProps) {
  const { t } = useTranslation('history');
  const { showActionSheet } = useOverlays();
  const { timeZone } = useCommunity();
  const nowMs = useNow();
  const [choice, setChoice] = useState<(typeof PERIODS)[number] | 'custom'>('custom');
  const { role, range } = filters;

  function selectRange(newChoice: typeof choice, newRange: TimeRange | null) {
    setChoice(newChoice);
    onChange({ role, range: newRange });
  }

  function showDateChoices() {
    const monthToDate = {
      startMs: getPeriodRange('thisMonth', nowMs, timeZone).startMs,
      endMs: getDayRange(nowMs, timeZone).endMs,
    };
    showActionSheet({
      title: t('filters.dateTitle'),
      actions: [
        {
          label: t('filters.anyDate'),
          icon: 'infinite-outline',
          onPress: () => selectRange('custom', null),
        },
        ...PERIODS.map((period) => ({
          label: t(`periods.${period}`),
          icon: 'calendar-clear-outline' as const,
          onPress: () => selectRange(period, getPeriodRange(period, nowMs, timeZone)),
        })),
        {
          label: t('filters.chooseDates'),
          icon: 'calendar-outline',
          onPress: () => selectRange('custom', range ?? monthToDate),
        },
      ],
    });
  }

  return (
    <>
      <ChipRow>
        <Chip
          role="button"
          icon="calendar-outline"
          label={range ? t(`periods.${choice}`) : t('filters.anyDate')}
          isSelected={range !== null}
          onPress={showDateChoices}
        />
        {ROLES.map((chipRole) => (
          <Chip
            key={chipRole}
            label={t(`filters.${chipRole}`)}
            isSelected={role === chipRole}
            onPress={() => onChange({ range, role: role === chipRole ? null : chipRole })}
          />
        ))}
      </ChipRow>
      {range && choice === 'custom' && (
        <DateRangeFields range={range} onChange={(newRange) => selectRange('custom', newRange)} />
      )}
    </>
  );
}
