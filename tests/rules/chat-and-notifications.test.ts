import { randomUUID } from 'node:crypto';

import { MAX_MESSAGE_LENGTH } from '@liftgate/domain/chat';
import { NOTIFICATION_TOPICS } from '@liftgate/domain/notification-rules';
import { HOUR_MS } from '@liftgate/domain/time';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { describe, expect, test } from 'vitest';

import { COMMUNITY_ID, setUpRules, USER_KINDS } from './rules-environment';

const RIDE = {
  communityId: COMMUNITY_ID,
  driverId: 'driver',
  partyIds: ['rider', 'driver'],
  chatClosesAt: null,
};

const { isAllowed, listAllowedUsers } = setUpRules({
  'rides/matched': RIDE,
  'rides/open': { ...RIDE, driverId: null, partyIds: ['rider'] },
  'rides/just-ended': { ...RIDE, chatClosesAt: Date.now() + HOUR_MS },
  'rides/closed': { ...RIDE, chatClosesAt: Date.now() - HOUR_MS },
  'rides/with-suspended': { ...RIDE, partyIds: ['suspended', 'left', 'driver'] },
  'messages/existing-message': { rideId: 'matched', senderId: 'rider', body: 'Hello' },
  'notifications/existing': { userId: 'rider', type: 'offerReceived', read: false },
  'deviceTokens/existing': { token: 'existing', userId: 'rider', platform: 'ios' },
  'userDetails/rider': { email: 'maya@example.com', mutedAlertTopics: [], mutedEmailTopics: [] },
});

const listWhere = (name, field, value) => (firestore) =>
  getDocs(query(collection(firestore, name), where(field, '==', value)));

const update = (path, fields) => (firestore) => updateDoc(doc(firestore, path), fields);

describe('messages', () => {
  const sendMessage =
    (overrides = {}, id = randomUUID()) =>
    (firestore, senderId) =>
      setDoc(doc(firestore, 'messages', id), {
        id,
        rideId: 'matched',
        senderId,
        body: 'I’m outside',
        sentAt: serverTimestamp(),
        isNotified: false,
        ...overrides,
      });

  test.each([
    ['matched', ['rider', 'driver']],
    ['closed', ['rider', 'driver']],
    ['with-suspended', ['driver']],
  ])('the chat of ride %s is readable by %j', async (rideId, expectedUsers) => {
    expect(await listAllowedUsers(listWhere('messages', 'rideId', rideId))).toEqual(expectedUsers);
  });

  test('only the parties can get a message', async () => {
    const getMessage = (firestore) => getDoc(doc(firestore, 'messages/existing-message'));

    expect(await listAllowedUsers(getMessage)).toEqual(['rider', 'driver']);
  });

  test.each([
    ['matched', ['rider', 'driver']],
    ['just-ended', ['rider', 'driver']],
    ['with-suspended', ['driver']],
    ['open', []],
    ['closed', []],
  ])('the chat of ride %s is writable by %j', async (rideId, expectedUsers) => {
    const send = (firestore, userId) => sendMessage({ rideId })(firestore, userId);

    expect(await listAllowedUsers(send)).toEqual(expectedUsers);
  });

  test.each([
    ['letters', 'ä'.repeat(MAX_MESSAGE_LENGTH)],
    ['emoji', '🚗'.repeat(MAX_MESSAGE_LENGTH / 2)],
  ])('a body of %s at the length limit is allowed', async (_name, body) => {
    expect(await isAllowed('rider', sendMessage({ body }))).toBe(true);
  });

  test.each([
    ['another sender', { senderId: 'driver' }],
    ['a blank body', { body: ' \n' }],
    ['an over-long body', { body: 'a'.repeat(MAX_MESSAGE_LENGTH + 1) }],
    ['a body that is not text', { body: 7 }],
    ['the phone’s time', { sentAt: Date.now() }],
    ['another id', { id: randomUUID() }],
    ['a path as its ride id', { rideId: 'matched/a/b' }],
    ['its notification suppressed', { isNotified: true }],
    ['an extra key', { isPinned: true }],
  ])('a message with %s is denied', async (_name, overrides) => {
    expect(await isAllowed('rider', sendMessage(overrides))).toBe(false);
  });

  test.each([
    ['overwrite', sendMessage({}, 'existing-message')],
    ['delete', (firestore) => deleteDoc(doc(firestore, 'messages/existing-message'))],
  ])('nobody can %s a message', async (_name, operation) => {
    expect(await listAllowedUsers(operation)).toEqual([]);
  });
});

