import type { Ride } from '@liftgate/domain/documents/ride';
import type { RideStatus } from '@liftgate/domain/ride-status';
import { useTranslation } from 'react-i18next';

import type { Tone } from '../../constants/theme';
import { usePendingRegularOffers } from '../series/use-series-offers';

const STATUS_TONES: Record<RideStatus, Tone> = {
  open: 'neutral',
  matched: 'primary',
  driverArriving: 'info',
  inProgress: 'info',
  completed: 'primary',
  cancelled: 'error',
  expired: 'neutral',
};

/** An open ride's status is its number of offers, regular ones included. */
export function useRideStatus(ride: Ride): { label: string; tone: Tone } {
  const { t } = useTranslation('rides');
  const offerCount = ride.pendingOfferCount + usePendingRegularOffers(ride).length;
  if (ride.status === 'open' && offerCount > 0) {
    return { label: t('status.offers', { count: offerCount }), tone: 'warning' };
  }
  const isDriverWaiting = ride.status === 'driverArriving' && ride.arrivedAt !== null;
  const label = t(`status.${isDriverWaiting ? 'arrived' : ride.status}`);
  return { label, tone: STATUS_TONES[ride.status] };
}
