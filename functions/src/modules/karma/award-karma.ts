import { KARMA_POINTS, type KarmaEvent } from '@liftgate/domain/documents/user';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import type { Services } from '../../services/services';

/** The event's id is derived, so a second award for the same cause fails the transaction. */
export function awardKarma(
  transaction: Transaction,
  { database, clock }: Services,
  { userId, rideId, reason }: Pick<KarmaEvent, 'userId' | 'rideId' | 'reason'>,
): void {
  const id = `${rideId}_${userId}_${reason}`;
  const points = KARMA_POINTS[reason];
  transaction.create(database.collection('karmaEvents').doc(id), {
    id,
    userId,
    rideId,
    points,
    reason,
    at: clock.getTime(),
  });
  transaction.update(database.collection('users').doc(userId), {
    karma: FieldValue.increment(points),
  });
}
