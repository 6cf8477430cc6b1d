import { getNextUnmatchedWarningTime } from '@liftgate/domain/unmatched-warning';

import type { Services } from '../../services/services';
import { notifyRiderOfTrip } from '../trips/notify-rider-of-trip';
import { processDueRides } from './process-due-rides';
import { writeRideNotification } from './write-ride-notification';

export function warnUnmatchedRiders(services: Services): Promise<void> {
  return processDueRides(services, 'unmatchedWarningAt', (transaction, ride) => {
    writeRideNotification(transaction, services, ride, {
      userId: ride.riderId,
      type: 'requestUnmatched',
      actorId: null,
    });
    return { unmatchedWarningAt: getNextUnmatchedWarningTime(ride, services.clock.getTime()) };
  });
}

export function warnOfOverdueRides(services: Services): Promise<void> {
  return processDueRides(services, 'overdueAt', (transaction, ride) => {
    if (ride.status !== 'inProgress') {
      notifyRiderOfTrip(transaction, services, ride, 'pickupOverdue');
      return {};
    }
    if (ride.driverId !== null) {
      writeRideNotification(transaction, services, ride, {
        userId: ride.driverId,
        type: 'tripOverdue',
        actorId: ride.riderId,
      });
    }
    notifyRiderOfTrip(transaction, services, ride, 'overdue');
    return {};
  });
}

export function deleteExpiredContactData(services: Services): Promise<void> {
  return processDueRides(services, 'contactExpiresAt', (transaction, ride) => {
    transaction.delete(services.database.collection('pings').doc(ride.id));
    transaction.delete(services.database.collection('boardingCodes').doc(ride.id));
    return { phones: null };
  });
}
