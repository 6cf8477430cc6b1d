import type { Waypoint } from '@liftgate/domain/geography';

/** Drops the extra fields of a suggestion or a stored waypoint, which `waypointSchema` refuses. */
export function toWaypoint({ address, lat, lng }: Waypoint): Waypoint {
  return { address, lat, lng };
}
