import { MAX_ALERT_DETOUR_MIN } from '@liftgate/domain/commutes';
import type { DriverPreferences } from '@liftgate/domain/documents/commute';
import type { Ride } from '@liftgate/domain/documents/ride';
import { getFreeSeatCount } from '@liftgate/domain/ride-rules';

import { iteratePages } from '../../database/iterate-pages';
import { processDocuments } from '../../jobs/process-documents';
import type { Services } from '../../services/services';
import { listHiddenUserIds } from '../blocks/hidden-members';
import { isActiveMember } from '../memberships/require-membership';
import { writeNotification } from '../notifications/write-notification';
import { readRide } from '../rides/read-rides';
import { calculateDetourMin } from './calculate-detour';

interface DriverAlert {
  userId: string;
  /** `null` when the request is not on the driver's way. */
  detourMin: number | null;
}

async function findAlert(
  services: Services,
  ride: Ride,
  { userId, commutes, requestAlerts }: DriverPreferences,
): Promise<DriverAlert | null> {
  if (userId === ride.riderId) return null;
  const detourMin = await calculateDetourMin(services, commutes, ride);
  const isOnTheWay = detourMin !== null && detourMin <= MAX_ALERT_DETOUR_MIN;
  if (!isOnTheWay && requestAlerts !== 'all') return null;

  const [membership, vehicleSnapshot] = await Promise.all([
    services.database.collection('memberships').doc(userId).get(),
    services.database.collection('vehicles').doc(userId).get(),
  ]);
  const vehicle = vehicleSnapshot.data();
  if (!isActiveMember(membership.data(), ride.communityId)) return null;
  if (!vehicle || getFreeSeatCount(vehicle) < ride.seats) return null;
  return { userId, detourMin: isOnTheWay ? detourMin : null };
}

async function listAlerts(services: Services, ride: Ride): Promise<DriverAlert[]> {
  const subscribers = services.database
    .collection('driverPreferences')
    .where('communityId', '==', ride.communityId)
    .where('requestAlerts', 'in', ['onMyWay', 'all']);
  const hiddenUserIds = await listHiddenUserIds(services, ride.riderId);
  const alerts = [];
  for await (const page of iteratePages(subscribers)) {
    const results = await Promise.all(
      page
        .filter(({ id }) => !hiddenUserIds.includes(id))
        .map((snapshot) => findAlert(services, ride, snapshot.data())),
    );
    alerts.push(...results.filter((alert) => alert !== null));
  }
  return alerts;
}

async function alertDriversOfRide(services: Services, ride: Ride): Promise<void> {
  const alerts = await listAlerts(services, ride);
  const droppedRide = ride.replacesRideId
    ? (await services.database.collection('rides').doc(ride.replacesRideId).get()).data()
    : undefined;

  await services.database.runTransaction(async (transaction) => {
    const currentRide = await readRide(transaction, services, ride.id);
    if (!currentRide || currentRide.driverAlertAt === null) return;

    transaction.update(services.database.collection('rides').doc(ride.id), { driverAlertAt: null });
    for (const { userId, detourMin } of alerts) {
      if (userId === droppedRide?.driverId) continue;
      writeNotification(transaction, services, {
        userId,
        type: detourMin === null ? 'requestPosted' : 'requestOnYourWay',
        rideId: ride.id,
        actorId: ride.riderId,
        params: { scheduledAt: ride.scheduledAt, ...(detourMin !== null && { detourMin }) },
      });
    }
  });
}

/** Runs as a job, so that routing for every driver never delays the rider's submit. */
export function alertDrivers(services: Services): Promise<void> {
  return processDocuments(
    services.database.collection('rides').where('driverAlertAt', '<=', services.clock.getTime()),
    (snapshot) => alertDriversOfRide(services, snapshot.data()),
  );
}
