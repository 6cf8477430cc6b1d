import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { describe, expect, test } from 'vitest';

import { APPROVED_MEMBERS, COMMUNITY_ID, setUpRules, USER_KINDS } from './rules-environment';

const RECORD = { communityId: COMMUNITY_ID, userId: 'pending', ownerId: 'pending' };
const SERVER_ONLY_PATHS = [
  'identityDocuments/document',
  'identityDocumentChunks/document_0',
  `suspensions/${COMMUNITY_ID}_suspended`,
  'rideReleases/suspended',
  `communityClosures/${COMMUNITY_ID}`,
];
const ADMIN_PATHS = [`inviteCodes/${COMMUNITY_ID}`, 'auditEntries/entry'];
const COMMUNITY_PATH = `communities/${COMMUNITY_ID}`;
const ALL_PATHS = [COMMUNITY_PATH, ...ADMIN_PATHS, ...SERVER_ONLY_PATHS];

function createAdminMembership(overrides) {
  return { ...RECORD, role: 'admin', status: 'approved', isSuspensionPending: false, ...overrides };
}

const { isAllowed, listAllowedUsers } = setUpRules({
  ...Object.fromEntries(ALL_PATHS.map((path) => [path, RECORD])),
  'memberships/suspendedAdmin': createAdminMembership({ status: 'suspended' }),
  'memberships/adminOnLastTrip': createAdminMembership({ isSuspensionPending: true }),
});

const createRead = (path) => (firestore) => getDoc(doc(firestore, path));

describe('reading', () => {
  test('only approved members read their community', async () => {
    expect(await listAllowedUsers(createRead(COMMUNITY_PATH))).toEqual(APPROVED_MEMBERS);
  });

  test.each(ADMIN_PATHS)('only its own admins read %s', async (path) => {
    expect(await listAllowedUsers(createRead(path))).toEqual(['admin']);
  });

  test.each(SERVER_ONLY_PATHS)('nobody reads %s', async (path) => {
    expect(await listAllowedUsers(createRead(path))).toEqual([]);
  });

  test('only the applicant and their admins read an application', async () => {
    expect(await listAllowedUsers(createRead('memberships/pending'))).toEqual(['pending', 'admin']);
  });

  test('every signed-in user reads their own membership, even a missing one', async () => {
    const readers = await listAllowedUsers((firestore, userId) =>
      getDoc(doc(firestore, 'memberships', userId)),
    );

    expect(readers).toEqual(USER_KINDS.filter((kind) => kind !== 'signedOut'));
  });

  test.each(['memberships', 'auditEntries'])(
    'only admins list the community’s %s',
    async (name) => {
      const readers = await listAllowedUsers((firestore) =>
        getDocs(query(collection(firestore, name), where('communityId', '==', COMMUNITY_ID))),
      );

      expect(readers).toEqual(['admin']);
    },
  );

  test.each(['communities', 'inviteCodes', 'memberships', 'auditEntries'])(
    'nobody lists all %s',
    async (name) => {
      expect(await listAllowedUsers((firestore) => getDocs(collection(firestore, name)))).toEqual(
        [],
      );
    },
  );

  test.each(['suspendedAdmin', 'adminOnLastTrip'])('%s has no admin access', async (userId) => {
    for (const path of [...ADMIN_PATHS, 'memberships/pending']) {
      expect(await isAllowed(userId, createRead(path)), path).toBe(false);
    }
  });
});

describe('writing', () => {
  test.each([...ALL_PATHS, 'memberships/pending'])('nobody writes %s', async (path) => {
    const writers = [
      ...(await listAllowedUsers((firestore) => setDoc(doc(firestore, `${path}-new`), RECORD))),
      ...(await listAllowedUsers((firestore) => updateDoc(doc(firestore, path), RECORD))),
      ...(await listAllowedUsers((firestore) => deleteDoc(doc(firestore, path)))),
    ];

    expect(writers).toEqual([]);
  });

  test('nobody sets their own role or status', async () => {
    const writers = await listAllowedUsers((firestore, userId) =>
      setDoc(doc(firestore, 'memberships', userId), createAdminMembership({ userId })),
    );

    expect(writers).toEqual([]);
  });
});
