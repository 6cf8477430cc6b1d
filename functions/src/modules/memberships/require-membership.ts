import type { Membership } from '@liftgate/domain/documents/community';
import type { Transaction } from 'firebase-admin/firestore';

import { ProcedureError } from '../../api/procedure-error';
import { readDocument } from '../../database/read-documents';
import type { Services } from '../../services/services';

export function requireApproved(membership: Membership | undefined): Membership {
  if (membership?.status !== 'approved') throw new ProcedureError('notMember');
  return membership;
}

export function isActiveMember(
  membership: Membership | undefined,
  communityId: string,
): membership is Membership {
  return (
    membership?.communityId === communityId &&
    membership.status === 'approved' &&
    !membership.isSuspensionPending
  );
}

/**
 * Checks that the member may start something new. Reading the membership inside `transaction`
 * orders the operation before or after a concurrent suspension, departure or deletion.
 */
export async function requireActiveMember(
  transaction: Transaction,
  { database }: Services,
  { userId, communityId }: Pick<Membership, 'userId' | 'communityId'>,
): Promise<Membership> {
  const membership = requireApproved(
    await readDocument(transaction, database.collection('memberships').doc(userId)),
  );
  if (membership.communityId !== communityId) throw new ProcedureError('notMember');
  if (membership.isSuspensionPending) throw new ProcedureError('suspensionPending');
  return membership;
}
