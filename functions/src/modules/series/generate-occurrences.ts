import type { PricedTrip, Ride } from '@liftgate/domain/documents/ride';
import type { RideSeries } from '@liftgate/domain/documents/series';
import type { Pricing } from '@liftgate/domain/fare';
import {
  listNextOccurrences,
  listWeekdays,
  type SeriesOccurrence,
} from '@liftgate/domain/series-schedule';
import { DAY_MS } from '@liftgate/domain/time';
import type { Transaction } from 'firebase-admin/firestore';

import { readDocument } from '../../database/read-documents';
import type { Services } from '../../services/services';
import { isActiveMember } from '../memberships/require-membership';
import { writeNotification } from '../notifications/write-notification';
import { priceTrip } from '../rides/price-trip';
import { getReplacementRideId, writeOpenRide } from '../rides/write-open-ride';
import { getFirstRideId, type OccurrenceRides, readOccurrenceRides } from './read-occurrence-rides';
import { readSeries } from './read-series';

async function canGenerate(transaction: Transaction, services: Services, series: RideSeries) {
  const riderReference = services.database.collection('memberships').doc(series.riderId);
  const [currentSeries, rider] = await Promise.all([
    readSeries(transaction, services, series.id),
    readDocument(transaction, riderReference),
  ]);
  return Boolean(currentSeries?.active) && isActiveMember(rider, series.communityId);
}

function getRecurrence({ endDate }: RideSeries, schedule: SeriesOccurrence['schedule']) {
  return { weekdays: listWeekdays(schedule), endDate };
}

/** A ride that outlasts a change of days takes the new days, which drivers see and offer for. */
function writeRecurrence(
  transaction: Transaction,
  { database }: Services,
  ride: Ride,
  recurrence: NonNullable<Ride['recurrence']>,
): void {
  if (ride.recurrence?.weekdays.join() === recurrence.weekdays.join()) return;
  transaction.update(database.collection('rides').doc(ride.id), { recurrence });
  if (ride.status === 'open') {
    transaction.update(database.collection('openRequests').doc(ride.id), { recurrence });
  }
}

/** Gives the rider a week's notice of the series' end, unless they have only just chosen it. */
function notifyIfLastRide(
  transaction: Transaction,
  services: Services,
  series: RideSeries,
  { scheduledAt, createdAt }: Ride,
): void {
  if (createdAt < series.createdAt + DAY_MS) return;
  if (listNextOccurrences(series, scheduledAt, 1).length > 0) return;
  writeNotification(transaction, services, {
    userId: series.riderId,
    type: 'seriesEnding',
    params: { seriesId: series.id, scheduledAt },
  });
}

function writeOccurrence(
  transaction: Transaction,
  services: Services,
  series: RideSeries,
  { localDate, scheduledAt, schedule, rides }: OccurrenceRides,
  trip: PricedTrip,
): void {
  const previousRide = rides.at(-1);
  const ride = writeOpenRide(
    transaction,
    services,
    {
      ...trip,
      id: previousRide
        ? getReplacementRideId(previousRide.id)
        : getFirstRideId(series.id, localDate),
      communityId: series.communityId,
      seriesId: series.id,
      recurrence: getRecurrence(series, schedule),
      replacesRideId: previousRide?.id ?? null,
      riderId: series.riderId,
      scheduledAt: scheduledAt.getTime(),
      timeZone: series.timeZone,
      note: series.note,
      passenger: series.passenger,
    },
    { shouldAlertDrivers: localDate === series.startDate },
  );
  if (previousRide) {
    transaction.update(services.database.collection('rides').doc(previousRide.id), {
      replacedByRideId: ride.id,
    });
  } else {
    notifyIfLastRide(transaction, services, series, ride);
  }
}

/**
 * Creates the ride for each of `occurrences` that has none. The id comes from the date, so a
 * cancelled occurrence stays cancelled, unless a pause or change cancelled it.
 */
export function generateOccurrences(
  services: Services,
  series: RideSeries,
  occurrences: SeriesOccurrence[],
  pricing: Pricing,
): Promise<void> {
  return services.database.runTransaction(async (transaction) => {
    const [dates, isAllowed] = await Promise.all([
      readOccurrenceRides(transaction, services, series.id, occurrences),
      canGenerate(transaction, services, series),
    ]);
    const tripsBySeats = new Map<number, PricedTrip>();

    for (const date of dates) {
      const previousRide = date.rides.at(-1);
      if (previousRide && previousRide.cancellationReason !== 'seriesChanged') {
        writeRecurrence(transaction, services, previousRide, getRecurrence(series, date.schedule));
      } else if (isAllowed) {
        const { seats } = date.schedule;
        const trip =
          tripsBySeats.get(seats) ?? (await priceTrip(services, { ...series, seats }, pricing));
        tripsBySeats.set(seats, trip);
        writeOccurrence(transaction, services, series, date, trip);
      }
    }
  });
}
