import { DateTime } from 'luxon';

/** Milliseconds since the Unix epoch. Every stored time uses it, so documents survive JSON. */
export type EpochMs = number;

/** A calendar date in the community's time zone, as `YYYY-MM-DD`. */
export type LocalDate = string;

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function toLocalDate(time: EpochMs, timeZone: string): LocalDate {
  return DateTime.fromMillis(time, { zone: timeZone }).toISODate() ?? '';
}

/** Returns the ISO weekday: Monday is 1. */
export function getLocalWeekday(time: EpochMs, timeZone: string): number {
  return DateTime.fromMillis(time, { zone: timeZone }).weekday;
}

/** Returns the wall-clock time as `HH:mm`. */
export function toTimeOfDay(time: EpochMs, timeZone: string): string {
  return DateTime.fromMillis(time, { zone: timeZone }).toFormat('HH:mm', {
    numberingSystem: 'latn',
  });
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(Date.parse(date) + dayCount * DAY_MS, 'utc');
}
