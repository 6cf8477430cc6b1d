import type { Ride } from './documents/ride';
import { calculateHalfContribution } from './fare';
import type { RideStatus } from './ride-status';
import { DAY_MS, type EpochMs, HOUR_MS, MINUTE_MS } from './time';

export const MIN_RIDE_SEATS = 1;
export const MAX_RIDE_SEATS = 6;
export const MAX_RIDE_NOTE_LENGTH = 200;
export const MAX_REQUESTS_PER_HOUR = 30;
export const MAX_OFFERS_PER_HOUR = 60;

export const REQUEST_EXPIRY_MS = 15 * MINUTE_MS;
export const START_DRIVING_WINDOW_MS = 30 * MINUTE_MS;
const DRIVER_CONFLICT_WINDOW_MS = 60 * MINUTE_MS;
const LATE_CANCELLATION_WINDOW_MS = 10 * MINUTE_MS;
const DRIVER_LATENESS_LIMIT_MS = 15 * MINUTE_MS;
export const UNSTARTED_RIDE_TIMEOUT_MS = 2 * HOUR_MS;
/** Measured from the time at which the trip should have ended, like `TRIP_TIMEOUT_MS`. */
export const TRIP_REMINDER_DELAY_MS = 30 * MINUTE_MS;
export const TRIP_TIMEOUT_MS = 3 * HOUR_MS;
/** Chat, phone numbers and the last ping outlast a ride by this long. */
export const CONTACT_RETENTION_MS = DAY_MS;

const STATUS_AFTER_DEADLINE: Partial<Record<RideStatus, RideStatus>> = {
  open: 'expired',
  matched: 'cancelled',
  driverArriving: 'cancelled',
  inProgress: 'completed',
};

/** Returns the ride's status at `now`, whether or not the job has applied its deadline yet. */
export function getEffectiveStatus(
  ride: Pick<Ride, 'status' | 'deadlineAt'>,
  now: EpochMs,
): RideStatus {
  const isPastDeadline = ride.deadlineAt !== null && now >= ride.deadlineAt;
  return isPastDeadline ? (STATUS_AFTER_DEADLINE[ride.status] ?? ride.status) : ride.status;
}

export function getFreeSeatCount(vehicle: { seats: number }): number {
  return vehicle.seats - 1;
}

export function getEarliestDrivingTime(ride: Pick<Ride, 'scheduledAt'>): EpochMs {
  return ride.scheduledAt - START_DRIVING_WINDOW_MS;
}

export function getOtherPartyId(ride: Pick<Ride, 'partyIds'>, userId: string): string | null {
  return ride.partyIds.find((partyId) => partyId !== userId) ?? null;
}

type TimeSlot = Pick<Ride, 'scheduledAt' | 'durationMin'>;

/** Whether one driver cannot take both: they start 60 minutes or less apart, or they overlap. */
export function hasTimeConflict(first: TimeSlot, second: TimeSlot): boolean {
  const [earlier, later] =
    first.scheduledAt <= second.scheduledAt ? [first, second] : [second, first];
  const gapMs = later.scheduledAt - earlier.scheduledAt;
  return gapMs <= DRIVER_CONFLICT_WINDOW_MS || gapMs < earlier.durationMin * MINUTE_MS;
}

/** Returns the time after which a driver matched at `matchedAt` counts as late. */
export function getArrivalLimit(ride: Pick<Ride, 'scheduledAt'>, matchedAt: EpochMs): EpochMs {
  return Math.max(ride.scheduledAt, matchedAt) + DRIVER_LATENESS_LIMIT_MS;
}

/** Returns the fee that `userId` pays for cancelling `ride` at `now`. */
export function calculateCancellationFee(ride: Ride, userId: string, now: EpochMs): number {
  if (userId !== ride.riderId || ride.matchedAt === null) return 0;
  if (ride.scheduledAt - now >= LATE_CANCELLATION_WINDOW_MS) return 0;

  const arrivalLimit = getArrivalLimit(ride, ride.matchedAt);
  const hasDriverArrivedInTime = ride.arrivedAt !== null && ride.arrivedAt <= arrivalLimit;
  if (now >= arrivalLimit && !hasDriverArrivedInTime) return 0;

  return calculateHalfContribution(ride.contributionMinor, ride.currency);
}
