import type { DocumentData, Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { iteratePages } from '../database/iterate-pages';
import { describeError } from '../services/describe-error';

/**
 * Calls `processDocument` for each result of `query`. A failure is logged and stops no other
 * document; the next run finds that document again.
 */
export async function processDocuments<Data extends DocumentData>(
  query: Query<Data, Data>,
  processDocument: (snapshot: QueryDocumentSnapshot<Data, Data>) => Promise<unknown>,
): Promise<void> {
  for await (const page of iteratePages(query)) {
    for (const snapshot of page) {
      try {
        await processDocument(snapshot);
      } catch (error) {
        logger.error('Job item failed', { path: snapshot.ref.path, error: describeError(error) });
      }
    }
  }
}
