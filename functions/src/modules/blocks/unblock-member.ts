import { getBlockId } from '@liftgate/domain/documents/moderation';

import type { MemberContext } from '../../api/trpc';
import { writePairVisibility } from './hidden-members';

/** The pair stays hidden while the other person has a block of their own. */
export function unblockMember(
  { services, userId: blockerId }: MemberContext,
  blockedId: string,
): Promise<void> {
  const blocks = services.database.collection('blocks');

  return services.database.runTransaction(async (transaction) => {
    const [block, reverseBlock] = await Promise.all([
      transaction.get(blocks.doc(getBlockId(blockerId, blockedId))),
      transaction.get(blocks.doc(getBlockId(blockedId, blockerId))),
    ]);
    if (!block.exists) return;
    transaction.delete(block.ref);
    if (!reverseBlock.exists) {
      writePairVisibility(transaction, services, { blockerId, blockedId }, 'visible');
    }
  });
}
