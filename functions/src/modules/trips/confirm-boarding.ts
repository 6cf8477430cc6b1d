import type { MemberContext } from '../../api/trpc';
import { readOwnRide } from '../rides/read-rides';
import { writeRideNotification } from '../rides/write-ride-notification';
import { requireRideStatus } from './require-ride-status';

/** Lets the driver start the trip without the boarding code, also once the code is locked. */
export function confirmBoarding(context: MemberContext, rideId: string): Promise<void> {
  const { services, userId } = context;

  return services.database.runTransaction(async (transaction) => {
    const ride = await readOwnRide(transaction, context, rideId, 'rider');
    const now = services.clock.getTime();
    requireRideStatus(ride, ['driverArriving', 'inProgress'], now);
    const isSettled = ride.status === 'inProgress' || ride.boardingConfirmedAt !== null;
    if (isSettled || ride.driverId === null) return;

    transaction.update(services.database.collection('rides').doc(rideId), {
      boardingConfirmedAt: now,
    });
    writeRideNotification(transaction, services, ride, {
      userId: ride.driverId,
      type: 'boardingConfirmed',
      actorId: userId,
    });
  });
}
