import type { Ride } from '@liftgate/domain/documents/ride';
import { getEarliestDrivingTime } from '@liftgate/domain/ride-rules';
import { COMMITTED_STATUSES } from '@liftgate/domain/ride-status';
import { decodePolyline, findPositionAlong } from '@liftgate/domain/route-progress';
import { type EpochMs, SECOND_MS } from '@liftgate/domain/time';
import { getNextStop } from '@liftgate/domain/tracking';
import { FieldValue } from 'firebase-admin/firestore';

import { createApi } from '../seed/builders/people';
import { getBoardingCode } from '../seed/builders/rides';
import { getCurrentLeg, listDriverRides } from './current-leg';
import { devClock } from './dev-clock';
import { getDevServices } from './dev-services';
import { readDevState } from './dev-state';

const LEG_DURATION_MS = 40 * SECOND_MS;
const BOARDING_DURATION_MS = 8 * SECOND_MS;

/** Writes the ping for this moment of the leg, and returns whether the leg is over. */
async function driveLeg(ride: Ride, driverId: string, legStartedAt: EpochMs): Promise<boolean> {
  const fraction = Math.min(1, (devClock.getTime() - legStartedAt) / LEG_DURATION_MS);
  const leg = await getCurrentLeg(ride);
  const { lat, lng } = getNextStop(ride);
  const position = findPositionAlong(decodePolyline(leg.polyline), fraction * leg.distanceKm) ?? {
    lat,
    lng,
    heading: null,
  };
  const reference = getDevServices().database.collection('pings').doc(ride.id);
  await reference.set({ ...position, driverId, at: FieldValue.serverTimestamp() });
  return fraction === 1;
}

async function advanceRide(ride: Ride, driverId: string): Promise<void> {
  const { trips, ratings } = createApi(driverId);
  const rideId = ride.id;
  const now = devClock.getTime();
  const departureTime = Math.max(ride.matchedAt ?? now, getEarliestDrivingTime(ride));

  if (ride.status === 'matched') {
    if (now >= departureTime) await trips.startDriving({ rideId });
  } else if (ride.startedAt !== null) {
    if (!(await driveLeg(ride, driverId, ride.startedAt))) return;
    await trips.completeTrip({ rideId });
    await ratings.rateRide({ rideId, stars: 5, comment: 'Ready on time. A pleasure to drive.' });
  } else if (ride.arrivedAt !== null) {
    if (now < ride.arrivedAt + BOARDING_DURATION_MS) return;
    await trips.startTrip({ rideId, boardingCode: await getBoardingCode(rideId) });
  } else if (await driveLeg(ride, driverId, departureTime)) {
    await trips.markArrived({ rideId });
  }
}

/** Takes the next step of each ride that a sample neighbour has been matched with. */
export async function runAutopilot(): Promise<void> {
  for (const driverId of Object.values(readDevState().neighbourIds)) {
    for (const ride of await listDriverRides(driverId, COMMITTED_STATUSES)) {
      await advanceRide(ride, driverId);
    }
  }
}
