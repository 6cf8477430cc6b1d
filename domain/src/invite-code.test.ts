import { expect, test } from 'vitest';

import { INVITE_CODE_ALPHABET, inviteCodeSchema, normalizeInviteCode } from './invite-code';

test.each(['K7MQ2XPD', 'k7mq2xpd', ' K7MQ 2XPD\n', 'k7mq-2xpd', 'K7MQ–2XPD', 'K7MQ\u200b2XPD'])(
  'reads %j as the same code',
  (text) => {
    expect(normalizeInviteCode(text)).toBe('K7MQ2XPD');
  },
);

test.each(['', 'K7MQ2XP', 'K7MQ2XPDA', 'K7MQ2XP0', 'K7MQ/2XP'])('refuses %j', (text) => {
  expect(normalizeInviteCode(text)).toBeNull();
});

test('the alphabet has no characters that look alike', () => {
  expect(INVITE_CODE_ALPHABET).not.toMatch(/[0O1IL]/);
});

test.each([
  ['K7MQ 2X', 'inviteCodeIncomplete'],
  ['K7MQ2XP0', 'inviteCodeUnknown'],
])('the form reports %j as %s', (text, expectedKey) => {
  expect(inviteCodeSchema.safeParse(text).error.issues[0].message).toBe(expectedKey);
});
