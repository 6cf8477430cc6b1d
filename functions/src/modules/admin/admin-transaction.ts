import type { Transaction } from 'firebase-admin/firestore';

import { ProcedureError } from '../../api/procedure-error';
import type { MemberContext } from '../../api/trpc';
import { requireActiveMember } from '../memberships/require-membership';

/** Checks the caller's role again inside the transaction: two admins can demote each other. */
export function runAdminTransaction<Result>(
  context: MemberContext,
  operation: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return context.services.database.runTransaction(async (transaction) => {
    const { role } = await requireActiveMember(transaction, context.services, context);
    if (role !== 'admin') throw new ProcedureError('notAdmin');
    return operation(transaction);
  });
}
