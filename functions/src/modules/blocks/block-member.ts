import { MAX_BLOCK_COUNT, MAX_BLOCKS_PER_DAY } from '@liftgate/domain/blocks';
import { VERIFIED_STATUSES } from '@liftgate/domain/documents/community';
import { getBlockId } from '@liftgate/domain/documents/moderation';
import { getTrustedDriverId } from '@liftgate/domain/documents/ride';
import { DAY_MS } from '@liftgate/domain/time';

import { ApiError } from '../../api/api-error';
import type { MemberContext } from '../../api/trpc';
import { readCommunityMembership } from '../admin/admin-transaction';
import { checkRateLimit } from '../rate-limits/consume-rate-limit';
import { writePairVisibility } from './hidden-members';
import { releaseBlockedPair } from './release-blocked-pair';

const BLOCK_LIMIT = { name: 'blocks', maxCount: MAX_BLOCKS_PER_DAY, windowMs: DAY_MS };

export async function blockMember(context: MemberContext, blockedId: string): Promise<void> {
  const { services, userId: blockerId } = context;
  const { database, clock } = services;
  if (blockedId === blockerId) throw new ApiError('invalidInput', { fields: 'userId' });
  const pair = { blockerId, blockedId };
  const blocks = database.collection('blocks');
  const reference = blocks.doc(getBlockId(blockerId, blockedId));

  await database.runTransaction(async (transaction) => {
    if ((await transaction.get(reference)).exists) return;
    const { status } = await readCommunityMembership(transaction, context, blockedId);
    if (!VERIFIED_STATUSES.includes(status)) throw new ApiError('notFound');
    const recordUse = await checkRateLimit(transaction, services, BLOCK_LIMIT, blockerId);
    const ownBlocks = await transaction.get(blocks.where('blockerId', '==', blockerId).count());
    if (ownBlocks.data().count >= MAX_BLOCK_COUNT) {
      throw new ApiError('tooManyBlocks', { maxCount: MAX_BLOCK_COUNT });
    }

    recordUse();
    transaction.create(reference, { ...pair, isReleasePending: true, createdAt: clock.getTime() });
    writePairVisibility(transaction, services, pair, 'hidden');
    const trustedDrivers = database.collection('trustedDrivers');
    transaction.delete(trustedDrivers.doc(getTrustedDriverId(blockerId, blockedId)));
    transaction.delete(trustedDrivers.doc(getTrustedDriverId(blockedId, blockerId)));
  });
  await releaseBlockedPair(services, pair);
}
