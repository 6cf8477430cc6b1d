import fc from 'fast-check';
import { expect, test } from 'vitest';

import { amountTextSchema, toAmountText } from './amount-input';

test.each([
  ['2.50', 2.5],
  ['2,5', 2.5],
  [' 7 ', 7],
  [',35', 0.35],
  ['0.125', 0.125],
  ['1 250', 1250],
  ['1,250.50', 1250.5],
  ['1.250,50', 1250.5],
  ['1,000,000', 1_000_000],
])('reads %j as %d', (text, expected) => {
  expect(amountTextSchema.parse(text)).toBe(expected);
});

test.each([
  ['1,250', 'amountAmbiguous'],
  ['1.250', 'amountAmbiguous'],
  ['', 'amountInvalid'],
  ['-2', 'amountInvalid'],
  ['1e3', 'amountInvalid'],
  ['1.2.3', 'amountInvalid'],
])('reports %j as %s', (text, expectedKey) => {
  expect(amountTextSchema.safeParse(text).error.issues[0].message).toBe(expectedKey);
});

test('a stored amount survives being shown and parsed again', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 10_000_000 }), (tenThousandths) => {
      const amount = tenThousandths / 10_000;
      expect(amountTextSchema.parse(toAmountText(amount))).toBe(amount);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
