import { MAX_REPORTS_PER_DAY, type ReportInput } from '@liftgate/domain/reports';
import { DAY_MS } from '@liftgate/domain/time';

import { ProcedureError } from '../../api/procedure-error';
import type { MemberContext } from '../../api/trpc';
import { readDocument } from '../../database/read-documents';
import { writeNotification } from '../notifications/write-notification';
import { checkRateLimit } from '../rate-limits/consume-rate-limit';
import { readReportRoute } from './read-report-route';

const REPORT_LIMIT = { name: 'reports', maxCount: MAX_REPORTS_PER_DAY, windowMs: DAY_MS };

export function submitReport(context: MemberContext, input: ReportInput): Promise<void> {
  const { services, userId, communityId } = context;
  const { reportId, kind, targetId, category, details } = input;
  const reference = services.database.collection('reports').doc(reportId);

  return services.database.runTransaction(async (transaction) => {
    const existing = await readDocument(transaction, reference);
    if (existing?.reporterId === userId) return;
    if (existing) throw new ProcedureError('invalidInput', { fields: 'reportId' });
    const recordUse = await checkRateLimit(transaction, services, REPORT_LIMIT, userId);
    const { subject, reviewerIds } = await readReportRoute(transaction, context, input);
    if (reviewerIds.length === 0 && !input.hasSeenSupportEmail) {
      throw new ProcedureError('reportHasNoReviewer', {
        supportEmail: services.config.supportEmail,
      });
    }

    recordUse();
    transaction.create(reference, {
      id: reportId,
      communityId,
      reporterId: userId,
      ...subject,
      kind,
      targetId,
      category,
      details,
      status: 'open',
      outcome: null,
      reply: '',
      resolvedBy: null,
      resolvedAt: null,
      createdAt: services.clock.getTime(),
    });
    for (const adminId of reviewerIds.filter((reviewerId) => reviewerId !== userId)) {
      writeNotification(transaction, services, { userId: adminId, type: 'reportReceived' });
    }
  });
}
