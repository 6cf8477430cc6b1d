import { processDocuments } from '../../jobs/process-documents';
import type { Services } from '../../services/services';

export function deleteExpiredRateLimits({ database, clock }: Services): Promise<void> {
  return processDocuments(
    database.collection('rateLimits').where('expiresAt', '<=', clock.getTime()),
    (snapshot) => snapshot.ref.delete({ lastUpdateTime: snapshot.updateTime }),
  );
}
