import type { ApplicationReference } from '@liftgate/domain/community-inputs';
import { DOCUMENT_RETENTION_DAYS } from '@liftgate/domain/identity-document';
import { DAY_MS } from '@liftgate/domain/time';
import { FieldValue } from 'firebase-admin/firestore';

import { ProcedureError } from '../../api/procedure-error';
import type { MemberContext } from '../../api/trpc';
import { prepareDocumentExpiry } from '../identity-documents/document-lifecycle';
import { readCommunityMembership } from '../memberships/read-community-membership';
import { writeNotification } from '../notifications/write-notification';
import { runAdminTransaction } from './admin-transaction';
import { writeAuditEntry } from './write-audit-entry';

export type Decision =
  { status: 'approved'; rejectReason: null } | { status: 'rejected'; rejectReason: string };

/** The first decision is final. Another admin's is refused with `applicationChanged`. */
export function decideApplication(
  context: MemberContext,
  { userId, submittedAt }: ApplicationReference,
  decision: Decision,
): Promise<void> {
  const { services, communityId, userId: adminId } = context;
  const { database, clock } = services;

  return runAdminTransaction(context, async (transaction) => {
    const application = await readCommunityMembership(transaction, context, userId);
    if (application.submittedAt !== submittedAt) throw new ProcedureError('applicationChanged');
    if (application.status === decision.status && application.reviewedBy === adminId) return;
    if (application.status !== 'pending') throw new ProcedureError('applicationChanged');
    const now = clock.getTime();
    const scheduleDocumentExpiry = await prepareDocumentExpiry(
      transaction,
      services,
      { ownerId: userId, summary: application.idDocument },
      now + DOCUMENT_RETENTION_DAYS * DAY_MS,
    );

    scheduleDocumentExpiry();
    transaction.update(database.collection('memberships').doc(userId), {
      ...decision,
      reviewedBy: adminId,
      reviewedAt: now,
    });
    if (decision.status === 'approved') {
      transaction.update(database.collection('users').doc(userId), { communityId });
      transaction.update(database.collection('communities').doc(communityId), {
        memberCount: FieldValue.increment(1),
      });
    }
    const action = decision.status === 'approved' ? 'applicationApproved' : 'applicationRejected';
    writeAuditEntry(transaction, context, {
      action,
      subjectId: userId,
      note: decision.rejectReason,
    });
    writeNotification(transaction, services, { userId, type: action });
  });
}
