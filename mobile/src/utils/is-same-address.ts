import { getDistanceKm, type Waypoint } from '@liftgate/domain/geography';

const MAX_SAME_ADDRESS_DISTANCE_KM = 0.1;

/** Two streets or shops can share a name, and one address can be pinned a few metres apart. */
export function isSameAddress(first: Waypoint, second: Waypoint): boolean {
  return (
    first.address === second.address && getDistanceKm(first, second) < MAX_SAME_ADDRESS_DISTANCE_KM
  );
}
