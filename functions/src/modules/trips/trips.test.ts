import { HOUR_MS, MINUTE_MS } from '@liftgate/domain/time';
import { expect, test, vi } from 'vitest';

import {
  createArrivingRide,
  createCompletedRide,
  createMatchedRide,
  createRideInProgress,
  matchRide,
  TRIP,
} from '../../../../tests/support/rides';

test('the driver can start driving 30 minutes before pickup', async () => {
  const { getRide } = await createArrivingRide({ minutesUntilPickup: 30 });

  expect((await getRide()).status).toBe('driverArriving');
});

test('the driver cannot start driving any earlier', async () => {
  const { backend, driver, rideId } = await createMatchedRide({ minutesUntilPickup: 31 });
  backend.clock.advanceTime(MINUTE_MS - 1);

  await expect(driver.api.trips.startDriving({ rideId })).rejects.toMatchObject({
    reason: 'tooEarlyToStart',
  });
});

test('the driver cannot start driving after the deadline, although the job has not run', async () => {
  const { backend, driver, rideId } = await createMatchedRide({ minutesUntilPickup: 0 });
  backend.clock.advanceTime(2 * HOUR_MS);

  await expect(driver.api.trips.startDriving({ rideId })).rejects.toMatchObject({
    reason: 'rideStatusChanged',
  });
});

test('the rider sees the car that the driver has when they set off', async () => {
  const { backend, driver, rideId, getRide } = await createMatchedRide({ minutesUntilPickup: 20 });
  await backend.database.doc(`vehicles/${driver.id}`).update({ plate: 'NB-XY 99' });

  await driver.api.trips.startDriving({ rideId });

  expect((await getRide()).vehicle.plate).toBe('NB-XY 99');
});

test('a driver has one trip under way at a time', async () => {
  const { backend, rider, driver } = await createRideInProgress({ minutesUntilPickup: 0 });
  const rideId = await matchRide(backend, rider, driver, { minutesUntilPickup: 70 });
  backend.clock.advanceTime(HOUR_MS);

  await expect(driver.api.trips.startDriving({ rideId })).rejects.toMatchObject({
    reason: 'anotherTripUnderWay',
  });
});

test('Arrived keeps the status and notifies the rider once', async () => {
  const { backend, rider, driver, rideId, getRide } = await createArrivingRide();

  await driver.api.trips.markArrived({ rideId });
  await driver.api.trips.markArrived({ rideId });

  expect((await getRide()).status).toBe('driverArriving');
  expect(await backend.listDocuments('notifications', { type: 'driverArrived' })).toMatchObject([
    { userId: rider.id },
  ]);
});

test('the rider is notified of each step of the ride', async () => {
  const { backend, rider } = await createCompletedRide();

  const notifications = await backend.listDocuments('notifications', { userId: rider.id });

  expect(notifications.map(({ type }) => type)).toEqual(
    expect.arrayContaining(['offerReceived', 'driverOnTheWay', 'tripStarted', 'tripCompleted']),
  );
});

test('Complete, Complete, Start gives one charge, 10 karma and a completed ride', async () => {
  const { backend, driver, rideId, getRide } = await createCompletedRide();

  await driver.api.trips.completeTrip({ rideId });
  await expect(driver.api.trips.startTrip({ rideId })).rejects.toMatchObject({
    reason: 'rideStatusChanged',
  });

  expect(await backend.listDocuments('transactions')).toMatchObject([
    { amountMinor: 615, status: 'succeeded' },
  ]);
  expect(await backend.getDocument(`users/${driver.id}`)).toMatchObject({ karma: 10 });
  expect((await getRide()).status).toBe('completed');
});

test.each(['markArrived', 'startTrip', 'completeTrip'])(
  '%s is refused before the driver has set off',
  async (step) => {
    const { driver, rideId } = await createMatchedRide();

    await expect(driver.api.trips[step]({ rideId })).rejects.toMatchObject({
      reason: 'rideStatusChanged',
    });
  },
);

test.each(['startDriving', 'markArrived', 'startTrip', 'completeTrip'])(
  '%s is refused for the rider',
  async (step) => {
    const { rider, rideId } = await createArrivingRide();

    await expect(rider.api.trips[step]({ rideId })).rejects.toMatchObject({ reason: 'notFound' });
  },
);

test.each([
  ['pickup', createArrivingRide],
  ['destination', createRideInProgress],
])('the remaining route leads to the %s', async (target, createRide) => {
  const { backend, rider, rideId } = await createRide();
  const getRoute = vi.spyOn(backend.routing, 'getRoute');
  const from = { lat: 53.57, lng: 13.25 };

  await rider.api.trips.getRemainingRoute({ rideId, from });

  expect(getRoute).toHaveBeenCalledWith(from, expect.objectContaining(TRIP[target]), {
    startsAtVehicle: true,
  });
});
