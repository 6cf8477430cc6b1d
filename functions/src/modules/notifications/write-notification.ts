import type { Notification } from '@liftgate/domain/documents/notification';
import type { Transaction } from 'firebase-admin/firestore';

import type { Services } from '../../services/services';

type NewNotification = Pick<Notification, 'userId' | 'type'> &
  Partial<Pick<Notification, 'rideId' | 'actorId' | 'params'>>;

/** Reads nothing, so it can follow the transaction's other writes. */
export function writeNotification(
  transaction: Transaction,
  { database, clock }: Services,
  { userId, type, rideId = null, actorId = null, params = {} }: NewNotification,
): void {
  const reference = database.collection('notifications').doc();
  transaction.create(reference, {
    id: reference.id,
    userId,
    type,
    rideId,
    actorId,
    params,
    read: false,
    at: clock.getTime(),
  });
}
