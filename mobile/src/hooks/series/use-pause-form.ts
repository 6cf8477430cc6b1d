import type { RideSeries } from '@liftgate/domain/documents/series';
import { listNextOccurrences } from '@liftgate/domain/series-schedule';
import { addDays, type LocalDate } from '@liftgate/domain/time';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useOverlays } from '../../components/shared/overlay-provider';
import { useApi } from '../../contexts/api-context';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { clampDate, getDefaultFromDate } from '../../utils/series-dates';
import { useNow } from '../use-now';
import { useToday } from '../use-today';

const DEFAULT_PAUSE_LENGTH_DAYS = 7;

export function usePauseForm(series: RideSeries) {
  const { t } = useTranslation('series');
  const api = useApi();
  const navigation = useAppNavigation();
  const { showToast } = useOverlays();
  const nowMs = useNow();
  const today = useToday();
  const [pause, setPause] = useState(() => {
    const startDate = getDefaultFromDate(series, today);
    const endDate = addDays(startDate, DEFAULT_PAUSE_LENGTH_DAYS - 1);
    return { startDate, endDate: clampDate(endDate, startDate, series.endDate) };
  });
  const request = useMutation(api.series.pauseSeries.mutationOptions());

  function closeForm() {
    showToast(t('pause.saved'));
    navigation.goBack();
  }

  const calendarAfterPause = { ...series, startDate: addDays(pause.endDate, 1) };
  const [nextOccurrence] = listNextOccurrences(calendarAfterPause, nowMs, 1);

  return {
    pause,
    today,
    setStartDate: (startDate: LocalDate) =>
      setPause({ startDate, endDate: clampDate(pause.endDate, startDate, series.endDate) }),
    setEndDate: (endDate: LocalDate) => setPause({ ...pause, endDate }),
    resumeDate: nextOccurrence?.localDate ?? null,
    submitPause: () => request.mutate({ seriesId: series.id, ...pause }, { onSuccess: closeForm }),
    isSubmitting: request.isPending,
    error: request.error,
  };
}
