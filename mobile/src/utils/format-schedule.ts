import type { SeriesPause } from '@liftgate/domain/documents/series';
import { ALL_WEEKDAYS } from '@liftgate/domain/series-schedule';
import { DAY_MS, type LocalDate } from '@liftgate/domain/time';

import { i18n } from '../locales/i18n';
import { formatDate, formatTime } from './format-time';

const MONDAY = '2024-01-01';
const MIN_RANGE_LENGTH = 3;

/** `weekday` is ISO: Monday is 1. */
export function formatWeekday(weekday: number, width: 'narrow' | 'short' | 'long'): string {
  return formatDate(Date.parse(MONDAY) + (weekday - 1) * DAY_MS, 'UTC', { weekday: width });
}

/** "Every day", "Mon–Fri" or "Mon, Wed". `weekdays` must be in order. */
export function formatWeekdays(weekdays: readonly number[]): string {
  if (weekdays.length === ALL_WEEKDAYS.length) return i18n.t('everyDay', { ns: 'series' });
  const names = weekdays.map((weekday) => formatWeekday(weekday, 'short'));
  const isRange =
    weekdays.length >= MIN_RANGE_LENGTH &&
    Math.max(...weekdays) - Math.min(...weekdays) === weekdays.length - 1;
  return isRange ? `${names[0]}–${names.at(-1)}` : names.join(', ');
}

/** Formats `HH:mm` with the phone's clock setting. */
export function formatTimeOfDay(timeOfDay: string): string {
  return formatTime(Date.parse(`${MONDAY}T${timeOfDay}Z`), 'UTC');
}

/** "Mon–Fri at 07:40". */
export function formatSchedule(weekdays: readonly number[], timeOfDay: string): string {
  return i18n.t('schedule', {
    ns: 'series',
    days: formatWeekdays(weekdays),
    time: formatTimeOfDay(timeOfDay),
  });
}

/** "Thu 14 Jan". */
export function formatCalendarDate(date: LocalDate): string {
  return formatDate(Date.parse(date), 'UTC', { weekday: 'short', day: 'numeric', month: 'short' });
}

/** "Mon 15 Feb – Fri 19 Feb", or the one date of a one-day pause. */
export function formatPause(pause: SeriesPause): string {
  const startDate = formatCalendarDate(pause.startDate);
  if (pause.startDate === pause.endDate) return startDate;
  return i18n.t('dateRange', {
    ns: 'series',
    startDate,
    endDate: formatCalendarDate(pause.endDate),
  });
}

/** "14 Jan 2027". */
export function formatFullDate(date: LocalDate): string {
  return formatDate(Date.parse(date), 'UTC', { day: 'numeric', month: 'short', year: 'numeric' });
}
