import { expect, test } from 'vitest';

import { createLineSchema, createTextSchema } from './schemas';
import { languageSchema } from './sign-in';

const lineSchema = createLineSchema(80);

test.each(['👨‍👩‍👧 🇩🇪 ❤️', 'می‌خواهم', 'שרה כהן\u200f', '<b>Maya</b> &amp;'])(
  'keeps the line %j as it is',
  (text) => {
    expect(lineSchema.parse(text)).toBe(text);
  },
);

test.each([
  ['half of an emoji', 'Maya \ud83d'],
  ['a control character', 'Ma\0ya'],
  ['a direction override', '\u202eMaya'],
])('removes %s', (_name, text) => {
  expect(lineSchema.parse(text)).toBe('Maya');
});

test.each(['\u200b', ' \u200e\u2060 ', '\u3164'])(
  'treats the invisible line %j as blank',
  (text) => {
    expect(lineSchema.safeParse(text).error.issues[0].message).toBe('required');
  },
);

test('keeps the line breaks of a text', () => {
  expect(createTextSchema(80).parse(' Be on time.\n\nBe kind. ')).toBe('Be on time.\n\nBe kind.');
});

test('refuses a language tag that Intl cannot use', () => {
  expect(languageSchema.safeParse('en-12').success).toBe(false);
});
