import { REPORT_RETENTION_DAYS } from '@liftgate/domain/reports';
import { DAY_MS } from '@liftgate/domain/time';

import { processDocuments } from '../../jobs/process-documents';
import type { Services } from '../../services/services';

export function deleteOldReports({ database, clock }: Services): Promise<void> {
  const cutoffTime = clock.getTime() - REPORT_RETENTION_DAYS * DAY_MS;
  return processDocuments(
    database.collection('reports').where('resolvedAt', '<=', cutoffTime),
    (snapshot) => snapshot.ref.delete(),
  );
}
