import { listAll, updateAll } from '../../database/bulk-operations';
import {
  createOwnDocumentPolicy,
  NO_USER_DATA,
  type UserDataPolicies,
} from '../accounts/user-data-policy';

export const paymentUserData = {
  paymentAccounts: createOwnDocumentPolicy('paymentAccounts'),
  walletTotals: createOwnDocumentPolicy('walletTotals'),
  transactions: {
    async exportData({ database }, userId) {
      const payments = await listAll(
        database.collection('transactions').where('partyIds', 'array-contains', userId),
      );
      return payments.map((payment) => ({
        ...payment,
        instructions: payment.driverId === userId ? payment.instructions : null,
      }));
    },
    eraseData: ({ database }, userId) =>
      updateAll(database.collection('transactions').where('driverId', '==', userId), {
        instructions: null,
      }),
  },
  // A task must repeat its request unchanged, and is deleted once the processor has answered.
  paymentTasks: NO_USER_DATA,
} satisfies Partial<UserDataPolicies>;
