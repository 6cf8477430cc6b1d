import type { Ride } from '@liftgate/domain/documents/ride';
import type { SeriesOffer } from '@liftgate/domain/documents/series';
import type { SeriesOccurrence } from '@liftgate/domain/series-schedule';
import { getLocalWeekday } from '@liftgate/domain/time';
import type { Transaction } from 'firebase-admin/firestore';

import type { Services } from '../../services/services';
import { type OccurrenceRides, readOccurrenceRides } from '../series/read-occurrence-rides';
import { readSeriesOffer } from './read-series-offers';
import { writeRegularMatches } from './write-regular-matches';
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

function hasDriverSkippedDate({ driverId }: SeriesOffer, rides: Ride[]): boolean {
  return rides.some(
    ({ cancelledBy, cancellationReason }) =>
      cancelledBy === driverId && cancellationReason !== 'arrangementEnded',
  );
}

/**
 * A ride from before the agreement can have older terms, which is no change to the agreed ones.
 * Nor is a replacement that keeps that ride's time and seats.
 */
function predatesAgreement(arrangement: SeriesOffer, ride: Ride, rides: Ride[]): boolean {
  return (
    ride.scheduledAt < arrangement.request.scheduledAt &&
    rides.some(
      ({ createdAt, scheduledAt, seats }) =>
        createdAt <= arrangement.createdAt &&
        scheduledAt === ride.scheduledAt &&
        seats === ride.seats,
    )
  );
}

/** Selects the open rides on the agreed terms, up to the first date whose terms have changed. */
function selectAgreedRides(arrangement: SeriesOffer, dates: OccurrenceRides[]) {
  const agreedRides: Ride[] = [];
  for (const { schedule, rides } of dates) {
    const ride = rides.at(-1);
    if (ride?.status !== 'open' || hasDriverSkippedDate(arrangement, rides)) continue;

    if (hasAgreedTerms(arrangement, ride, schedule.timeOfDay)) agreedRides.push(ride);
    else if (!predatesAgreement(arrangement, ride, rides)) return { agreedRides, hasLapsed: true };
  }
  return { agreedRides, hasLapsed: false };
}

/** Matches the regular driver with the open rides of those `occurrences` that are on their days. */
export function matchRegularDriver(
  services: Services,
  candidate: SeriesOffer,
  occurrences: SeriesOccurrence[],
  timeZone: string,
): Promise<void> {
  return services.database.runTransaction(async (transaction) => {
    const [arrangement, dates] = await Promise.all([
      readSeriesOffer(transaction, services, candidate),
      readOccurrenceRides(transaction, services, candidate.seriesId, occurrences),
    ]);
    if (arrangement?.status !== 'accepted') return;

    const agreedDates = dates.filter(({ scheduledAt }) =>
      arrangement.weekdays.includes(getLocalWeekday(scheduledAt.getTime(), timeZone)),
    );
    const { agreedRides, hasLapsed } = selectAgreedRides(arrangement, agreedDates);
    await writeRegularMatches(transaction, services, arrangement, agreedRides);
    if (hasLapsed) writeLapse(transaction, services, arrangement);
  });
}
