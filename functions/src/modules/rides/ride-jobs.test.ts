import { getChatState } from '@liftgate/domain/chat';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@liftgate/domain/time';
import { expect, test } from 'vitest';

import {
  createArrivingRide,
  createCompletedRide,
  createMatchedRide,
  createOpenRide,
  createRideInProgress,
} from '../../../../tests/support/rides';
import { START_TIME } from '../../../../tests/support/test-backend';
import { applyRideDeadlines } from './apply-ride-deadlines';
import { deleteExpiredContactData, warnOfOverdueRides, warnUnmatchedRiders } from './timer-jobs';

const TRIP_END_TIME = START_TIME + 20 * MINUTE_MS;

/** Returns what `read` gives after `runJob` runs 1 ms before `time`, and then at `time`. */
async function readAroundBoundary(backend, runJob, time, read) {
  const results = [];
  for (const now of [time - 1, time]) {
    backend.clock.setTime(now);
    await runJob(backend);
    results.push(await read());
  }
  return results;
}

function countNotifications(backend, type) {
  return async () => (await backend.listDocuments('notifications', { type })).length;
}

test.each([
  ['open', 'expired', createOpenRide, START_TIME + 15 * MINUTE_MS],
  ['matched', 'cancelled', createMatchedRide, START_TIME + 2 * HOUR_MS],
  ['driverArriving', 'cancelled', createArrivingRide, START_TIME + 2 * HOUR_MS],
  ['inProgress', 'completed', createRideInProgress, TRIP_END_TIME + 3 * HOUR_MS],
])('a ride left %s becomes %s at its deadline', async (before, after, createRide, deadline) => {
  const { backend, getRide } = await createRide({ minutesUntilPickup: 0 });

  const rides = await readAroundBoundary(backend, applyRideDeadlines, deadline, getRide);

  expect(rides.map(({ status }) => status)).toEqual([before, after]);
});

test('expiry declines pending offers and removes the listing', async () => {
  const { backend, driver, rideId } = await createOpenRide();
  await driver.api.offers.offerRide({ rideId });
  backend.clock.advanceTime(HOUR_MS);

  await applyRideDeadlines(backend);

  expect(await backend.listDocuments('offers')).toMatchObject([{ status: 'declined' }]);
  expect(await backend.listDocuments('openRequests')).toEqual([]);
});

test('a trip that completes itself is charged', async () => {
  const { backend } = await createRideInProgress();
  backend.clock.advanceTime(4 * HOUR_MS);

  await applyRideDeadlines(backend);

  expect(await backend.listDocuments('transactions')).toMatchObject([{ status: 'succeeded' }]);
});

test('the driver is reminded 30 minutes after the trip should have ended', async () => {
  const { backend } = await createRideInProgress();

  const counts = await readAroundBoundary(
    backend,
    warnOfOverdueRides,
    TRIP_END_TIME + 30 * MINUTE_MS,
    countNotifications(backend, 'tripOverdue'),
  );

  expect(counts).toEqual([0, 1]);
});

test('the phone numbers and the ping are deleted 24 hours after the ride ends', async () => {
  const { backend, rideId, getRide } = await createCompletedRide();
  await backend.database.doc(`pings/${rideId}`).set({ lat: 53.56, lng: 13.22 });

  const states = await readAroundBoundary(
    backend,
    deleteExpiredContactData,
    START_TIME + DAY_MS,
    async () => ({
      hasPhones: (await getRide()).phones !== null,
      pingCount: (await backend.listDocuments('pings')).length,
    }),
  );

  expect(states).toEqual([
    { hasPhones: true, pingCount: 1 },
    { hasPhones: false, pingCount: 0 },
  ]);
});

test('the chat closes 24 hours after the ride ends', async () => {
  const { getRide } = await createCompletedRide();
  const ride = await getRide();

  expect(getChatState(ride, START_TIME + DAY_MS - 1)).toBe('open');
  expect(getChatState(ride, START_TIME + DAY_MS)).toBe('closed');
});

test('an unmatched rider is warned at 20:00 the evening before and an hour before', async () => {
  const { backend } = await createOpenRide({ scheduledAt: Date.parse('2027-02-02T05:00+01:00') });
  const counts = [];

  for (const time of ['2027-02-01T20:00+01:00', '2027-02-02T04:00+01:00']) {
    const read = countNotifications(backend, 'requestUnmatched');
    counts.push(await readAroundBoundary(backend, warnUnmatchedRiders, Date.parse(time), read));
  }

  expect(counts).toEqual([
    [0, 1],
    [1, 2],
  ]);
});

test('a matched rider is not warned', async () => {
  const { backend } = await createMatchedRide({ minutesUntilPickup: 120 });
  backend.clock.advanceTime(HOUR_MS);

  await warnUnmatchedRiders(backend);

  expect(await backend.listDocuments('notifications', { type: 'requestUnmatched' })).toEqual([]);
});
