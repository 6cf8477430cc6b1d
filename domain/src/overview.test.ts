import { describe, expect, test } from 'vitest';

import { countEndedRide, getMedianOfferDelayMin, getOfferDelayBucket } from './overview';

const PICKUP_TIME = 1_000_000;
const CANCELLED_RIDE = {
  status: 'cancelled',
  seriesId: null,
  driverId: 'driver',
  cancelledBy: 'rider',
  createdAt: 0,
  firstOfferAt: null,
  scheduledAt: PICKUP_TIME,
  endedAt: PICKUP_TIME,
  distanceKm: 10,
  equivalentFareMinor: 2450,
  contributionMinor: 615,
};

describe('countEndedRide', () => {
  test('ignores a ride cancelled before its pickup time', () => {
    expect(countEndedRide({ ...CANCELLED_RIDE, endedAt: PICKUP_TIME - 1 })).toBeNull();
  });

  test.each([
    ['the rider cancelled on their driver', {}, 1],
    ['the driver cancelled', { cancelledBy: 'driver' }, 0],
    ['the rider cancelled without a driver', { driverId: null }, 0],
  ])('counts only a request when, at the pickup time, %s', (_name, overrides, matchedCount) => {
    expect(countEndedRide({ ...CANCELLED_RIDE, ...overrides })).toMatchObject({
      requestCount: 1,
      matchedCount,
      completedCount: 0,
      distanceMetres: 0,
      savedMinor: 0,
    });
  });

  test('leaves an offer on one ride of a series out of the delays', () => {
    const ride = { ...CANCELLED_RIDE, seriesId: 'series', firstOfferAt: 500_000 };

    expect(countEndedRide(ride).offerDelayCounts).toEqual({});
  });
});

test.each([
  [0, '1'],
  [5, '5'],
  [5.1, '10'],
  [1441, 'Infinity'],
])('a delay of %s minutes is in bucket %s', (delayMin, bucket) => {
  expect(getOfferDelayBucket(delayMin)).toBe(bucket);
});

test.each([
  [{}, null],
  [{ 5: 2, 1440: 1 }, 5],
  [{ 1: 1, 10: 1, 120: 1 }, 10],
  [{ 2: 1, 60: 1 }, 2],
  [{ Infinity: 2, 1: 1 }, Infinity],
])('the median of %j is within %s minutes', (countsByBucket, boundMin) => {
  expect(getMedianOfferDelayMin(countsByBucket)).toBe(boundMin);
});
