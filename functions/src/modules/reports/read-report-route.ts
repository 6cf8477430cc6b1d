import { VERIFIED_STATUSES } from '@liftgate/domain/documents/community';
import type { Report } from '@liftgate/domain/documents/moderation';
import type { ReportTarget } from '@liftgate/domain/reports';
import { getOtherPartyId } from '@liftgate/domain/ride-rules';
import type { Transaction } from 'firebase-admin/firestore';

import { ProcedureError } from '../../api/procedure-error';
import type { MemberContext } from '../../api/trpc';
import { readDocument } from '../../database/read-documents';
import { listOtherAdminIds } from '../memberships/active-admins';
import { readCommunityMembership } from '../memberships/read-community-membership';
import { readOwnRide } from '../rides/read-rides';

type ReportSubject = Pick<Report, 'subjectId' | 'rideScheduledAt'>;

/** Returns `null` when the target is one that the caller cannot see. */
async function findSubject(
  transaction: Transaction,
  context: MemberContext,
  { kind, targetId }: ReportTarget,
): Promise<ReportSubject | null> {
  switch (kind) {
    case 'ride': {
      const ride = await readOwnRide(transaction, context, targetId, 'party');
      const subjectId = getOtherPartyId(ride, context.userId);
      return subjectId === null ? null : { subjectId, rideScheduledAt: ride.scheduledAt };
    }
    case 'member': {
      const { status } = await readCommunityMembership(transaction, context, targetId);
      if (!VERIFIED_STATUSES.includes(status)) return null;
      return { subjectId: targetId, rideScheduledAt: null };
    }
    case 'review': {
      const reference = context.services.database.collection('ratings').doc(targetId);
      const rating = await readDocument(transaction, reference);
      if (rating?.communityId !== context.communityId || !rating.isPublished) return null;
      return { subjectId: rating.fromId, rideScheduledAt: null };
    }
  }
}

/** Reads whom a report on `target` is about, and the admins who could review it. */
export async function readReportRoute(
  transaction: Transaction,
  context: MemberContext,
  target: ReportTarget,
): Promise<{ subject: ReportSubject; reviewerIds: string[] }> {
  const { services, userId, communityId } = context;
  const subject = await findSubject(transaction, context, target);
  if (!subject || subject.subjectId === userId) throw new ProcedureError('notFound');

  const { subjectId } = subject;
  const [user, reviewerIds] = await Promise.all([
    readDocument(transaction, services.database.collection('users').doc(subjectId)),
    listOtherAdminIds(transaction, services, { userId: subjectId, communityId }),
  ]);
  // A report can name its subject, whose personal data must stay erased.
  if (user?.deletedAt !== null) throw new ProcedureError('reportSubjectDeleted');
  return { subject, reviewerIds };
}

/** `supportEmail` is set only when the subject is the community's only admin. */
export async function getReportRoute(
  context: MemberContext,
  target: ReportTarget,
): Promise<{ subjectId: string; supportEmail: string | null }> {
  const { database, config } = context.services;
  const { subject, reviewerIds } = await database.runTransaction(
    (transaction) => readReportRoute(transaction, context, target),
    { readOnly: true },
  );
  return {
    subjectId: subject.subjectId,
    supportEmail: reviewerIds.length === 0 ? config.supportEmail : null,
  };
}
