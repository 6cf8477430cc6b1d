import type { Ride } from '@liftgate/domain/documents/ride';
import { CURRENT_SERIES_OFFER_STATUSES } from '@liftgate/domain/documents/series';
import type { SeriesOfferReference } from '@liftgate/domain/series-inputs';
import { getLocalWeekday } from '@liftgate/domain/time';

import { ApiError } from '../../api/api-error';
import type { MemberContext } from '../../api/trpc';
import { cancelRideIf } from '../rides/write-cancellation';
import { canCancelWithSeries, listUnstartedRides } from '../series/cancel-obsolete-rides';
import { writeSeriesOfferClosure } from './close-series-offers';
import { readSeriesOffer } from './read-series-offers';

/** Either party closes an offer. Rides matched under an arrangement are posted again. */
export async function endSeriesOffer(
  { services, userId, communityId }: MemberContext,
  reference: SeriesOfferReference,
): Promise<void> {
  const offer = await services.database.runTransaction(async (transaction) => {
    const stored = await readSeriesOffer(transaction, services, reference);
    if (
      stored?.communityId !== communityId ||
      ![stored.riderId, stored.driverId].includes(userId)
    ) {
      throw new ApiError('notFound', { collection: 'seriesOffers' });
    }
    if (CURRENT_SERIES_OFFER_STATUSES.includes(stored.status)) {
      writeSeriesOfferClosure(transaction, services, stored, userId);
    }
    return stored;
  });
  // A retry finds the offer ended, and finishes the cancellations.
  if (!['accepted', 'termsChanged', 'ended'].includes(offer.status)) return;

  function isArrangedRide(ride: Ride): boolean {
    return (
      ride.driverId === offer.driverId &&
      offer.weekdays.includes(getLocalWeekday(ride.scheduledAt, ride.timeZone)) &&
      canCancelWithSeries(ride, userId, services.clock.getTime())
    );
  }

  const rides = await listUnstartedRides(services, offer.seriesId);
  for (const { id } of rides.filter(isArrangedRide)) {
    await cancelRideIf(services, id, isArrangedRide, {
      cancelledBy: userId,
      reason: 'arrangementEnded',
      shouldReplace: true,
    });
  }
}
