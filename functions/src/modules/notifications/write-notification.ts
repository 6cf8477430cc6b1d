import type { Notification } from '@liftgate/domain/documents/notification';
import {
  NOTIFICATION_EMAIL_DELAY_MS,
  NOTIFICATION_RULES,
} from '@liftgate/domain/notification-rules';
import type { EpochMs } from '@liftgate/domain/time';
import type { Transaction } from 'firebase-admin/firestore';

import type { Services } from '../../services/services';

type NewNotification = Pick<Notification, 'userId' | 'type'> &
  Partial<Pick<Notification, 'rideId' | 'actorId' | 'params'>>;

export function createNotification(
  id: string,
  at: EpochMs,
  { userId, type, rideId = null, actorId = null, params = {} }: NewNotification,
): Notification {
  const emailAt = NOTIFICATION_RULES[type].isImportant ? at + NOTIFICATION_EMAIL_DELAY_MS : null;
  return { id, userId, type, rideId, actorId, params, read: false, at, emailAt };
}

/** Reads nothing, so it can follow the transaction's other writes. */
export function writeNotification(
  transaction: Transaction,
  { database, clock }: Services,
  notification: NewNotification,
): void {
  const reference = database.collection('notifications').doc();
  transaction.create(reference, createNotification(reference.id, clock.getTime(), notification));
}
