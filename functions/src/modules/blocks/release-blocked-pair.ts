import { calculateBlockFee } from '@liftgate/domain/blocks';
import { type Block, getBlockId } from '@liftgate/domain/documents/moderation';
import { canTransition, COMMITTED_STATUSES } from '@liftgate/domain/ride-status';
import { FieldValue } from 'firebase-admin/firestore';

import { listAll, updateAll } from '../../database/bulk-operations';
import { readDocuments } from '../../database/read-documents';
import { processDocuments } from '../../jobs/process-documents';
import type { Services } from '../../services/services';
import { collectPayment } from '../payments/collect-payment';
import { readRide } from '../rides/read-rides';
import { writeCancellation } from '../rides/write-cancellation';
import { writeSeriesOfferClosure } from '../series-offers/close-series-offers';
import { queryLiveSeriesOffers } from '../series-offers/read-series-offers';

interface Parties {
  riderId: string;
  driverId: string;
}

function closeOffers(services: Services, { riderId, driverId }: Parties, blockerId: string) {
  const { database } = services;
  return database.runTransaction(async (transaction) => {
    const offers = await readDocuments(
      transaction,
      database
        .collection('offers')
        .where('riderId', '==', riderId)
        .where('driverId', '==', driverId)
        .where('status', '==', 'pending'),
    );
    const seriesOffers = await readDocuments(
      transaction,
      queryLiveSeriesOffers(services, 'driverId', driverId).where('riderId', '==', riderId),
    );

    const status = blockerId === driverId ? 'withdrawn' : 'declined';
    for (const { id, rideId } of offers) {
      transaction.update(database.collection('offers').doc(id), { status });
      transaction.update(database.collection('rides').doc(rideId), {
        pendingOfferCount: FieldValue.increment(-1),
      });
    }
    for (const offer of seriesOffers) {
      writeSeriesOfferClosure(transaction, services, offer, blockerId);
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
  for (const parties of [
    { riderId: blockerId, driverId: blockedId },
    { riderId: blockedId, driverId: blockerId },
  ]) {
    await closeOffers(services, parties, blockerId);
    await closeRides(services, parties, block);
  }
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
