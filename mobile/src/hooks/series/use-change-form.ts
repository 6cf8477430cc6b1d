import type { RideSeries, SeriesOffer } from '@liftgate/domain/documents/series';
import { ALL_WEEKDAYS, getScheduleOn, listWeekdays } from '@liftgate/domain/series-schedule';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useApi } from '../../contexts/api-context';
import { getDefaultFromDate } from '../../utils/series-dates';
import { useQuote, useQuoteRefresh } from '../rides/use-quote';
import { useDiscardGuard } from '../use-discard-guard';
import { useToday } from '../use-today';
import { useSeriesOffers } from './use-series-offers';

export function useChangeForm(series: RideSeries) {
  const { t } = useTranslation('series');
  const api = useApi();
  const today = useToday();
  const [initialChange] = useState(() => {
    const fromDate = getDefaultFromDate(series, today);
    const schedule = getScheduleOn(series, fromDate);
    const { timeOfDay, seats } = schedule;
    return { fromDate, timeOfDay, seats, weekdays: listWeekdays(schedule) };
  });
  const [change, setChange] = useState(initialChange);
  const { closeForm } = useDiscardGuard(change !== initialChange);
  const { pickup, destination } = series;
  const quoteState = useQuote({ pickup, destination, seats: change.seats });
  const { data: offers = [] } = useSeriesOffers('rider', series.id);
  const request = useMutation(
    api.series.changeSeries.mutationOptions({ onError: useQuoteRefresh() }),
  );

  function needsNewAgreement({ status, weekdays, timeOfDay, request: terms }: SeriesOffer) {
    const hasNewPrice =
      quoteState.status === 'ready' &&
      quoteState.quote.contributionMinor !== terms.contributionMinor;
    return (
      status === 'accepted' &&
      weekdays.some((weekday) => change.weekdays.includes(weekday)) &&
      (timeOfDay !== change.timeOfDay || terms.seats !== change.seats || hasNewPrice)
    );
  }

  function submitChange() {
    if (quoteState.status !== 'ready') return;
    request.mutate(
      {
        ...change,
        seriesId: series.id,
        pattern: change.weekdays.length === ALL_WEEKDAYS.length ? 'daily' : 'weekly',
        expectedContributionMinor: quoteState.quote.contributionMinor,
      },
      { onSuccess: () => closeForm(t('change.saved')) },
    );
  }

  return {
    change,
    today,
    updateChange: (fields: Partial<typeof change>) => setChange({ ...change, ...fields }),
    quoteState,
    lapsingArrangements: offers.filter(needsNewAgreement),
    replacedChange: series.changes.find(
      ({ fromDate }) => fromDate > today && fromDate >= change.fromDate,
    ),
    canSubmit: quoteState.status === 'ready' && change.weekdays.length > 0,
    submitChange,
    isSubmitting: request.isPending,
    error: request.error,
  };
}
