import { getCalendars, getLocales } from 'expo-localization';
import { DateTime } from 'luxon';

import { i18n } from '../locales/i18n';

/** Formats an instant in `timeZone` with the phone's locale. */
export function formatDate(
  timeMs: number,
  timeZone: string,
  options: Intl.DateTimeFormatOptions,
): string {
  return new Intl.DateTimeFormat(getLocales()[0].languageTag, { ...options, timeZone }).format(
    timeMs,
  );
}

function getClockOptions(): Intl.DateTimeFormatOptions {
  const { uses24hourClock } = getCalendars()[0];
  if (uses24hourClock === null) return { timeStyle: 'short' };
  return uses24hourClock
    ? { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }
    : { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' };
}

/** "07:40" or "7:40 AM", following the phone's clock setting. */
export function formatTime(timeMs: number, timeZone: string): string {
  return formatDate(timeMs, timeZone, getClockOptions());
}

/** "Today", "Tomorrow", "Yesterday" or "Thu 14 Jan", with the year when it is not the current one. */
export function formatDay(timeMs: number, timeZone: string, nowMs: number): string {
  const time = DateTime.fromMillis(timeMs, { zone: timeZone });
  const now = DateTime.fromMillis(nowMs, { zone: timeZone });
  if (time.hasSame(now, 'day')) return i18n.t('time.today');
  if (time.hasSame(now.plus({ days: 1 }), 'day')) return i18n.t('time.tomorrow');
  if (time.hasSame(now.minus({ days: 1 }), 'day')) return i18n.t('time.yesterday');

  return formatDate(
    timeMs,
    timeZone,
    time.year === now.year
      ? { weekday: 'short', day: 'numeric', month: 'short' }
      : { day: 'numeric', month: 'short', year: 'numeric' },
  );
}

/** "Tomorrow, 07:40". */
export function formatDayAndTime(timeMs: number, timeZone: string, nowMs: number): string {
  return i18n.t('time.dayAndTime', {
    day: formatDay(timeMs, timeZone, nowMs),
    time: formatTime(timeMs, timeZone),
  });
}
