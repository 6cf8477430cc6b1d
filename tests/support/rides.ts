import { randomUUID } from 'node:crypto';

import { MINUTE_MS } from '@liftgate/domain/time';

import { SAMPLE_WAYPOINTS } from '../../dev/fakes/server/sample-waypoints';
import { createCommunity, createDriver, createRider } from './members';
import { createTestBackend } from './test-backend';

export const TRIP = {
  pickup: SAMPLE_WAYPOINTS.home,
  destination: SAMPLE_WAYPOINTS.school,
  seats: 1,
};

/** Creates a backend with one community, one rider and one driver. */
export async function createRideScenario() {
  const backend = createTestBackend();
  const [, rider, driver] = await Promise.all([
    createCommunity(backend),
    createRider(backend),
    createDriver(backend),
  ]);
  return { backend, rider, driver };
}

/** Returns the input that requests `TRIP` at its current price: 6.15 on the routing fake. */
export async function createRideRequest(
  backend,
  rider,
  { minutesUntilPickup = 20, seats = 1, ...overrides } = {},
) {
  const trip = { ...TRIP, seats };
  const quote = await rider.api.rides.getQuote(trip);
  return {
    ...trip,
    rideId: randomUUID(),
    scheduledAt: backend.clock.getTime() + minutesUntilPickup * MINUTE_MS,
    expectedContributionMinor: quote.contributionMinor,
    ...overrides,
  };
}

export async function requestRide(backend, rider, options) {
  const request = await createRideRequest(backend, rider, options);
  return (await rider.api.rides.requestRide(request)).rideId;
}

export async function matchRide(backend, rider, driver, options) {
  const rideId = await requestRide(backend, rider, options);
  await driver.api.offers.offerRide({ rideId });
  await rider.api.offers.acceptOffer({ rideId, driverId: driver.id });
  return rideId;
}

export async function driveRide(driver, rideId) {
  await driver.api.trips.startDriving({ rideId });
  await driver.api.trips.startTrip({ rideId });
  await driver.api.trips.completeTrip({ rideId });
}

function addRide(scenario, rideId) {
  return { ...scenario, rideId, getRide: () => scenario.backend.getDocument(`rides/${rideId}`) };
}

export async function createOpenRide(options) {
  const scenario = await createRideScenario();
  return addRide(scenario, await requestRide(scenario.backend, scenario.rider, options));
}

export async function createMatchedRide(options) {
  const scenario = await createRideScenario();
  const { backend, rider, driver } = scenario;
  return addRide(scenario, await matchRide(backend, rider, driver, options));
}

export async function createArrivingRide(options) {
  const scenario = await createMatchedRide(options);
  await scenario.driver.api.trips.startDriving({ rideId: scenario.rideId });
  return scenario;
}

export async function createRideInProgress(options) {
  const scenario = await createArrivingRide(options);
  await scenario.driver.api.trips.startTrip({ rideId: scenario.rideId });
  return scenario;
}

export async function createCompletedRide(options) {
  const scenario = await createRideInProgress(options);
  await scenario.driver.api.trips.completeTrip({ rideId: scenario.rideId });
  return scenario;
}
