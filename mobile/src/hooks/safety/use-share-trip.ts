import type { Ride } from '@liftgate/domain/documents/ride';
import { estimateArrivalTime } from '@liftgate/domain/tracking';
import { useTranslation } from 'react-i18next';

import { useOverlays } from '../../components/shared/overlay-provider';
import { useServices } from '../../contexts/services-context';
import { useUserId } from '../../contexts/session-context';
import { formatTime } from '../../utils/format-time';
import { getPassengerWording } from '../../utils/passenger-wording';
import { useRemainingMinutesGetter } from '../tracking/use-trip-progress';
import { useTripSummary } from './use-trip-summary';

export function useShareTrip(ride: Ride): () => void {
  const { t } = useTranslation('safety');
  const { clock, sharing } = useServices();
  const { showError } = useOverlays();
  const isRider = useUserId() === ride.riderId;
  const summary = useTripSummary(ride);
  const getRemainingMinutes = useRemainingMinutesGetter(ride);

  return () => {
    const arrivalTimeMs = estimateArrivalTime(ride, getRemainingMinutes(), clock.getNow());
    // The exact addresses and the passenger's name are the rider's to share, not the driver's.
    const addressField = isRider ? 'address' : 'publicName';
    const message = t('sheet.message', {
      ...summary,
      ...getPassengerWording({ passenger: isRider ? ride.passenger : null }),
      pickup: ride.pickup[addressField],
      destination: ride.destination[addressField],
      arrivalTime: formatTime(arrivalTimeMs, ride.timeZone),
    });
    sharing.shareText(message).catch(showError);
  };
}
