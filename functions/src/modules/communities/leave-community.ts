import { ProcedureError } from '../../api/procedure-error';
import type { UserContext } from '../../api/trpc';
import { readDocument } from '../../database/read-documents';
import { deleteExpiredUserDocuments } from '../identity-documents/delete-documents';
import { isSoleMember, prepareMembershipEnd } from '../memberships/end-membership';
import { finishRideRelease, writeRideRelease } from '../memberships/ride-releases';
import { hasUnsettledPayment } from '../payments/payment-readiness';
import { applyMemberRideDeadlines } from '../rides/apply-ride-deadlines';
import { hasCommittedRide } from '../rides/read-rides';

/** `isClosing` must be `true` exactly when the caller is the sole member. */
export async function leaveCommunity(
  { services, userId }: UserContext,
  { isClosing }: { isClosing: boolean },
): Promise<void> {
  await applyMemberRideDeadlines(services, userId);
  await services.database.runTransaction(async (transaction) => {
    const reference = services.database.collection('memberships').doc(userId);
    const membership = await readDocument(transaction, reference);
    if (!membership || membership.status === 'left') return;
    if ((await isSoleMember(transaction, services, membership)) !== isClosing) {
      throw new ProcedureError(isClosing ? 'communityHasMembers' : 'soleMember');
    }
    if (await hasCommittedRide(transaction, services, userId)) {
      throw new ProcedureError('leaveBlockedByRide');
    }
    if (await hasUnsettledPayment(transaction, services, userId)) {
      throw new ProcedureError('leaveBlockedByPayment');
    }
    const endMembership = await prepareMembershipEnd(transaction, services, userId);

    endMembership();
    writeRideRelease(transaction, services, userId);
  });
  await finishRideRelease(services, userId);
  await deleteExpiredUserDocuments(services, userId);
}
