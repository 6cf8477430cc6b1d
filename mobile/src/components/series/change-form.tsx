import type { RideSeries } from '@liftgate/domain/documents/series';
import { useTranslation } from 'react-i18next';

import { useChangeForm } from '../../hooks/series/use-change-form';
import { useMemberName } from '../../hooks/use-member-name';
import { formatCalendarDate } from '../../utils/format-schedule';
import { QuoteDetails, QuoteSummary } from '../request-ride/quote-summary';
import { SeatsRow } from '../request-ride/seats-row';
import { Card } from '../shared/card';
import { DateRow, TimeRow } from '../shared/date-time-rows';
import { DetailLine } from '../shared/detail-line';
import { FormFooter } from '../shared/form-footer';
import { FormScreen } from '../shared/form-screen';
import { ListGroup } from '../shared/list-row';
import { Notice } from '../shared/notice';
import { Text } from '../shared/text';
import { WeekdayPicker } from '../shared/weekday-picker';

export function ChangeForm({ series }: { series: RideSeries }) {
  const { t } = useTranslation('series');
  const { change, updateChange, replacedChange, ...form } = useChangeForm(series);

  return (
    <FormScreen
      title={t('change.title')}
      footer={
        <FormFooter
          label={t('change.submit')}
          isDisabled={!form.canSubmit}
          isLoading={form.isSubmitting}
          onPress={form.submitChange}
          error={form.error}
        >
          <QuoteSummary state={form.quoteState} isRepeating />
        </FormFooter>
      }
    >
      <ListGroup>
        <DateRow
          icon="calendar-outline"
          title={t('change.from')}
          value={change.fromDate}
          minimum={form.today}
          maximum={series.endDate}
          onChange={(fromDate) => updateChange({ fromDate })}
        />
        <TimeRow
          title={t('change.time')}
          value={change.timeOfDay}
          onChange={(timeOfDay) => updateChange({ timeOfDay })}
        />
        <SeatsRow
          value={change.seats}
          isForSomeoneElse={series.passenger !== null}
          onChange={(seats) => updateChange({ seats })}
        />
      </ListGroup>
      <Card>
        <Text variant="bodyStrong">{t('days')}</Text>
        <WeekdayPicker
          label={t('days')}
          value={change.weekdays}
          error={change.weekdays.length === 0 ? t('daysRequired') : undefined}
          onChange={(weekdays) => updateChange({ weekdays })}
        />
      </Card>
      <QuoteDetails state={form.quoteState} />
      {form.lapsingArrangements.map(({ id, driverId }) => (
        <AgreeAgainNotice key={id} driverId={driverId} />
      ))}
      {replacedChange && (
        <Notice
          message={t('change.replacesChange', {
            date: formatCalendarDate(replacedChange.fromDate),
          })}
        />
      )}
      <DetailLine
        icon="information-circle-outline"
        text={t('change.effect', { date: formatCalendarDate(change.fromDate) })}
      />
    </FormScreen>
  );
}

function AgreeAgainNotice({ driverId }: { driverId: string }) {
  const { t } = useTranslation('series');
  const name = useMemberName(driverId);
  return (
    <Notice
      tone="warning"
      title={t('change.agreeAgainTitle')}
      message={t('change.agreeAgain', { name })}
    />
  );
}
