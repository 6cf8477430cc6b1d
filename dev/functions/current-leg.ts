import type { Ride } from '@liftgate/domain/documents/ride';
import type { Route } from '@liftgate/domain/geography';
import type { RideStatus } from '@liftgate/domain/ride-status';

import { SAMPLE_WAYPOINTS } from '../fakes/server/sample-waypoints';
import { getDevServices } from './dev-services';

export async function listDriverRides(driverId: string, statuses: RideStatus[]): Promise<Ride[]> {
  const { docs } = await getDevServices()
    .database.collection('rides')
    .where('driverId', '==', driverId)
    .where('status', 'in', statuses)
    .get();
  return docs.map((snapshot) => snapshot.data());
}

/** The route that a simulated driver is on: from the station to the pickup, then the trip itself. */
export async function getCurrentLeg(ride: Ride): Promise<Route> {
  if (ride.status === 'inProgress') return ride;
  return getDevServices().routing.getRoute(SAMPLE_WAYPOINTS.station, ride.pickup);
}
