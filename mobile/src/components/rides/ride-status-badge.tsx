import type { Ride } from '@liftgate/domain/documents/ride';

import { useRideStatus } from '../../hooks/rides/use-ride-status';
import { StatusBadge } from '../shared/status-badge';

export function RideStatusBadge({ ride }: { ride: Ride }) {
  return <StatusBadge {...useRideStatus(ride)} />;
}
