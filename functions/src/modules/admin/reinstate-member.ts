import { ProcedureError } from '../../api/procedure-error';
import type { MemberContext } from '../../api/trpc';
import { readCommunityMembership } from '../memberships/read-community-membership';
import { finishRideRelease } from '../memberships/ride-releases';
import { getSuspensionReference } from '../memberships/suspension-records';
import { writeNotification } from '../notifications/write-notification';
import { runAdminTransaction } from './admin-transaction';
import { writeAuditEntry } from './write-audit-entry';

export async function reinstateMember(context: MemberContext, userId: string): Promise<void> {
  const { services, communityId } = context;
  await finishRideRelease(services, userId);

  await runAdminTransaction(context, async (transaction) => {
    const member = await readCommunityMembership(transaction, context, userId);
    if (member.status !== 'suspended' && member.status !== 'approved') {
      throw new ProcedureError('memberChanged');
    }
    if (member.status === 'approved' && !member.isSuspensionPending) return;

    transaction.update(services.database.collection('memberships').doc(userId), {
      status: 'approved',
      isSuspensionPending: false,
      suspensionReason: null,
    });
    transaction.delete(getSuspensionReference(services, { communityId, userId }));
    writeAuditEntry(transaction, context, { action: 'memberReinstated', subjectId: userId });
    writeNotification(transaction, services, { userId, type: 'membershipReinstated' });
  });
}
