import { HOUR_MS } from '@liftgate/domain/time';
import { describe, expect, test } from 'vitest';

import { createRider } from '../../../../tests/support/members';
import {
  createMatchedRide,
  createOpenRide,
  createRideInProgress,
  createRideScenario,
  matchRide,
} from '../../../../tests/support/rides';
import { releaseMemberRides } from './release-member-rides';

const reason = 'plansChanged';

describe('by the rider', () => {
  test('costs nothing 40 minutes before pickup', async () => {
    const { backend, rider, rideId } = await createMatchedRide({ minutesUntilPickup: 40 });

    await rider.api.rides.cancelRide({ rideId, reason });

    expect(await backend.listDocuments('transactions')).toEqual([]);
  });

  test('notifies the driver once when it is sent twice', async () => {
    const { backend, rider, driver, rideId } = await createMatchedRide({ minutesUntilPickup: 40 });

    await rider.api.rides.cancelRide({ rideId, reason });
    await rider.api.rides.cancelRide({ rideId, reason });

    expect(await backend.listDocuments('notifications', { type: 'rideCancelled' })).toMatchObject([
      { userId: driver.id },
    ]);
  });

  test('charges half the contribution 9 minutes before pickup', async () => {
    const { backend, rider, rideId } = await createMatchedRide({ minutesUntilPickup: 9 });

    await rider.api.rides.cancelRide({ rideId, reason, expectedFeeMinor: 310 });

    expect(await backend.listDocuments('transactions')).toMatchObject([
      { kind: 'cancellationFee', amountMinor: 310, status: 'succeeded' },
    ]);
  });

  test('is refused when it would charge a fee that the rider has not seen', async () => {
    const { rider, rideId } = await createMatchedRide({ minutesUntilPickup: 9 });

    await expect(rider.api.rides.cancelRide({ rideId, reason })).rejects.toMatchObject({
      reason: 'cancellationFeeChanged',
      details: { feeMinor: 310 },
    });
  });

  test('declines pending offers and removes the listing', async () => {
    const { backend, rider, driver, rideId } = await createOpenRide();
    await driver.api.offers.offerRide({ rideId });

    await rider.api.rides.cancelRide({ rideId, reason });

    expect(await backend.listDocuments('offers')).toMatchObject([{ status: 'declined' }]);
    expect(await backend.listDocuments('openRequests')).toEqual([]);
  });

  test('costs nothing after the deadline, although the job has not run', async () => {
    const { backend, rider, driver, rideId, getRide } = await createMatchedRide();
    await driver.api.trips.startDriving({ rideId });
    await driver.api.trips.markArrived({ rideId });
    backend.clock.advanceTime(3 * HOUR_MS);

    await rider.api.rides.cancelRide({ rideId, reason, expectedFeeMinor: 310 });

    expect(await getRide()).toMatchObject({
      cancellationReason: 'notStarted',
      cancellationFeeMinor: 0,
    });
  });

  test('is refused once the trip has started', async () => {
    const { rider, rideId } = await createRideInProgress();

    await expect(rider.api.rides.cancelRide({ rideId, reason })).rejects.toMatchObject({
      reason: 'rideStatusChanged',
    });
  });
});

describe('by the driver', () => {
  test('posts a replacement request for the same time and price', async () => {
    const { backend, driver, rideId, getRide } = await createMatchedRide();

    await driver.api.rides.cancelRide({ rideId, reason });

    const { replacedByRideId, scheduledAt } = await getRide();
    expect(await backend.getDocument(`rides/${replacedByRideId}`)).toMatchObject({
      status: 'open',
      replacesRideId: rideId,
      driverId: null,
      phones: null,
      scheduledAt,
      contributionMinor: 615,
    });
  });

  test('notifies the rider of the replacement', async () => {
    const { backend, rider, driver, rideId, getRide } = await createMatchedRide();

    await driver.api.rides.cancelRide({ rideId, reason });

    expect(await backend.listDocuments('notifications', { type: 'rideReplaced' })).toMatchObject([
      { userId: rider.id, rideId: (await getRide()).replacedByRideId },
    ]);
  });

  test('posts no replacement once the pickup time has come', async () => {
    const { backend, driver, rideId } = await createMatchedRide({ minutesUntilPickup: 0 });

    await driver.api.rides.cancelRide({ rideId, reason });

    expect(await backend.listDocuments('rides')).toMatchObject([{ status: 'cancelled' }]);
  });
});

test('a member who is not a party cannot cancel', async () => {
  const { driver, rideId } = await createOpenRide();

  await expect(driver.api.rides.cancelRide({ rideId, reason })).rejects.toMatchObject({
    reason: 'notFound',
  });
});

describe('releaseMemberRides', () => {
  test("notifies the riders of a driver's three matches and charges nobody", async () => {
    const { backend, driver } = await createRideScenario();
    const riderIds = [];
    for (const minutesUntilPickup of [5, 120, 240]) {
      const rider = await createRider(backend);
      await matchRide(backend, rider, driver, { minutesUntilPickup });
      riderIds.push(rider.id);
    }

    await releaseMemberRides(backend, driver.id);

    const notifications = await backend.listDocuments('notifications', { type: 'rideReplaced' });
    expect(notifications.map(({ userId }) => userId).sort()).toEqual(riderIds.sort());
    expect(await backend.listDocuments('transactions')).toEqual([]);
  });

  test('withdraws pending offers', async () => {
    const { backend, driver, rideId } = await createOpenRide();
    await driver.api.offers.offerRide({ rideId });

    await releaseMemberRides(backend, driver.id);

    expect(await backend.listDocuments('offers')).toMatchObject([{ status: 'withdrawn' }]);
  });

  test('leaves a trip in progress', async () => {
    const { backend, rider, getRide } = await createRideInProgress();

    await releaseMemberRides(backend, rider.id);

    expect((await getRide()).status).toBe('inProgress');
  });
});

test('posts no replacement for a rider whose suspension has yet to release their rides', async () => {
  const { backend, rider, driver, rideId } = await createMatchedRide();
  await backend.database.doc(`memberships/${rider.id}`).update({ status: 'suspended' });

  await driver.api.rides.cancelRide({ rideId, reason: 'other' });

  expect(await backend.listDocuments('openRequests')).toEqual([]);
});
