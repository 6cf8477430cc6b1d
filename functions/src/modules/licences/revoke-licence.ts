import type { ApplicationReference } from '@liftgate/domain/community-inputs';
import { DOCUMENT_RETENTION_DAYS } from '@liftgate/domain/identity-document';
import { DAY_MS } from '@liftgate/domain/time';

import { ProcedureError } from '../../api/procedure-error';
import type { MemberContext } from '../../api/trpc';
import { runAdminTransaction } from '../admin/admin-transaction';
import { writeAuditEntry } from '../admin/write-audit-entry';
import { prepareDocumentExpiry } from '../identity-documents/document-lifecycle';
import { readCommunityMembership } from '../memberships/read-community-membership';
import { writeNotification } from '../notifications/write-notification';
import { finishLicenceRevocation, writeLicenceRevocation } from './licence-revocations';
import { readLicence } from './read-licence';

/** Ends the approval that is in force and any pending renewal, and releases the driver's rides. */
export async function revokeLicence(
  context: MemberContext,
  { userId, submittedAt, reason }: ApplicationReference & { reason: string },
): Promise<void> {
  const { services, userId: adminId } = context;

  await runAdminTransaction(context, async (transaction) => {
    await readCommunityMembership(transaction, context, userId);
    const licence = await readLicence(transaction, services, userId);
    if (licence?.submittedAt !== submittedAt) throw new ProcedureError('licenceChanged');
    if (licence.status === 'revoked') return;
    if (licence.approvedExpiryDate === null) throw new ProcedureError('licenceChanged');
    const now = services.clock.getTime();
    // A decided submission's document already has its expiry.
    const scheduleDocumentExpiry = await prepareDocumentExpiry(
      transaction,
      services,
      { ownerId: userId, summary: licence.status === 'pending' ? licence.document : null },
      now + DOCUMENT_RETENTION_DAYS * DAY_MS,
    );

    scheduleDocumentExpiry();
    transaction.update(services.database.collection('driverLicences').doc(userId), {
      status: 'revoked',
      approvedExpiryDate: null,
      rejectReason: reason,
      reviewedBy: adminId,
      reviewedAt: now,
      reminderAt: null,
    });
    writeLicenceRevocation(transaction, services, userId);
    writeAuditEntry(transaction, context, {
      action: 'licenceRevoked',
      subjectId: userId,
      note: reason,
    });
    writeNotification(transaction, services, { userId, type: 'licenceRevoked' });
  });
  await finishLicenceRevocation(services, userId);
}
