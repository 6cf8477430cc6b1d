import { ProcedureError } from '../../api/procedure-error';
import type { MemberContext } from '../../api/trpc';
import { requireAnotherAdmin } from '../memberships/active-admins';
import { writeSuspendedStatus } from '../memberships/apply-suspension';
import { readCommunityMembership } from '../memberships/read-community-membership';
import { finishRideRelease, writeRideRelease } from '../memberships/ride-releases';
import { getSuspensionReference } from '../memberships/suspension-records';
import { isOnTrip } from '../rides/read-rides';
import { runAdminTransaction } from './admin-transaction';
import { writeAuditEntry } from './write-audit-entry';

/** A member on a trip keeps their status until it ends, so that the trip stays tracked. */
export async function suspendMember(
  context: MemberContext,
  { userId, reason }: { userId: string; reason: string },
): Promise<void> {
  const { services, communityId } = context;

  await runAdminTransaction(context, async (transaction) => {
    const member = await readCommunityMembership(transaction, context, userId);
    if (member.status === 'suspended' || member.isSuspensionPending) return;
    if (member.status !== 'approved') throw new ProcedureError('memberChanged');
    await requireAnotherAdmin(transaction, services, member);
    const isSuspensionPending = await isOnTrip(transaction, services, userId);

    transaction.update(services.database.collection('memberships').doc(userId), {
      isSuspensionPending,
      suspensionReason: reason,
    });
    if (!isSuspensionPending) writeSuspendedStatus(transaction, services, userId);
    const record = { communityId, userId };
    transaction.set(getSuspensionReference(services, record), record);
    writeRideRelease(transaction, services, userId);
    writeAuditEntry(transaction, context, {
      action: 'memberSuspended',
      subjectId: userId,
      note: reason,
    });
  });
  await finishRideRelease(services, userId);
}
