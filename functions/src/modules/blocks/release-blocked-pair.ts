import { calculateBlockFee } from '@liftgate/domain/blocks';
import { type Block, getBlockId } from '@liftgate/domain/documents/moderation';
import { canTransition, COMMITTED_STATUSES } from '@liftgate/domain/ride-status';
import type { Transaction } from 'firebase-admin/firestore';

import { listAll, updateAll } from '../../database/bulk-operations';
import { readDocuments } from '../../database/read-documents';
import { processDocuments } from '../../jobs/process-documents';
import type { Services } from '../../services/services';
import { writeOfferClosure } from '../offers/pending-offers';
import { collectPayment } from '../payments/collect-payment';
import { readRide } from '../rides/read-rides';
import { writeCancellation } from '../rides/write-cancellation';
import { writeSeriesOfferClosure } from '../series-offers/close-series-offers';
import { queryCurrentSeriesOffers } from '../series-offers/read-series-offers';

interface Parties {
  riderId: string;
  driverId: string;
}

/** Either of the pair can be the rider. */
function listPartyRoles({ blockerId, blockedId }: Block): Parties[] {
  return [
    { riderId: blockerId, driverId: blockedId },
    { riderId: blockedId, driverId: blockerId },
  ];
}

function readCurrentOffers(
  transaction: Transaction,
  services: Services,
  { riderId, driverId }: Parties,
) {
  return Promise.all([
    readDocuments(
      transaction,
      services.database
        .collection('offers')
        .where('riderId', '==', riderId)
        .where('driverId', '==', driverId)
        .where('status', '==', 'pending'),
    ),
    readDocuments(
      transaction,
      queryCurrentSeriesOffers(services, 'driverId', driverId).where('riderId', '==', riderId),
    ),
  ]);
}

function closeOffers(services: Services, block: Block): Promise<void> {
  return services.database.runTransaction(async (transaction) => {
    const currentOffers = await Promise.all(
      listPartyRoles(block).map((parties) => readCurrentOffers(transaction, services, parties)),
    );
    for (const [offers, seriesOffers] of currentOffers) {
      for (const offer of offers) {
        const status = offer.driverId === block.blockerId ? 'withdrawn' : 'declined';
        writeOfferClosure(transaction, services, offer, status);
      }
      for (const offer of seriesOffers) {
        writeSeriesOfferClosure(transaction, services, offer, block.blockerId);
      }
    }
  });
}

function querySharedRides({ database }: Services, { riderId, driverId }: Parties) {
  return database
    .collection('rides')
    .where('riderId', '==', riderId)
    .where('driverId', '==', driverId);
}

export function queryCommittedRides(services: Services, parties: Parties) {
  return querySharedRides(services, parties).where('status', 'in', COMMITTED_STATUSES);
}

/** The fee is that of `createdAt`, which the blocker confirmed, however late the release runs. */
async function cancelSharedRide(
  services: Services,
  rideId: string,
  { blockerId, createdAt }: Block,
) {
  const isFeeDue = await services.database.runTransaction(async (transaction) => {
    const ride = await readRide(transaction, services, rideId);
    if (!ride || !canTransition(ride.status, 'cancelled')) return false;
    const feeMinor = calculateBlockFee([ride], blockerId, createdAt);
    await writeCancellation(transaction, services, ride, {
      cancelledBy: blockerId,
      reason: 'other',
      feeMinor,
      shouldReplace: true,
    });
    return feeMinor > 0;
  });
  if (isFeeDue) await collectPayment(services, rideId);
}

async function closeRides(services: Services, parties: Parties, block: Block) {
  const now = services.clock.getTime();
  for (const { id } of await listAll(queryCommittedRides(services, parties))) {
    await services.database.collection('rides').doc(id).update({ chatClosesAt: now });
    await cancelSharedRide(services, id, block);
  }
  await updateAll(querySharedRides(services, parties).where('contactExpiresAt', '>', now), {
    chatClosesAt: now,
    contactExpiresAt: now,
    phones: null,
  });
}

/**
 * Ends everything between the pair except a trip in progress, which loses only its chat. The
 * blocked person sees ordinary declines and cancellations. Idempotent.
 */
export async function releaseBlockedPair(services: Services, block: Block): Promise<void> {
  const { blockerId, blockedId } = block;
  await closeOffers(services, block);
  await Promise.all(listPartyRoles(block).map((parties) => closeRides(services, parties, block)));
  const reference = services.database.collection('blocks').doc(getBlockId(blockerId, blockedId));
  await services.database.runTransaction(async (transaction) => {
    const isStillBlocked = (await transaction.get(reference)).exists;
    if (isStillBlocked) transaction.update(reference, { isReleasePending: false });
  });
}

/** Finishes the releases that a crash interrupted. */
export function releaseBlockedPairs(services: Services): Promise<void> {
  return processDocuments(
    services.database.collection('blocks').where('isReleasePending', '==', true),
    (snapshot) => releaseBlockedPair(services, snapshot.data()),
  );
}
