import type { Ride } from '@liftgate/domain/documents/ride';
import { getEffectiveStatus } from '@liftgate/domain/ride-rules';
import type { RideStatus } from '@liftgate/domain/ride-status';
import type { EpochMs } from '@liftgate/domain/time';

import { ProcedureError } from '../../api/procedure-error';

export function requireRideStatus(ride: Ride, expectedStatuses: RideStatus[], now: EpochMs): void {
  const status = getEffectiveStatus(ride, now);
  if (!expectedStatuses.includes(status)) throw new ProcedureError('rideStatusChanged', { status });
}
