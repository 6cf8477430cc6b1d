import {
  getLatestExpiryDate,
  type LicenceSubmissionInput,
  MAX_LICENCE_SUBMISSIONS_PER_DAY,
} from '@liftgate/domain/driver-licence';
import { DAY_MS, toLocalDate } from '@liftgate/domain/time';

import { ProcedureError } from '../../api/procedure-error';
import type { MemberContext } from '../../api/trpc';
import { deleteExpiredUserDocuments } from '../identity-documents/delete-documents';
import {
  prepareDocumentAttachment,
  prepareDocumentExpiry,
} from '../identity-documents/document-lifecycle';
import { listOtherAdminIds } from '../memberships/active-admins';
import { requireActiveMember } from '../memberships/require-membership';
import { writeNotification } from '../notifications/write-notification';
import { checkRateLimit } from '../rate-limits/consume-rate-limit';
import { isLicenceRequired, readLicence } from './read-licence';

export const SUBMISSION_LIMIT = {
  name: 'licences',
  maxCount: MAX_LICENCE_SUBMISSIONS_PER_DAY,
  windowMs: DAY_MS,
};

export async function submitLicence(
  context: MemberContext,
  { documentId, expiryDate }: LicenceSubmissionInput,
): Promise<void> {
  const { services, userId, communityId } = context;
  const { database, clock } = services;

  await database.runTransaction(async (transaction) => {
    const { community } = await requireActiveMember(transaction, services, context);
    const previous = await readLicence(transaction, services, userId);
    const isSameDocument = previous?.document.id === documentId;
    if (isSameDocument && previous.expiryDate === expiryDate) return;
    if (!(await isLicenceRequired(transaction, services, communityId))) {
      throw new ProcedureError('licenceNotRequired');
    }
    const now = clock.getTime();
    const today = toLocalDate(now, community.timeZone);
    if (expiryDate < today || expiryDate > getLatestExpiryDate(today)) {
      throw new ProcedureError('licenceDateInvalid');
    }

    const recordUse = await checkRateLimit(transaction, services, SUBMISSION_LIMIT, userId);
    const adminIds = await listOtherAdminIds(transaction, services, context);
    const document = await prepareDocumentAttachment(transaction, context, {
      documentId,
      communityId,
    });
    const expireReplacedDocument = await prepareDocumentExpiry(
      transaction,
      services,
      { ownerId: userId, summary: isSameDocument ? null : (previous?.document ?? null) },
      now,
    );

    recordUse();
    document.attach();
    expireReplacedDocument();
    transaction.set(database.collection('driverLicences').doc(userId), {
      userId,
      communityId,
      status: 'pending',
      document: document.summary,
      expiryDate,
      approvedExpiryDate: previous?.approvedExpiryDate ?? null,
      submittedAt: now,
      rejectReason: null,
      reviewedBy: null,
      reviewedAt: null,
      reminderAt: previous?.reminderAt ?? null,
    });
    for (const adminId of adminIds) {
      writeNotification(transaction, services, {
        userId: adminId,
        type: 'licenceReceived',
        actorId: userId,
      });
    }
  });
  await deleteExpiredUserDocuments(services, userId);
}
