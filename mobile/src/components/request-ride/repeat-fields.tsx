import { getLatestEndDate } from '@liftgate/domain/series-schedule';
import type { LocalDate } from '@liftgate/domain/time';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { useCommunity } from '../../contexts/session-context';
import type { RideDraft } from '../../hooks/rides/use-ride-draft';
import { PREVIEW_DATE_COUNT } from '../../hooks/series/use-series-plan';
import { useNow } from '../../hooks/use-now';
import { formatCalendarDate } from '../../utils/format-schedule';
import { joinDetails } from '../../utils/format-text';
import type { SeriesPlan } from '../../utils/plan-series';
import { getSuggestedPickupTime } from '../rides/pickup-time-picker';
import { DateRow } from '../shared/date-time-rows';
import { DetailLine } from '../shared/detail-line';
import { FieldError } from '../shared/field-error';
import { SegmentedControl } from '../shared/segmented-control';
import { Stack } from '../shared/stack';
import { WeekdayPicker } from '../shared/weekday-picker';

const PATTERNS = ['once', 'daily', 'weekly'] as const;

interface RepeatFieldsProps {
  draft: RideDraft;
  plan: SeriesPlan | null;
  firstDates: LocalDate[];
  onChange: (changes: Partial<RideDraft>) => void;
}

export function RepeatFields({ draft, plan, firstDates, onChange }: RepeatFieldsProps) {
  const { t } = useTranslation('series');
  const { timeZone } = useCommunity();
  const nowMs = useNow();

  function selectPattern(pattern: RideDraft['pattern']) {
    // A series cannot leave "now", so it starts from a suggested time.
    const needsTime = pattern !== 'once' && draft.scheduledAt === null;
    onChange(needsTime ? { pattern, scheduledAt: getSuggestedPickupTime(nowMs) } : { pattern });
  }

  return (
    <Stack gap="sm" style={styles.fields}>
      <SegmentedControl
        options={PATTERNS.map((value) => ({ value, label: t(`repeat.${value}`) }))}
        value={draft.pattern}
        onChange={selectPattern}
      />
      {plan?.pattern === 'weekly' && (
        <WeekdayPicker
          label={t('days')}
          value={plan.weekdays}
          onChange={(weekdays) => onChange({ weekdays })}
        />
      )}
      {plan && (
        <>
          <DatePreview plan={plan} firstDates={firstDates} />
          <DateRow
            icon="flag-outline"
            title={t('repeat.until')}
            value={plan.endDate}
            minimum={plan.startDate}
            maximum={getLatestEndDate(nowMs, timeZone)}
            onChange={(endDate) => onChange({ endDate })}
          />
        </>
      )}
    </Stack>
  );
}

function DatePreview({ plan, firstDates }: { plan: SeriesPlan; firstDates: LocalDate[] }) {
  const { t } = useTranslation(['series', 'errors']);
  if (firstDates.length === 0) {
    const hasNoWeekdays = plan.pattern === 'weekly' && plan.weekdays.length === 0;
    return (
      <FieldError message={hasNoWeekdays ? t('daysRequired') : t('errors:seriesHasNoDates')} />
    );
  }

  const dates = joinDetails(...firstDates.slice(0, PREVIEW_DATE_COUNT).map(formatCalendarDate));
  const hasMoreDates = firstDates.length > PREVIEW_DATE_COUNT;
  return <DetailLine icon="repeat" text={hasMoreDates ? t('repeat.preview', { dates }) : dates} />;
}

const styles = StyleSheet.create({ fields: { paddingTop: spacing.md, paddingBottom: spacing.sm } });
