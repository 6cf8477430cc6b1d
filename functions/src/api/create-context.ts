import { API_VERSION_HEADER, MINIMUM_API_VERSION } from '@liftgate/domain/api-version';
import type { Request } from 'express';
import { FirebaseAuthError } from 'firebase-admin/auth';

import type { Services } from '../services/services';
import { toNetworkAddress } from './network-address';
import { ProcedureError } from './procedure-error';
import type { ApiContext } from './trpc';

/** Twice the largest input, which is one chunk of an ID document. */
export const MAX_REQUEST_SIZE_BYTES = 1024 * 1024;

const VERSION_PROCEDURE_PATH = '/status.getMinimumApiVersion';
const REJECTED_TOKEN_CODES = [
  'auth/argument-error',
  'auth/id-token-expired',
  'auth/id-token-revoked',
  'auth/user-disabled',
  'auth/user-not-found',
];
/** The Admin SDK gives a failed download of Google's keys the same code as a forged token. */
const KEY_DOWNLOAD_FAILURE_PATTERN = /^Error (fetching public keys|while making request)/;

function isTokenRejection(error: unknown): boolean {
  return (
    error instanceof FirebaseAuthError &&
    REJECTED_TOKEN_CODES.includes(error.code) &&
    !KEY_DOWNLOAD_FAILURE_PATTERN.test(error.message)
  );
}

/** Returns the uid of the request's ID token, or `null` when it has no valid one. */
async function getRequestUserId({ auth }: Services, request: Request): Promise<string | null> {
  const idToken = request.headers.authorization?.match(/^Bearer (.+)$/)?.[1];
  if (!idToken) return null;
  try {
    return (await auth.verifyIdToken(idToken)).uid;
  } catch (error) {
    if (isTokenRejection(error)) return null;
    throw error;
  }
}

/** Cloud Functions has read the body into `rawBody` already, so tRPC's own limit never applies. */
function requireAllowedSize({ rawBody }: Request & { rawBody?: Buffer }): void {
  if (rawBody && rawBody.length > MAX_REQUEST_SIZE_BYTES) {
    throw new ProcedureError('requestTooLarge');
  }
}

/** An outdated app can still query the minimum version, which shows its update screen. */
function requireSupportedApp(request: Request): void {
  const isOutdated = Number(request.get(API_VERSION_HEADER)) < MINIMUM_API_VERSION;
  if (isOutdated && request.path !== VERSION_PROCEDURE_PATH) {
    throw new ProcedureError('appOutdated');
  }
}

export async function createContext(services: Services, request: Request): Promise<ApiContext> {
  requireAllowedSize(request);
  requireSupportedApp(request);
  return {
    services,
    userId: await getRequestUserId(services, request),
    networkAddress: request.ip && toNetworkAddress(request.ip),
  };
}
