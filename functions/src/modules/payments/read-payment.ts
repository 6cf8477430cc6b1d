import type { RideTransaction } from '@liftgate/domain/documents/payment';
import type { Transaction } from 'firebase-admin/firestore';

import { ProcedureError } from '../../api/procedure-error';
import type { MemberContext } from '../../api/trpc';
import { requireData } from '../../database/read-documents';
import type { Services } from '../../services/services';

export async function readPayment(
  transaction: Transaction,
  { database }: Services,
  transactionId: string,
): Promise<RideTransaction> {
  return requireData(await transaction.get(database.collection('transactions').doc(transactionId)));
}

/** Throws `notFound` unless the caller is a party, so that its existence is not revealed. */
export async function readOwnPayment(
  transaction: Transaction,
  { services, userId, communityId }: MemberContext,
  transactionId: string,
): Promise<RideTransaction> {
  const payment = await readPayment(transaction, services, transactionId);
  if (payment.communityId !== communityId || !payment.partyIds.includes(userId)) {
    throw new ProcedureError('notFound', { collection: 'transactions' });
  }
  return payment;
}
