import type { MemberContext } from '../../api/trpc';
import { requireData } from '../../database/read-documents';
import { generateUnusedInviteCode } from '../communities/invite-codes';
import { runAdminTransaction } from './admin-transaction';
import { writeAuditEntry } from './write-audit-entry';

export function rotateInviteCode(
  context: MemberContext,
  currentCode: string,
): Promise<{ inviteCode: string }> {
  const { services, communityId } = context;
  const reference = services.database.collection('inviteCodes').doc(communityId);
  return runAdminTransaction(context, async (transaction) => {
    const stored = requireData(await transaction.get(reference));
    if (stored.code !== currentCode) return { inviteCode: stored.code };
    const code = await generateUnusedInviteCode(transaction, services);

    transaction.set(reference, { communityId, code, createdAt: services.clock.getTime() });
    writeAuditEntry(transaction, context, { action: 'inviteCodeRotated' });
    return { inviteCode: code };
  });
}
