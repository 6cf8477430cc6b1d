import type { Quote } from '../fare';
import type { Coordinates, Waypoint } from '../geography';
import type { Passenger } from '../passenger';
import type { RideStatus } from '../ride-status';
import type { EpochMs, LocalDate } from '../time';
import type { Vehicle } from './user';

export const PARTY_CANCELLATION_REASONS = [
  'plansChanged',
  'foundAnotherRide',
  'driverLate',
  'riderAbsent',
  'vehicleProblem',
  'other',
] as const;

export type CancellationReason =
  | (typeof PARTY_CANCELLATION_REASONS)[number]
  | 'seriesEnded'
  | 'seriesChanged'
  | 'arrangementEnded'
  | 'memberUnavailable'
  | 'notStarted';

export interface RideWaypoint extends Waypoint {
  /** The street or venue from the region's data, never from text that the rider typed. */
  publicName: string;
}

/** A rider's requested trip, priced by the server. */
export interface PricedTrip extends Quote {
  pickup: RideWaypoint;
  destination: RideWaypoint;
  seats: number;
}

/** `rides/{rideId}`: readable by its parties only. */
export interface Ride extends PricedTrip {
  id: string;
  communityId: string;
  seriesId: string | null;
  /** The series' days on this ride's date. */
  recurrence: { weekdays: number[]; endDate: LocalDate } | null;
  /** The cancelled ride that this request replaces. */
  replacesRideId: string | null;
  replacedByRideId: string | null;
  riderId: string;
  driverId: string | null;
  partyIds: string[];
  scheduledAt: EpochMs;
  timeZone: string;
  /** From the rider, for the matched driver only. */
  note: string;
  /** `null` when the rider travels. */
  passenger: Passenger | null;
  status: RideStatus;
  pendingOfferCount: number;
  /** Copied on matching. */
  vehicle: Vehicle | null;
  /** Copied on matching, and removed at `contactExpiresAt`. */
  phones: { rider: string; driver: string } | null;
  createdAt: EpochMs;
  /** When a driver first offered for this one ride. A regular driver's match does not set it. */
  firstOfferAt: EpochMs | null;
  matchedAt: EpochMs | null;
  arrivedAt: EpochMs | null;
  /** When the rider confirmed the pickup from their own phone, in place of the boarding code. */
  boardingConfirmedAt: EpochMs | null;
  wrongBoardingCodeCount: number;
  startedAt: EpochMs | null;
  endedAt: EpochMs | null;
  /** `null` when the server cancelled the ride. */
  cancelledBy: string | null;
  cancellationReason: CancellationReason | null;
  cancellationFeeMinor: number;
  /** Set when the ride ends or a party blocks the other. Until then, a matched ride's chat is open. */
  chatClosesAt: EpochMs | null;
  /** When the ride ends by itself if it is still in this status. */
  deadlineAt: EpochMs | null;
  /** When drivers subscribed to request alerts are notified of this request. */
  driverAlertAt: EpochMs | null;
  /** When the rider is next warned that the request has no driver. */
  unmatchedWarningAt: EpochMs | null;
  /** When a passenger's pickup is overdue or, once the trip has started, its completion is. */
  overdueAt: EpochMs | null;
  /** When the phone numbers, the boarding code and the last ping are deleted. */
  contactExpiresAt: EpochMs | null;
  /** Set when the ride ends, and cleared when it is added to the community's monthly totals. */
  countDueAt: EpochMs | null;
}

/** `openRequests/{rideId}`: exists exactly while the ride is open, and identifies no house. */
export interface OpenRequest {
  id: string;
  communityId: string;
  seriesId: string | null;
  recurrence: Ride['recurrence'];
  riderId: string;
  pickup: Waypoint;
  destination: Waypoint;
  seats: number;
  isForChild: boolean;
  needsChildSeat: boolean;
  scheduledAt: EpochMs;
  distanceKm: number;
  durationMin: number;
  currency: string;
  contributionMinor: number;
}

export type OfferStatus = 'pending' | 'accepted' | 'declined' | 'withdrawn';

/** `offers/{rideId}_{driverId}` */
export interface Offer {
  id: string;
  rideId: string;
  communityId: string;
  riderId: string;
  driverId: string;
  status: OfferStatus;
  request: OpenRequest;
  vehicle: Pick<Vehicle, 'make' | 'model' | 'colour'>;
  /** How many rides this driver had completed for this rider when they offered. */
  sharedRideCount: number;
  /** An admin had checked the driver's licence, as the community required when they offered. */
  isLicenceChecked: boolean;
  createdAt: EpochMs;
}

export function getOfferId(rideId: string, driverId: string): string {
  return `${rideId}_${driverId}`;
}

/** `trustedDrivers/{riderId}_{driverId}`: this driver's offers are accepted automatically. */
export interface TrustedDriver {
  riderId: string;
  driverId: string;
  /** Without this, the driver's offers on a child's ride wait for the rider. */
  isTrustedWithChildren: boolean;
}

export function getTrustedDriverId(riderId: string, driverId: string): string {
  return `${riderId}_${driverId}`;
}

/** `boardingCodes/{rideId}`: written on matching, and readable by the rider only. */
export interface BoardingCode {
  rideId: string;
  communityId: string;
  riderId: string;
  code: string;
  /** A wrong code that is sent again, as after a timeout, uses no further attempt. */
  wrongCodes: string[];
}

/** `pings/{rideId}`: the driver's newest position. */
export interface Ping extends Coordinates {
  driverId: string;
  heading: number | null;
  /** Stored as a server timestamp, so that it depends on neither phone's clock. */
  at: EpochMs;
}
