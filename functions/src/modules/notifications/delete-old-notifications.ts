import { NOTIFICATION_RETENTION_MS } from '@liftgate/domain/notification-rules';

import { processDocuments } from '../../jobs/process-documents';
import type { Services } from '../../services/services';

export function deleteOldNotifications({ database, clock }: Services): Promise<void> {
  const cutoff = clock.getTime() - NOTIFICATION_RETENTION_MS;
  return processDocuments(
    database.collection('notifications').where('at', '<=', cutoff),
    (snapshot) => snapshot.ref.delete({ lastUpdateTime: snapshot.updateTime }),
  );
}
