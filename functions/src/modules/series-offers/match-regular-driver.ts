import type { Ride } from '@liftgate/domain/documents/ride';
import type { SeriesOffer } from '@liftgate/domain/documents/series';
import type { SeriesOccurrence } from '@liftgate/domain/series-schedule';
import { getLocalWeekday } from '@liftgate/domain/time';
import type { Transaction } from 'firebase-admin/firestore';

import type { Services } from '../../services/services';
import { checkPairing } from '../offers/check-pairing';
import { createOffer } from '../offers/create-offer';
import { readOffer } from '../offers/read-offer';
import { writeMatch } from '../offers/write-match';
import { readRide } from '../rides/read-rides';
import { writeRideNotification } from '../rides/write-ride-notification';
import { readSeriesOffer } from './read-series-offers';
import { writeSeriesOffer, writeSeriesOfferNotification } from './write-series-offer';

function hasAgreedTerms(arrangement: SeriesOffer, ride: Ride, timeOfDay: string): boolean {
  const { request } = arrangement;
  return (
    timeOfDay === arrangement.timeOfDay &&
    ride.contributionMinor === request.contributionMinor &&
    ride.distanceKm === request.distanceKm &&
    ride.seats === request.seats
  );
}

function writeLapse(transaction: Transaction, services: Services, arrangement: SeriesOffer): void {
  writeSeriesOffer(transaction, services, arrangement, 'termsChanged');
  for (const party of ['rider', 'driver'] as const) {
    const type = 'arrangementTermsChanged';
    writeSeriesOfferNotification(transaction, services, arrangement, party, type);
  }
}

async function writeRegularMatch(
  transaction: Transaction,
  services: Services,
  ride: Ride,
  arrangement: SeriesOffer,
): Promise<void> {
  const { driverId } = arrangement;
  const previousOffer = await readOffer(transaction, services, ride.id, driverId);
  if (previousOffer?.status === 'declined') return;

  const pairing = await checkPairing(transaction, services, ride, driverId);
  const offer = await createOffer(services, ride, arrangement);
  if (!('refusal' in pairing)) {
    await writeMatch(transaction, services, ride, offer, pairing);
    // The driver was notified that this date was cancelled, or left it to another driver.
    if (ride.replacesRideId !== null && ride.createdAt > arrangement.createdAt) {
      writeRideNotification(transaction, services, ride, {
        userId: driverId,
        type: 'offerAccepted',
        actorId: ride.riderId,
      });
    }
    return;
  }

  // The declined offer records the attempt, so that the parties are notified once.
  const { database } = services;
  transaction.set(database.collection('offers').doc(offer.id), { ...offer, status: 'declined' });
  if (previousOffer?.status === 'pending') {
    transaction.update(database.collection('rides').doc(ride.id), {
      pendingOfferCount: ride.pendingOfferCount - 1,
    });
  }
  const isLicenceRefusal =
    pairing.refusal === 'licenceUnchecked' || pairing.refusal === 'licenceExpired';
  for (const [party, type] of [
    ['rider', 'regularDriverUnavailable'],
    ['driver', isLicenceRefusal ? 'regularRideNeedsLicence' : 'regularRideSkipped'],
  ] as const) {
    writeSeriesOfferNotification(transaction, services, arrangement, party, type, {
      scheduledAt: ride.scheduledAt,
    });
  }
}

/** Matches the last of `rides`, which are one date's rides, with that weekday's regular driver. */
export async function matchRegularDriver(
  services: Services,
  arrangements: SeriesOffer[],
  { schedule }: SeriesOccurrence,
  rides: Ride[],
): Promise<void> {
  const latestRide = rides.at(-1);
  if (latestRide?.status !== 'open') return;
  const weekday = getLocalWeekday(latestRide.scheduledAt, latestRide.timeZone);
  const candidate = arrangements.find(({ weekdays }) => weekdays.includes(weekday));
  if (!candidate) return;
  const hasDriverSkippedDate = rides.some(
    ({ cancelledBy, cancellationReason }) =>
      cancelledBy === candidate.driverId && cancellationReason !== 'arrangementEnded',
  );
  if (hasDriverSkippedDate) return;

  await services.database.runTransaction(async (transaction) => {
    const [ride, arrangement] = await Promise.all([
      readRide(transaction, services, latestRide.id),
      readSeriesOffer(transaction, services, candidate),
    ]);
    if (ride?.status !== 'open' || arrangement?.status !== 'accepted') return;

    if (hasAgreedTerms(arrangement, ride, schedule.timeOfDay)) {
      await writeRegularMatch(transaction, services, ride, arrangement);
      return;
    }
    // A ride from before the agreement can have older terms, which is no change to the agreed ones.
    // Nor is a replacement that keeps that ride's time and seats.
    const predatesAgreement =
      ride.scheduledAt < arrangement.request.scheduledAt &&
      rides.some(
        ({ createdAt, scheduledAt, seats }) =>
          createdAt <= arrangement.createdAt &&
          scheduledAt === ride.scheduledAt &&
          seats === ride.seats,
      );
    if (!predatesAgreement) writeLapse(transaction, services, arrangement);
  });
}
