import { createExpressMiddleware } from '@trpc/server/adapters/express';
import express, { type Express, type Request } from 'express';
import { FirebaseAuthError } from 'firebase-admin/auth';
import * as logger from 'firebase-functions/logger';

import { createDocumentRoutes } from '../modules/identity-documents/document-routes';
import { createAssociationFileRouter } from '../modules/passkeys/association-files';
import { describeError } from '../services/describe-error';
import type { Services } from '../services/services';
import { apiRouter } from './router';
import { toApiError } from './trpc';

const SERVER_TIME_HEADER = 'x-server-time';
const REJECTED_TOKEN_CODES = [
  'auth/argument-error',
  'auth/id-token-expired',
  'auth/id-token-revoked',
  'auth/user-disabled',
  'auth/user-not-found',
];

/** Returns the uid of the request's ID token, or `null` when it has no valid one. */
export async function getRequestUserId(
  { auth }: Services,
  request: Request,
): Promise<string | null> {
  const idToken = request.headers.authorization?.match(/^Bearer (.+)$/)?.[1];
  if (!idToken) return null;
  try {
    return (await auth.verifyIdToken(idToken)).uid;
  } catch (error) {
    if (error instanceof FirebaseAuthError && REJECTED_TOKEN_CODES.includes(error.code))
      return null;
    throw error;
  }
}

export function createHttpApp(services: Services): Express {
  const app = express();
  app.disable('x-powered-by');
  app.use((_request, response, next) => {
    response.set({
      [SERVER_TIME_HEADER]: String(services.clock.getTime()),
      'access-control-expose-headers': SERVER_TIME_HEADER,
      'cache-control': 'no-store',
    });
    next();
  });
  app.use(createDocumentRoutes(services));
  app.use(
    '/trpc',
    createExpressMiddleware({
      router: apiRouter,
      allowBatching: false,
      // The app sends queries by POST, which keeps addresses out of the platform's request log.
      allowMethodOverride: true,
      createContext: async ({ req }) => ({
        services,
        userId: await getRequestUserId(services, req),
      }),
      onError({ error, path }) {
        const { reason } = toApiError(error);
        if (reason !== 'internal') return logger.info('Procedure refused', { path, reason });
        logger.error('Procedure failed', { path, error: describeError(error.cause ?? error) });
      },
    }),
  );
  app.use('/.well-known', createAssociationFileRouter(services.config));
  return app;
}
