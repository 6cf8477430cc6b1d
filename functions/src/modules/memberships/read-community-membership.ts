import type { Membership } from '@liftgate/domain/documents/community';
import type { Transaction } from 'firebase-admin/firestore';

import { ProcedureError } from '../../api/procedure-error';
import type { MemberContext } from '../../api/trpc';
import { readDocument } from '../../database/read-documents';

/** Reads the membership of `userId`. One in another community is reported as not found. */
export async function readCommunityMembership(
  transaction: Transaction,
  { services, communityId }: MemberContext,
  userId: string,
): Promise<Membership> {
  const reference = services.database.collection('memberships').doc(userId);
  const membership = await readDocument(transaction, reference);
  if (membership?.communityId !== communityId) throw new ProcedureError('notFound');
  return membership;
}
