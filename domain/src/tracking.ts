import type { Ping, Ride } from './documents/ride';
import type { Waypoint } from './geography';
import { TRIP_TIMEOUT_MS } from './ride-rules';
import { type EpochMs, MINUTE_MS } from './time';

export const PING_INTERVAL_MS = 5_000;
/** A ping older than this is shown as "Location stale". */
const PING_STALE_AGE_MS = 30_000;
/** Further from the route than GPS error explains. */
export const OFF_ROUTE_DISTANCE_KM = 0.08;
/** The minimum interval between a phone's route requests. */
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

/** When the ride reaches its destination. `minutesToNextStop` is `null` without a live position. */
export function estimateArrivalTime(
  ride: Ride,
  minutesToNextStop: number | null,
  now: EpochMs,
): EpochMs {
  const durationMs = ride.durationMin * MINUTE_MS;
  const nextStopAt = now + (minutesToNextStop ?? 0) * MINUTE_MS;
  if (ride.startedAt === null) return Math.max(ride.scheduledAt, nextStopAt) + durationMs;
  return minutesToNextStop === null ? Math.max(now, ride.startedAt + durationMs) : nextStopAt;
}

/** False for a trip that ran until its deadline, which says nothing of where the passenger is. */
export function isDropOffConfirmed({ startedAt, endedAt, durationMin }: Ride): boolean {
  if (startedAt === null || endedAt === null) return false;
  return endedAt < startedAt + durationMin * MINUTE_MS + TRIP_TIMEOUT_MS;
}
