import type { ErrorReason } from '@liftgate/domain/error-reasons/error-reason';

import { ProcedureError } from '../../api/procedure-error';
import type { UserContext } from '../../api/trpc';
import { readDocument } from '../../database/read-documents';
import { deleteExpiredUserDocuments } from '../identity-documents/delete-documents';
import { isSoleMember, prepareDeparture } from '../memberships/end-membership';
import { finishRideRelease, writeRideRelease } from '../memberships/ride-releases';
import { hasUnsettledPayment } from '../payments/payment-readiness';
import { applyMemberRideDeadlines } from '../rides/apply-ride-deadlines';
import { hasCommittedRide } from '../rides/read-rides';

/** Ends the caller's membership, or returns why it cannot end. */
function attemptDeparture(
  { services, userId }: UserContext,
  isClosing: boolean,
): Promise<ErrorReason | null> {
  return services.database.runTransaction(async (transaction) => {
    const reference = services.database.collection('memberships').doc(userId);
    const membership = await readDocument(transaction, reference);
    if (!membership || membership.status === 'left') return null;
    const [isSole, hasRide, hasPayment] = await Promise.all([
      isSoleMember(transaction, services, membership),
      hasCommittedRide(transaction, services, userId),
      hasUnsettledPayment(transaction, services, userId),
    ]);
    if (isSole !== isClosing) return isClosing ? 'communityHasMembers' : 'soleMember';
    if (hasRide) return 'leaveBlockedByRide';
    if (hasPayment) return 'leaveBlockedByPayment';
    const endMembership = await prepareDeparture(transaction, services, membership, isClosing);

    endMembership();
    writeRideRelease(transaction, services, userId);
    return null;
  });
}

/** `isClosing` must be `true` exactly when the caller is the sole member. */
export async function leaveCommunity(
  context: UserContext,
  { isClosing }: { isClosing: boolean },
): Promise<void> {
  const { services, userId } = context;
  let refusal = await attemptDeparture(context, isClosing);
  if (refusal === 'leaveBlockedByRide') {
    await applyMemberRideDeadlines(services, userId);
    refusal = await attemptDeparture(context, isClosing);
  }
  if (refusal) throw new ProcedureError(refusal);

  await Promise.all([
    finishRideRelease(services, userId),
    deleteExpiredUserDocuments(services, userId),
  ]);
}
