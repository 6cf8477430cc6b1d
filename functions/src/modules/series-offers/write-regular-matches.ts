import type { Offer, Ride } from '@liftgate/domain/documents/ride';
import type { SeriesOffer } from '@liftgate/domain/documents/series';
import { COMMITTED_STATUSES } from '@liftgate/domain/ride-status';
import type { Transaction } from 'firebase-admin/firestore';

import type { Services } from '../../services/services';
import { checkAvailability, checkParties, type PairingRefusal } from '../offers/check-pairing';
import { countSharedRides, createOffer } from '../offers/create-offer';
import { readPendingOffers } from '../offers/pending-offers';
import { readOffer } from '../offers/read-offer';
import { writeMatch } from '../offers/write-match';
import { readDriverRides } from '../rides/read-rides';
import { writeRideNotification } from '../rides/write-ride-notification';
import { writeSeriesOfferNotification } from './write-series-offer';

async function readMatchState(
  transaction: Transaction,
  services: Services,
  ride: Ride,
  driverId: string,
) {
  const [previousOffer, parties, pendingOffers] = await Promise.all([
    readOffer(transaction, services, ride.id, driverId),
    checkParties(transaction, services, ride, driverId),
    readPendingOffers(transaction, services, ride),
  ]);
  return { ride, previousOffer, parties, pendingOffers };
}

/** The declined offer records the attempt, so that the parties are notified once. */
function writeRefusedMatch(
  transaction: Transaction,
  services: Services,
  arrangement: SeriesOffer,
  offer: Offer,
  { refusal }: PairingRefusal,
): void {
  const reference = services.database.collection('offers').doc(offer.id);
  transaction.set(reference, { ...offer, status: 'declined' });

  const isLicenceRefusal = refusal === 'licenceUnchecked' || refusal === 'licenceExpired';
  for (const [party, type] of [
    ['rider', 'regularDriverUnavailable'],
    ['driver', isLicenceRefusal ? 'regularRideNeedsLicence' : 'regularRideSkipped'],
  ] as const) {
    writeSeriesOfferNotification(transaction, services, arrangement, party, type, {
      scheduledAt: offer.request.scheduledAt,
    });
  }
}

/**
 * Matches each of `rides` with the driver of `arrangement`, or records why not. The rides are on
 * different dates, so they cannot conflict with each other. Reads, then writes.
 */
export async function writeRegularMatches(
  transaction: Transaction,
  services: Services,
  arrangement: SeriesOffer,
  rides: Ride[],
): Promise<void> {
  if (rides.length === 0) return;
  const { riderId, driverId } = arrangement;
  const [states, driverRides, sharedRideCount] = await Promise.all([
    Promise.all(rides.map((ride) => readMatchState(transaction, services, ride, driverId))),
    readDriverRides(transaction, services, driverId, COMMITTED_STATUSES),
    countSharedRides(services, riderId, driverId),
  ]);

  for (const { ride, previousOffer, parties, pendingOffers } of states) {
    if (previousOffer?.status === 'declined') continue;
    const offer = createOffer(services, ride, arrangement, sharedRideCount);
    const pairing = checkAvailability(parties, ride, driverRides, services.clock.getTime());

    if ('refusal' in pairing) {
      writeRefusedMatch(transaction, services, arrangement, offer, pairing);
      if (previousOffer?.status === 'pending') {
        transaction.update(services.database.collection('rides').doc(ride.id), {
          pendingOfferCount: ride.pendingOfferCount - 1,
        });
      }
      continue;
    }

    writeMatch(transaction, services, ride, offer, pairing, pendingOffers);
    // The driver was notified that this date was cancelled, or left it to another driver.
    if (ride.replacesRideId !== null && ride.createdAt > arrangement.createdAt) {
      writeRideNotification(transaction, services, ride, {
        userId: driverId,
        type: 'offerAccepted',
        actorId: riderId,
      });
    }
  }
}
