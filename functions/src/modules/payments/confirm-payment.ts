import type { RideTransaction } from '@liftgate/domain/documents/payment';
import type { Transaction } from 'firebase-admin/firestore';

import { ProcedureError } from '../../api/procedure-error';
import type { MemberContext } from '../../api/trpc';
import { readDocument } from '../../database/read-documents';
import { readOwnPayment } from './read-payment';
import { recordPayment } from './record-outcome';

/** The driver confirms a direct payment. The rider does when the driver is no longer a member. */
async function isConfirmer(
  transaction: Transaction,
  { services, userId }: MemberContext,
  { mode, driverId, communityId }: RideTransaction,
): Promise<boolean> {
  if (mode !== 'direct') return false;
  if (userId === driverId) return true;
  const reference = services.database.collection('memberships').doc(driverId);
  const membership = await readDocument(transaction, reference);
  return membership?.status !== 'approved' || membership.communityId !== communityId;
}

/** A procedure, because a rider cannot read the driver's membership. */
export function canConfirmPayment(
  context: MemberContext,
  { rideId }: { rideId: string },
): Promise<boolean> {
  return context.services.database.runTransaction(
    async (transaction) =>
      isConfirmer(transaction, context, await readOwnPayment(transaction, context, rideId)),
    { readOnly: true },
  );
}

export function confirmPayment(
  context: MemberContext,
  { rideId }: { rideId: string },
): Promise<void> {
  return context.services.database.runTransaction(async (transaction) => {
    const payment = await readOwnPayment(transaction, context, rideId);
    if (!(await isConfirmer(transaction, context, payment))) {
      throw new ProcedureError('paymentActionForbidden');
    }
    if (payment.status !== 'pending') return;
    await recordPayment(transaction, context.services, payment, null);
  });
}
