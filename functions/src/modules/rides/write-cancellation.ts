import type { CancellationReason, Ride } from '@liftgate/domain/documents/ride';
import { getOtherPartyId } from '@liftgate/domain/ride-rules';
import { canTransition } from '@liftgate/domain/ride-status';
import type { Transaction } from 'firebase-admin/firestore';

import { readDocument } from '../../database/read-documents';
import type { Services } from '../../services/services';
import { isActiveMember } from '../memberships/require-membership';
import { declineOffers, readPendingOffers } from '../offers/pending-offers';
import { createRideTransaction } from '../payments/create-ride-transaction';
import { readRide } from './read-rides';
import { getReplacementRideId, writeOpenRide } from './write-open-ride';
import { writeRideNotification } from './write-ride-notification';
import { writeRideStatus } from './write-ride-status';

export interface Cancellation {
  /** The party who caused it, or `null` when a deadline or an admin did. */
  cancelledBy: string | null;
  reason: CancellationReason;
  feeMinor?: number;
  /** Defaults to whether the driver caused it. A ride whose time has come is never replaced. */
  shouldReplace?: boolean;
}

/** The release of a suspended rider's rides would miss a replacement that appears meanwhile. */
async function canReplaceRide(transaction: Transaction, { database, clock }: Services, ride: Ride) {
  if (clock.getTime() >= ride.scheduledAt) return false;
  const reference = database.collection('memberships').doc(ride.riderId);
  return isActiveMember(await readDocument(transaction, reference), ride.communityId);
}

/** Reads, then writes: call it after the transaction's other reads and before its other writes. */
export async function writeCancellation(
  transaction: Transaction,
  services: Services,
  ride: Ride,
  cancellation: Cancellation,
): Promise<void> {
  const { cancelledBy, reason, feeMinor = 0 } = cancellation;
  const { shouldReplace = cancelledBy !== null && cancelledBy === ride.driverId } = cancellation;
  const isReplaced = shouldReplace && (await canReplaceRide(transaction, services, ride));
  const replacedByRideId = isReplaced ? getReplacementRideId(ride.id) : null;

  const pendingOffers = await readPendingOffers(transaction, services, ride);
  if (feeMinor > 0) {
    await createRideTransaction(transaction, services, ride, {
      kind: 'cancellationFee',
      amountMinor: feeMinor,
    });
  }
  declineOffers(transaction, services, pendingOffers);
  writeRideStatus(transaction, services, ride, {
    status: 'cancelled',
    cancelledBy,
    cancellationReason: reason,
    cancellationFeeMinor: feeMinor,
    replacedByRideId,
  });

  const replacement =
    replacedByRideId &&
    writeOpenRide(transaction, services, {
      ...ride,
      id: replacedByRideId,
      replacesRideId: ride.id,
    });

  for (const userId of ride.partyIds.filter((partyId) => partyId !== cancelledBy)) {
    const actorId = getOtherPartyId(ride, userId);
    if (replacement && userId === ride.riderId) {
      writeRideNotification(transaction, services, replacement, {
        userId,
        type: 'rideReplaced',
        actorId,
      });
    } else {
      writeRideNotification(transaction, services, ride, {
        userId,
        type: 'rideCancelled',
        actorId,
      });
    }
  }
}

/** Cancels the ride with no fee if `shouldCancel` holds for its state inside the transaction. */
export function cancelRideIf(
  services: Services,
  rideId: string,
  shouldCancel: (ride: Ride) => boolean,
  cancellation: Omit<Cancellation, 'feeMinor'>,
): Promise<void> {
  return services.database.runTransaction(async (transaction) => {
    const ride = await readRide(transaction, services, rideId);
    if (ride && canTransition(ride.status, 'cancelled') && shouldCancel(ride)) {
      await writeCancellation(transaction, services, ride, cancellation);
    }
  });
}
