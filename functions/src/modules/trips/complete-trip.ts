import type { Ride } from '@liftgate/domain/documents/ride';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import { ProcedureError } from '../../api/procedure-error';
import type { MemberContext } from '../../api/trpc';
import type { Services } from '../../services/services';
import { awardKarma } from '../karma/award-karma';
import { applyPendingSuspension } from '../memberships/apply-suspension';
import { collectPayment } from '../payments/collect-payment';
import { createRideTransaction } from '../payments/create-ride-transaction';
import { readOwnRide } from '../rides/read-rides';
import { writeRideNotification } from '../rides/write-ride-notification';
import { writeRideStatus } from '../rides/write-ride-status';
import { notifyRiderOfTrip } from './notify-rider-of-trip';

/** `completedBy` is `null` when the trip's deadline completes it. Reads, then writes. */
export async function writeCompletion(
  transaction: Transaction,
  services: Services,
  ride: Ride,
  completedBy: string | null,
): Promise<void> {
  if (ride.status !== 'inProgress' || ride.driverId === null) {
    throw new ProcedureError('rideStatusChanged', { status: ride.status });
  }
  await createRideTransaction(transaction, services, ride, {
    kind: 'contribution',
    amountMinor: ride.contributionMinor,
  });
  writeRideStatus(transaction, services, ride, { status: 'completed' });
  awardKarma(transaction, services, { userId: ride.driverId, rideId: ride.id, reason: 'drove' });

  for (const userId of ride.partyIds) {
    transaction.update(services.database.collection('users').doc(userId), {
      rideCount: FieldValue.increment(1),
    });
  }
  notifyRiderOfTrip(transaction, services, ride, completedBy === null ? 'timedOut' : 'completed');
  if (completedBy === null) {
    writeRideNotification(transaction, services, ride, {
      userId: ride.driverId,
      type: 'tripCompleted',
      actorId: ride.riderId,
    });
  }
}

/** The steps that follow the completion's commit. Jobs repeat them after a crash. */
export async function finishCompletedTrip(services: Services, ride: Ride): Promise<void> {
  await Promise.all(ride.partyIds.map((userId) => applyPendingSuspension(services, userId)));
  await collectPayment(services, ride.id);
}

export async function completeTrip(context: MemberContext, rideId: string): Promise<void> {
  const { services, userId } = context;

  const completedRide = await services.database.runTransaction(async (transaction) => {
    const ride = await readOwnRide(transaction, context, rideId, 'driver');
    if (ride.status !== 'completed') await writeCompletion(transaction, services, ride, userId);
    return ride;
  });
  await finishCompletedTrip(services, completedRide);
}
