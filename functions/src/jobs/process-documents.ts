import { SECOND_MS } from '@liftgate/domain/time';
import type { DocumentData, Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { iteratePages } from '../database/iterate-pages';
import { describeError } from '../services/describe-error';

/**
 * Cloud Scheduler starts no run until the previous one has ended, so a backlog in one job would
 * delay every other job.
 */
export const JOB_TIME_LIMIT_MS = 30 * SECOND_MS;

/**
 * Calls `processDocument` for each result of `query`, for up to `JOB_TIME_LIMIT_MS`. A failure is
 * logged and stops no other document. The next run finds the failed and the remaining documents.
 */
export async function processDocuments<Data extends DocumentData>(
  query: Query<Data, Data>,
  processDocument: (snapshot: QueryDocumentSnapshot<Data, Data>) => Promise<unknown>,
): Promise<void> {
  const deadline = performance.now() + JOB_TIME_LIMIT_MS;
  for await (const page of iteratePages(query)) {
    for (const snapshot of page) {
      if (performance.now() >= deadline) {
        logger.warn('Job reached its time limit', { collection: snapshot.ref.parent.id });
        return;
      }
      try {
        await processDocument(snapshot);
      } catch (error) {
        logger.error('Job item failed', { path: snapshot.ref.path, error: describeError(error) });
      }
    }
  }
}
