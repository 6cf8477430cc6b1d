import { expect, test } from 'vitest';

import { ratingSchema } from './rating-rules';

test.each([0, 6, 4.5, Number.NaN])('refuses %d stars', (stars) => {
  expect(ratingSchema.safeParse({ stars }).success).toBe(false);
});

test.each([
  { length: 500, isValid: true },
  { length: 501, isValid: false },
])('a comment of $length characters has validity $isValid', ({ length, isValid }) => {
  expect(ratingSchema.safeParse({ stars: 5, comment: 'a'.repeat(length) }).success).toBe(isValid);
});
