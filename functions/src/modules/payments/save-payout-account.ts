import type { PayoutAccount } from '@liftgate/domain/documents/payment';
import { canReceivePayouts, getPaymentInstructions } from '@liftgate/domain/payment-rules';

import { ProcedureError } from '../../api/procedure-error';
import type { MemberContext } from '../../api/trpc';
import { requireActiveMember } from '../memberships/require-membership';

const MAX_UPDATED_PAYMENTS = 200;

/** Also updates the instructions on pending direct payments, so that nobody pays a closed account. */
export async function savePayoutAccount(
  context: MemberContext,
  payoutAccount: PayoutAccount,
): Promise<void> {
  const { services, userId } = context;
  const { database, payments } = services;
  const account = { payoutAccount, isPayoutAccountPrivate: payments.mode === 'card' };
  if (!canReceivePayouts(account, payments.mode)) {
    throw new ProcedureError('bankAccountRequired');
  }

  await database.runTransaction(async (transaction) => {
    await requireActiveMember(transaction, services, context);
    const pendingPayments = await transaction.get(
      database
        .collection('transactions')
        .where('driverId', '==', userId)
        .where('status', '==', 'pending')
        .where('mode', '==', 'direct')
        .limit(MAX_UPDATED_PAYMENTS),
    );
    const reference = database.collection('paymentAccounts').doc(userId);
    transaction.set(reference, account, { mergeFields: Object.keys(account) });
    for (const { ref } of pendingPayments.docs) {
      transaction.update(ref, { instructions: getPaymentInstructions(account) });
    }
  });
}
