import { SAVED_ADDRESS_CATEGORIES } from '@liftgate/domain/documents/saved-address';
import { MAX_ADDRESS_LENGTH } from '@liftgate/domain/geography';
import { MAX_SAVED_ADDRESS_NAME_LENGTH, MAX_SAVED_ADDRESSES } from '@liftgate/domain/saved-address';
import { collection, deleteDoc, doc, getDocs, query, setDoc, where } from 'firebase/firestore';
import { describe, expect, test } from 'vitest';

import { SAMPLE_WAYPOINTS } from '../../dev/fakes/server/sample-waypoints';
import { setUpRules } from './rules-environment';

const { school } = SAMPLE_WAYPOINTS;
const ADDRESS = {
  id: 'rider_0',
  userId: 'rider',
  name: 'School',
  category: 'school',
  waypoint: school,
  createdAt: 1,
};

const { isAllowed, listAllowedUsers } = setUpRules({
  'users/deleted': { id: 'deleted', authSubject: 'deleted', communityId: null, deletedAt: 1 },
  'savedAddresses/rider_0': ADDRESS,
});

function writeAddress(overrides) {
  const address = { ...ADDRESS, ...overrides };
  return (firestore) => setDoc(doc(firestore, 'savedAddresses', address.id), address);
}

describe('only the owner', () => {
  test.each([
    [
      'lists',
      (firestore) =>
        getDocs(query(collection(firestore, 'savedAddresses'), where('userId', '==', 'rider'))),
    ],
    ['creates', writeAddress({ id: 'rider_1' })],
    ['updates', writeAddress({ name: 'Gymnasium' })],
    ['deletes', (firestore) => deleteDoc(doc(firestore, 'savedAddresses/rider_2'))],
  ])('%s saved addresses', async (_action, operation) => {
    expect(await listAllowedUsers(operation)).toEqual(['rider']);
  });
});

test.each([
  ['the last index', { id: `rider_${MAX_SAVED_ADDRESSES - 1}` }],
  ['the longest name', { name: 'a'.repeat(MAX_SAVED_ADDRESS_NAME_LENGTH) }],
  ...SAVED_ADDRESS_CATEGORIES.map((category) => [`category ${category}`, { category }]),
])('allows %s', async (_description, overrides) => {
  expect(await isAllowed('rider', writeAddress(overrides))).toBe(true);
});

test.each([
  ['an index past the limit', { id: `rider_${MAX_SAVED_ADDRESSES}` }],
  ['another user’s id', { id: 'driver_0' }],
  ['a blank name', { name: ' ' }],
  ['a name past the limit', { name: 'a'.repeat(MAX_SAVED_ADDRESS_NAME_LENGTH + 1) }],
  ['an unknown category', { category: 'castle' }],
  ['an unknown field', { id: 'rider_3', note: '' }],
  ['an unknown waypoint field', { waypoint: { ...school, note: '' } }],
  ['a latitude out of range', { waypoint: { ...school, lat: 91 } }],
  ['a long address', { waypoint: { ...school, address: 'a'.repeat(MAX_ADDRESS_LENGTH + 1) } }],
  ['a new address over an existing one', { createdAt: 2 }],
])('denies %s', async (_description, overrides) => {
  expect(await isAllowed('rider', writeAddress(overrides))).toBe(false);
});

test('denies a write by a deleted user', async () => {
  const operation = writeAddress({ id: 'deleted_0', userId: 'deleted' });

  expect(await isAllowed('deleted', operation)).toBe(false);
});
