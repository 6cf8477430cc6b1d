import { processDocuments } from '../../jobs/process-documents';
import type { Services } from '../../services/services';

export const PUBLISHED_FIELDS = { isPublished: true, publishAt: null };

/** Publishes each rating that the other party can no longer answer. */
export function publishDueRatings({ database, clock }: Services): Promise<void> {
  return processDocuments(
    database.collection('ratings').where('publishAt', '<', clock.getTime()),
    (snapshot) => snapshot.ref.update(PUBLISHED_FIELDS),
  );
}
