import { expect, test } from 'vitest';

import { MAX_PERSON_NAME_LENGTH } from './community-inputs';
import { createMemberSearchFields, createSearchKey } from './member-search';

const { searchKeys } = createMemberSearchFields('Zoë O’Neill-Großmann', 'Flat 14B');

test.each([
  'zoe',
  'ZOË',
  'zoe o',
  "o'neill",
  'neill',
  'grossm',
  'Großmann, Zoë',
  '14 b',
  'unit 14',
])('the search %j finds the member', (query) => {
  expect(searchKeys).toContain(createSearchKey(query));
});

test.each(['zoey', 'eill', '4b'])('the search %j does not find the member', (query) => {
  expect(searchKeys).not.toContain(createSearchKey(query));
});

test.each(['प्रिया नायर', '王秀英', 'Maximiliane Wolkenstein-Oyelaran Barbosa'])(
  'the full name %s finds itself',
  (name) => {
    expect(createMemberSearchFields(name, '1').searchKeys).toContain(createSearchKey(name));
  },
);

test.each(['14b', '14 B', 'Flat 14-B', 'No. 14B', '#14B'])('%j is the same unit as 14B', (unit) => {
  expect(createMemberSearchFields('Maya', unit).unitKey).toBe('14b');
});

test('a name with the most words allowed has a bounded number of keys', () => {
  const letters = Array.from({ length: MAX_PERSON_NAME_LENGTH / 2 }, (_value, index) =>
    String.fromCodePoint(0x4e00 + index),
  );

  expect(createMemberSearchFields(letters.join(' '), '1').searchKeys.length).toBeLessThan(1000);
});
