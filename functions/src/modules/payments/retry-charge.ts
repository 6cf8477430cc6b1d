import { HOUR_MS } from '@liftgate/domain/time';

import { ProcedureError } from '../../api/procedure-error';
import type { MemberContext } from '../../api/trpc';
import { requireData } from '../../database/read-documents';
import { checkRateLimit, type RateLimit } from '../rate-limits/consume-rate-limit';
import { collectPayment } from './collect-payment';
import { createChargeRequest } from './payment-task';
import { readOwnPayment } from './read-payment';

/** Card networks penalise repeated attempts on a declined card. */
const RETRY_CHARGE_LIMIT: RateLimit = {
  name: 'retryCharge',
  maxCount: 20,
  windowMs: HOUR_MS,
};

function queueCharge(context: MemberContext, rideId: string): Promise<void> {
  const { services, userId } = context;
  const { database, clock } = services;
  return database.runTransaction(async (transaction) => {
    const payment = await readOwnPayment(transaction, context, rideId);
    if (payment.riderId !== userId || payment.mode !== 'card') {
      throw new ProcedureError('paymentActionForbidden');
    }
    // A charge with an unknown outcome may have succeeded, so no other can start beside it.
    if (payment.status !== 'failed' || payment.isProcessing) return;

    const recordUse = await checkRateLimit(transaction, services, RETRY_CHARGE_LIMIT, userId);
    const request = await createChargeRequest(transaction, services, payment);
    if (request === null) throw new ProcedureError('cardRequired');
    recordUse();
    transaction.update(database.collection('transactions').doc(rideId), { isProcessing: true });
    transaction.set(database.collection('paymentTasks').doc(rideId), {
      operation: 'charge',
      request,
      dueAt: clock.getTime(),
    });
  });
}

/** "Pay now". `isProcessing` in the result means that the job will finish the charge. */
export async function retryCharge(context: MemberContext, { rideId }: { rideId: string }) {
  const { services } = context;
  await queueCharge(context, rideId);
  await collectPayment(services, rideId);
  const { status, isProcessing } = requireData(
    await services.database.collection('transactions').doc(rideId).get(),
  );
  if (status === 'failed' && !isProcessing) throw new ProcedureError('cardDeclined');
  return { isProcessing };
}
