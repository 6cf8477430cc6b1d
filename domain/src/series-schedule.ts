import { DateTime } from 'luxon';

import type { RideSeries, SeriesSchedule } from './documents/series';
import {
  listOccurrences,
  type Occurrence,
  resolveLocalTime,
  SERIES_HORIZON_MS,
} from './recurrence';
import { type EpochMs, type LocalDate, toLocalDate } from './time';

export const MAX_ACTIVE_SERIES = 20;
export const MAX_SERIES_PAUSES = 20;
export const MAX_SERIES_CHANGES = 10;
export const ALL_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

export type SeriesCalendar = SeriesSchedule &
  Pick<RideSeries, 'timeZone' | 'startDate' | 'endDate' | 'changes' | 'pauses'>;

export interface SeriesOccurrence extends Occurrence {
  schedule: SeriesSchedule;
}

export function getScheduleOn(series: SeriesCalendar, localDate: LocalDate): SeriesSchedule {
  return series.changes.filter(({ fromDate }) => fromDate <= localDate).at(-1) ?? series;
}

export function listWeekdays(schedule: Pick<SeriesSchedule, 'pattern' | 'weekdays'>): number[] {
  return schedule.pattern === 'daily' ? ALL_WEEKDAYS : schedule.weekdays;
}

export function isPausedOn(series: Pick<RideSeries, 'pauses'>, localDate: LocalDate): boolean {
  return series.pauses.some((pause) => pause.startDate <= localDate && localDate <= pause.endDate);
}

export function getLatestEndDate(now: EpochMs, timeZone: string): LocalDate {
  const inOneYear = DateTime.fromMillis(now, { zone: timeZone }).plus({ years: 1 });
  return toLocalDate(inOneYear.toMillis(), timeZone);
}

/** Lists the occurrences in `(now, now + 7 days]`, with the series' changes and pauses applied. */
export function listSeriesOccurrences(series: SeriesCalendar, now: EpochMs): SeriesOccurrence[] {
  const { endDate, timeZone } = series;
  return [series, ...series.changes]
    .flatMap((schedule) =>
      listOccurrences({ ...schedule, endDate, timeZone }, new Date(now))
        .filter(({ localDate }) => getScheduleOn(series, localDate) === schedule)
        .map((occurrence) => ({ ...occurrence, schedule })),
    )
    .filter(({ localDate }) => localDate >= series.startDate && !isPausedOn(series, localDate));
}

/** Lists the next `count` occurrences, however far ahead they are. */
export function listNextOccurrences(
  series: SeriesCalendar,
  now: EpochMs,
  count: number,
): SeriesOccurrence[] {
  const occurrences: SeriesOccurrence[] = [];
  const startTime = resolveLocalTime(series.startDate, '00:00', series.timeZone).getTime();
  let windowStart = Math.max(now, startTime - 1);
  while (
    occurrences.length < count &&
    toLocalDate(windowStart, series.timeZone) <= series.endDate
  ) {
    occurrences.push(...listSeriesOccurrences(series, windowStart));
    windowStart += SERIES_HORIZON_MS;
  }
  return occurrences.slice(0, count);
}
