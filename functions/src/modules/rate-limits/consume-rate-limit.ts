import { type EpochMs, MINUTE_MS } from '@liftgate/domain/time';
import type { Transaction } from 'firebase-admin/firestore';

import { ProcedureError } from '../../api/procedure-error';
import { readDocument } from '../../database/read-documents';
import type { Services } from '../../services/services';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowMs: number;
}

/** `rateLimits/{name}_{subject}` */
export interface RateLimitWindow {
  usedAt: EpochMs[];
  expiresAt: EpochMs;
}

interface RateLimitState {
  /** 0 unless the limit is used up in the sliding window. */
  retryAfterMs: number;
  /** Call it among the transaction's writes. */
  recordUse: () => void;
}

/** `subject` is a user id or a hash, never an email address. */
export async function readRateLimit(
  transaction: Transaction,
  { database, clock }: Services,
  limit: RateLimit,
  subject: string,
): Promise<RateLimitState> {
  const now = clock.getTime();
  const reference = database.collection('rateLimits').doc(`${limit.name}_${subject}`);
  const stored = await readDocument(transaction, reference);
  const usedAt = stored?.usedAt.filter((time) => time > now - limit.windowMs) ?? [];
  return {
    retryAfterMs: usedAt.length < limit.maxCount ? 0 : Math.min(...usedAt) + limit.windowMs - now,
    recordUse() {
      transaction.set(reference, { usedAt: [...usedAt, now], expiresAt: now + limit.windowMs });
    },
  };
}

export function requireWithinRateLimit({ retryAfterMs }: RateLimitState): void {
  if (retryAfterMs > 0) {
    throw new ProcedureError('rateLimited', { retryAfterMin: Math.ceil(retryAfterMs / MINUTE_MS) });
  }
}

/** Throws `rateLimited` when `subject` has used up `limit`, and otherwise returns `recordUse`. */
export async function checkRateLimit(
  transaction: Transaction,
  services: Services,
  limit: RateLimit,
  subject: string,
): Promise<() => void> {
  const rateLimit = await readRateLimit(transaction, services, limit, subject);
  requireWithinRateLimit(rateLimit);
  return rateLimit.recordUse;
}

export function consumeRateLimit(
  services: Services,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  return services.database.runTransaction(async (transaction) => {
    const recordUse = await checkRateLimit(transaction, services, limit, subject);
    recordUse();
  });
}
