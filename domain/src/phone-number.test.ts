import { expect, test } from 'vitest';

import { formatPhoneNumber, normalizePhoneNumber } from './phone-number';

test.each([
  ['(202) 555-0143', 'US', '+12025550143'],
  ['+1 202.555.0143', 'US', '+12025550143'],
  ['0171 / 392 00 45', 'DE', '+491713920045'],
  ['+49 (0)171 3920045', 'DE', '+491713920045'],
  ['001 202 555 0143', 'DE', '+12025550143'],
  ['\u202a+49 171 3920045\u202c', 'US', '+491713920045'],
  ['+49 171 3920045', 'AQ', '+491713920045'],
])('reads %j in %s as %s', (text, countryCode, expected) => {
  expect(normalizePhoneNumber(text, countryCode)).toBe(expected);
});

test.each(['555', '', 'call me', '+999 123456789'])('refuses %j', (text) => {
  expect(normalizePhoneNumber(text, 'US')).toBeNull();
});

test('groups the digits for display', () => {
  expect(formatPhoneNumber('+491713920045')).toBe('+49 171 3920045');
});
