import type { TripStartInput } from '@liftgate/domain/boarding';
import { TRIP_REMINDER_DELAY_MS, TRIP_TIMEOUT_MS } from '@liftgate/domain/ride-rules';
import { MINUTE_MS } from '@liftgate/domain/time';

import { ProcedureError } from '../../api/procedure-error';
import type { MemberContext } from '../../api/trpc';
import { readDocument } from '../../database/read-documents';
import { isActiveMember, requireActiveMember } from '../memberships/require-membership';
import { readOwnRide } from '../rides/read-rides';
import { writeRideStatus } from '../rides/write-ride-status';
import { checkBoardingCode } from './boarding-code';
import { notifyRiderOfTrip } from './notify-rider-of-trip';
import { requireRideStatus } from './require-ride-status';

export async function startTrip(
  context: MemberContext,
  { rideId, boardingCode }: TripStartInput,
): Promise<void> {
  const { services, userId } = context;
  const { database } = services;

  const refusal = await database.runTransaction(async (transaction) => {
    const ride = await readOwnRide(transaction, context, rideId, 'driver');
    const now = services.clock.getTime();
    requireRideStatus(ride, ['driverArriving', 'inProgress'], now);
    if (ride.status === 'inProgress') return null;

    // A suspension or a licence revocation cancels this ride in a later transaction.
    const [rider, revocation] = await Promise.all([
      readDocument(transaction, database.collection('memberships').doc(ride.riderId)),
      readDocument(transaction, database.collection('licenceRevocations').doc(userId)),
      requireActiveMember(transaction, services, context),
    ]);
    if (revocation || !isActiveMember(rider, ride.communityId)) {
      throw new ProcedureError('rideStatusChanged', { status: 'cancelled' });
    }

    const boardingRefusal = await checkBoardingCode(transaction, services, ride, boardingCode);
    if (boardingRefusal) return boardingRefusal;

    const expectedEndAt = now + ride.durationMin * MINUTE_MS;
    writeRideStatus(transaction, services, ride, {
      status: 'inProgress',
      arrivedAt: ride.arrivedAt ?? now,
      startedAt: now,
      overdueAt: expectedEndAt + TRIP_REMINDER_DELAY_MS,
      deadlineAt: expectedEndAt + TRIP_TIMEOUT_MS,
    });
    notifyRiderOfTrip(transaction, services, ride, 'started');
    return null;
  });
  // Thrown after the commit, because a rollback would give the attempt back.
  if (refusal) throw new ProcedureError(refusal);
}
