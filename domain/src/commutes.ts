import { z } from 'zod';

import type { Commute, RequestAlertMode } from './documents/commute';
import { waypointSchema } from './geography';
import { resolveLocalTime } from './recurrence';
import { clientIdSchema, timeOfDaySchema, weekdaysSchema } from './schemas';
import { type EpochMs, getLocalWeekday, MINUTE_MS, toLocalDate } from './time';

export const MAX_COMMUTES = 4;
export const MAX_DETOUR_LOOKUPS = 50;
export const MAX_ALERT_DETOUR_MIN = 10;
const COMMUTE_TIME_WINDOW_MS = 60 * MINUTE_MS;
export const DEFAULT_REQUEST_ALERT_MODE: RequestAlertMode = 'onMyWay';

export const commuteSchema = z.strictObject({
  id: clientIdSchema,
  origin: waypointSchema,
  destination: waypointSchema,
  weekdays: weekdaysSchema.min(1, 'required'),
  timeOfDay: timeOfDaySchema,
});
export type CommuteInput = z.infer<typeof commuteSchema>;

/** Whether the driver sets off on `commute` within an hour of the ride's pickup time. */
export function isNearCommuteTime(
  commute: Pick<Commute, 'weekdays' | 'timeOfDay'>,
  ride: { scheduledAt: EpochMs; timeZone: string },
): boolean {
  const { scheduledAt, timeZone } = ride;
  // The window can cross midnight.
  return [scheduledAt - COMMUTE_TIME_WINDOW_MS, scheduledAt + COMMUTE_TIME_WINDOW_MS].some(
    (time) => {
      if (!commute.weekdays.includes(getLocalWeekday(time, timeZone))) return false;
      const departure = resolveLocalTime(toLocalDate(time, timeZone), commute.timeOfDay, timeZone);
      return Math.abs(departure.getTime() - scheduledAt) <= COMMUTE_TIME_WINDOW_MS;
    },
  );
}
