import type { Community, Membership } from '@liftgate/domain/documents/community';
import type { Notification } from '@liftgate/domain/documents/notification';
import type { Offer, OpenRequest, Ride } from '@liftgate/domain/documents/ride';
import type { User, UserDetails, Vehicle } from '@liftgate/domain/documents/user';
import { createDefaultPricing } from '@liftgate/domain/fare';
import { createMemberSearchFields } from '@liftgate/domain/member-search';
import { createDefaultSafetySettings } from '@liftgate/domain/safety-settings';
import { DAY_MS, MINUTE_MS } from '@liftgate/domain/time';

/** Thursday 14 January 2027, 07:00 in the sample community's time zone. */
export const NOW_MS = Date.parse('2027-01-14T07:00:00+01:00');

export const COMMUNITY_ID = 'linden-park';
/** Maya Okafor: signed in by default, and the rider of each sample ride. */
export const RIDER_ID = 'maya';
/** Jonas Keller. */
export const DRIVER_ID = 'jonas';

const PICKUP = { address: 'Walter-Karbe-Weg 1', lat: 53.5567, lng: 13.2106 };
const DESTINATION = { address: 'Albert-Einstein-Gymnasium', lat: 53.5716, lng: 13.2655 };

export function createUser(overrides: Partial<User> = {}): User {
  const id = overrides.id ?? RIDER_ID;
  return {
    id,
    authSubject: id,
    communityId: COMMUNITY_ID,
    name: id === DRIVER_ID ? 'Jonas Keller' : 'Maya Okafor',
    photoUrl: null,
    ratingAvg: 4.9,
    ratingCount: 27,
    karma: 186,
    rideCount: 41,
    deletedAt: null,
    ...overrides,
  };
}

export function createUserDetails(overrides: Partial<UserDetails> = {}): UserDetails {
  return {
    email: 'maya@example.com',
    phone: '+491713920045',
    home: PICKUP,
    language: 'en-GB',
    mutedAlertTopics: [],
    mutedEmailTopics: [],
    announcementsReadUntil: 0,
    rulesReadUntil: 0,
    ...overrides,
  };
}

export function createCommunity(overrides: Partial<Community> = {}): Community {
  return {
    id: COMMUNITY_ID,
    name: 'Linden Park',
    gate: { address: 'Linden Park gate', lat: 53.556, lng: 13.212 },
    radiusKm: 2,
    timeZone: 'Europe/Berlin',
    countryCode: 'DE',
    rulesText: 'Be on time.',
    rulesChangedAt: null,
    pricing: createDefaultPricing('EUR'),
    maxAdvanceDays: 30,
    safety: createDefaultSafetySettings('DE'),
    memberCount: 128,
    createdBy: 'priya',
    createdAt: NOW_MS - 100 * DAY_MS,
    ...overrides,
  };
}

export function createMembership(overrides: Partial<Membership> = {}): Membership {
  const { name = 'Maya Okafor', unit = '14B' } = overrides;
  return {
    userId: RIDER_ID,
    communityId: COMMUNITY_ID,
    community: { name: 'Linden Park', countryCode: 'DE', timeZone: 'Europe/Berlin' },
    role: 'member',
    status: 'approved',
    isSuspensionPending: false,
    suspensionReason: null,
    name,
    unit,
    phone: '+491713920045',
    idDocument: null,
    submittedAt: NOW_MS - 30 * DAY_MS,
    isResubmission: false,
    rejectReason: null,
    reviewedBy: null,
    reviewedAt: null,
    ...createMemberSearchFields(name, unit),
    ...overrides,
  };
}

export function createVehicle(overrides: Partial<Vehicle> = {}): Vehicle {
  return {
    make: 'Škoda',
    model: 'Octavia',
    colour: 'Blue',
    plate: 'NB JK 482',
    seats: 5,
    ...overrides,
  };
}

export function createOpenRequest(overrides: Partial<OpenRequest> = {}): OpenRequest {
  return {
    id: 'ride-1',
    communityId: COMMUNITY_ID,
    seriesId: null,
    recurrence: null,
    riderId: RIDER_ID,
    pickup: { ...PICKUP, address: 'Walter-Karbe-Weg' },
    destination: DESTINATION,
    seats: 2,
    isForChild: false,
    needsChildSeat: false,
    scheduledAt: NOW_MS + 40 * MINUTE_MS,
    distanceKm: 5,
    durationMin: 7,
    currency: 'EUR',
    contributionMinor: 390,
    ...overrides,
  };
}

/** An open ride, today at 07:40. */
export function createRide(overrides: Partial<Ride> = {}): Ride {
  return {
    ...createOpenRequest(),
    pickup: { ...PICKUP, publicName: 'Walter-Karbe-Weg' },
    destination: { ...DESTINATION, publicName: DESTINATION.address },
    polyline: 'w|yceBo}heX?gfjBgb\\?',
    equivalentFareMinor: 1245,
    replacesRideId: null,
    replacedByRideId: null,
    timeZone: 'Europe/Berlin',
    note: '',
    passenger: null,
    driverId: null,
    partyIds: [RIDER_ID],
    status: 'open',
    pendingOfferCount: 0,
    vehicle: null,
    phones: null,
    createdAt: NOW_MS - DAY_MS,
    firstOfferAt: null,
    matchedAt: null,
    arrivedAt: null,
    boardingConfirmedAt: null,
    wrongBoardingCodeCount: 0,
    startedAt: null,
    endedAt: null,
    cancelledBy: null,
    cancellationReason: null,
    cancellationFeeMinor: 0,
    chatClosesAt: null,
    deadlineAt: null,
    driverAlertAt: null,
    unmatchedWarningAt: null,
    overdueAt: null,
    contactExpiresAt: null,
    countDueAt: null,
    ...overrides,
  };
}

export function createMatchedRide(overrides: Partial<Ride> = {}): Ride {
  return createRide({
    status: 'matched',
    driverId: DRIVER_ID,
    partyIds: [RIDER_ID, DRIVER_ID],
    vehicle: createVehicle(),
    phones: { rider: '+491713920045', driver: '+491713920046' },
    matchedAt: NOW_MS - 60 * MINUTE_MS,
    ...overrides,
  });
}

export function createOffer(overrides: Partial<Offer> = {}): Offer {
  const { rideId = 'ride-1', driverId = DRIVER_ID } = overrides;
  return {
    id: `${rideId}_${driverId}`,
    rideId,
    driverId,
    communityId: COMMUNITY_ID,
    riderId: RIDER_ID,
    status: 'pending',
    request: createOpenRequest({ id: rideId }),
    vehicle: { make: 'Škoda', model: 'Octavia', colour: 'Blue' },
    sharedRideCount: 0,
    isLicenceChecked: false,
    createdAt: NOW_MS - 5 * MINUTE_MS,
    ...overrides,
  };
}

export function createNotification(overrides: Partial<Notification> = {}): Notification {
  return {
    id: 'notification-1',
    userId: RIDER_ID,
    type: 'offerReceived',
    rideId: 'ride-1',
    actorId: DRIVER_ID,
    params: { scheduledAt: NOW_MS + 40 * MINUTE_MS },
    read: false,
    emailAt: null,
    at: NOW_MS - MINUTE_MS,
    ...overrides,
  };
}
