import { isNearCommuteTime } from '@liftgate/domain/commutes';
import type { Commute } from '@liftgate/domain/documents/commute';
import type { OpenRequest, Ride } from '@liftgate/domain/documents/ride';
import {
  type Coordinates,
  getDistanceKm,
  MAX_APPROXIMATION_ERROR_KM,
} from '@liftgate/domain/geography';

import { ProcedureError } from '../../api/procedure-error';
import type { Services } from '../../services/services';
import { toOpenRequest } from '../rides/write-open-ride';

/** Two points within the approximation error count as one, and no route is computed. */
async function getDrivingMinutes({ routing }: Services, from: Coordinates, to: Coordinates) {
  if (getDistanceKm(from, to) < MAX_APPROXIMATION_ERROR_KM) return 0;
  return (await routing.getRoute(from, to)).durationMin;
}

function getStraightLineGapKm(commute: Commute, request: OpenRequest): number {
  return (
    getDistanceKm(commute.origin, request.pickup) +
    getDistanceKm(request.destination, commute.destination)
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
  // With exact coordinates, a driver could locate the house by varying their commute.
  const request = toOpenRequest(ride);
  const [commute] = commutes
    .filter((candidate) => isNearCommuteTime(candidate, ride))
    .sort(
      (first, second) =>
        getStraightLineGapKm(first, request) - getStraightLineGapKm(second, request),
    );
  if (!commute) return null;

  try {
    const totalMin =
      (await getDrivingMinutes(services, commute.origin, request.pickup)) +
      request.durationMin +
      (await getDrivingMinutes(services, request.destination, commute.destination));
    return Math.max(0, Math.round(totalMin - commute.durationMin));
  } catch (error) {
    if (error instanceof ProcedureError) return null;
    throw error;
  }
}
