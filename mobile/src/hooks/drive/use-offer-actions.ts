import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useOverlays } from '../../components/shared/overlay-provider';
import { useApi } from '../../contexts/api-context';

export function useOfferActions(rideId: string, riderName: string) {
  const { t } = useTranslation('drive');
  const api = useApi();
  const { showToast, showError } = useOverlays();
  const offer = useMutation(
    api.offers.offerRide.mutationOptions({
      onSuccess: ({ isMatched }) =>
        showToast(t(isMatched ? 'offerMatched' : 'offerSent', { name: riderName })),
      onError: showError,
    }),
  );
  const withdrawal = useMutation(
    api.offers.withdrawOffer.mutationOptions({
      onSuccess: () => showToast(t('offerWithdrawn')),
      onError: showError,
    }),
  );

  return {
    sendOffer: () => offer.mutate({ rideId }),
    withdrawOffer: () => withdrawal.mutate({ rideId }),
    isPending: offer.isPending || withdrawal.isPending,
  };
}
