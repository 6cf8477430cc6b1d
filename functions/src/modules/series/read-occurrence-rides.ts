import type { Ride } from '@liftgate/domain/documents/ride';
import type { SeriesOccurrence } from '@liftgate/domain/series-schedule';
import type { LocalDate } from '@liftgate/domain/time';
import type { Transaction } from 'firebase-admin/firestore';

import type { Services } from '../../services/services';
import { readRide } from '../rides/read-rides';

export interface OccurrenceRides extends SeriesOccurrence {
  /** The first ride for the date and each ride that replaced it, oldest first. */
  rides: Ride[];
}

export function getFirstRideId(seriesId: string, localDate: LocalDate): string {
  return `${seriesId}_${localDate}`;
}

async function readRideChain(
  transaction: Transaction,
  services: Services,
  rideId: string | null,
): Promise<Ride[]> {
  const ride = rideId && (await readRide(transaction, services, rideId));
  return ride ? [ride, ...(await readRideChain(transaction, services, ride.replacedByRideId))] : [];
}

export function readOccurrenceRides(
  transaction: Transaction,
  services: Services,
  seriesId: string,
  occurrences: SeriesOccurrence[],
): Promise<OccurrenceRides[]> {
  return Promise.all(
    occurrences.map(async (occurrence) => {
      const firstRideId = getFirstRideId(seriesId, occurrence.localDate);
      return { ...occurrence, rides: await readRideChain(transaction, services, firstRideId) };
    }),
  );
}
