import type { ApplicationReference } from '@liftgate/domain/community-inputs';
import { LICENCE_REMINDER_DAYS } from '@liftgate/domain/driver-licence';
import { DOCUMENT_RETENTION_DAYS } from '@liftgate/domain/identity-document';
import { resolveLocalTime } from '@liftgate/domain/recurrence';
import { addDays, DAY_MS, type EpochMs, type LocalDate } from '@liftgate/domain/time';

import { ProcedureError } from '../../api/procedure-error';
import type { MemberContext } from '../../api/trpc';
import { runAdminTransaction } from '../admin/admin-transaction';
import type { Decision } from '../admin/decide-application';
import { writeAuditEntry } from '../admin/write-audit-entry';
import { prepareDocumentExpiry } from '../identity-documents/document-lifecycle';
import { listOtherAdminIds } from '../memberships/active-admins';
import { readCommunityMembership } from '../memberships/read-community-membership';
import { writeNotification } from '../notifications/write-notification';
import { finishLicenceRevocation } from './licence-revocations';
import { readLicence } from './read-licence';

const REMINDER_TIME_OF_DAY = '09:00';

function getReminderTime(expiryDate: LocalDate, timeZone: string): EpochMs {
  const reminderDate = addDays(expiryDate, -LICENCE_REMINDER_DAYS);
  return resolveLocalTime(reminderDate, REMINDER_TIME_OF_DAY, timeZone).getTime();
}

/** The first decision is final. An admin decides on their own licence only as the sole admin. */
export async function decideLicence(
  context: MemberContext,
  { userId, submittedAt }: ApplicationReference,
  decision: Decision,
): Promise<void> {
  const { services, userId: adminId } = context;
  await finishLicenceRevocation(services, userId);

  await runAdminTransaction(context, async (transaction) => {
    const { community } = await readCommunityMembership(transaction, context, userId);
    const licence = await readLicence(transaction, services, userId);
    if (licence?.submittedAt !== submittedAt) throw new ProcedureError('licenceChanged');
    if (licence.status === decision.status && licence.reviewedBy === adminId) return;
    if (licence.status !== 'pending') throw new ProcedureError('licenceChanged');
    if (userId === adminId) {
      const otherAdminIds = await listOtherAdminIds(transaction, services, context);
      if (otherAdminIds.length > 0) throw new ProcedureError('ownLicence');
    }
    const now = services.clock.getTime();
    const scheduleDocumentExpiry = await prepareDocumentExpiry(
      transaction,
      services,
      { ownerId: userId, summary: licence.document },
      now + DOCUMENT_RETENTION_DAYS * DAY_MS,
    );

    const isApproved = decision.status === 'approved';
    scheduleDocumentExpiry();
    transaction.update(services.database.collection('driverLicences').doc(userId), {
      ...decision,
      reviewedBy: adminId,
      reviewedAt: now,
      ...(isApproved && {
        approvedExpiryDate: licence.expiryDate,
        reminderAt: getReminderTime(licence.expiryDate, community.timeZone),
      }),
    });
    const action = isApproved ? 'licenceApproved' : 'licenceRejected';
    writeAuditEntry(transaction, context, {
      action,
      subjectId: userId,
      note: decision.rejectReason,
    });
    writeNotification(transaction, services, { userId, type: action });
  });
}
