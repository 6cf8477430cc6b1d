import type { OverviewCounts } from './documents/overview';
import type { Ride } from './documents/ride';
import { MINUTE_MS } from './time';

export const METRES_PER_KM = 1000;

export const MAX_OFFER_DELAY_BOUND_MIN = 24 * 60;

/** The inclusive upper bound of each histogram bucket. Stored counts depend on these values. */
const OFFER_DELAY_BOUNDS_MIN = [
  ...[1, 2, 3, 5, 10, 15, 20, 30, 45, 60, 120, 240, 480, 720],
  MAX_OFFER_DELAY_BOUND_MIN,
  Infinity,
];

export function getOfferDelayBucket(delayMin: number): string {
  return String(OFFER_DELAY_BOUNDS_MIN.find((boundMin) => delayMin <= boundMin));
}

/** Returns the upper bound of the median's bucket, or `null` for an empty histogram. */
export function getMedianOfferDelayMin(countsByBucket: Record<string, number> = {}): number | null {
  const totalCount = Object.values(countsByBucket).reduce((sum, count) => sum + count, 0);
  let cumulativeCount = 0;
  for (const boundMin of OFFER_DELAY_BOUNDS_MIN) {
    cumulativeCount += countsByBucket[boundMin] ?? 0;
    if (cumulativeCount > 0 && cumulativeCount * 2 >= totalCount) return boundMin;
  }
  return null;
}

/** A series' rides are posted by a job a week ahead, so their delay is nobody's waiting time. */
function countOfferDelay({ seriesId, firstOfferAt, createdAt }: Ride): Record<string, number> {
  if (seriesId !== null || firstOfferAt === null) return {};
  return { [getOfferDelayBucket((firstOfferAt - createdAt) / MINUTE_MS)]: 1 };
}

/**
 * Returns what an ended ride adds to its month. A ride cancelled before its pickup time adds
 * nothing: either the rider no longer needed it, or its replacement is counted.
 */
export function countEndedRide(ride: Ride): Required<OverviewCounts> | null {
  const isCompleted = ride.status === 'completed';
  if (!isCompleted && (ride.endedAt === null || ride.endedAt < ride.scheduledAt)) return null;

  const isMatched = ride.driverId !== null && ride.cancelledBy !== ride.driverId;
  return {
    requestCount: 1,
    matchedCount: isMatched ? 1 : 0,
    completedCount: isCompleted ? 1 : 0,
    distanceMetres: isCompleted ? Math.round(ride.distanceKm * METRES_PER_KM) : 0,
    savedMinor: isCompleted ? Math.max(0, ride.equivalentFareMinor - ride.contributionMinor) : 0,
    offerDelayCounts: countOfferDelay(ride),
  };
}
