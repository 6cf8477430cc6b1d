import { ERROR_CODES, type ErrorReason } from '@liftgate/domain/error-reasons/error-reason';
import { isTRPCClientError } from '@trpc/client';
import { z } from 'zod';

import type { en } from '../locales/en';
import { i18n } from '../locales/i18n';

const apiErrorSchema = z.object({
  data: z.object({
    reason: z.custom<ErrorReason>((reason) => typeof reason === 'string' && reason in ERROR_CODES),
    details: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
  }),
});

const firebaseErrorSchema = z.object({ code: z.string() });

const FIREBASE_ERROR_KEYS: Record<string, keyof typeof en.errors> = {
  'permission-denied': 'accessDenied',
  unauthenticated: 'signedOut',
  'not-found': 'notFound',
  unavailable: 'network',
  'deadline-exceeded': 'network',
  'auth/network-request-failed': 'network',
  'auth/too-many-requests': 'rateLimited',
};

/** Returns the reason for which the API refused a call, or `null` for any other error. */
export function getErrorReason(error: unknown): ErrorReason | null {
  return apiErrorSchema.safeParse(error).data?.data.reason ?? null;
}

export function getErrorDetails(error: unknown): Partial<Record<string, string | number>> {
  return apiErrorSchema.safeParse(error).data?.data.details ?? {};
}

/** Returns text for the user. It never contains the error's own message. */
export function getErrorMessage(error: unknown): string {
  const refusal = apiErrorSchema.safeParse(error).data?.data;
  if (refusal) return i18n.t(refusal.reason, { ns: 'errors', replace: refusal.details });
  // A tRPC error without data means that no API response arrived.
  if (isTRPCClientError(error) && !error.data) return i18n.t('network', { ns: 'errors' });

  const code = firebaseErrorSchema.safeParse(error).data?.code ?? '';
  return i18n.t(FIREBASE_ERROR_KEYS[code] ?? 'unknown', { ns: 'errors' });
}
