import type { Membership } from '@liftgate/domain/documents/community';

import { ProcedureError } from '../../api/procedure-error';
import type { MemberContext } from '../../api/trpc';
import { requireAnotherAdmin } from '../memberships/active-admins';
import { readCommunityMembership } from '../memberships/read-community-membership';
import { writeNotification } from '../notifications/write-notification';
import { runAdminTransaction } from './admin-transaction';
import { writeAuditEntry } from './write-audit-entry';

const EVENTS_BY_ROLE = {
  admin: { action: 'memberPromoted', type: 'promotedToAdmin' },
  member: { action: 'memberDemoted', type: 'demotedToMember' },
} as const;

export function changeRole(
  context: MemberContext,
  userId: string,
  role: Membership['role'],
): Promise<void> {
  const { services } = context;
  return runAdminTransaction(context, async (transaction) => {
    const member = await readCommunityMembership(transaction, context, userId);
    if (member.role === role) return;
    if (role === 'member') {
      await requireAnotherAdmin(transaction, services, member);
    } else if (member.status !== 'approved' || member.isSuspensionPending) {
      throw new ProcedureError('memberChanged');
    }

    const { action, type } = EVENTS_BY_ROLE[role];
    transaction.update(services.database.collection('memberships').doc(userId), { role });
    writeAuditEntry(transaction, context, { action, subjectId: userId });
    if (userId !== context.userId) {
      writeNotification(transaction, services, { userId, type, actorId: context.userId });
    }
  });
}
