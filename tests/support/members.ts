import { randomUUID } from 'node:crypto';

import { createDefaultPricing } from '@liftgate/domain/fare';
import { createMemberSearchFields } from '@liftgate/domain/member-search';
import { createDefaultSafetySettings } from '@liftgate/domain/safety-settings';

import { SAMPLE_WAYPOINTS } from '../../dev/fakes/server/sample-waypoints';
import { TEST_CARDS } from '../../dev/fakes/server/test-cards';

export const COMMUNITY_ID = 'linden-park';
export const VEHICLE = {
  make: 'Škoda',
  model: 'Octavia',
  colour: 'Blue',
  plate: 'NB JK 482',
  seats: 5,
};
export const PAYOUT_ACCOUNT = {
  method: 'bank',
  holderName: 'Jonas Keller',
  accountDetails: 'DE89 3704 0044 0532 0130 00',
};

export async function createCommunity(backend, overrides = {}) {
  const community = {
    id: COMMUNITY_ID,
    name: 'Linden Park',
    gate: SAMPLE_WAYPOINTS.gate,
    radiusKm: 2,
    timeZone: 'Europe/Berlin',
    countryCode: 'DE',
    rulesText: 'Be on time.',
    rulesChangedAt: null,
    pricing: createDefaultPricing('EUR'),
    maxAdvanceDays: 30,
    safety: createDefaultSafetySettings('DE'),
    memberCount: 0,
    createdBy: 'founder',
    createdAt: backend.clock.getTime(),
    ...overrides,
  };
  await backend.database.doc(`communities/${community.id}`).set(community);
  return community;
}

/** Creates a signed-in user with no membership. */
export async function createUser(backend, { name = 'Maya Okafor', communityId = null } = {}) {
  const id = `user-${randomUUID().slice(0, 8)}`;
  const email = `${id}@example.com`;
  await backend.database
    .batch()
    .set(backend.database.doc(`users/${id}`), {
      id,
      authSubject: id,
      communityId,
      name,
      photoUrl: null,
      ratingAvg: 0,
      ratingCount: 0,
      karma: 0,
      rideCount: 0,
      deletedAt: null,
    })
    .set(backend.database.doc(`userDetails/${id}`), {
      email,
      phone: null,
      home: null,
      language: 'en',
      mutedAlertTopics: [],
      mutedEmailTopics: [],
      announcementsReadUntil: 0,
      rulesReadUntil: 0,
    })
    .commit();
  return { id, name, email, api: backend.createCaller(id) };
}

/** Creates an approved member, unless `overrides` gives the membership another `status`. */
export async function createMember(backend, overrides = {}) {
  const membership = {
    communityId: COMMUNITY_ID,
    community: { name: 'Linden Park', countryCode: 'DE', timeZone: 'Europe/Berlin' },
    role: 'member',
    status: 'approved',
    isSuspensionPending: false,
    name: 'Maya Okafor',
    unit: '14B',
    phone: '+491713920045',
    suspensionReason: null,
    idDocument: null,
    submittedAt: backend.clock.getTime(),
    isResubmission: false,
    rejectReason: null,
    reviewedBy: null,
    reviewedAt: null,
    ...overrides,
  };
  const isVisible = ['approved', 'suspended'].includes(membership.status);
  const user = await createUser(backend, {
    name: membership.name,
    communityId: isVisible ? membership.communityId : null,
  });
  await backend.database.doc(`memberships/${user.id}`).set({
    ...membership,
    ...createMemberSearchFields(membership.name, membership.unit),
    userId: user.id,
  });
  return user;
}

/** Creates a member who can request rides. */
export async function createRider(backend, { card = TEST_CARDS.visa, ...overrides } = {}) {
  const rider = await createMember(backend, overrides);
  await backend.database.doc(`paymentAccounts/${rider.id}`).set({
    card: { providerRef: card.token, brand: card.brand, lastFourDigits: card.lastFourDigits },
  });
  return rider;
}

/** Creates a member who can offer to drive. */
export async function createDriver(backend, { seats = VEHICLE.seats, ...overrides } = {}) {
  const driver = await createMember(backend, {
    name: 'Jonas Keller',
    phone: '+491713920046',
    ...overrides,
  });
  await backend.database.doc(`vehicles/${driver.id}`).set({ ...VEHICLE, seats });
  await backend.database.doc(`paymentAccounts/${driver.id}`).set({ payoutAccount: PAYOUT_ACCOUNT });
  return driver;
}
