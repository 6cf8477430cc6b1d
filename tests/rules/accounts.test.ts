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

import { VEHICLE } from '../support/members';
import { APPROVED_MEMBERS, COMMUNITY_ID, setUpRules, USER_KINDS } from './rules-environment';

const SIGNED_IN_USERS = USER_KINDS.filter((kind) => kind !== 'signedOut');
const SERVER_ONLY_PATHS = ['signInCodes/rider', 'passkeys/rider', 'accountDeletions/rider'];

const { isAllowed, listAllowedUsers } = setUpRules({
  'users/deleted': { id: 'deleted', authSubject: 'deleted', communityId: null, deletedAt: 1 },
  'userDetails/rider': { email: 'maya@example.com' },
  'vehicles/rider': VEHICLE,
  'karmaEvents/event': { userId: 'rider', points: 10 },
  ...Object.fromEntries(SERVER_ONLY_PATHS.map((path) => [path, { userId: 'rider' }])),
});

describe('reading', () => {
  test.each([
    ['users/rider', APPROVED_MEMBERS],
    ['users/pending', ['pending']],
    ['users/left', ['left']],
    ['users/deleted', []],
    ['userDetails/rider', ['rider']],
    ['vehicles/rider', ['rider']],
    ['karmaEvents/event', ['rider']],
    ...SERVER_ONLY_PATHS.map((path) => [path, []]),
  ])('%s is readable by %j', async (path, expectedReaders) => {
    const readers = await listAllowedUsers((firestore) => getDoc(doc(firestore, path)));

    expect(readers).toEqual(expectedReaders);
  });

  test.each(['users', 'userDetails', 'vehicles'])(
    'every signed-in user reads their own document in %s',
    async (name) => {
      const readers = await listAllowedUsers((firestore, userId) =>
        getDoc(doc(firestore, name, userId)),
      );

      expect(readers).toEqual(SIGNED_IN_USERS);
    },
  );

  test("nobody lists a community's users", async () => {
    const readers = await listAllowedUsers((firestore) =>
      getDocs(query(collection(firestore, 'users'), where('communityId', '==', COMMUNITY_ID))),
    );

    expect(readers).toEqual([]);
  });

  test("only the owner lists a user's karma events", async () => {
    const readers = await listAllowedUsers((firestore) =>
      getDocs(query(collection(firestore, 'karmaEvents'), where('userId', '==', 'rider'))),
    );

    expect(readers).toEqual(['rider']);
  });
});

describe('server-written data', () => {
  test.each([
    ['users/rider', { karma: 1000 }],
    ['users/rider', { name: 'Someone Else' }],
    ['userDetails/rider', { email: 'jonas@example.com' }],
    ['userDetails/rider', { phone: '+491713920046' }],
    ['userDetails/rider', { home: { address: 'Elsewhere', lat: 0, lng: 0 } }],
    ['karmaEvents/event', { points: 1000 }],
    ['karmaEvents/new', { userId: 'rider', points: 1000 }],
    ...SERVER_ONLY_PATHS.map((path) => [path, { userId: 'driver' }]),
  ])('no client writes to %s the fields %j', async (path, fields) => {
    const writers = await listAllowedUsers((firestore) =>
      setDoc(doc(firestore, path), fields, { merge: true }),
    );

    expect(writers).toEqual([]);
  });

  test.each(['users/rider', 'userDetails/rider', 'karmaEvents/event', ...SERVER_ONLY_PATHS])(
    'no client deletes %s',
    async (path) => {
      expect(await listAllowedUsers((firestore) => deleteDoc(doc(firestore, path)))).toEqual([]);
    },
  );
});

describe('a vehicle', () => {
  function isWritten(userId, vehicle) {
    return isAllowed(userId, (firestore) => setDoc(doc(firestore, 'vehicles', userId), vehicle));
  }

  test('is written by its owner only', async () => {
    const writers = await listAllowedUsers((firestore) =>
      setDoc(doc(firestore, 'vehicles/driver'), VEHICLE),
    );

    expect(writers).toEqual(['driver']);
  });

  test('is deleted by its owner only', async () => {
    const writers = await listAllowedUsers((firestore) =>
      deleteDoc(doc(firestore, 'vehicles/driver')),
    );

    expect(writers).toEqual(['driver']);
  });

  test('cannot be written with the token of a deleted account', async () => {
    expect(await isWritten('deleted', VEHICLE)).toBe(false);
  });

  test.each([{ seats: 1 }, { seats: 7 }, { make: 'Š'.repeat(40) }, { plate: 'Ü'.repeat(16) }])(
    'can have %o',
    async (overrides) => {
      expect(await isWritten('driver', { ...VEHICLE, ...overrides })).toBe(true);
    },
  );

  test.each([
    { seats: 0 },
    { seats: 8 },
    { seats: 4.5 },
    { make: ' ' },
    { model: 'x'.repeat(41) },
    { plate: 'X'.repeat(17) },
    { isVerified: true },
  ])('cannot have %o', async (overrides) => {
    expect(await isWritten('driver', { ...VEHICLE, ...overrides })).toBe(false);
  });
});
