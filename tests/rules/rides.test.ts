import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  where,
} from 'firebase/firestore';
import { describe, expect, test } from 'vitest';

import { APPROVED_MEMBERS, COMMUNITY_ID, setUpRules, USER_KINDS } from './rules-environment';

function createRide(status, riderId = 'rider', driverId = 'driver') {
  return { communityId: COMMUNITY_ID, status, riderId, driverId, partyIds: [riderId, driverId] };
}

function createPing(driverId, overrides = {}) {
  return { driverId, lat: 53.56, lng: 13.22, heading: 90, at: serverTimestamp(), ...overrides };
}

const { isAllowed, listAllowedUsers } = setUpRules({
  'rides/matched': createRide('matched'),
  'rides/driverArriving': createRide('driverArriving'),
  'rides/inProgress': createRide('inProgress'),
  'rides/completed': createRide('completed'),
  'rides/cancelled': createRide('cancelled'),
  'openRequests/open': { communityId: COMMUNITY_ID, riderId: 'rider' },
  'offers/offer': { communityId: COMMUNITY_ID, riderId: 'rider', driverId: 'driver' },
  ...Object.fromEntries(
    USER_KINDS.map((kind) => [`rides/own-${kind}`, createRide('inProgress', 'someone', kind)]),
  ),
});

describe('reading', () => {
  test.each(['rides/matched', 'offers/offer', 'pings/inProgress'])(
    'only the two parties read %s',
    async (path) => {
      const readers = await listAllowedUsers((firestore) => getDoc(doc(firestore, path)));

      expect(readers).toEqual(['rider', 'driver']);
    },
  );

  test('a party who is not an approved member of the community cannot read their ride', async () => {
    const readers = await listAllowedUsers((firestore, userId) =>
      getDoc(doc(firestore, `rides/own-${userId}`)),
    );

    expect(readers).toEqual(APPROVED_MEMBERS);
  });

  test('approved members list their own rides', async () => {
    const readers = await listAllowedUsers((firestore, userId) =>
      getDocs(
        query(
          collection(firestore, 'rides'),
          where('communityId', '==', COMMUNITY_ID),
          where('partyIds', 'array-contains', userId),
        ),
      ),
    );

    expect(readers).toEqual(APPROVED_MEMBERS);
  });

  test.each([
    ['openRequests', APPROVED_MEMBERS],
    ['rides', []],
    ['offers', []],
  ])('the community-wide list of %s is readable by %j', async (name, expectedReaders) => {
    const readers = await listAllowedUsers((firestore) =>
      getDocs(query(collection(firestore, name), where('communityId', '==', COMMUNITY_ID))),
    );

    expect(readers).toEqual(expectedReaders);
  });
});

describe.each(['rides/matched', 'offers/offer', 'openRequests/open'])('%s', (path) => {
  test('no client writes it', async () => {
    const writers = await listAllowedUsers((firestore) =>
      setDoc(doc(firestore, path), { status: 'completed' }, { merge: true }),
    );

    expect(writers).toEqual([]);
  });

  test('no client deletes it', async () => {
    expect(await listAllowedUsers((firestore) => deleteDoc(doc(firestore, path)))).toEqual([]);
  });
});

describe('writing a ping', () => {
  test.each([
    ['matched', []],
    ['driverArriving', ['driver']],
    ['inProgress', ['driver']],
    ['completed', []],
    ['cancelled', []],
  ])('a %s ride accepts pings from %j', async (rideId, expectedWriters) => {
    const writers = await listAllowedUsers((firestore, userId) =>
      setDoc(doc(firestore, 'pings', rideId), createPing(userId)),
    );

    expect(writers).toEqual(expectedWriters);
  });

  test('a driver who is not an approved member cannot ping', async () => {
    const writers = await listAllowedUsers((firestore, userId) =>
      setDoc(doc(firestore, `pings/own-${userId}`), createPing(userId)),
    );

    expect(writers).toEqual(APPROVED_MEMBERS);
  });

  test.each([
    { lat: 91 },
    { lng: '13.22' },
    { lat: NaN },
    { heading: -1 },
    { at: new Date() },
    { driverId: 'rider' },
    { speed: 50 },
  ])('refuses a ping with %o', async (overrides) => {
    const isWritten = await isAllowed('driver', (firestore) =>
      setDoc(doc(firestore, 'pings/inProgress'), createPing('driver', overrides)),
    );

    expect(isWritten).toBe(false);
  });
});
