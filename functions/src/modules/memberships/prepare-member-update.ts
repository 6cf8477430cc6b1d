import { type Membership, VERIFIED_STATUSES } from '@liftgate/domain/documents/community';
import { createMemberSearchFields } from '@liftgate/domain/member-search';
import type { Transaction } from 'firebase-admin/firestore';

import type { Services } from '../../services/services';
import { writeAuditEntry } from '../admin/write-audit-entry';
import { writeNotification } from '../notifications/write-notification';
import { listOtherAdminIds } from './active-admins';

/**
 * Returns the write that copies `name` and `phone` onto `membership`. A new name is reported to
 * the admins, who verified the previous one.
 */
export async function prepareMemberUpdate(
  transaction: Transaction,
  services: Services,
  membership: Membership,
  { name, phone }: Pick<Membership, 'name' | 'phone'>,
): Promise<() => void> {
  const { userId, communityId, unit } = membership;
  const isRenamed = name !== membership.name && VERIFIED_STATUSES.includes(membership.status);
  const adminIds = isRenamed ? await listOtherAdminIds(transaction, services, membership) : [];

  return () => {
    transaction.update(services.database.collection('memberships').doc(userId), {
      name,
      phone,
      ...createMemberSearchFields(name, unit),
    });
    if (!isRenamed) return;
    writeAuditEntry(
      transaction,
      { services, userId, communityId },
      { action: 'memberRenamed', subjectId: userId, note: membership.name },
    );
    for (const adminId of adminIds) {
      writeNotification(transaction, services, {
        userId: adminId,
        type: 'memberRenamed',
        actorId: userId,
      });
    }
  };
}
