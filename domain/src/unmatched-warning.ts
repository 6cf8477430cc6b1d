import { DateTime } from 'luxon';

import { type EpochMs, HOUR_MS } from './time';

const EVENING_WARNING_HOUR = 20;
const FINAL_WARNING_LEAD_MS = HOUR_MS;

/** Returns the next of 20:00 on the evening before the ride and one hour before it. */
export function getNextUnmatchedWarningTime(
  ride: { scheduledAt: EpochMs; timeZone: string },
  now: EpochMs,
): EpochMs | null {
  const eveningBefore = DateTime.fromMillis(ride.scheduledAt, { zone: ride.timeZone })
    .minus({ days: 1 })
    .set({ hour: EVENING_WARNING_HOUR })
    .startOf('hour')
    .toMillis();
  return [eveningBefore, ride.scheduledAt - FINAL_WARNING_LEAD_MS].find((at) => at > now) ?? null;
}
