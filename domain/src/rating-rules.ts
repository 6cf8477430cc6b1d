import { z } from 'zod';

import type { Ride } from './documents/ride';
import { createTextSchema, idSchema } from './schemas';
import { DAY_MS, type EpochMs } from './time';

export const MAX_STARS = 5;
export const MAX_COMMENT_LENGTH = 500;
export const RATING_WINDOW_MS = 7 * DAY_MS;

export const ratingSchema = z.strictObject({
  stars: z.int().min(1, 'required').max(MAX_STARS),
  comment: createTextSchema(MAX_COMMENT_LENGTH).default(''),
});

export const rateRideSchema = ratingSchema.extend({ rideId: idSchema });

/** Returns the last time at which `ride` can be rated, or `null` if it is not completed. */
export function getRatingDeadline(ride: Pick<Ride, 'status' | 'endedAt'>): EpochMs | null {
  if (ride.status !== 'completed' || ride.endedAt === null) return null;
  return ride.endedAt + RATING_WINDOW_MS;
}

export function isRatingOpen(ride: Pick<Ride, 'status' | 'endedAt'>, now: EpochMs): boolean {
  const deadline = getRatingDeadline(ride);
  return deadline !== null && now <= deadline;
}
