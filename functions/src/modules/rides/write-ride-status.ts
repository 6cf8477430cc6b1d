import type { Ride } from '@liftgate/domain/documents/ride';
import { CONTACT_RETENTION_MS } from '@liftgate/domain/ride-rules';
import { canTransition, ENDED_STATUSES } from '@liftgate/domain/ride-status';
import type { EpochMs } from '@liftgate/domain/time';
import type { Transaction } from 'firebase-admin/firestore';

import { ProcedureError } from '../../api/procedure-error';
import type { Services } from '../../services/services';

function getEndFields(ride: Ride, now: EpochMs): Partial<Ride> {
  const contactExpiresAt = ride.driverId === null ? null : now + CONTACT_RETENTION_MS;
  return {
    endedAt: now,
    deadlineAt: null,
    overdueAt: null,
    // A block closes the chat before the ride ends.
    chatClosesAt: ride.chatClosesAt ?? contactExpiresAt,
    contactExpiresAt,
    countDueAt: now,
  };
}

/** The only writer of a ride's status. It keeps `openRequests` and the deadlines consistent. */
export function writeRideStatus(
  transaction: Transaction,
  { database, clock }: Services,
  ride: Ride,
  changes: Partial<Ride> & Pick<Ride, 'status'>,
): void {
  if (!canTransition(ride.status, changes.status)) {
    throw new ProcedureError('rideStatusChanged', { status: ride.status });
  }
  transaction.update(database.collection('rides').doc(ride.id), {
    pendingOfferCount: 0,
    driverAlertAt: null,
    unmatchedWarningAt: null,
    ...(ENDED_STATUSES.includes(changes.status) && getEndFields(ride, clock.getTime())),
    ...changes,
  });
  if (ride.status === 'open') transaction.delete(database.collection('openRequests').doc(ride.id));
}
