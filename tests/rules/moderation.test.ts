import {
  collection,
  deleteDoc,
  doc,
  getCountFromServer,
  getDoc,
  getDocs,
  orderBy,
  query,
  setDoc,
  where,
} from 'firebase/firestore';
import { expect, test } from 'vitest';

import { COMMUNITY_ID, setUpRules } from './rules-environment';

const REPORT = { communityId: COMMUNITY_ID, reporterId: 'rider', status: 'open', createdAt: 1 };
const IN_COMMUNITY = where('communityId', '==', COMMUNITY_ID);

const { isAllowed, listAllowedUsers } = setUpRules({
  'reports/about-driver': { ...REPORT, subjectId: 'driver' },
  'reports/about-admin': { ...REPORT, subjectId: 'admin' },
  'blocks/rider_driver': { blockerId: 'rider', blockedId: 'driver' },
  'hiddenMembers/rider': { userIds: ['driver'] },
  'driverLicences/driver': { userId: 'driver', communityId: COMMUNITY_ID, status: 'pending' },
  'licenceRevocations/driver': { userId: 'driver' },
});

function listDocuments(firestore, name, ...constraints) {
  return getDocs(query(collection(firestore, name), ...constraints));
}

test.each([
  ['reports/about-driver', ['rider', 'admin']],
  ['reports/about-admin', ['rider']],
  ['hiddenMembers/rider', ['rider']],
  ['driverLicences/driver', ['driver', 'admin']],
  ['licenceRevocations/driver', []],
])('%s is readable by %j', async (path, expectedReaders) => {
  expect(await listAllowedUsers((firestore) => getDoc(doc(firestore, path)))).toEqual(
    expectedReaders,
  );
});

test('only an admin lists the queue, and it omits the reports about them', async () => {
  let reportIds;

  const readers = await listAllowedUsers(async (firestore, userId) => {
    const notAboutSelf = where('subjectId', '!=', userId);
    const constraints = [IN_COMMUNITY, notAboutSelf, orderBy('createdAt')];
    reportIds = (await listDocuments(firestore, 'reports', ...constraints)).docs.map(
      ({ id }) => id,
    );
  });

  expect(readers).toEqual(['admin']);
  expect(reportIds).toEqual(['about-driver']);
});

test.each([
  ['every report', []],
  ['the reports about them', [where('subjectId', '==', 'admin')]],
  ['the reports not about someone else', [where('subjectId', '!=', 'driver')]],
  ['a set of subjects that includes them', [where('subjectId', 'in', ['driver', 'admin'])]],
  ['the reports by one member', [where('reporterId', '==', 'rider')]],
])('an admin can neither list nor count %s', async (_name, constraints) => {
  const createQuery = (firestore) =>
    query(collection(firestore, 'reports'), IN_COMMUNITY, ...constraints);

  expect(await isAllowed('admin', (firestore) => getDocs(createQuery(firestore)))).toBe(false);
  expect(await isAllowed('admin', (firestore) => getCountFromServer(createQuery(firestore)))).toBe(
    false,
  );
});

test.each([
  ['reports', [IN_COMMUNITY, where('reporterId', '==', 'rider')], ['rider']],
  ['blocks', [where('blockerId', '==', 'rider')], ['rider']],
  ['blocks', [where('blockedId', '==', 'driver')], []],
  ['driverLicences', [IN_COMMUNITY], ['admin']],
])('a query of %s is allowed only for its readers (%#)', async (name, constraints, expected) => {
  const readers = await listAllowedUsers((firestore) =>
    listDocuments(firestore, name, ...constraints),
  );

  expect(readers).toEqual(expected);
});

test.each([
  'reports/about-driver',
  'blocks/rider_driver',
  'hiddenMembers/rider',
  'driverLicences/driver',
])('no client writes or deletes %s', async (path) => {
  const writers = await listAllowedUsers((firestore) =>
    setDoc(doc(firestore, path), { status: 'approved' }, { merge: true }),
  );
  const deleters = await listAllowedUsers((firestore) => deleteDoc(doc(firestore, path)));

  expect([...writers, ...deleters]).toEqual([]);
});
