import type { RideTransaction } from '@liftgate/domain/documents/payment';
import type { Transaction } from 'firebase-admin/firestore';

import { readDocument } from '../../database/read-documents';
import type { ChargeRequest, RefundRequest } from '../../services/payments/payment-service';
import type { Services } from '../../services/services';
import { createChargeRequest, PAYMENT_LEASE_MS, type PaymentTask } from './payment-task';
import { readPayment } from './read-payment';
import { recordDecline, recordPayment, recordRefund } from './record-outcome';

/** Takes the lease on the task if it is due. A charge with no card to use counts as a decline. */
function claimTask(services: Services, transactionId: string): Promise<PaymentTask | null> {
  const { database, clock } = services;
  const taskReference = database.collection('paymentTasks').doc(transactionId);
  return database.runTransaction(async (transaction) => {
    const task = await readDocument(transaction, taskReference);
    if (!task || task.dueAt > clock.getTime()) return null;

    const claimedTask = { ...task, dueAt: clock.getTime() + PAYMENT_LEASE_MS };
    if (claimedTask.operation === 'charge' && claimedTask.request === null) {
      const payment = await readPayment(transaction, services, transactionId);
      claimedTask.request = await createChargeRequest(transaction, services, payment);
      if (claimedTask.request === null) {
        await recordDecline(transaction, services, payment);
        return null;
      }
      transaction.update(database.collection('transactions').doc(transactionId), {
        isProcessing: true,
      });
    }
    transaction.set(taskReference, claimedTask);
    return claimedTask;
  });
}

/** Calls `writeOutcome` unless a worker with an overlapping lease has recorded `request` already. */
function recordOnce(
  services: Services,
  transactionId: string,
  request: ChargeRequest | RefundRequest,
  writeOutcome: (transaction: Transaction, payment: RideTransaction) => Promise<void>,
): Promise<void> {
  const taskReference = services.database.collection('paymentTasks').doc(transactionId);
  return services.database.runTransaction(async (transaction) => {
    const task = await readDocument(transaction, taskReference);
    if (task?.request?.idempotencyKey !== request.idempotencyKey) return;
    await writeOutcome(transaction, await readPayment(transaction, services, transactionId));
  });
}

async function sendCharge(services: Services, transactionId: string, request: ChargeRequest) {
  const result = await services.payments.chargeCard(request);
  await recordOnce(services, transactionId, request, (transaction, payment) =>
    result.status === 'declined'
      ? recordDecline(transaction, services, payment)
      : recordPayment(transaction, services, payment, result.providerRef),
  );
}

async function sendRefund(services: Services, transactionId: string, request: RefundRequest) {
  await services.payments.refundCharge(request);
  await recordOnce(services, transactionId, request, (transaction, payment) =>
    recordRefund(transaction, services, payment),
  );
}

/** Sends the transaction's due charge or refund. If this throws, the task is due after the lease. */
export async function runPaymentTask(services: Services, transactionId: string): Promise<void> {
  const task = await claimTask(services, transactionId);
  if (!task?.request) return;
  if (task.operation === 'charge') await sendCharge(services, transactionId, task.request);
  else await sendRefund(services, transactionId, task.request);
}
