import type { Ride } from '@liftgate/domain/documents/ride';
import { isRatingOpen } from '@liftgate/domain/rating-rules';

import { useNow } from '../use-now';
import { useOwnRatings } from './use-own-ratings';

/** Whether `ride` is in its rating window and the user is known not to have rated it. */
export function useCanRate(ride: Ride | null | undefined): boolean {
  const nowMs = useNow();
  const ratings = useOwnRatings(ride && isRatingOpen(ride, nowMs) ? [ride.id] : []);
  return ratings.data?.length === 0;
}
