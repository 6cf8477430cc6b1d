import { expect, test } from 'vitest';

import { MINUTE_MS } from './time';
import { estimateArrivalTime, getTripPhase, isPingStale } from './tracking';

test.each([
  ['open', null, null],
  ['matched', null, 'scheduled'],
  ['driverArriving', null, 'toPickup'],
  ['driverArriving', 1, 'atPickup'],
  ['inProgress', 1, 'toDestination'],
  ['cancelled', 1, null],
])('a %s ride with arrivedAt %s is in phase %s', (status, arrivedAt, expectedPhase) => {
  expect(getTripPhase({ status, arrivedAt })).toBe(expectedPhase);
});

test('a ping is stale from the age of 30 s', () => {
  expect(isPingStale({ at: 0 }, 29_999)).toBe(false);
  expect(isPingStale({ at: 0 }, 30_000)).toBe(true);
});

test.each([
  ['at the pickup time', null, 5, 130],
  ['when a late driver reaches the pickup', null, 25, 135],
  ['from the live position once started', 95, 4, 104],
  ['from the start time with no live position', 95, null, 105],
])('estimates the arrival %s', (_, startMinute, minutesToNextStop, expectedMinute) => {
  const startedAt = startMinute && startMinute * MINUTE_MS;
  const ride = { scheduledAt: 120 * MINUTE_MS, durationMin: 10, startedAt };

  expect(estimateArrivalTime(ride, minutesToNextStop, 100 * MINUTE_MS)).toBe(
    expectedMinute * MINUTE_MS,
  );
});
