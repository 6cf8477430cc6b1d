import type { NotificationType } from '@liftgate/domain/documents/notification';
import type { Ride } from '@liftgate/domain/documents/ride';
import type { Transaction } from 'firebase-admin/firestore';

import type { Services } from '../../services/services';
import { writeNotification } from '../notifications/write-notification';

export function writeRideNotification(
  transaction: Transaction,
  services: Services,
  ride: Pick<Ride, 'id' | 'scheduledAt'>,
  notification: { userId: string; type: NotificationType; actorId: string | null },
): void {
  writeNotification(transaction, services, {
    ...notification,
    rideId: ride.id,
    params: { scheduledAt: ride.scheduledAt },
  });
}
