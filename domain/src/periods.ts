import { DateTime } from 'luxon';

import type { EpochMs } from './time';

/** From `startMs`, inclusive, to `endMs`, exclusive. Both are local midnights. */
export interface TimeRange {
  startMs: EpochMs;
  endMs: EpochMs;
}

export const PERIODS = ['thisMonth', 'lastMonth', 'thisYear', 'lastYear'] as const;
export type Period = (typeof PERIODS)[number];

export function getPeriodRange(period: Period, now: EpochMs, timeZone: string): TimeRange {
  const unit = period === 'thisMonth' || period === 'lastMonth' ? 'month' : 'year';
  const offset = period === 'lastMonth' || period === 'lastYear' ? 1 : 0;
  const time = DateTime.fromMillis(now, { zone: timeZone }).minus({ [unit]: offset });
  return { startMs: time.startOf(unit).toMillis(), endMs: time.endOf(unit).toMillis() + 1 };
}

/** Returns the local day that contains `time`, which is 23 or 25 hours long at a clock change. */
export function getDayRange(time: EpochMs, timeZone: string): TimeRange {
  const day = DateTime.fromMillis(time, { zone: timeZone });
  return { startMs: day.startOf('day').toMillis(), endMs: day.endOf('day').toMillis() + 1 };
}
