import { getEarliestDrivingTime, getEffectiveStatus } from '@liftgate/domain/ride-rules';
import { UNDER_WAY_STATUSES } from '@liftgate/domain/ride-status';

import { ProcedureError } from '../../api/procedure-error';
import type { MemberContext } from '../../api/trpc';
import { readDocument } from '../../database/read-documents';
import { requireActiveMember } from '../memberships/require-membership';
import { readDriverRides, readOwnRide } from '../rides/read-rides';
import { writeRideNotification } from '../rides/write-ride-notification';
import { writeRideStatus } from '../rides/write-ride-status';
import { requireRideStatus } from './require-ride-status';

export function startDriving(context: MemberContext, rideId: string): Promise<void> {
  const { services, userId } = context;

  return services.database.runTransaction(async (transaction) => {
    const ride = await readOwnRide(transaction, context, rideId, 'driver');
    const now = services.clock.getTime();
    requireRideStatus(ride, ['matched', 'driverArriving'], now);
    if (ride.status === 'driverArriving') return;
    if (now < getEarliestDrivingTime(ride)) throw new ProcedureError('tooEarlyToStart');

    const [tripsUnderWay, currentVehicle] = await Promise.all([
      readDriverRides(transaction, services, userId, UNDER_WAY_STATUSES),
      readDocument(transaction, services.database.collection('vehicles').doc(userId)),
      requireActiveMember(transaction, services, context),
    ]);
    if (tripsUnderWay.some((trip) => getEffectiveStatus(trip, now) === trip.status)) {
      throw new ProcedureError('anotherTripUnderWay');
    }

    // The driver may have changed cars since the match, and the rider checks the plate.
    const vehicle = currentVehicle ?? ride.vehicle;
    writeRideStatus(transaction, services, ride, { status: 'driverArriving', vehicle });
    writeRideNotification(transaction, services, ride, {
      userId: ride.riderId,
      type: 'driverOnTheWay',
      actorId: userId,
    });
  });
}
