import type { NotificationType } from '@liftgate/domain/documents/notification';
import type { RideTransaction } from '@liftgate/domain/documents/payment';
import type { Transaction } from 'firebase-admin/firestore';

import type { Services } from '../../services/services';
import { writeNotification } from '../notifications/write-notification';

/** `paymentReceived` goes to the driver; every other type goes to the rider. */
export function writePaymentNotification(
  transaction: Transaction,
  services: Services,
  { rideId, riderId, driverId, amountMinor, currency }: RideTransaction,
  type: Extract<NotificationType, `payment${string}`>,
): void {
  const [userId, actorId] = type === 'paymentReceived' ? [driverId, riderId] : [riderId, driverId];
  const params = { amountMinor, currency };
  writeNotification(transaction, services, { userId, actorId, type, rideId, params });
}
