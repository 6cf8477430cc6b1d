import type { RideSeries, SeriesPause } from '@liftgate/domain/documents/series';
import { listWeekdays } from '@liftgate/domain/series-schedule';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useApi } from '../../contexts/api-context';
import { useToday } from '../../hooks/use-today';
import { formatPause, formatSchedule, formatCalendarDate } from '../../utils/format-schedule';
import { joinDetails } from '../../utils/format-text';
import { Button } from '../shared/button';
import { ListGroup, ListRow } from '../shared/list-row';
import { useOverlays } from '../shared/overlay-provider';

/** The pauses and changes that are still ahead. Renders nothing when there are none. */
export function SeriesPlans({ series }: { series: RideSeries }) {
  const { t } = useTranslation(['series', 'common']);
  const today = useToday();
  const pauses = series.pauses.filter(({ endDate }) => endDate >= today);
  const changes = series.changes.filter(({ fromDate }) => fromDate > today);
  if (pauses.length + changes.length === 0) return null;

  return (
    <ListGroup>
      {pauses.map((pause) => (
        <PauseRow key={pause.startDate + pause.endDate} seriesId={series.id} pause={pause} />
      ))}
      {changes.map((change) => (
        <ListRow
          key={change.fromDate}
          icon="swap-horizontal"
          tone="info"
          title={t('manage.plannedChange', { date: formatCalendarDate(change.fromDate) })}
          subtitle={joinDetails(
            formatSchedule(listWeekdays(change), change.timeOfDay),
            t('common:seats', { count: change.seats }),
          )}
        />
      ))}
    </ListGroup>
  );
}

function PauseRow({ seriesId, pause }: { seriesId: string; pause: SeriesPause }) {
  const { t } = useTranslation(['series', 'common']);
  const api = useApi();
  const { showToast, showError } = useOverlays();
  const removal = useMutation(
    api.series.removePause.mutationOptions({
      onSuccess: () => showToast(t('manage.pauseRemoved')),
      onError: showError,
    }),
  );
  const dates = formatPause(pause);

  return (
    <ListRow
      icon="pause"
      tone="info"
      title={t('manage.paused')}
      subtitle={dates}
      trailing={
        <Button
          label={t('common:actions.remove')}
          accessibilityLabel={t('manage.removePauseLabel', { dates })}
          variant="text"
          size="small"
          requiresNetwork
          isLoading={removal.isPending}
          onPress={() => removal.mutate({ seriesId, ...pause })}
        />
      }
    />
  );
}
