import type { Commute } from '@liftgate/domain/documents/commute';
import type { Waypoint } from '@liftgate/domain/geography';

import { toWaypoint } from './to-waypoint';

const WORKING_DAYS = [1, 2, 3, 4, 5];
const MORNING_TIME = '08:00';
const EVENING_TIME = '17:00';
const NOON = '12:00';

export interface CommuteDraft extends Pick<Commute, 'weekdays' | 'timeOfDay'> {
  origin: Waypoint | null;
  destination: Waypoint | null;
}

export function createCommuteDraft(home: Waypoint): CommuteDraft {
  return {
    origin: toWaypoint(home),
    destination: null,
    weekdays: WORKING_DAYS,
    timeOfDay: MORNING_TIME,
  };
}

export function copyCommuteToDraft(commute: Commute): CommuteDraft {
  const { origin, destination, weekdays, timeOfDay } = commute;
  return { origin, destination, weekdays, timeOfDay };
}

export function createReturnCommuteDraft(commute: Commute): CommuteDraft {
  return {
    origin: commute.destination,
    destination: commute.origin,
    weekdays: commute.weekdays,
    timeOfDay: commute.timeOfDay < NOON ? EVENING_TIME : MORNING_TIME,
  };
}
