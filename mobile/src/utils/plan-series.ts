import {
  addDays,
  getLocalWeekday,
  type LocalDate,
  toLocalDate,
  toTimeOfDay,
} from '@liftgate/domain/time';

import type { RideDraft } from '../hooks/rides/use-ride-draft';

const DEFAULT_SERIES_LENGTH_DAYS = 28;

export interface SeriesPlan {
  pattern: 'daily' | 'weekly';
  weekdays: number[];
  timeOfDay: string;
  seats: number;
  startDate: LocalDate;
  endDate: LocalDate;
}

/** Returns the series that `draft` describes, or `null` for a single ride. */
export function planSeries(draft: RideDraft, timeZone: string): SeriesPlan | null {
  const { pattern, weekdays, endDate, scheduledAt, seats } = draft;
  if (pattern === 'once' || scheduledAt === null) return null;

  const startDate = toLocalDate(scheduledAt, timeZone);
  return {
    pattern,
    weekdays: weekdays ?? [getLocalWeekday(scheduledAt, timeZone)],
    timeOfDay: toTimeOfDay(scheduledAt, timeZone),
    seats,
    startDate,
    endDate: endDate ?? addDays(startDate, DEFAULT_SERIES_LENGTH_DAYS - 1),
  };
}
