import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useOverlays } from '../../components/shared/overlay-provider';
import { useApi } from '../../contexts/api-context';
import { useSeriesRides } from './use-series-rides';

export function useEndSeries(seriesId: string) {
  const { t } = useTranslation('series');
  const api = useApi();
  const { showActionSheet, showConfirmation, showError, showToast } = useOverlays();
  const { data: rides = [] } = useSeriesRides(seriesId);
  const matchedCount = rides.filter(({ status }) => status === 'matched').length;
  const ending = useMutation(
    api.series.endSeries.mutationOptions({
      onSuccess: () => showToast(t('end.done')),
      onError: showError,
    }),
  );

  function promptForMatchedRides() {
    showActionSheet({
      title: t('end.title'),
      actions: [
        {
          label: t('end.keepMatched', { count: matchedCount }),
          description: t('end.keepMatchedHint'),
          icon: 'checkmark-circle-outline',
          onPress: () => ending.mutate({ seriesId, shouldCancelMatchedRides: false }),
        },
        {
          label: t('end.cancelMatched'),
          description: t('end.cancelMatchedHint'),
          icon: 'close-circle-outline',
          isDestructive: true,
          onPress: () => ending.mutate({ seriesId, shouldCancelMatchedRides: true }),
        },
      ],
    });
  }

  async function endSeries() {
    if (matchedCount > 0) return promptForMatchedRides();
    const isConfirmed = await showConfirmation({
      title: t('end.title'),
      message: t('end.message'),
      confirmLabel: t('end.confirm'),
      cancelLabel: t('rides.keep'),
      isDestructive: true,
    });
    if (isConfirmed) ending.mutate({ seriesId, shouldCancelMatchedRides: false });
  }

  return { endSeries, isEnding: ending.isPending };
}
