import type { OpenRequest, PricedTrip, Ride, RideWaypoint } from '@liftgate/domain/documents/ride';
import { approximateCoordinates, type Waypoint } from '@liftgate/domain/geography';
import { REQUEST_EXPIRY_MS } from '@liftgate/domain/ride-rules';
import { getNextUnmatchedWarningTime } from '@liftgate/domain/unmatched-warning';
import type { Transaction } from 'firebase-admin/firestore';

import type { Services } from '../../services/services';

export type NewRide = PricedTrip &
  Pick<
    Ride,
    | 'id'
    | 'communityId'
    | 'seriesId'
    | 'recurrence'
    | 'replacesRideId'
    | 'riderId'
    | 'scheduledAt'
    | 'timeZone'
    | 'note'
    | 'passenger'
  >;

function toPublicWaypoint(waypoint: RideWaypoint): Waypoint {
  return { address: waypoint.publicName, ...approximateCoordinates(waypoint) };
}

export function toOpenRequest(ride: NewRide): OpenRequest {
  return {
    id: ride.id,
    communityId: ride.communityId,
    seriesId: ride.seriesId,
    recurrence: ride.recurrence,
    riderId: ride.riderId,
    pickup: toPublicWaypoint(ride.pickup),
    destination: toPublicWaypoint(ride.destination),
    seats: ride.seats,
    isForChild: ride.passenger?.isChild ?? false,
    needsChildSeat: ride.passenger?.needsChildSeat ?? false,
    scheduledAt: ride.scheduledAt,
    distanceKm: ride.distanceKm,
    durationMin: ride.durationMin,
    currency: ride.currency,
    contributionMinor: ride.contributionMinor,
  };
}

/** Derived, so that a ride is replaced at most once. */
export function getReplacementRideId(rideId: string): string {
  return `${rideId}_r`;
}

export function writeOpenRide(
  transaction: Transaction,
  { database, clock }: Services,
  newRide: NewRide,
  { shouldAlertDrivers = true } = {},
): Ride {
  const now = clock.getTime();
  const ride: Ride = {
    ...newRide,
    replacedByRideId: null,
    driverId: null,
    partyIds: [newRide.riderId],
    status: 'open',
    pendingOfferCount: 0,
    vehicle: null,
    phones: null,
    createdAt: now,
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
    deadlineAt: newRide.scheduledAt + REQUEST_EXPIRY_MS,
    driverAlertAt: shouldAlertDrivers ? now : null,
    unmatchedWarningAt: getNextUnmatchedWarningTime(newRide, now),
    overdueAt: null,
    contactExpiresAt: null,
    countDueAt: null,
  };
  transaction.create(database.collection('rides').doc(ride.id), ride);
  transaction.create(database.collection('openRequests').doc(ride.id), toOpenRequest(ride));
  return ride;
}
