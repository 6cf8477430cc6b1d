import { createExpressMiddleware } from '@trpc/server/adapters/express';
import express, { type ErrorRequestHandler, type Express } from 'express';
import * as logger from 'firebase-functions/logger';

import { createDocumentRoutes } from '../modules/identity-documents/document-routes';
import { createAssociationFileRouter } from '../modules/passkeys/association-files';
import { describeError } from '../services/describe-error';
import type { Services } from '../services/services';
import { createContext } from './create-context';
import { apiRouter } from './router';
import { toProcedureError } from './trpc';

const SERVER_TIME_HEADER = 'x-server-time';

/** Express would log the error's message, which can quote personal data. */
const handleRouteError: ErrorRequestHandler = (error: unknown, _request, response, _next) => {
  if (error instanceof URIError) {
    response.sendStatus(400);
    return;
  }
  logger.error('Route failed', { error: describeError(error) });
  response.sendStatus(500);
};

export function createHttpApp(services: Services): Express {
  const app = express();
  app.disable('x-powered-by');
  // Google's front end appends the caller's address to X-Forwarded-For; the rest can be forged.
  app.set('trust proxy', 1);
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
      createContext: ({ req }) => createContext(services, req),
      onError({ error, path }) {
        const { reason } = toProcedureError(error);
        if (reason !== 'internal') return logger.info('Procedure refused', { path, reason });
        logger.error('Procedure failed', { path, error: describeError(error.cause ?? error) });
      },
    }),
  );
  app.use('/.well-known', createAssociationFileRouter(services.config));
  app.use(handleRouteError);
  return app;
}
