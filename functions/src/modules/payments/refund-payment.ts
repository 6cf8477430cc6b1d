import { ProcedureError } from '../../api/procedure-error';
import type { MemberContext } from '../../api/trpc';
import { collectPayment } from './collect-payment';
import { readOwnPayment } from './read-payment';
import { recordRefund } from './record-outcome';

/** Refunds in full. A direct payment is only recorded as refunded: the driver returns the money. */
export async function refundPayment(
  context: MemberContext,
  { rideId }: { rideId: string },
): Promise<void> {
  const { services, userId } = context;
  const { database, clock } = services;
  await database.runTransaction(async (transaction) => {
    const payment = await readOwnPayment(transaction, context, rideId);
    if (payment.driverId !== userId) throw new ProcedureError('paymentActionForbidden');
    if (payment.status === 'refunded') return;
    if (payment.status !== 'succeeded') throw new ProcedureError('paymentStatusChanged');
    if (payment.isProcessing) return;

    if (payment.providerRef === null) {
      await recordRefund(transaction, services, payment);
      return;
    }
    transaction.update(database.collection('transactions').doc(rideId), { isProcessing: true });
    transaction.create(database.collection('paymentTasks').doc(rideId), {
      operation: 'refund',
      request: { idempotencyKey: `${rideId}_refund`, providerRef: payment.providerRef },
      dueAt: clock.getTime(),
    });
  });
  await collectPayment(services, rideId);
}
