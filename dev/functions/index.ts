import { createFunctions } from '@liftgate/functions/src/create-functions';
import { createExpressMiddleware } from '@trpc/server/adapters/express';
import express from 'express';
import { onRequest } from 'firebase-functions/https';

import { devRouter } from './dev-router';
import { getDevServices } from './dev-services';

// The emulator does not run scheduled functions, so `npm run dev` calls `runJobs` on a timer.
export const { handleApiRequest } = createFunctions(getDevServices);

export const handleDevRequest = onRequest(
  express().use(createExpressMiddleware({ router: devRouter })),
);
