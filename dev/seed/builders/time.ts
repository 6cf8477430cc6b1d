import { type EpochMs, type LocalDate, toLocalDate } from '@liftgate/domain/time';
import { DateTime } from 'luxon';

import { devClock } from '../../functions/dev-clock';
import { readDevState, updateDevState } from '../../functions/dev-state';

export const SAMPLE_TIME_ZONE = 'Europe/Berlin';

/** Returns `timeOfDay` (`HH:mm`) in the sample community, `dayOffset` days from the server's today. */
export function getLocalTime(dayOffset: number, timeOfDay: string): EpochMs {
  const zone = SAMPLE_TIME_ZONE;
  const date = DateTime.fromMillis(devClock.getTime(), { zone }).plus({ days: dayOffset });
  return DateTime.fromISO(`${date.toISODate()}T${timeOfDay}`, { zone }).toMillis();
}

export function getLocalDate(dayOffset: number): LocalDate {
  return toLocalDate(getLocalTime(dayOffset, '12:00'), SAMPLE_TIME_ZONE);
}

/** Runs `action` with the server's clock set to `time`, then puts the clock back. */
export async function runAtTime<Result>(
  time: EpochMs,
  action: () => Promise<Result>,
): Promise<Result> {
  const { clockOffsetMs } = readDevState();
  devClock.setTime(time);
  try {
    return await action();
  } finally {
    updateDevState({ clockOffsetMs });
  }
}
