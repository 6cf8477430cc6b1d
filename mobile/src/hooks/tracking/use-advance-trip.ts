import type { Ping, Ride } from '@liftgate/domain/documents/ride';
import { getDistanceKm } from '@liftgate/domain/geography';
import { DESTINATION_RADIUS_KM, type TripPhase } from '@liftgate/domain/tracking';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useOverlays } from '../../components/shared/overlay-provider';
import { useServices } from '../../contexts/services-context';
import { formatMoney } from '../../utils/format-number';
import { getDocumentQueryKey } from '../data/use-live-document';

/** The driver's next step from the given phase: Start driving, Arrived, Start trip or Complete. */
export function useAdvanceTrip(ride: Ride, enableSharing: () => Promise<boolean>) {
  const { api } = useServices();
  const { t } = useTranslation('tracking');
  const { showConfirmation, showError } = useOverlays();
  const queryClient = useQueryClient();
  const input = { rideId: ride.id };

  // Completion charges the rider and cannot be undone, and its button replaces "Start trip".
  async function confirmCompletion(): Promise<boolean> {
    // Read on demand: a subscription would render the button on every ping.
    const ping = queryClient.getQueryData<Ping | null>(getDocumentQueryKey('pings', ride.id));
    const distanceKm = ping ? getDistanceKm(ping, ride.destination) : 0;
    if (distanceKm <= DESTINATION_RADIUS_KM) return true;
    return showConfirmation({
      title: t('earlyCompletion.title'),
      message: t('earlyCompletion.message', {
        address: ride.destination.address,
        amount: formatMoney(ride.contributionMinor, ride.currency),
      }),
      confirmLabel: t('earlyCompletion.confirm'),
      cancelLabel: t('earlyCompletion.cancel'),
    });
  }

  async function advanceTrip(phase: TripPhase) {
    switch (phase) {
      case 'scheduled':
        if (await enableSharing()) await api.trips.startDriving.mutate(input);
        return;
      case 'toPickup':
        await api.trips.markArrived.mutate(input);
        return;
      case 'atPickup':
        await api.trips.startTrip.mutate(input);
        return;
      case 'toDestination':
        if (await confirmCompletion()) await api.trips.completeTrip.mutate(input);
    }
  }

  return useMutation({ mutationFn: advanceTrip, onError: showError });
}
