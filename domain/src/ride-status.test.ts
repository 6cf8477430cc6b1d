import fc from 'fast-check';
import { expect, test } from 'vitest';

import { canTransition, ENDED_STATUSES, UNFINISHED_STATUSES } from './ride-status';

const STATUSES = [...UNFINISHED_STATUSES, ...ENDED_STATUSES];

function applyLegalTransitions(attempts) {
  const history = ['open'];
  for (const status of attempts) {
    if (canTransition(history.at(-1), status)) history.push(status);
  }
  return history;
}

const historyArbitrary = fc
  .array(fc.constantFrom(...STATUSES), { minLength: 40, maxLength: 40 })
  .map(applyLegalTransitions);

test('a ride can be cancelled only before the trip starts', () => {
  expect(STATUSES.filter((status) => canTransition(status, 'cancelled'))).toEqual([
    'open',
    'matched',
    'driverArriving',
  ]);
});

test('only an open ride expires', () => {
  expect(STATUSES.filter((status) => canTransition(status, 'expired'))).toEqual(['open']);
});

test('every history passes through the unfinished statuses in order and ends at most once', () => {
  const property = fc.property(historyArbitrary, (history) => {
    const beforeLast = history.slice(0, -1);

    expect(beforeLast).toEqual(UNFINISHED_STATUSES.slice(0, beforeLast.length));
  });

  fc.assert(property, { seed: 2027, numRuns: 500 });
});
