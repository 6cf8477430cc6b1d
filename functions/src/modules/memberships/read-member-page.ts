import type { Membership } from '@liftgate/domain/documents/community';
import type { Transaction } from 'firebase-admin/firestore';

import { readDocuments } from '../../database/read-documents';
import type { Services } from '../../services/services';

/** Reads up to `pageSize` approved members whose ids follow `lastUserId`, in the order of their ids. */
export function readMemberPage(
  transaction: Transaction,
  { database }: Services,
  {
    communityId,
    lastUserId,
    pageSize,
  }: { communityId: string; lastUserId: string; pageSize: number },
): Promise<Membership[]> {
  return readDocuments(
    transaction,
    database
      .collection('memberships')
      .where('communityId', '==', communityId)
      .where('status', '==', 'approved')
      .where('userId', '>', lastUserId)
      .orderBy('userId')
      .limit(pageSize),
  );
}
