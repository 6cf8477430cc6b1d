import type { Ride } from '@liftgate/domain/documents/ride';
import type { SeriesOffer } from '@liftgate/domain/documents/series';
import { getLocalWeekday } from '@liftgate/domain/time';

import { processDocuments } from '../../jobs/process-documents';
import type { Services } from '../../services/services';
import { cancelRides } from '../rides/write-cancellation';
import { canCancelWithSeries, queryUnstartedRides } from '../series/cancel-obsolete-rides';
import { readSeriesOffer } from './read-series-offers';

/** Posts the matched rides of an ended arrangement again, if that is still to do. Idempotent. */
export async function releaseArrangedRides(services: Services, offer: SeriesOffer): Promise<void> {
  const { database, clock } = services;
  const { releaseRequestedBy: cancelledBy } = offer;
  if (cancelledBy === null) return;

  const isArrangedRide = (ride: Ride) =>
    ride.driverId === offer.driverId &&
    offer.weekdays.includes(getLocalWeekday(ride.scheduledAt, ride.timeZone)) &&
    canCancelWithSeries(ride, cancelledBy, clock.getTime());

  await cancelRides(
    services,
    queryUnstartedRides(services, offer.seriesId),
    { cancelledBy, reason: 'arrangementEnded', shouldReplace: true },
    isArrangedRide,
  );

  await database.runTransaction(async (transaction) => {
    const current = await readSeriesOffer(transaction, services, offer);
    if (current?.createdAt !== offer.createdAt) return;
    transaction.update(database.collection('seriesOffers').doc(offer.id), {
      releaseRequestedBy: null,
    });
  });
}

/** Finishes the releases that a crash interrupted. */
export function releaseEndedArrangements(services: Services): Promise<void> {
  return processDocuments(
    services.database.collection('seriesOffers').where('releaseRequestedBy', '>', ''),
    (snapshot) => releaseArrangedRides(services, snapshot.data()),
  );
}
