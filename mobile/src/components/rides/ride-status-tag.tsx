import type { Ride } from '@liftgate/domain/documents/ride';

import { useRideStatus } from '../../hooks/rides/use-ride-status';
import { StatusTag } from '../shared/status-tag';

export function RideStatusTag({ ride }: { ride: Ride }) {
  return <StatusTag {...useRideStatus(ride)} />;
}
