import { type EpochMs, MINUTE_MS } from '@liftgate/domain/time';

import { ProcedureError } from '../../api/procedure-error';
import type { RateLimit } from './consume-rate-limit';

/**
 * Returns the function that records uses by `subject`, or throws `rateLimited`. It counts in
 * memory, in fixed windows: the limit protects this instance, and a Firestore transaction for
 * every keystroke would cost more than the work that it guards.
 */
export function createInstanceRateLimit({ maxCount, windowMs }: Omit<RateLimit, 'name'>) {
  const useCounts = new Map<string, number>();
  let currentWindowEnd = 0;

  return function recordUse(subject: string, now: EpochMs, addedCount = 1): void {
    const windowEnd = (Math.floor(now / windowMs) + 1) * windowMs;
    if (windowEnd !== currentWindowEnd) {
      currentWindowEnd = windowEnd;
      useCounts.clear();
    }
    const useCount = (useCounts.get(subject) ?? 0) + addedCount;
    if (useCount > maxCount) {
      throw new ProcedureError('rateLimited', {
        retryAfterMin: Math.ceil((windowEnd - now) / MINUTE_MS),
      });
    }
    useCounts.set(subject, useCount);
  };
}
