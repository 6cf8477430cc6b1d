import type { Ride } from '@liftgate/domain/documents/ride';
import type { Route } from '@liftgate/domain/geography';
import type { RideStatus } from '@liftgate/domain/ride-status';
import { listAll } from '@liftgate/functions/src/database/bulk-operations';
import { queryDriverRides } from '@liftgate/functions/src/modules/rides/read-rides';

import { SAMPLE_WAYPOINTS } from '../fakes/server/sample-waypoints';
import { getDevServices } from './dev-services';

export function listDriverRides(driverId: string, statuses: RideStatus[]): Promise<Ride[]> {
  return listAll(queryDriverRides(getDevServices(), driverId, statuses));
}

/** The route that a simulated driver is on: from the station to the pickup, then the trip itself. */
export async function getCurrentLeg(ride: Ride): Promise<Route> {
  if (ride.status === 'inProgress') return ride;
  return getDevServices().routing.getRoute(SAMPLE_WAYPOINTS.station, ride.pickup);
}
