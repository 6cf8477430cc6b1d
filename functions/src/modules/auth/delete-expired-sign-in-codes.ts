import { processDocuments } from '../../jobs/process-documents';
import type { Services } from '../../services/services';

export function deleteExpiredSignInCodes({ database, clock }: Services): Promise<void> {
  return processDocuments(
    database.collection('signInCodes').where('expiresAt', '<=', clock.getTime()),
    (snapshot) => snapshot.ref.delete({ lastUpdateTime: snapshot.updateTime }),
  );
}
