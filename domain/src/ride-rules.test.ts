import { describe, expect, test } from 'vitest';

import { calculateCancellationFee, hasTimeConflict } from './ride-rules';
import { MINUTE_MS } from './time';

const PICKUP_TIME = Date.parse('2027-02-01T06:40Z');

function getTimeAfterPickup(minutes) {
  return PICKUP_TIME + minutes * MINUTE_MS;
}

function createRide(overrides) {
  return {
    riderId: 'rider',
    scheduledAt: PICKUP_TIME,
    matchedAt: getTimeAfterPickup(-600),
    arrivedAt: null,
    contributionMinor: 615,
    currency: 'EUR',
    ...overrides,
  };
}

describe('calculateCancellationFee', () => {
  test.each([
    ['exactly 10 minutes before pickup', getTimeAfterPickup(-10), 0],
    ['just under 10 minutes before pickup', getTimeAfterPickup(-10) + 1, 310],
    ['while the driver is just under 15 minutes late', getTimeAfterPickup(15) - 1, 310],
    ['once the driver is 15 minutes late', getTimeAfterPickup(15), 0],
  ])('for the rider %s', (_, now, expectedFeeMinor) => {
    expect(calculateCancellationFee(createRide(), 'rider', now)).toBe(expectedFeeMinor);
  });

  test('counts lateness from the match when that is after the pickup time', () => {
    const ride = createRide({ matchedAt: getTimeAfterPickup(10) });

    expect(calculateCancellationFee(ride, 'rider', getTimeAfterPickup(20))).toBe(310);
  });

  test('still applies while a punctual driver waits', () => {
    const ride = createRide({ arrivedAt: PICKUP_TIME });

    expect(calculateCancellationFee(ride, 'rider', getTimeAfterPickup(30))).toBe(310);
  });

  test('stays waived when a late driver then arrives', () => {
    const ride = createRide({ arrivedAt: getTimeAfterPickup(20) });

    expect(calculateCancellationFee(ride, 'rider', getTimeAfterPickup(21))).toBe(0);
  });

  test('is zero before matching', () => {
    expect(calculateCancellationFee(createRide({ matchedAt: null }), 'rider', PICKUP_TIME)).toBe(0);
  });

  test('is zero for the driver', () => {
    expect(calculateCancellationFee(createRide(), 'driver', PICKUP_TIME)).toBe(0);
  });
});

test.each([
  { gapMin: 60, durationMin: 10, isConflict: true },
  { gapMin: 61, durationMin: 10, isConflict: false },
  { gapMin: 89, durationMin: 90, isConflict: true },
  { gapMin: 90, durationMin: 90, isConflict: false },
])(
  'a ride $gapMin min after the start of a $durationMin min trip conflicts: $isConflict',
  ({ gapMin, durationMin, isConflict }) => {
    const earlier = { scheduledAt: PICKUP_TIME, durationMin };
    const later = { scheduledAt: getTimeAfterPickup(gapMin), durationMin: 10 };

    expect(hasTimeConflict(earlier, later)).toBe(isConflict);
    expect(hasTimeConflict(later, earlier)).toBe(isConflict);
  },
);
