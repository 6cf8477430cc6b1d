import { isActiveAdmin, type Membership } from '@liftgate/domain/documents/community';
import type { Transaction } from 'firebase-admin/firestore';

import { ProcedureError } from '../../api/procedure-error';
import { readDocuments } from '../../database/read-documents';
import type { Services } from '../../services/services';

const MAX_LISTED_ADMINS = 50;

/** Lists the ids of the active admins of the community, other than `userId`. */
export async function listOtherAdminIds(
  transaction: Transaction,
  { database }: Services,
  { userId, communityId }: Pick<Membership, 'userId' | 'communityId'>,
): Promise<string[]> {
  const admins = await readDocuments(
    transaction,
    database
      .collection('memberships')
      .where('communityId', '==', communityId)
      .where('role', '==', 'admin')
      .where('status', '==', 'approved')
      .where('isSuspensionPending', '==', false)
      .limit(MAX_LISTED_ADMINS),
  );
  return admins.map((admin) => admin.userId).filter((adminId) => adminId !== userId);
}

/** Throws `lastAdmin` when the community would have no active admin without `membership`. */
export async function requireAnotherAdmin(
  transaction: Transaction,
  services: Services,
  membership: Membership,
): Promise<void> {
  if (!isActiveAdmin(membership)) return;
  const otherAdminIds = await listOtherAdminIds(transaction, services, membership);
  if (otherAdminIds.length === 0) throw new ProcedureError('lastAdmin');
}
