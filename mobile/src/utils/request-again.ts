import type { Ride } from '@liftgate/domain/documents/ride';
import { isCancelledOrExpired } from '@liftgate/domain/ride-status';
import { HOUR_MS } from '@liftgate/domain/time';

import { isSameAddress } from './is-same-address';

/** For this long after a missed pickup time, a repeated request defaults to leaving now. */
const REQUEST_AGAIN_WINDOW_MS = HOUR_MS;

/** Whether `ride` was cancelled or expired, and can be posted again unchanged, with no form. */
export function canRequestAgain(ride: Ride, userId: string, nowMs: number): boolean {
  return (
    ride.riderId === userId &&
    isCancelledOrExpired(ride.status) &&
    ride.replacedByRideId === null &&
    nowMs < ride.scheduledAt + REQUEST_AGAIN_WINDOW_MS
  );
}

/** Finds the ride among `upcomingRides` that already covers the trip of `ride`. */
export function findRepeatedRequest(ride: Ride, upcomingRides: Ride[]): Ride | undefined {
  return upcomingRides.find(
    (other) =>
      other.id !== ride.id &&
      other.riderId === ride.riderId &&
      other.createdAt >= ride.createdAt &&
      Math.abs(other.scheduledAt - ride.scheduledAt) <= REQUEST_AGAIN_WINDOW_MS &&
      isSameAddress(other.pickup, ride.pickup) &&
      isSameAddress(other.destination, ride.destination),
  );
}
