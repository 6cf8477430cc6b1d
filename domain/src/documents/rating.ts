import type { EpochMs } from '../time';

/** `ratings/{rideId}_{fromId}`: readable by its author, and by members once it is published. */
export interface Rating {
  id: string;
  rideId: string;
  communityId: string;
  fromId: string;
  toId: string;
  /** The role that `toId` had in the ride. */
  toRole: 'rider' | 'driver';
  stars: number;
  comment: string | null;
  isPublished: boolean;
  /** When the rating is published if the other party never rates; `null` once published. */
  publishAt: EpochMs | null;
  createdAt: EpochMs;
}

export function getRatingId(rideId: string, fromId: string): string {
  return `${rideId}_${fromId}`;
}