describe('notifications', () => {
  test.each([
    ['list them', listWhere('notifications', 'userId', 'rider')],
    ['mark one as read', update('notifications/existing', { read: true })],
  ])('only the owner can %s', async (_name, operation) => {
    expect(await listAllowedUsers(operation)).toEqual(['rider']);
  });

  test.each([
    ['change another field', update('notifications/existing', { read: true, emailAt: 1 })],
    ['mark one as unread', update('notifications/existing', { read: false })],
    ['create one', (firestore, userId) => setDoc(doc(firestore, 'notifications/new'), { userId })],
    ['delete one', (firestore) => deleteDoc(doc(firestore, 'notifications/existing'))],
  ])('nobody can %s', async (_name, operation) => {
    expect(await listAllowedUsers(operation)).toEqual([]);
  });
});

describe('the language of mail', () => {
  test.each(['es', 'es-MX', 'es-419'])('only the owner can set it to %s', async (language) => {
    expect(await listAllowedUsers(update('userDetails/rider', { language }))).toEqual(['rider']);
  });

  test.each(['', 'en-12', 'Spanish', 'es-MX\n', 7])('the value %j is denied', async (language) => {
    expect(await isAllowed('rider', update('userDetails/rider', { language }))).toBe(false);
  });
});

describe('notification settings', () => {
  test('only the owner can switch topics off', async () => {
    const fields = { mutedAlertTopics: [...NOTIFICATION_TOPICS], mutedEmailTopics: ['rides'] };

    expect(await listAllowedUsers(update('userDetails/rider', fields))).toEqual(['rider']);
  });

  test.each([
    ['an unknown topic', { mutedAlertTopics: ['weather'] }],
    ['a repeated topic', { mutedEmailTopics: ['rides', 'rides'] }],
    ['a value that is not a list', { mutedEmailTopics: 'rides' }],
    ['a new email', { mutedAlertTopics: [], email: 'jonas@example.com' }],
  ])('an update with %s is denied', async (_name, fields) => {
    expect(await isAllowed('rider', update('userDetails/rider', fields))).toBe(false);
  });
});

describe('device tokens', () => {
  const saveToken = (firestore, token, userId, overrides = {}) =>
    setDoc(doc(firestore, 'deviceTokens', token), { token, userId, platform: 'ios', ...overrides });

  test('each signed-in user can record a token of their own', async () => {
    const allowedUsers = await listAllowedUsers((firestore, userId) =>
      saveToken(firestore, randomUUID(), userId),
    );

    expect(allowedUsers).toEqual(USER_KINDS.filter((kind) => kind !== 'signedOut'));
  });

  test('a token with an extra key is denied', async () => {
    const save = (firestore) => saveToken(firestore, randomUUID(), 'rider', { isAdmin: true });

    expect(await isAllowed('rider', save)).toBe(false);
  });

  test.each([
    ['list tokens', listWhere('deviceTokens', 'userId', 'rider')],
    ['record a token in their name', (firestore) => saveToken(firestore, randomUUID(), 'rider')],
    ['overwrite a token', (firestore, userId) => saveToken(firestore, 'existing', userId)],
  ])('only the owner can %s', async (_name, operation) => {
    expect(await listAllowedUsers(operation)).toEqual(['rider']);
  });

  test('only the owner can delete a token', async () => {
    const deleteToken = (firestore) => deleteDoc(doc(firestore, 'deviceTokens/existing'));

    expect(await isAllowed('admin', deleteToken)).toBe(false);
    expect(await isAllowed('rider', deleteToken)).toBe(true);
  });
});
