import { HOUR_MS, MINUTE_MS } from '@liftgate/domain/time';
import { describe, expect, test } from 'vitest';

import { ADULT, CHILD } from '../../../../tests/support/passengers';
import {
  createArrivingRide,
  createMatchedRide,
  createOpenRide,
  createRideInProgress,
} from '../../../../tests/support/rides';
import { createSeriesScenario, WEEKDAYS } from '../../../../tests/support/series';
import { applyRideDeadlines } from './apply-ride-deadlines';
import { warnOfOverdueRides } from './timer-jobs';

function trustDriver({ backend, rider, driver }, isTrustedWithChildren) {
  return backend.database
    .doc(`trustedDrivers/${rider.id}_${driver.id}`)
    .set({ riderId: rider.id, driverId: driver.id, isTrustedWithChildren });
}

async function listRiderNotifications({ backend, rider }) {
  const notifications = await backend.listDocuments('notifications', { userId: rider.id });
  return notifications.filter(({ type }) => type.startsWith('passenger'));
}

describe('the passenger', () => {
  test('appears to an unmatched driver as a child who needs a seat, with no name', async () => {
    const { backend, driver, rideId } = await createOpenRide({ passenger: CHILD });
    await driver.api.offers.offerRide({ rideId });

    const request = await backend.getDocument(`openRequests/${rideId}`);
    const offer = await backend.getDocument(`offers/${rideId}_${driver.id}`);

    expect(request).toMatchObject({ isForChild: true, needsChildSeat: true });
    expect(JSON.stringify([request, offer])).not.toContain(CHILD.name);
  });

  test("is left out of the driver's export", async () => {
    const { driver } = await createMatchedRide({ passenger: ADULT });

    expect((await driver.api.accounts.exportData()).json).not.toContain(ADULT.name);
  });

  test('is kept by a replacement ride', async () => {
    const { backend, driver, rideId } = await createMatchedRide({ passenger: CHILD });

    await driver.api.rides.cancelRide({ rideId, reason: 'vehicleProblem' });

    expect((await backend.getDocument(`rides/${rideId}_r`)).passenger).toEqual(CHILD);
  });

  test('is copied to each ride of a series', async () => {
    const { listRides } = await createSeriesScenario({ passenger: CHILD });

    expect((await listRides()).map(({ passenger }) => passenger)).toEqual(Array(5).fill(CHILD));
  });

  test.each([
    ['a blank name', { ...CHILD, name: '  ' }],
    ['a child seat for an adult', { ...ADULT, needsChildSeat: true }],
  ])('is refused with %s', async (_, passenger) => {
    await expect(createOpenRide({ passenger })).rejects.toMatchObject({ code: 'BAD_REQUEST' });
  });
});

describe("a trusted driver's offer", () => {
  test.each([
    { passenger: CHILD, isTrustedWithChildren: false, isMatched: false },
    { passenger: CHILD, isTrustedWithChildren: true, isMatched: true },
    { passenger: ADULT, isTrustedWithChildren: false, isMatched: true },
  ])(
    'for $passenger.name with isTrustedWithChildren $isTrustedWithChildren has isMatched $isMatched',
    async ({ passenger, isTrustedWithChildren, isMatched }) => {
      const scenario = await createOpenRide({ passenger });
      await trustDriver(scenario, isTrustedWithChildren);

      const result = await scenario.driver.api.offers.offerRide({ rideId: scenario.rideId });

      expect(result).toEqual({ isMatched });
    },
  );

  test.each([false, true])(
    "on a child's series follows isTrustedWithChildren %s",
    async (isTrustedWithChildren) => {
      const scenario = await createSeriesScenario({ passenger: CHILD });
      await trustDriver(scenario, isTrustedWithChildren);
      const [{ id: rideId }] = await scenario.listRides();

      const result = await scenario.driver.api.seriesOffers.offerSeries({
        rideId,
        weekdays: WEEKDAYS,
      });

      expect(result).toEqual({ isMatched: isTrustedWithChildren });
    },
  );
});

describe('the rider', () => {
  test('is notified of arrival, pickup and drop-off, each with an email due', async () => {
    const scenario = await createArrivingRide({ passenger: ADULT });
    const { driver, rideId } = scenario;

    await driver.api.trips.markArrived({ rideId });
    await driver.api.trips.startTrip({ rideId });
    await driver.api.trips.completeTrip({ rideId });

    const notifications = await listRiderNotifications(scenario);
    notifications.sort((first, second) => first.type.localeCompare(second.type));
    expect(notifications).toMatchObject(
      ['passengerDriverArrived', 'passengerDroppedOff', 'passengerPickedUp'].map((type) => ({
        type,
        params: { passenger: ADULT.name },
        emailAt: expect.any(Number),
      })),
    );
  });

  test.each([
    [14, []],
    [15, ['passengerPickupOverdue']],
  ])('%i minutes after a missed pickup time, is sent %j', async (minutes, expectedTypes) => {
    const scenario = await createMatchedRide({ passenger: CHILD, minutesUntilPickup: 0 });
    scenario.backend.clock.advanceTime(minutes * MINUTE_MS);

    await warnOfOverdueRides(scenario.backend);

    const types = (await listRiderNotifications(scenario)).map(({ type }) => type);
    expect(types).toEqual(expectedTypes);
  });

  test('is warned when the trip is overdue', async () => {
    const scenario = await createRideInProgress({ passenger: ADULT });
    scenario.backend.clock.advanceTime(HOUR_MS);

    await warnOfOverdueRides(scenario.backend);

    const types = (await listRiderNotifications(scenario)).map(({ type }) => type);
    expect(types).toContain('passengerTripOverdue');
  });

  test('is notified of no drop-off when the deadline completes the trip', async () => {
    const scenario = await createRideInProgress({ passenger: ADULT });
    scenario.backend.clock.advanceTime(4 * HOUR_MS);

    await applyRideDeadlines(scenario.backend);

    const types = (await listRiderNotifications(scenario)).map(({ type }) => type);
    expect(types.sort()).toEqual(['passengerPickedUp', 'passengerTripTimedOut']);
  });
});
