import type { Ride } from '@liftgate/domain/documents/ride';
import type { RideSeries } from '@liftgate/domain/documents/series';
import { calculateCancellationFee } from '@liftgate/domain/ride-rules';
import { listSeriesOccurrences } from '@liftgate/domain/series-schedule';
import type { EpochMs } from '@liftgate/domain/time';

import type { Services } from '../../services/services';
import { cancelRideIf } from '../rides/write-cancellation';

/** A ride that is under way or would cost a fee is left for its parties to cancel singly. */
export function canCancelWithSeries(ride: Ride, userId: string, now: EpochMs): boolean {
  return (
    (ride.status === 'open' || ride.status === 'matched') &&
    ride.scheduledAt > now &&
    calculateCancellationFee(ride, userId, now) === 0
  );
}

export async function listUnstartedRides(
  { database }: Services,
  seriesId: string,
): Promise<Ride[]> {
  const { docs } = await database
    .collection('rides')
    .where('seriesId', '==', seriesId)
    .where('status', 'in', ['open', 'matched'])
    .get();
  return docs.map((snapshot) => snapshot.data());
}

/** Cancels the rides that an ended, paused or changed series no longer calls for. */
export async function cancelObsoleteRides(services: Services, series: RideSeries): Promise<void> {
  const now = services.clock.getTime();
  const occurrences = listSeriesOccurrences(series, now);

  function isObsolete(ride: Ride): boolean {
    if (!canCancelWithSeries(ride, series.riderId, now)) return false;
    if (!series.active) return ride.status === 'open' || series.shouldCancelMatchedRides;
    return !occurrences.some(
      ({ scheduledAt, schedule }) =>
        scheduledAt.getTime() === ride.scheduledAt && schedule.seats === ride.seats,
    );
  }

  const rides = await listUnstartedRides(services, series.id);
  for (const { id } of rides.filter(isObsolete)) {
    await cancelRideIf(services, id, isObsolete, {
      cancelledBy: series.riderId,
      reason: series.active ? 'seriesChanged' : 'seriesEnded',
    });
  }
}
