import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import { readDocument } from '../../database/read-documents';
import type { Services } from '../../services/services';

export async function listHiddenUserIds({ database }: Services, userId: string): Promise<string[]> {
  return (await database.collection('hiddenMembers').doc(userId).get()).data()?.userIds ?? [];
}

export async function isBlockedPair(
  transaction: Transaction,
  { database }: Services,
  userId: string,
  otherUserId: string,
): Promise<boolean> {
  const hidden = await readDocument(transaction, database.collection('hiddenMembers').doc(userId));
  return hidden?.userIds.includes(otherUserId) ?? false;
}

export function writePairVisibility(
  transaction: Transaction,
  { database }: Services,
  { blockerId, blockedId }: { blockerId: string; blockedId: string },
  visibility: 'hidden' | 'visible',
): void {
  for (const [userId, otherUserId] of [
    [blockerId, blockedId],
    [blockedId, blockerId],
  ] as const) {
    const userIds =
      visibility === 'hidden'
        ? FieldValue.arrayUnion(otherUserId)
        : FieldValue.arrayRemove(otherUserId);
    transaction.set(database.collection('hiddenMembers').doc(userId), { userIds }, { merge: true });
  }
}
