import { randomUUID } from 'node:crypto';

import type { Ride } from '@liftgate/domain/documents/ride';
import type { Waypoint } from '@liftgate/domain/geography';
import type { Passenger } from '@liftgate/domain/passenger';
import type { RideStatus } from '@liftgate/domain/ride-status';
import { type EpochMs, HOUR_MS, MINUTE_MS } from '@liftgate/domain/time';
import { requireData } from '@liftgate/functions/src/database/read-documents';
import { runJobs } from '@liftgate/functions/src/jobs/run-jobs';

import { SAMPLE_WAYPOINTS } from '../../fakes/server/sample-waypoints';
import { devClock } from '../../functions/dev-clock';
import { getDevServices } from '../../functions/dev-services';
import type { Person } from './people';
import { runAtTime } from './time';

export interface RideOptions {
  rider: Person;
  /** With status `open`, the driver has a pending offer. */
  driver?: Person;
  status?: RideStatus;
  pickup?: Waypoint;
  destination?: Waypoint;
  seats?: number;
  note?: string;
  passenger?: Passenger;
  /** Defaults to now. A trip can start at most 30 minutes before it. */
  scheduledAt?: EpochMs;
}

export async function getRide(rideId: string): Promise<Ride> {
  const ride = (await getDevServices().database.collection('rides').doc(rideId).get()).data();
  if (!ride) throw new Error(`Ride ${rideId} does not exist.`);
  return ride;
}

/** The code that the passenger would tell the driver. */
export async function getBoardingCode(rideId: string): Promise<string> {
  const reference = getDevServices().database.collection('boardingCodes').doc(rideId);
  return requireData(await reference.get()).code;
}

async function requestRide(options: RideOptions): Promise<string> {
  const { pickup = SAMPLE_WAYPOINTS.home, destination = SAMPLE_WAYPOINTS.school } = options;
  const { rider, seats = 1, scheduledAt = null, note, passenger } = options;
  const trip = { pickup, destination, seats };
  const quote = await rider.api.rides.getQuote(trip);
  const { rideId } = await rider.api.rides.requestRide({
    ...trip,
    rideId: randomUUID(),
    scheduledAt,
    note,
    passenger,
    expectedContributionMinor: quote.contributionMinor,
  });
  return rideId;
}

async function driveUntil(status: RideStatus, rideId: string, rider: Person, driver: Person) {
  await driver.api.offers.offerRide({ rideId });
  if (status === 'open') return;
  await rider.api.offers.acceptOffer({ rideId, driverId: driver.id });
  if (status === 'matched' || status === 'cancelled') return;
  await driver.api.trips.startDriving({ rideId });
  if (status === 'driverArriving') return;
  await driver.api.trips.markArrived({ rideId });
  await driver.api.trips.startTrip({ rideId, boardingCode: await getBoardingCode(rideId) });
  if (status === 'inProgress') return;
  await driver.api.trips.completeTrip({ rideId });
}

/** Takes a ride through the real operations until it has `status`. A cancellation is the rider's. */
export async function createRide(options: RideOptions): Promise<Ride> {
  const { rider, driver, status = 'open' } = options;
  const rideId =
    status === 'expired'
      ? await runAtTime(devClock.getTime() - HOUR_MS, () => requestRide(options))
      : await requestRide(options);

  if (status === 'expired') await runJobs(getDevServices());
  else if (driver) await driveUntil(status, rideId, rider, driver);
  if (status === 'cancelled') {
    await rider.api.rides.cancelRide({
      rideId,
      reason: 'plansChanged',
      expectedFeeMinor: Number.MAX_SAFE_INTEGER,
    });
  }

  const ride = await getRide(rideId);
  if (ride.status !== status) {
    throw new Error(`Expected status ${status}, got ${ride.status}. Pass a driver.`);
  }
  return ride;
}

/** Creates a ride that was completed in the past, at `scheduledAt` plus its duration. */
export function createPastRide(
  options: RideOptions & { driver: Person; scheduledAt: EpochMs },
): Promise<Ride> {
  return runAtTime(options.scheduledAt, async () => {
    const { id, durationMin } = await createRide({ ...options, status: 'inProgress' });
    devClock.advanceTime(durationMin * MINUTE_MS);
    await options.driver.api.trips.completeTrip({ rideId: id });
    return getRide(id);
  });
}
