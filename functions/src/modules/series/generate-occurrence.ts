import type { Community } from '@liftgate/domain/documents/community';
import type { Ride } from '@liftgate/domain/documents/ride';
import type { RideSeries } from '@liftgate/domain/documents/series';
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
import { readRide } from '../rides/read-rides';
import { getReplacementRideId, writeOpenRide } from '../rides/write-open-ride';
import { readSeries } from './read-series';

/** Returns the first ride for a date and each ride that replaced it, oldest first. */
async function readRideChain(
  transaction: Transaction,
  services: Services,
  firstRideId: string,
): Promise<Ride[]> {
  const rides: Ride[] = [];
  let ride = await readRide(transaction, services, firstRideId);
  while (ride) {
    rides.push(ride);
    if (ride.replacedByRideId === null) break;
    ride = await readRide(transaction, services, ride.replacedByRideId);
  }
  return rides;
}

async function canGenerate(transaction: Transaction, services: Services, series: RideSeries) {
  const riderReference = services.database.collection('memberships').doc(series.riderId);
  const [currentSeries, rider] = await Promise.all([
    readSeries(transaction, services, series.id),
    readDocument(transaction, riderReference),
  ]);
  return Boolean(currentSeries?.active) && isActiveMember(rider, series.communityId);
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

/**
 * Creates the ride for `occurrence` unless it exists, and returns that date's rides. The id comes
 * from the date, so a cancelled occurrence stays cancelled, unless a pause or change cancelled it.
 */
export function generateOccurrence(
  services: Services,
  series: RideSeries,
  { localDate, scheduledAt, schedule }: SeriesOccurrence,
  { pricing }: Community,
): Promise<Ride[]> {
  const firstRideId = `${series.id}_${localDate}`;
  const recurrence = { weekdays: listWeekdays(schedule), endDate: series.endDate };

  return services.database.runTransaction(async (transaction) => {
    const rides = await readRideChain(transaction, services, firstRideId);
    const previousRide = rides.at(-1);
    if (previousRide && previousRide.cancellationReason !== 'seriesChanged') {
      writeRecurrence(transaction, services, previousRide, recurrence);
      return rides;
    }
    if (!(await canGenerate(transaction, services, series))) return rides;

    const ride = writeOpenRide(
      transaction,
      services,
      {
        ...(await priceTrip(services, { ...series, seats: schedule.seats }, pricing)),
        id: previousRide ? getReplacementRideId(previousRide.id) : firstRideId,
        communityId: series.communityId,
        seriesId: series.id,
        recurrence,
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
    return [...rides, ride];
  });
}
