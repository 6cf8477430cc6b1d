import type { Express } from 'express';
import { onRequest } from 'firebase-functions/https';
import type { GlobalOptions } from 'firebase-functions/options';
import { onSchedule } from 'firebase-functions/scheduler';

import { createHttpApp } from './api/create-http-app';
import { runJobs } from './jobs/run-jobs';
import type { Services } from './services/services';

/**
 * One function serves the whole API, because each function has its own cold start.
 * `getServices` is called on first use: secrets are not readable while the CLI lists functions.
 */
export function createFunctions(getServices: () => Services, options: GlobalOptions = {}) {
  let app: Express | undefined;
  return {
    handleApiRequest: onRequest({ ...options, invoker: 'public' }, (request, response) => {
      app ??= createHttpApp(getServices());
      app(request, response);
    }),
    runScheduledJobs: onSchedule(
      { ...options, schedule: 'every 1 minutes', timeoutSeconds: 300 },
      () => runJobs(getServices()),
    ),
  };
}
