import { getLocalWeekday } from '@liftgate/domain/time';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useOverlays } from '../../components/shared/overlay-provider';
import { useApi } from '../../contexts/api-context';
import { useCommunity } from '../../contexts/session-context';
import { useMemberName } from '../use-member-name';
import type { DriverSeries } from './use-driver-series';

/** Starts from the days that the driver agreed before, or else the days that have no driver. */
export function useRegularOfferForm({ requests, offer, terms }: DriverSeries) {
  const { t } = useTranslation('drive');
  const api = useApi();
  const { timeZone } = useCommunity();
  const { showToast } = useOverlays();
  const name = useMemberName(terms.riderId);
  const [chosenWeekdays, setWeekdays] = useState<number[] | null>(null);
  const request = useMutation(
    api.seriesOffers.offerSeries.mutationOptions({
      onSuccess: ({ isMatched }) =>
        showToast(t(isMatched ? 'offerMatched' : 'offerSent', { name })),
    }),
  );

  const seriesWeekdays = terms.recurrence?.weekdays ?? [];
  const openWeekdays = requests.map(({ scheduledAt }) => getLocalWeekday(scheduledAt, timeZone));
  const preferredWeekdays = chosenWeekdays ?? offer?.weekdays ?? openWeekdays;
  const weekdays = seriesWeekdays.filter((weekday) => preferredWeekdays.includes(weekday));

  return {
    seriesWeekdays,
    weekdays,
    setWeekdays,
    sendOffer: () => request.mutate({ rideId: terms.id, weekdays }),
    isSending: request.isPending,
    error: request.error,
  };
}
