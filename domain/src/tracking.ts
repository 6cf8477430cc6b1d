import type { Ping, Ride } from './documents/ride';
import type { Waypoint } from './geography';
import type { EpochMs } from './time';

export const PING_INTERVAL_MS = 5_000;
/** A ping older than this is shown as "Location stale". */
export const PING_STALE_AGE_MS = 30_000;
/** Further from the route than GPS error explains. */
export const OFF_ROUTE_DISTANCE_KM = 0.08;
/** A phone asks for a new route at most this often. */
export const REROUTE_INTERVAL_MS = 30_000;
/** Completing a trip further than this from its destination needs a confirmation. */
export const DESTINATION_RADIUS_KM = 0.5;

export type TripPhase = 'scheduled' | 'toPickup' | 'atPickup' | 'toDestination';

/** Returns `null` unless a driver is committed to the ride. */
export function getTripPhase({
  status,
  arrivedAt,
}: Pick<Ride, 'status' | 'arrivedAt'>): TripPhase | null {
  if (status === 'matched') return 'scheduled';
  if (status === 'driverArriving') return arrivedAt === null ? 'toPickup' : 'atPickup';
  return status === 'inProgress' ? 'toDestination' : null;
}

/** Where the driver is heading. */
export function getNextStop(ride: Ride): Waypoint {
  return ride.status === 'inProgress' ? ride.destination : ride.pickup;
}

/** `databaseNow` must come from the clock that timestamped the ping, never from a phone's. */
export function isPingStale(ping: Pick<Ping, 'at'>, databaseNow: EpochMs): boolean {
  return databaseNow - ping.at >= PING_STALE_AGE_MS;
}
