import type { Waypoint } from '../geography';

export const REQUEST_ALERT_MODES = ['none', 'onMyWay', 'all'] as const;
export type RequestAlertMode = (typeof REQUEST_ALERT_MODES)[number];

/** A one-way trip that a driver makes anyway. */
export interface Commute {
  id: string;
  origin: Waypoint;
  destination: Waypoint;
  weekdays: number[];
  timeOfDay: string;
  /** The driving time without a detour. */
  durationMin: number;
}

/** `driverPreferences/{userId}`: private to the driver, and routed by the server. */
export interface DriverPreferences {
  userId: string;
  communityId: string;
  requestAlerts: RequestAlertMode;
  commutes: Commute[];
}
