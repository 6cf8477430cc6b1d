import type { Ride } from '@liftgate/domain/documents/ride';
import { getEffectiveStatus } from '@liftgate/domain/ride-rules';
import { COMMITTED_STATUSES } from '@liftgate/domain/ride-status';
import type { Transaction } from 'firebase-admin/firestore';

import { processDocuments } from '../../jobs/process-documents';
import type { Services } from '../../services/services';
import { declineOffers, readPendingOffers } from '../offers/pending-offers';
import { finishCompletedTrip, writeCompletion } from '../trips/complete-trip';
import { queryMemberRides, readRide } from './read-rides';
import { writeCancellation } from './write-cancellation';
import { writeRideNotification } from './write-ride-notification';
import { writeRideStatus } from './write-ride-status';

async function writeExpiry(transaction: Transaction, services: Services, ride: Ride) {
  declineOffers(transaction, services, await readPendingOffers(transaction, services, ride));
  writeRideStatus(transaction, services, ride, { status: 'expired' });
  writeRideNotification(transaction, services, ride, {
    userId: ride.riderId,
    type: 'rideExpired',
    actorId: null,
  });
}

/** Ends a ride whose deadline has passed. */
export function writeDeadlineOutcome(
  transaction: Transaction,
  services: Services,
  ride: Ride,
): Promise<void> {
  if (ride.status === 'open') return writeExpiry(transaction, services, ride);
  if (ride.status === 'inProgress') return writeCompletion(transaction, services, ride, null);
  return writeCancellation(transaction, services, ride, {
    cancelledBy: null,
    reason: 'notStarted',
  });
}

async function applyRideDeadline(services: Services, rideId: string): Promise<void> {
  const overdueRide = await services.database.runTransaction(async (transaction) => {
    const ride = await readRide(transaction, services, rideId);
    if (!ride || getEffectiveStatus(ride, services.clock.getTime()) === ride.status) return null;
    await writeDeadlineOutcome(transaction, services, ride);
    return ride;
  });
  if (overdueRide?.status === 'inProgress') await finishCompletedTrip(services, overdueRide);
}

export function applyRideDeadlines(services: Services): Promise<void> {
  return processDocuments(
    services.database.collection('rides').where('deadlineAt', '<=', services.clock.getTime()),
    ({ id }) => applyRideDeadline(services, id),
  );
}

/** Ends the member's overdue rides, so that they block nothing while the job is late. */
export async function applyMemberRideDeadlines(services: Services, userId: string): Promise<void> {
  const { docs } = await queryMemberRides(services, userId, COMMITTED_STATUSES).get();
  for (const snapshot of docs) {
    const ride = snapshot.data();
    if (getEffectiveStatus(ride, services.clock.getTime()) !== ride.status) {
      await applyRideDeadline(services, ride.id);
    }
  }
}
