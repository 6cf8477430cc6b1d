import { listReportOutcomes, type ReportResolutionInput } from '@liftgate/domain/reports';

import { ProcedureError } from '../../api/procedure-error';
import type { MemberContext } from '../../api/trpc';
import { readDocument } from '../../database/read-documents';
import { runAdminTransaction } from '../admin/admin-transaction';
import { isActiveMember } from '../memberships/require-membership';
import { writeNotification } from '../notifications/write-notification';

/** Writes no audit entry: the subject may be an admin, or become one, and read the log. */
export function resolveReport(
  context: MemberContext,
  { reportId, outcome, reply }: ReportResolutionInput,
): Promise<void> {
  const { services, userId: adminId, communityId } = context;
  const { database, clock } = services;
  const reference = database.collection('reports').doc(reportId);

  return runAdminTransaction(context, async (transaction) => {
    const report = await readDocument(transaction, reference);
    if (report?.communityId !== communityId || report.subjectId === adminId) {
      throw new ProcedureError('notFound', { collection: 'reports' });
    }
    if (report.resolvedBy === adminId && report.outcome === outcome) return;
    if (report.status !== 'open') throw new ProcedureError('reportAlreadyResolved');
    if (!listReportOutcomes(report.kind).includes(outcome)) {
      throw new ProcedureError('invalidInput', { fields: 'outcome' });
    }
    const { reporterId } = report;
    const reporter = await readDocument(
      transaction,
      database.collection('memberships').doc(reporterId),
    );

    transaction.update(reference, {
      status: 'resolved',
      outcome,
      // A reply can name a reporter who has deleted their account.
      reply: reporter ? reply : '',
      resolvedBy: adminId,
      resolvedAt: clock.getTime(),
    });
    if (outcome === 'commentRemoved') {
      transaction.update(database.collection('ratings').doc(report.targetId), { comment: null });
    }
    if (isActiveMember(reporter, communityId)) {
      writeNotification(transaction, services, { userId: reporterId, type: 'reportResolved' });
    }
  });
}
