import { readFileSync } from 'node:fs';

import { doc, serverTimestamp, setDoc, updateDoc } from 'firebase/firestore';
import { describe, expect, test } from 'vitest';

import { COMMUNITY_ID, setUpRules } from '../rules/rules-environment';
import { VEHICLE } from '../support/members';
import { listInvalidValues, listVariants } from './generate-inputs';

const OVER_LONG_LENGTH = 1001;
const MUTED_TOPICS = { mutedAlertTopics: ['rides'], mutedEmailTopics: ['payments'] };
const READ_TIMES = { announcementsReadUntil: 1, rulesReadUntil: 1 };

/** A valid write by the user `driver` to each collection that the app can write. */
const WRITES = [
  { path: 'vehicles/driver', data: VEHICLE },
  { path: 'userDetails/driver', data: MUTED_TOPICS, write: updateDoc },
  { path: 'userDetails/driver', data: READ_TIMES, write: updateDoc },
  { path: 'notifications/offer', data: { read: true }, write: updateDoc },
  { path: 'deviceTokens/token-1', data: { token: 'token-1', userId: 'driver', platform: 'ios' } },
  {
    path: 'trustedDrivers/driver_rider',
    data: { riderId: 'driver', driverId: 'rider', isTrustedWithChildren: false },
  },
  {
    path: 'pings/ride-1',
    data: { driverId: 'driver', lat: 53.5, lng: 13.2, heading: 90, at: serverTimestamp() },
  },
  {
    path: 'messages/message-1',
    data: {
      id: 'message-1',
      rideId: 'ride-1',
      senderId: 'driver',
      body: '👋 <b>مرحبا</b>',
      sentAt: serverTimestamp(),
      isNotified: false,
    },
  },
  {
    path: 'savedAddresses/driver_0',
    data: {
      id: 'driver_0',
      userId: 'driver',
      name: 'School',
      category: 'school',
      waypoint: { address: 'Albert-Einstein-Gymnasium', lat: 53.5, lng: 13.2 },
      createdAt: Date.UTC(2027, 1, 1),
    },
  },
];

const { isAllowed } = setUpRules({
  'userDetails/driver': { email: 'jonas@example.com', mutedAlertTopics: [], mutedEmailTopics: [] },
  'notifications/offer': { userId: 'driver', read: false },
  'rides/ride-1': {
    communityId: COMMUNITY_ID,
    driverId: 'driver',
    partyIds: ['rider', 'driver'],
    status: 'inProgress',
    chatClosesAt: null,
  },
});

function listInvalidFieldValues(value, fieldName) {
  const values = listInvalidValues(value, fieldName, OVER_LONG_LENGTH);
  // The SDK itself refuses a document that is no object, and a list inside a list.
  if (fieldName === '') return { extraKey: values.extraKey };
  if (typeof value === 'string') return { ...values, list: { value }, blank: ' \n' };
  return values;
}

describe.each(WRITES)('$path', ({ path, data, write = setDoc }) => {
  const tryWrite = (input) =>
    isAllowed('driver', (firestore) => write(doc(firestore, path), input));

  test('refuses each invalid value, and then accepts the valid document', async () => {
    const acceptedLabels = [];
    for (const { label, input } of listVariants(data, listInvalidFieldValues)) {
      if (await tryWrite(input)) acceptedLabels.push(label);
    }

    expect(acceptedLabels).toEqual([]);
    expect(await tryWrite(data)).toBe(true);
  });
});

test('WRITES covers every collection that the rules let the app create or update', () => {
  const rules = readFileSync(new URL('../../firestore.rules', import.meta.url), 'utf8');

  const writableCollections = rules
    .split('match /')
    .filter((block) => /allow [\w, ]*(create|update|write)/.test(block))
    .map((block) => block.split('/')[0]);

  expect(new Set(WRITES.map(({ path }) => path.split('/')[0]))).toEqual(
    new Set(writableCollections),
  );
});
