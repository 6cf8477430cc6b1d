import type { RideTransaction } from '@liftgate/domain/documents/payment';
import { CHARGE_RETRY_DELAY_MS } from '@liftgate/domain/payment-rules';
import type { EpochMs } from '@liftgate/domain/time';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import type { Services } from '../../services/services';
import { writePaymentNotification } from './write-payment-notification';

interface ActiveParties {
  isRiderActive: boolean;
  isDriverActive: boolean;
}

/** A payment can settle after a party's deletion, and must not create data about them again. */
async function readActiveParties(
  transaction: Transaction,
  { database }: Services,
  { riderId, driverId }: RideTransaction,
): Promise<ActiveParties> {
  const users = database.collection('users');
  const [rider, driver] = await transaction.getAll(users.doc(riderId), users.doc(driverId));
  return {
    isRiderActive: rider?.data()?.deletedAt === null,
    isDriverActive: driver?.data()?.deletedAt === null,
  };
}

function updateWalletTotals(
  transaction: Transaction,
  { database }: Services,
  payment: RideTransaction,
  { isRiderActive, isDriverActive }: ActiveParties,
  sign: 1 | -1,
): void {
  const totals = database.collection('walletTotals');
  const amount = FieldValue.increment(sign * payment.amountMinor);
  if (isDriverActive) {
    const earnings = { earnedMinor: amount, earnedMinorByMonth: { [payment.month]: amount } };
    transaction.set(
      totals.doc(payment.driverId),
      { [payment.currency]: earnings },
      { merge: true },
    );
  }
  if (isRiderActive) {
    const savedMinor = FieldValue.increment(sign * payment.savedMinor);
    const spending = { spentMinor: amount, savedMinor };
    transaction.set(totals.doc(payment.riderId), { [payment.currency]: spending }, { merge: true });
  }
}

/** Reads, then writes, as `recordRefund` and `recordDecline` do. */
export async function recordPayment(
  transaction: Transaction,
  services: Services,
  payment: RideTransaction,
  providerRef: string | null,
): Promise<void> {
  const { database, clock } = services;
  const parties = await readActiveParties(transaction, services, payment);
  transaction.update(database.collection('transactions').doc(payment.id), {
    status: 'succeeded',
    providerRef,
    instructions: null,
    isProcessing: false,
    retryAt: null,
    paidAt: clock.getTime(),
  });
  transaction.delete(database.collection('paymentTasks').doc(payment.id));
  updateWalletTotals(transaction, services, payment, parties, 1);
  if (parties.isRiderActive) {
    writePaymentNotification(transaction, services, payment, 'paymentSucceeded');
  }
  if (parties.isDriverActive) {
    writePaymentNotification(transaction, services, payment, 'paymentReceived');
  }
}

export async function recordRefund(
  transaction: Transaction,
  services: Services,
  payment: RideTransaction,
): Promise<void> {
  const { database, clock } = services;
  const parties = await readActiveParties(transaction, services, payment);
  transaction.update(database.collection('transactions').doc(payment.id), {
    status: 'refunded',
    isProcessing: false,
    refundedAt: clock.getTime(),
  });
  transaction.delete(database.collection('paymentTasks').doc(payment.id));
  updateWalletTotals(transaction, services, payment, parties, -1);
  if (parties.isRiderActive) {
    writePaymentNotification(transaction, services, payment, 'paymentRefunded');
  }
}

/** The first decline schedules the one automatic retry. A declined "Pay now" leaves it as it is. */
function getRetryTime({ declineCount, retryAt }: RideTransaction, now: EpochMs): EpochMs | null {
  if (declineCount === 0) return now + CHARGE_RETRY_DELAY_MS;
  return retryAt !== null && retryAt > now ? retryAt : null;
}

export async function recordDecline(
  transaction: Transaction,
  services: Services,
  payment: RideTransaction,
): Promise<void> {
  const { database, clock } = services;
  const parties = await readActiveParties(transaction, services, payment);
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
  if (isAutomaticAttempt && parties.isRiderActive) {
    writePaymentNotification(transaction, services, payment, 'paymentFailed');
  }
}
