import { type EpochMs, MINUTE_MS } from '@liftgate/domain/time';

import { ApiError } from '../../api/api-error';

export const MAX_LOOKUPS_PER_MINUTE = 180;

let currentMinute = 0;
const lookupCounts = new Map<string, number>();

/**
 * Counts in memory, per instance: the limit protects this instance's CPU, and a Firestore
 * transaction for every keystroke would cost more than the lookup.
 */
export function limitLookupRate(userId: string, now: EpochMs): void {
  const minute = Math.floor(now / MINUTE_MS);
  if (minute !== currentMinute) {
    currentMinute = minute;
    lookupCounts.clear();
  }
  const lookupCount = lookupCounts.get(userId) ?? 0;
  if (lookupCount >= MAX_LOOKUPS_PER_MINUTE)
    throw new ApiError('rateLimited', { retryAfterMin: 1 });
  lookupCounts.set(userId, lookupCount + 1);
}
