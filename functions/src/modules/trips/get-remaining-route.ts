import type { Coordinates, Route } from '@liftgate/domain/geography';
import { UNDER_WAY_STATUSES } from '@liftgate/domain/ride-status';
import { getNextStop } from '@liftgate/domain/tracking';

import type { MemberContext } from '../../api/trpc';
import { requireOwnRide } from '../rides/read-rides';
import { requireRideStatus } from './require-ride-status';

/** Routes from the driver's position to the pickup, or to the destination once the trip starts. */
export async function getRemainingRoute(
  context: MemberContext,
  { rideId, from }: { rideId: string; from: Coordinates },
): Promise<Route> {
  const { database, clock, routing } = context.services;
  const snapshot = await database.collection('rides').doc(rideId).get();
  const ride = requireOwnRide(snapshot.data(), context, 'party');
  requireRideStatus(ride, UNDER_WAY_STATUSES, clock.getTime());
  return routing.getRoute(from, getNextStop(ride), { startsAtVehicle: true });
}
