import { expect, test } from 'vitest';

import { payoutAccountSchema } from './payment-inputs';

function parseDetails(accountDetails) {
  return payoutAccountSchema.safeParse({ method: 'bank', holderName: 'Jonas', accountDetails });
}

test.each([
  'DE89370400440532013000',
  ' de89 3704 0044 0532 0130 00 ',
  'DE89-3704-0044-0532-0130-00',
  'IBAN: DE89\u00A03704\u00A00044 0532 0130 00',
])('groups the IBAN %j in fours', (text) => {
  expect(parseDetails(text).data.accountDetails).toBe('DE89 3704 0044 0532 0130 00');
});

test('refuses an IBAN with two digits swapped', () => {
  expect(parseDetails('DE89 3704 0044 0532 0310 00').error.issues).toMatchObject([
    { message: 'ibanInvalid' },
  ]);
});

test.each(['Sort code 12-34-56, account 12345678', 'jonas@okbank'])('keeps %j as typed', (text) => {
  expect(parseDetails(text).data.accountDetails).toBe(text);
});

test('refuses blank account details', () => {
  expect(parseDetails('  ').error.issues).toMatchObject([{ message: 'required' }]);
});
