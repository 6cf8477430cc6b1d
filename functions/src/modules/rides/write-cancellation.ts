import type { CancellationReason, Ride } from '@liftgate/domain/documents/ride';
import { getOtherPartyId } from '@liftgate/domain/ride-rules';
import { canTransition } from '@liftgate/domain/ride-status';
import type { Query, Transaction } from 'firebase-admin/firestore';

import { iteratePages } from '../../database/iterate-pages';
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

function notifyParties(
  transaction: Transaction,
  services: Services,
  ride: Ride,
  cancelledBy: string | null,
  replacement: Ride | null,
): void {
  for (const userId of ride.partyIds.filter((partyId) => partyId !== cancelledBy)) {
    const isReplaced = replacement !== null && userId === ride.riderId;
    writeRideNotification(transaction, services, isReplaced ? replacement : ride, {
      userId,
      type: isReplaced ? 'rideReplaced' : 'rideCancelled',
      actorId: getOtherPartyId(ride, userId),
    });
  }
}

/** Returns the write that cancels `ride`, without the payment of its fee. */
async function prepareCancellation(
  transaction: Transaction,
  services: Services,
  ride: Ride,
  cancellation: Cancellation,
): Promise<() => void> {
  const { cancelledBy, reason, feeMinor = 0 } = cancellation;
  const { shouldReplace = cancelledBy !== null && cancelledBy === ride.driverId } = cancellation;
  const isReplaced = shouldReplace && (await canReplaceRide(transaction, services, ride));
  const replacedByRideId = isReplaced ? getReplacementRideId(ride.id) : null;
  const pendingOffers = await readPendingOffers(transaction, services, ride);

  return () => {
    declineOffers(transaction, services, pendingOffers);
    writeRideStatus(transaction, services, ride, {
      status: 'cancelled',
      cancelledBy,
      cancellationReason: reason,
      cancellationFeeMinor: feeMinor,
      replacedByRideId,
    });
    const replacement = replacedByRideId
      ? writeOpenRide(transaction, services, {
          ...ride,
          id: replacedByRideId,
          replacesRideId: ride.id,
        })
      : null;
    notifyParties(transaction, services, ride, cancelledBy, replacement);
  };
}

/** Reads, then writes: call it after the transaction's other reads and before its other writes. */
export async function writeCancellation(
  transaction: Transaction,
  services: Services,
  ride: Ride,
  cancellation: Cancellation,
): Promise<void> {
  const cancelRide = await prepareCancellation(transaction, services, ride, cancellation);
  if (cancellation.feeMinor) {
    await createRideTransaction(transaction, services, ride, {
      kind: 'cancellationFee',
      amountMinor: cancellation.feeMinor,
    });
  }
  cancelRide();
}

/**
 * Cancels, with no fee, each result of `query` for which `shouldCancel` holds. One transaction
 * reads a page of rides again and cancels them.
 */
export async function cancelRides(
  services: Services,
  query: Query<Ride, Ride>,
  cancellation: Omit<Cancellation, 'feeMinor'>,
  shouldCancel: (ride: Ride) => boolean = () => true,
): Promise<void> {
  for await (const page of iteratePages(query)) {
    const candidates = page.filter((snapshot) => shouldCancel(snapshot.data()));
    if (candidates.length === 0) continue;

    await services.database.runTransaction(async (transaction) => {
      const rides = await Promise.all(
        candidates.map(({ id }) => readRide(transaction, services, id)),
      );
      const writes = await Promise.all(
        rides
          .filter((ride) => ride !== undefined)
          .filter((ride) => canTransition(ride.status, 'cancelled') && shouldCancel(ride))
          .map((ride) => prepareCancellation(transaction, services, ride, cancellation)),
      );
      for (const cancelRide of writes) cancelRide();
    });
  }
}
