import type { Ride } from '@liftgate/domain/documents/ride';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useOverlays } from '../../components/shared/overlay-provider';
import { useServices } from '../../contexts/services-context';
import { getPassengerWording } from '../../utils/passenger-wording';
import { useOtherParty } from '../tracking/use-other-party';

/** Prompts the rider first, because a confirmation is irreversible. */
export function useConfirmBoarding(ride: Ride) {
  const { t } = useTranslation('safety');
  const { api } = useServices();
  const { showConfirmation, showError } = useOverlays();
  const { name } = useOtherParty(ride);

  async function confirmBoarding() {
    const isConfirmed = await showConfirmation({
      title: t('boarding.confirmTitle', { ...getPassengerWording(ride), name }),
      message: t('boarding.confirmMessage', { name }),
      confirmLabel: t('boarding.confirmLabel'),
      cancelLabel: t('boarding.cancelLabel'),
    });
    if (isConfirmed) await api.trips.confirmBoarding.mutate({ rideId: ride.id });
  }

  return useMutation({ mutationFn: confirmBoarding, onError: showError });
}
