import type { Ride } from '@liftgate/domain/documents/ride';
import type { RideSeries } from '@liftgate/domain/documents/series';
import type { Waypoint } from '@liftgate/domain/geography';
import { resolveLocalTime } from '@liftgate/domain/recurrence';
import { MIN_RIDE_SEATS } from '@liftgate/domain/ride-rules';
import { getScheduleOn } from '@liftgate/domain/series-schedule';
import { addDays, HOUR_MS, type LocalDate, MINUTE_MS } from '@liftgate/domain/time';

import type { RideDraft } from '../hooks/rides/use-ride-draft';
import { toWaypoint } from './to-waypoint';

const RETURN_DELAY_MS = HOUR_MS;
const RETURN_TIME_STEP_MS = 15 * MINUTE_MS;
const NO_REPEAT = { pattern: 'once', weekdays: null, endDate: null } as const;

export function createRideDraft(
  pickup: Waypoint,
  { destination, scheduledAt }: { destination?: Waypoint; scheduledAt?: number } = {},
): RideDraft {
  return {
    pickup: toWaypoint(pickup),
    destination: destination ? toWaypoint(destination) : null,
    seats: MIN_RIDE_SEATS,
    scheduledAt: scheduledAt ?? null,
    note: '',
    passenger: null,
    ...NO_REPEAT,
  };
}

/** Keeps the ride's time only if it is still ahead and the ride did not take place. */
export function copyRideToDraft(ride: Ride, nowMs: number): RideDraft {
  const isTimeUsable = ride.status !== 'completed' && ride.scheduledAt > nowMs;
  return {
    pickup: toWaypoint(ride.pickup),
    destination: toWaypoint(ride.destination),
    seats: ride.seats,
    scheduledAt: isTimeUsable ? ride.scheduledAt : null,
    note: ride.note,
    passenger: ride.passenger,
    ...NO_REPEAT,
  };
}

/** The reverse trip, an hour after arrival or now if that has passed. The note is not copied. */
export function createReturnDraft(ride: Ride, nowMs: number): RideDraft {
  const draft = copyRideToDraft(ride, nowMs);
  const earliestMs = ride.scheduledAt + ride.durationMin * MINUTE_MS + RETURN_DELAY_MS;
  const returnAt = Math.ceil(earliestMs / RETURN_TIME_STEP_MS) * RETURN_TIME_STEP_MS;
  return {
    ...draft,
    pickup: draft.destination,
    destination: draft.pickup,
    scheduledAt: returnAt > nowMs ? returnAt : null,
    note: '',
  };
}

/** A series with the last schedule of `series`, from the day after its end date or after `today`. */
export function createRenewalDraft(series: RideSeries, today: LocalDate): RideDraft {
  const { pattern, weekdays, timeOfDay, seats } = getScheduleOn(series, series.endDate);
  const startDate = addDays(series.endDate > today ? series.endDate : today, 1);
  return {
    pickup: series.pickup,
    destination: series.destination,
    seats,
    scheduledAt: resolveLocalTime(startDate, timeOfDay, series.timeZone).getTime(),
    note: series.note,
    passenger: series.passenger,
    pattern,
    weekdays: pattern === 'weekly' ? weekdays : null,
    endDate: null,
  };
}
