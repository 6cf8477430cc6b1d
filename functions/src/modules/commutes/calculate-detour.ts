import { isNearCommuteTime } from '@liftgate/domain/commutes';
import type { Commute } from '@liftgate/domain/documents/commute';
import type { Ride } from '@liftgate/domain/documents/ride';
import { type Coordinates, getDistanceKm } from '@liftgate/domain/geography';

import { ApiError } from '../../api/api-error';
import type { Services } from '../../services/services';

/** Closer than this, two points count as one, and no route is computed between them. */
const SAME_POINT_KM = 0.05;

async function getDrivingMinutes({ routing }: Services, from: Coordinates, to: Coordinates) {
  if (getDistanceKm(from, to) < SAME_POINT_KM) return 0;
  return (await routing.getRoute(from, to)).durationMin;
}

function getStraightLineGapKm(commute: Commute, ride: Ride): number {
  return (
    getDistanceKm(commute.origin, ride.pickup) +
    getDistanceKm(ride.destination, commute.destination)
  );
}

/**
 * Returns the whole minutes that `ride` adds to the closest commute at about its time, or `null`
 * when there is no such commute or no route. It costs at most two routes.
 */
export async function calculateDetourMin(
  services: Services,
  commutes: Commute[],
  ride: Ride,
): Promise<number | null> {
  const [commute] = commutes
    .filter((candidate) => isNearCommuteTime(candidate, ride))
    .sort(
      (first, second) => getStraightLineGapKm(first, ride) - getStraightLineGapKm(second, ride),
    );
  if (!commute) return null;

  try {
    const totalMin =
      (await getDrivingMinutes(services, commute.origin, ride.pickup)) +
      ride.durationMin +
      (await getDrivingMinutes(services, ride.destination, commute.destination));
    return Math.max(0, Math.round(totalMin - commute.durationMin));
  } catch (error) {
    if (error instanceof ApiError) return null;
    throw error;
  }
}
