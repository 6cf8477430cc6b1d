import type { NotificationType } from '@liftgate/domain/documents/notification';
import type { Ride } from '@liftgate/domain/documents/ride';
import type { Transaction } from 'firebase-admin/firestore';

import type { Services } from '../../services/services';
import { writeNotification } from '../notifications/write-notification';

/** The rider's notification types: for their own trip, and for their passenger's. */
const NOTIFICATION_TYPES = {
  arrived: { own: 'driverArrived', passenger: 'passengerDriverArrived' },
  pickupOverdue: { own: null, passenger: 'passengerPickupOverdue' },
  started: { own: 'tripStarted', passenger: 'passengerPickedUp' },
  overdue: { own: null, passenger: 'passengerTripOverdue' },
  completed: { own: 'tripCompleted', passenger: 'passengerDroppedOff' },
  // A deadline is no evidence that the passenger arrived.
  timedOut: { own: 'tripCompleted', passenger: 'passengerTripTimedOut' },
} satisfies Record<string, Record<'own' | 'passenger', NotificationType | null>>;

export function notifyRiderOfTrip(
  transaction: Transaction,
  services: Services,
  { id, riderId, driverId, scheduledAt, passenger }: Ride,
  event: keyof typeof NOTIFICATION_TYPES,
): void {
  const type = NOTIFICATION_TYPES[event][passenger ? 'passenger' : 'own'];
  if (type === null) return;
  writeNotification(transaction, services, {
    userId: riderId,
    type,
    rideId: id,
    actorId: driverId,
    params: { scheduledAt, ...(passenger && { passenger: passenger.name }) },
  });
}
