import { ProcedureError } from '../../api/procedure-error';
import type { UserContext } from '../../api/trpc';
import { readDocument } from '../../database/read-documents';
import { deleteExpiredUserDocuments } from '../identity-documents/delete-documents';
import { isSoleMember, prepareDeparture } from '../memberships/end-membership';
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
    const [isSole, hasRide, hasPayment] = await Promise.all([
      isSoleMember(transaction, services, membership),
      hasCommittedRide(transaction, services, userId),
      hasUnsettledPayment(transaction, services, userId),
    ]);
    if (isSole !== isClosing) {
      throw new ProcedureError(isClosing ? 'communityHasMembers' : 'soleMember');
    }
    if (hasRide) throw new ProcedureError('leaveBlockedByRide');
    if (hasPayment) throw new ProcedureError('leaveBlockedByPayment');
    const endMembership = await prepareDeparture(transaction, services, membership, isClosing);

    endMembership();
    writeRideRelease(transaction, services, userId);
  });
  await Promise.all([
    finishRideRelease(services, userId),
    deleteExpiredUserDocuments(services, userId),
  ]);
}
