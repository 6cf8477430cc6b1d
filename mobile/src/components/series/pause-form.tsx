import type { RideSeries } from '@liftgate/domain/documents/series';
import { useTranslation } from 'react-i18next';

import { usePauseForm } from '../../hooks/series/use-pause-form';
import { formatCalendarDate } from '../../utils/format-schedule';
import { DateRow } from '../shared/date-time-rows';
import { FormFooter } from '../shared/form-footer';
import { FormScreen } from '../shared/form-screen';
import { ListGroup } from '../shared/list-row';
import { Notice } from '../shared/notice';

export function PauseForm({ series }: { series: RideSeries }) {
  const { t } = useTranslation('series');
  const { pause, resumeDate, ...form } = usePauseForm(series);

  return (
    <FormScreen
      title={t('pause.title')}
      footer={
        <FormFooter
          label={t('pause.submit')}
          isLoading={form.isSubmitting}
          onPress={form.submitPause}
          error={form.error}
        />
      }
    >
      <ListGroup>
        <DateRow
          icon="pause-outline"
          title={t('pause.firstDay')}
          value={pause.startDate}
          minimum={form.today}
          maximum={series.endDate}
          onChange={form.setStartDate}
        />
        <DateRow
          icon="flag-outline"
          title={t('pause.lastDay')}
          value={pause.endDate}
          minimum={pause.startDate}
          maximum={series.endDate}
          onChange={form.setEndDate}
        />
      </ListGroup>
      <Notice
        title={
          resumeDate
            ? t('pause.resumes', { date: formatCalendarDate(resumeDate) })
            : t('pause.neverResumes')
        }
        message={t('pause.effect')}
      />
    </FormScreen>
  );
}
