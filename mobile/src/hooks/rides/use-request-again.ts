import type { Ride } from '@liftgate/domain/documents/ride';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useOverlays } from '../../components/shared/overlay-provider';
import { useApi } from '../../contexts/api-context';
import { useServices } from '../../contexts/services-context';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { getErrorReason } from '../../utils/error-message';
import { toWaypoint } from '../../utils/to-waypoint';
import { useNow } from '../use-now';

/** Posts `ride` again at its price. A refusal opens the form, where the rider can resolve it. */
export function useRequestAgain(ride: Ride) {
  const { t } = useTranslation('rides');
  const api = useApi();
  const queryClient = useQueryClient();
  const navigation = useAppNavigation();
  const { showError, showErrorMessage, showToast } = useOverlays();
  const nowMs = useNow();
  // One id for the life of the screen, so that a retry after a timeout creates no second ride.
  const [rideId] = useState(useServices().createId);
  const request = useMutation(api.rides.requestRide.mutationOptions());
  const scheduledAt = ride.scheduledAt > nowMs ? ride.scheduledAt : null;

  function openNewRide() {
    showToast(t('detail.requestedAgain'));
    navigation.replace('RideDetail', { rideId });
  }

  function handleError(error: unknown) {
    const reason = getErrorReason(error);
    if (reason === 'quoteChanged') {
      queryClient.removeQueries(api.rides.getQuote.queryFilter());
      showErrorMessage(t('detail.priceChanged'));
    } else {
      showError(error);
    }
    // Without a reason the ride may exist, and the form would post it under a second id.
    if (reason !== null) navigation.navigate('RequestRide', { copyRideId: ride.id });
  }

  function requestAgain() {
    request.mutate(
      {
        rideId,
        scheduledAt,
        pickup: toWaypoint(ride.pickup),
        destination: toWaypoint(ride.destination),
        seats: ride.seats,
        note: ride.note,
        passenger: ride.passenger,
        expectedContributionMinor: ride.contributionMinor,
      },
      { onSuccess: openNewRide, onError: handleError },
    );
  }

  return { scheduledAt, requestAgain, isSubmitting: request.isPending || request.isSuccess };
}
