import type { Ride, RideWaypoint } from '@liftgate/domain/documents/ride';

import { listAll } from '../../database/bulk-operations';
import { iteratePages } from '../../database/iterate-pages';
import type { Services } from '../../services/services';
import {
  createOwnedDocumentsPolicy,
  NO_USER_DATA,
  type UserDataPolicies,
} from '../accounts/user-data-policy';
import { toOpenRequest } from './write-open-ride';

function queryRides({ database }: Services, userId: string) {
  return database.collection('rides').where('partyIds', 'array-contains', userId);
}

function toExportedRide(ride: Ride, userId: string) {
  if (ride.riderId === userId) return { ...ride, vehicle: null, phones: null };
  const { status, vehicle, startedAt, endedAt } = ride;
  return { ...toOpenRequest(ride), driverId: userId, status, vehicle, startedAt, endedAt };
}

/** Has an empty address and the gate's position, so that the driver's map has a position to show. */
async function createErasedWaypoint({ database }: Services, ride: Ride): Promise<RideWaypoint> {
  const gate = (await database.collection('communities').doc(ride.communityId).get()).data()?.gate;
  return { address: '', publicName: '', lat: gate?.lat ?? 0, lng: gate?.lng ?? 0 };
}

async function eraseRide(services: Services, ride: Ride, userId: string): Promise<void> {
  const { database } = services;
  const reference = database.collection('rides').doc(ride.id);
  // The last ping is at the rider's destination.
  const batch = database.batch().delete(database.collection('pings').doc(ride.id));
  if (ride.riderId === userId) {
    const waypoint = await createErasedWaypoint(services, ride);
    batch.update(reference, {
      pickup: waypoint,
      destination: waypoint,
      polyline: '',
      note: '',
      passenger: null,
      phones: null,
    });
  } else {
    batch.update(reference, { vehicle: null, phones: null });
  }
  await batch.commit();
}

export const rideUserData = {
  rides: {
    async exportData(services, userId) {
      const rides = await listAll(queryRides(services, userId));
      return rides.map((ride) => toExportedRide(ride, userId));
    },
    async eraseData(services, userId) {
      for await (const page of iteratePages(queryRides(services, userId))) {
        await Promise.all(page.map((snapshot) => eraseRide(services, snapshot.data(), userId)));
      }
    },
  },
  boardingCodes: createOwnedDocumentsPolicy('boardingCodes', 'riderId'),
  // Erased with its ride.
  pings: { ...createOwnedDocumentsPolicy('pings', 'driverId'), eraseData: null },
  // A copy of an open ride, deleted when that ride is cancelled.
  openRequests: NO_USER_DATA,
} satisfies Partial<UserDataPolicies>;
