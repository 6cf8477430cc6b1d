import { collection, deleteDoc, doc, getDoc, getDocs, setDoc, updateDoc } from 'firebase/firestore';
import { expect, test } from 'vitest';

import { APPROVED_MEMBERS, COMMUNITY_ID, setUpRules, USER_KINDS } from './rules-environment';

const CODE = { communityId: COMMUNITY_ID, riderId: 'rider', code: '0427', wrongCodes: ['1111'] };

const { listAllowedUsers } = setUpRules({
  'rides/ride': { communityId: COMMUNITY_ID, riderId: 'rider', partyIds: ['rider', 'driver'] },
  'boardingCodes/ride': CODE,
  [`communities/${COMMUNITY_ID}`]: { safety: { isBoardingCodeRequired: true } },
  ...Object.fromEntries(
    USER_KINDS.map((riderId) => [`boardingCodes/own-${riderId}`, { ...CODE, riderId }]),
  ),
});

test('only the rider reads the boarding code', async () => {
  const readers = await listAllowedUsers((firestore) =>
    getDoc(doc(firestore, 'boardingCodes/ride')),
  );

  expect(readers).toEqual(['rider']);
});

test('a rider who is not an approved member cannot read their boarding code', async () => {
  const readers = await listAllowedUsers((firestore, userId) =>
    getDoc(doc(firestore, `boardingCodes/own-${userId}`)),
  );

  expect(readers).toEqual(APPROVED_MEMBERS);
});

test.each([
  ['lists boarding codes', (firestore) => getDocs(collection(firestore, 'boardingCodes'))],
  ['creates a boarding code', (firestore) => setDoc(doc(firestore, 'boardingCodes/new'), CODE)],
  ['deletes a boarding code', (firestore) => deleteDoc(doc(firestore, 'boardingCodes/ride'))],
])('no client %s', async (_, operation) => {
  expect(await listAllowedUsers(operation)).toEqual([]);
});

test.each([
  ['boardingCodes/ride', { wrongCodes: [] }],
  ['rides/ride', { wrongBoardingCodeCount: 0 }],
  ['rides/ride', { boardingConfirmedAt: 1 }],
  [`communities/${COMMUNITY_ID}`, { 'safety.isBoardingCodeRequired': false }],
])('no client updates %s with %j', async (path, fields) => {
  const writers = await listAllowedUsers((firestore) => updateDoc(doc(firestore, path), fields));

  expect(writers).toEqual([]);
});
