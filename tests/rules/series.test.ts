import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  where,
} from 'firebase/firestore';
import { describe, expect, test } from 'vitest';

import { APPROVED_MEMBERS, COMMUNITY_ID, setUpRules, USER_KINDS } from './rules-environment';

const TRUST = { riderId: 'rider', driverId: 'driver', isTrustedWithChildren: false };

const { isAllowed, listAllowedUsers } = setUpRules({
  'rideSeries/series': { communityId: COMMUNITY_ID, riderId: 'rider' },
  'seriesOffers/offer': { communityId: COMMUNITY_ID, riderId: 'rider', driverId: 'driver' },
  'driverPreferences/driver': { userId: 'driver', communityId: COMMUNITY_ID },
  'trustedDrivers/rider_driver': TRUST,
  ...Object.fromEntries(
    USER_KINDS.map((riderId) => [
      `rideSeries/own-${riderId}`,
      { communityId: COMMUNITY_ID, riderId },
    ]),
  ),
});

test.each([
  ['rideSeries/series', ['rider']],
  ['seriesOffers/offer', ['rider', 'driver']],
  ['driverPreferences/driver', ['driver']],
  ['trustedDrivers/rider_driver', ['rider']],
])('%s is readable by %j', async (path, expectedReaders) => {
  expect(await listAllowedUsers((firestore) => getDoc(doc(firestore, path)))).toEqual(
    expectedReaders,
  );
});

test('a rider who is not an approved member cannot read their series', async () => {
  const readers = await listAllowedUsers((firestore, userId) =>
    getDoc(doc(firestore, `rideSeries/own-${userId}`)),
  );

  expect(readers).toEqual(APPROVED_MEMBERS);
});

test.each(['rideSeries/series', 'seriesOffers/offer', 'driverPreferences/driver'])(
  'no client writes %s',
  async (path) => {
    const writers = await listAllowedUsers((firestore) =>
      setDoc(doc(firestore, path), { status: 'accepted' }, { merge: true }),
    );

    expect(writers).toEqual([]);
  },
);

describe('trustedDrivers', () => {
  test("only the rider lists the rider's trusted drivers", async () => {
    const readers = await listAllowedUsers((firestore) =>
      getDocs(query(collection(firestore, 'trustedDrivers'), where('riderId', '==', 'rider'))),
    );

    expect(readers).toEqual(['rider']);
  });

  test("only the rider writes the rider's trust", async () => {
    const writers = await listAllowedUsers((firestore) =>
      setDoc(doc(firestore, 'trustedDrivers/rider_driver'), TRUST),
    );

    expect(writers).toEqual(['rider']);
  });

  test('only the rider deletes it', async () => {
    const deleters = await listAllowedUsers((firestore) =>
      deleteDoc(doc(firestore, 'trustedDrivers/rider_admin')),
    );

    expect(deleters).toEqual(['rider']);
  });

  test('only other approved members can trust a driver', async () => {
    const writers = await listAllowedUsers((firestore, riderId) =>
      setDoc(doc(firestore, `trustedDrivers/${riderId}_driver`), { ...TRUST, riderId }),
    );

    expect(writers).toEqual(['unrelatedMember', 'rider', 'admin']);
  });

  test.each([
    ["under another rider's id", 'admin_driver', TRUST],
    ['with an extra key', 'rider_driver', { ...TRUST, isAdmin: true }],
    [
      'with a non-boolean isTrustedWithChildren',
      'rider_driver',
      { ...TRUST, isTrustedWithChildren: 'no' },
    ],
    ['in a stranger', 'rider_noMembership', { ...TRUST, driverId: 'noMembership' }],
  ])('refuses trust %s', async (_, id, data) => {
    const isWritten = await isAllowed('rider', (firestore) =>
      setDoc(doc(firestore, 'trustedDrivers', id), data),
    );

    expect(isWritten).toBe(false);
  });
});
