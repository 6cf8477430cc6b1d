import {
  type BlockInput,
  calculateBlockFee,
  MAX_BLOCK_COUNT,
  MAX_BLOCKS_PER_DAY,
} from '@liftgate/domain/blocks';
import { VERIFIED_STATUSES } from '@liftgate/domain/documents/community';
import { getBlockId } from '@liftgate/domain/documents/moderation';
import { getTrustedDriverId } from '@liftgate/domain/documents/ride';
import { DAY_MS } from '@liftgate/domain/time';

import { ProcedureError } from '../../api/procedure-error';
import type { MemberContext } from '../../api/trpc';
import { readDocument, readDocuments } from '../../database/read-documents';
import { readCommunityMembership } from '../memberships/read-community-membership';
import { readRateLimit, requireWithinRateLimit } from '../rate-limits/consume-rate-limit';
import { writePairVisibility } from './hidden-members';
import { queryCommittedRides, releaseBlockedPair } from './release-blocked-pair';

export const BLOCK_LIMIT = { name: 'blocks', maxCount: MAX_BLOCKS_PER_DAY, windowMs: DAY_MS };

export async function blockMember(
  context: MemberContext,
  { userId: blockedId, expectedFeeMinor }: BlockInput,
): Promise<void> {
  const { services, userId: blockerId } = context;
  const { database, clock } = services;
  if (blockedId === blockerId) throw new ProcedureError('invalidInput', { fields: 'userId' });
  const pair = { blockerId, blockedId };
  const blocks = database.collection('blocks');
  const reference = blocks.doc(getBlockId(blockerId, blockedId));

  const block = await database.runTransaction(async (transaction) => {
    const existingBlock = await readDocument(transaction, reference);
    if (existingBlock) return existingBlock;
    const [{ status }, rateLimit, ownBlocks, rides] = await Promise.all([
      readCommunityMembership(transaction, context, blockedId),
      readRateLimit(transaction, services, BLOCK_LIMIT, blockerId),
      transaction.get(blocks.where('blockerId', '==', blockerId).count()),
      readDocuments(
        transaction,
        queryCommittedRides(services, { riderId: blockerId, driverId: blockedId }),
      ),
    ]);
    if (!VERIFIED_STATUSES.includes(status)) throw new ProcedureError('notFound');
    requireWithinRateLimit(rateLimit);
    if (ownBlocks.data().count >= MAX_BLOCK_COUNT) {
      throw new ProcedureError('tooManyBlocks', { maxCount: MAX_BLOCK_COUNT });
    }
    const now = clock.getTime();
    const feeMinor = calculateBlockFee(rides, blockerId, now);
    if (feeMinor > expectedFeeMinor) {
      throw new ProcedureError('cancellationFeeChanged', { feeMinor });
    }

    rateLimit.recordUse();
    const newBlock = { ...pair, isReleasePending: true, createdAt: now };
    transaction.create(reference, newBlock);
    writePairVisibility(transaction, services, pair, 'hidden');
    const trustedDrivers = database.collection('trustedDrivers');
    transaction.delete(trustedDrivers.doc(getTrustedDriverId(blockerId, blockedId)));
    transaction.delete(trustedDrivers.doc(getTrustedDriverId(blockedId, blockerId)));
    return newBlock;
  });
  await releaseBlockedPair(services, block);
}
