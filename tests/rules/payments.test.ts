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

import { APPROVED_MEMBERS, COMMUNITY_ID, setUpRules } from './rules-environment';

const RATING = { communityId: COMMUNITY_ID, fromId: 'rider', toId: 'driver', stars: 5 };
const DOCUMENTS = {
  'paymentAccounts/rider': { card: null },
  'walletTotals/driver': { EUR: { earnedMinor: 615 } },
  'transactions/ride': { communityId: COMMUNITY_ID, partyIds: ['rider', 'driver'] },
  'transactions/suspended': { communityId: COMMUNITY_ID, partyIds: ['suspended', 'driver'] },
  'paymentTasks/ride': { dueAt: 0 },
  'ratings/unpublished': { ...RATING, isPublished: false },
  'ratings/published': { ...RATING, isPublished: true },
  'karmaEvents/event': { userId: 'driver', points: 10 },
};

const { listAllowedUsers } = setUpRules(DOCUMENTS);

function listQueryingUsers(collectionName, ...filters) {
  return listAllowedUsers((firestore) =>
    getDocs(query(collection(firestore, collectionName), ...filters)),
  );
}

test.each([
  ['paymentAccounts/rider', ['rider']],
  ['walletTotals/driver', ['driver']],
  ['transactions/ride', ['rider', 'driver']],
  ['transactions/suspended', ['driver']],
  ['paymentTasks/ride', []],
  ['ratings/unpublished', ['rider']],
  ['ratings/published', APPROVED_MEMBERS],
  ['karmaEvents/event', ['driver']],
])('%s is readable by %j only', async (path, expectedUsers) => {
  expect(await listAllowedUsers((firestore) => getDoc(doc(firestore, path)))).toEqual(
    expectedUsers,
  );
});

describe.each(Object.entries(DOCUMENTS))('%s', (path, data) => {
  test('cannot be written by any client', async () => {
    expect(await listAllowedUsers((firestore) => setDoc(doc(firestore, path), data))).toEqual([]);
  });

  test('cannot be deleted by any client', async () => {
    expect(await listAllowedUsers((firestore) => deleteDoc(doc(firestore, path)))).toEqual([]);
  });
});

describe('queries', () => {
  const inCommunity = where('communityId', '==', COMMUNITY_ID);

  test("only the rider can list the rider's transactions", async () => {
    const filter = where('partyIds', 'array-contains', 'rider');

    expect(await listQueryingUsers('transactions', inCommunity, filter)).toEqual(['rider']);
  });

  test("members can list a neighbour's published ratings", async () => {
    const filters = [where('toId', '==', 'driver'), where('isPublished', '==', true)];

    expect(await listQueryingUsers('ratings', inCommunity, ...filters)).toEqual(APPROVED_MEMBERS);
  });

  test("nobody can list a neighbour's ratings without asking for published ones", async () => {
    const filter = where('toId', '==', 'driver');

    expect(await listQueryingUsers('ratings', inCommunity, filter)).toEqual([]);
  });

  test('only the author can list the ratings that they gave', async () => {
    const filter = where('fromId', '==', 'rider');

    expect(await listQueryingUsers('ratings', inCommunity, filter)).toEqual(['rider']);
  });
});
