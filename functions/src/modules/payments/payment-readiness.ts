import type { PaymentAccount } from '@liftgate/domain/documents/payment';
import { canReceivePayouts, isCardMissing } from '@liftgate/domain/payment-rules';
import type { Transaction } from 'firebase-admin/firestore';

import { ProcedureError } from '../../api/procedure-error';
import { readDocument } from '../../database/read-documents';
import type { Services } from '../../services/services';

export async function readPaymentAccount(
  transaction: Transaction,
  { database }: Services,
  userId: string,
): Promise<PaymentAccount> {
  return (
    (await readDocument(transaction, database.collection('paymentAccounts').doc(userId))) ?? {}
  );
}

export async function findRiderPaymentRefusal(
  transaction: Transaction,
  services: Services,
  riderId: string,
): Promise<'cardRequired' | 'paymentOverdue' | null> {
  const [account, overdueTransactions] = await Promise.all([
    readPaymentAccount(transaction, services, riderId),
    transaction.get(
      services.database
        .collection('transactions')
        .where('riderId', '==', riderId)
        .where('status', '==', 'failed')
        .where('retryAt', '==', null)
        .limit(1),
    ),
  ]);
  if (isCardMissing(account, services.payments.mode)) return 'cardRequired';
  return overdueTransactions.empty ? null : 'paymentOverdue';
}

export async function requireRiderCanPay(
  transaction: Transaction,
  services: Services,
  riderId: string,
): Promise<void> {
  const refusal = await findRiderPaymentRefusal(transaction, services, riderId);
  if (refusal) throw new ProcedureError(refusal);
}

export async function hasPayoutAccount(
  transaction: Transaction,
  services: Services,
  driverId: string,
): Promise<boolean> {
  const account = await readPaymentAccount(transaction, services, driverId);
  return canReceivePayouts(account, services.payments.mode);
}

/**
 * Whether `userId` owes a payment or has yet to receive a pending one. A rider's failed charge
 * does not count against the driver, who can do nothing about it.
 */
export async function hasUnsettledPayment(
  transaction: Transaction,
  { database }: Services,
  userId: string,
): Promise<boolean> {
  const transactions = database.collection('transactions');
  const results = await Promise.all(
    [
      transactions.where('riderId', '==', userId).where('status', 'in', ['pending', 'failed']),
      transactions.where('driverId', '==', userId).where('status', '==', 'pending'),
    ].map((query) => transaction.get(query.limit(1))),
  );
  return results.some((result) => !result.empty);
}
