import type { Ride } from '@liftgate/domain/documents/ride';
import type { RideSeries } from '@liftgate/domain/documents/series';
import { calculateCancellationFee } from '@liftgate/domain/ride-rules';
import type { SeriesOccurrence } from '@liftgate/domain/series-schedule';
import type { EpochMs } from '@liftgate/domain/time';

import type { Services } from '../../services/services';
import { cancelRides } from '../rides/write-cancellation';

/** A ride that is under way or would cost a fee is left for its parties to cancel singly. */
export function canCancelWithSeries(ride: Ride, userId: string, now: EpochMs): boolean {
  return (
    (ride.status === 'open' || ride.status === 'matched') &&
    ride.scheduledAt > now &&
    calculateCancellationFee(ride, userId, now) === 0
  );
}

export function queryUnstartedRides({ database }: Services, seriesId: string) {
  return database
    .collection('rides')
    .where('seriesId', '==', seriesId)
    .where('status', 'in', ['open', 'matched']);
}

/** Cancels the rides that an ended, paused or changed series no longer calls for. */
export async function cancelObsoleteRides(
  services: Services,
  series: RideSeries,
  occurrences: SeriesOccurrence[],
): Promise<void> {
  const now = services.clock.getTime();

  function isObsolete(ride: Ride): boolean {
    if (!canCancelWithSeries(ride, series.riderId, now)) return false;
    if (!series.active) return ride.status === 'open' || series.shouldCancelMatchedRides;
    return !occurrences.some(
      ({ scheduledAt, schedule }) =>
        scheduledAt.getTime() === ride.scheduledAt && schedule.seats === ride.seats,
    );
  }

  await cancelRides(
    services,
    queryUnstartedRides(services, series.id),
    { cancelledBy: series.riderId, reason: series.active ? 'seriesChanged' : 'seriesEnded' },
    isObsolete,
  );
}
