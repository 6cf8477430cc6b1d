import { DateTime } from 'luxon';

import { DAY_MS, type LocalDate } from './time';

export const SERIES_HORIZON_DAYS = 7;
export const SERIES_HORIZON_MS = SERIES_HORIZON_DAYS * DAY_MS;

export interface Recurrence {
  pattern: 'daily' | 'weekly';
  /** ISO weekdays, Monday = 1. Ignored when `pattern` is `daily`. */
  weekdays: number[];
  /** Wall-clock time as `HH:mm`. */
  timeOfDay: string;
  /** Inclusive. */
  endDate: LocalDate;
  timeZone: string;
}

export interface Occurrence {
  localDate: LocalDate;
  scheduledAt: Date;
}

/** A time skipped by a clock change moves forward, and a repeated time takes its first instant. */
export function resolveLocalTime(localDate: LocalDate, timeOfDay: string, timeZone: string): Date {
  const candidates = DateTime.fromISO(`${localDate}T${timeOfDay}`, {
    zone: timeZone,
  }).getPossibleOffsets();
  return new Date(Math.min(...candidates.map((candidate) => candidate.toMillis())));
}

/** Lists the occurrences in `(now, now + 7 days]`. */
export function listOccurrences(recurrence: Recurrence, now: Date): Occurrence[] {
  const { pattern, weekdays, timeOfDay, endDate, timeZone } = recurrence;
  const horizon = new Date(now.getTime() + SERIES_HORIZON_MS);
  const today = DateTime.fromJSDate(now, { zone: timeZone }).setZone('utc', {
    keepLocalTime: true,
  });

  // A clock change can put the horizon on the eighth local date after today.
  return Array.from({ length: SERIES_HORIZON_DAYS + 2 }, (_, days) => today.plus({ days }))
    .filter((day) => pattern === 'daily' || weekdays.includes(day.weekday))
    .map((day) => day.toFormat('yyyy-MM-dd', { numberingSystem: 'latn' }))
    .filter((localDate) => localDate <= endDate)
    .map((localDate) => ({
      localDate,
      scheduledAt: resolveLocalTime(localDate, timeOfDay, timeZone),
    }))
    .filter(({ scheduledAt }) => scheduledAt > now && scheduledAt <= horizon);
}
