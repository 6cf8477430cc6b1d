import type { RideTransaction } from '@liftgate/domain/documents/payment';
import { CHARGE_RETRY_DELAY_MS } from '@liftgate/domain/payment-rules';
import type { EpochMs } from '@liftgate/domain/time';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import type { Services } from '../../services/services';
import { writePaymentNotification } from './write-payment-notification';

function updateWalletTotals(
  transaction: Transaction,
  { database }: Services,
  payment: RideTransaction,
  sign: 1 | -1,
): void {
  const totals = database.collection('walletTotals');
  const amount = FieldValue.increment(sign * payment.amountMinor);
  const saved = FieldValue.increment(sign * payment.savedMinor);
  transaction.set(
    totals.doc(payment.driverId),
    {
      [payment.currency]: { earnedMinor: amount, earnedMinorByMonth: { [payment.month]: amount } },
    },
    { merge: true },
  );
  transaction.set(
    totals.doc(payment.riderId),
    { [payment.currency]: { spentMinor: amount, savedMinor: saved } },
    { merge: true },
  );
}

export function recordPayment(
  transaction: Transaction,
  services: Services,
  payment: RideTransaction,
  providerRef: string | null,
): void {
  const { database, clock } = services;
  transaction.update(database.collection('transactions').doc(payment.id), {
    status: 'succeeded',
    providerRef,
    instructions: null,
    isProcessing: false,
    retryAt: null,
    paidAt: clock.getTime(),
  });
  transaction.delete(database.collection('paymentTasks').doc(payment.id));
  updateWalletTotals(transaction, services, payment, 1);
  writePaymentNotification(transaction, services, payment, 'paymentSucceeded');
  writePaymentNotification(transaction, services, payment, 'paymentReceived');
}

export function recordRefund(
  transaction: Transaction,
  services: Services,
  payment: RideTransaction,
): void {
  const { database, clock } = services;
  transaction.update(database.collection('transactions').doc(payment.id), {
    status: 'refunded',
    isProcessing: false,
    refundedAt: clock.getTime(),
  });
  transaction.delete(database.collection('paymentTasks').doc(payment.id));
  updateWalletTotals(transaction, services, payment, -1);
  writePaymentNotification(transaction, services, payment, 'paymentRefunded');
}

/** The first decline schedules the one automatic retry. A declined "Pay now" leaves it as it is. */
function getRetryTime({ declineCount, retryAt }: RideTransaction, now: EpochMs): EpochMs | null {
  if (declineCount === 0) return now + CHARGE_RETRY_DELAY_MS;
  return retryAt !== null && retryAt > now ? retryAt : null;
}

export function recordDecline(
  transaction: Transaction,
  services: Services,
  payment: RideTransaction,
): void {
  const { database, clock } = services;
  const retryAt = getRetryTime(payment, clock.getTime());
  transaction.update(database.collection('transactions').doc(payment.id), {
    status: 'failed',
    isProcessing: false,
    declineCount: payment.declineCount + 1,
    retryAt,
  });

  const taskReference = database.collection('paymentTasks').doc(payment.id);
  if (retryAt === null) transaction.delete(taskReference);
  else transaction.set(taskReference, { operation: 'charge', request: null, dueAt: retryAt });

  const isAutomaticAttempt = retryAt !== payment.retryAt;
  if (isAutomaticAttempt) writePaymentNotification(transaction, services, payment, 'paymentFailed');
}
