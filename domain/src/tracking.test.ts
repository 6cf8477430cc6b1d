import { expect, test } from 'vitest';

import { getTripPhase, isPingStale } from './tracking';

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
