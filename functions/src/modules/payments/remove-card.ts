import { UNFINISHED_STATUSES } from '@liftgate/domain/ride-status';

import { ProcedureError } from '../../api/procedure-error';
import type { MemberContext } from '../../api/trpc';

export function removeCard({ services: { database }, userId }: MemberContext): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const unfinishedRides = await transaction.get(
      database
        .collection('rides')
        .where('riderId', '==', userId)
        .where('status', 'in', UNFINISHED_STATUSES)
        .limit(1),
    );
    if (!unfinishedRides.empty) throw new ProcedureError('cardInUse');
    const reference = database.collection('paymentAccounts').doc(userId);
    transaction.set(reference, { card: null }, { mergeFields: ['card'] });
  });
}
