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

import { APPROVED_MEMBERS, COMMUNITY_ID, setUpRules } from './rules-environment';

const SERVER_DOCUMENT = { communityId: COMMUNITY_ID, authorId: 'admin' };
const READERS = [
  ['announcements', APPROVED_MEMBERS],
  ['announcementTasks', []],
  ['licenceNoticeTasks', []],
  ['monthlyTotals', ['admin']],
];

const { isAllowed, listAllowedUsers } = setUpRules({
  ...Object.fromEntries(READERS.map(([name]) => [`${name}/existing`, SERVER_DOCUMENT])),
  'userDetails/rider': {
    email: 'maya@example.com',
    mutedAlertTopics: [],
    mutedEmailTopics: [],
    announcementsReadUntil: 0,
    rulesReadUntil: 0,
  },
});

describe.each(READERS)('%s', (name, readers) => {
  test(`can be read by [${readers}] only`, async () => {
    const read = (firestore) => getDoc(doc(firestore, name, 'existing'));

    expect(await listAllowedUsers(read)).toEqual(readers);
  });

  test(`can be listed by [${readers}] only`, async () => {
    const list = (firestore) =>
      getDocs(query(collection(firestore, name), where('communityId', '==', COMMUNITY_ID)));

    expect(await listAllowedUsers(list)).toEqual(readers);
  });

  test.each([
    ['created', (firestore) => setDoc(doc(firestore, name, 'new'), SERVER_DOCUMENT)],
    ['updated', (firestore) => updateDoc(doc(firestore, name, 'existing'), { title: 'Edited' })],
    ['deleted', (firestore) => deleteDoc(doc(firestore, name, 'existing'))],
  ])('can be %s by nobody', async (_action, write) => {
    expect(await listAllowedUsers(write)).toEqual([]);
  });
});

describe.each(['announcementsReadUntil', 'rulesReadUntil'])('%s', (marker) => {
  const update = (fields) => (firestore) => updateDoc(doc(firestore, 'userDetails/rider'), fields);

  test('can be set by its owner only', async () => {
    expect(await listAllowedUsers(update({ [marker]: Date.UTC(2027, 1) }))).toEqual(['rider']);
  });

  test('must be an integer', async () => {
    expect(await isAllowed('rider', update({ [marker]: 'today' }))).toBe(false);
  });

  test('cannot be set together with the email', async () => {
    expect(await isAllowed('rider', update({ [marker]: 1, email: 'a@example.com' }))).toBe(false);
  });
});
