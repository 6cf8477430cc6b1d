import type { Ride } from '@liftgate/domain/documents/ride';
import type { RideStatus } from '@liftgate/domain/ride-status';

import type { Tone } from '../../constants/theme';
import { i18n } from '../../locales/i18n';
import { StatusBadge } from '../shared/status-badge';

const STATUS_TONES: Record<RideStatus, Tone> = {
  open: 'neutral',
  matched: 'primary',
  driverArriving: 'info',
  inProgress: 'info',
  completed: 'primary',
  cancelled: 'error',
  expired: 'neutral',
};

function hasOffers(ride: Ride): boolean {
  return ride.status === 'open' && ride.pendingOfferCount > 0;
}

export function getRideStatusLabel(ride: Ride): string {
  if (hasOffers(ride))
    return i18n.t('status.offers', { ns: 'rides', count: ride.pendingOfferCount });
  const isDriverWaiting = ride.status === 'driverArriving' && ride.arrivedAt !== null;
  return i18n.t(`status.${isDriverWaiting ? 'arrived' : ride.status}`, { ns: 'rides' });
}

export function getRideStatusTone(ride: Ride): Tone {
  return hasOffers(ride) ? 'warning' : STATUS_TONES[ride.status];
}

export function RideStatusBadge({ ride }: { ride: Ride }) {
  return <StatusBadge label={getRideStatusLabel(ride)} tone={getRideStatusTone(ride)} />;
}
