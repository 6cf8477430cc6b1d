import { VERIFIED_STATUSES } from '@liftgate/domain/documents/community';

import { ProcedureError } from '../../api/procedure-error';
import type { UserContext } from '../../api/trpc';
import { readDocument } from '../../database/read-documents';
import { deleteExpiredUserDocuments } from '../identity-documents/delete-documents';
import { prepareMembershipRemoval } from '../memberships/end-membership';

export async function withdrawApplication({ services, userId }: UserContext): Promise<void> {
  await services.database.runTransaction(async (transaction) => {
    const reference = services.database.collection('memberships').doc(userId);
    const membership = await readDocument(transaction, reference);
    if (!membership) return;
    if (VERIFIED_STATUSES.includes(membership.status)) {
      throw new ProcedureError('applicationChanged');
    }
    const removeMembership = await prepareMembershipRemoval(transaction, services, membership);
    removeMembership();
  });
  await deleteExpiredUserDocuments(services, userId);
}
