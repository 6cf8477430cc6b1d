import type { RideTransaction } from '@liftgate/domain/documents/payment';
import type { Rating } from '@liftgate/domain/documents/rating';
import type { Ride } from '@liftgate/domain/documents/ride';
import { DAY_MS, HOUR_MS } from '@liftgate/domain/time';

import { COMMUNITY_ID, createMatchedRide, DRIVER_ID, NOW_MS, RIDER_ID } from './sample-documents';

export const CARD = { providerRef: 'card-1', brand: 'Visa', lastFourDigits: '4242' };
export const BANK_ACCOUNT = {
  method: 'bank',
  holderName: 'Jonas Keller',
  accountDetails: 'DE89 3704 0044 0532 0130 00',
} as const;

/** A ride that was completed today at 06:00. */
export function createCompletedRide(overrides: Partial<Ride> = {}): Ride {
  return createMatchedRide({
    status: 'completed',
    scheduledAt: NOW_MS - 2 * HOUR_MS,
    endedAt: NOW_MS - HOUR_MS,
    ...overrides,
  });
}

/** The succeeded card payment of 3.90 for the sample ride. */
export function createPayment(overrides: Partial<RideTransaction> = {}): RideTransaction {
  const id = overrides.id ?? 'ride-1';
  return {
    id,
    rideId: id,
    communityId: COMMUNITY_ID,
    riderId: RIDER_ID,
    driverId: DRIVER_ID,
    partyIds: [RIDER_ID, DRIVER_ID],
    kind: 'contribution',
    mode: 'card',
    status: 'succeeded',
    amountMinor: 390,
    savedMinor: 855,
    currency: 'EUR',
    month: '2027-01',
    instructions: null,
    providerRef: 'charge-1',
    isProcessing: false,
    declineCount: 0,
    retryAt: null,
    createdAt: NOW_MS - HOUR_MS,
    paidAt: NOW_MS - HOUR_MS,
    refundedAt: null,
    ...overrides,
  };
}

export function createFailedPayment(overrides: Partial<RideTransaction> = {}): RideTransaction {
  return createPayment({
    status: 'failed',
    providerRef: null,
    paidAt: null,
    declineCount: 1,
    retryAt: NOW_MS - HOUR_MS + DAY_MS,
    ...overrides,
  });
}

export function createDirectPayment(): RideTransaction {
  return createPayment({
    mode: 'direct',
    status: 'pending',
    providerRef: null,
    paidAt: null,
    instructions: BANK_ACCOUNT,
  });
}

export function createRating(overrides: Partial<Rating> = {}): Rating {
  return {
    id: `ride-1_${RIDER_ID}`,
    rideId: 'ride-1',
    communityId: COMMUNITY_ID,
    fromId: RIDER_ID,
    toId: DRIVER_ID,
    toRole: 'driver',
    stars: 4,
    comment: 'Right on time.',
    isPublished: false,
    publishAt: NOW_MS + 6 * DAY_MS,
    createdAt: NOW_MS,
    ...overrides,
  };
}
