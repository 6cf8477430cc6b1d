import type { Waypoint } from '../geography';
import type { NotificationTopic } from '../notification-rules';
import type { EpochMs } from '../time';

/** `users/{userId}`: what neighbours see. Other documents refer to a person by id only. */
export interface User {
  id: string;
  authSubject: string;
  /** Set on approval and cleared on leaving. Members of this community can read the document. */
  communityId: string | null;
  /** Empty until the user creates or applies to a community, and after deletion. */
  name: string;
  /** A small JPEG as a data URI. */
  photoUrl: string | null;
  ratingAvg: number;
  ratingCount: number;
  karma: number;
  rideCount: number;
  deletedAt: EpochMs | null;
}

/** `userDetails/{userId}`: private to the user. */
export interface UserDetails {
  email: string;
  /** E.164. */
  phone: string | null;
  /** `null` until the member sets it; the fallback is the community's gate. */
  home: Waypoint | null;
  /** The BCP 47 tag of the phone that last opened the app, such as `es-MX`. Mail follows it. */
  language: string;
  mutedAlertTopics: NotificationTopic[];
  mutedEmailTopics: NotificationTopic[];
  /** The `postedAt` of the newest announcement that the user opened or dismissed, or 0. */
  announcementsReadUntil: EpochMs;
  /** The `rulesChangedAt` of the rules that the user last read, or 0. */
  rulesReadUntil: EpochMs;
}

/** `vehicles/{userId}` */
export interface Vehicle {
  make: string;
  model: string;
  colour: string;
  plate: string;
  /** Includes the driver's seat. */
  seats: number;
}

export type KarmaReason = 'drove' | 'rated' | 'fiveStar';

export const KARMA_POINTS: Record<KarmaReason, number> = { drove: 10, rated: 2, fiveStar: 3 };

/** `karmaEvents/{rideId}_{userId}_{reason}` */
export interface KarmaEvent {
  id: string;
  userId: string;
  rideId: string;
  points: number;
  reason: KarmaReason;
  at: EpochMs;
}
