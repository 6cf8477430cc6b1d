import type { ApplicationInput, ApplicationReference } from '@liftgate/domain/community-inputs';
import { DAY_MS } from '@liftgate/domain/time';

import type { UserContext } from '../../api/trpc';
import { readDocument } from '../../database/read-documents';
import { deleteExpiredUserDocuments } from '../identity-documents/delete-documents';
import { prepareDocumentAttachment } from '../identity-documents/document-lifecycle';
import { listOtherAdminIds } from '../memberships/active-admins';
import { finishRideRelease } from '../memberships/ride-releases';
import {
  prepareMembershipStart,
  requireNoCurrentMembership,
} from '../memberships/start-membership';
import { writeNotification } from '../notifications/write-notification';
import { checkRateLimit } from '../rate-limits/consume-rate-limit';
import { requireInvitedCommunityId } from './invite-codes';
import { readJoinableCommunity } from './read-joinable-community';

const APPLICATION_LIMIT = { name: 'applications', maxCount: 10, windowMs: DAY_MS };

/** Submits a first application, or resubmits a rejected one with the same or a new document. */
export async function submitApplication(
  context: UserContext,
  input: ApplicationInput,
): Promise<ApplicationReference> {
  const { services, userId } = context;
  const { database } = services;
  const { documentId } = input;
  const communityId = await requireInvitedCommunityId(context, input.inviteCode);
  await finishRideRelease(services, userId);

  const { submittedAt } = await database.runTransaction(async (transaction) => {
    const previous = await readDocument(
      transaction,
      database.collection('memberships').doc(userId),
    );
    const isRetry =
      previous?.status === 'pending' &&
      previous.communityId === communityId &&
      previous.idDocument?.id === documentId;
    if (isRetry) return previous;
    requireNoCurrentMembership(previous);

    const community = await readJoinableCommunity(transaction, context, communityId);
    const recordUse = await checkRateLimit(transaction, services, APPLICATION_LIMIT, userId);
    const adminIds = await listOtherAdminIds(transaction, services, { userId, communityId });
    const document = await prepareDocumentAttachment(transaction, context, {
      documentId,
      communityId,
    });
    const startMembership = await prepareMembershipStart(transaction, context, {
      community,
      resident: input,
      previous,
      role: 'member',
      status: 'pending',
      idDocument: document.summary,
    });

    recordUse();
    document.attach();
    for (const adminId of adminIds) {
      writeNotification(transaction, services, {
        userId: adminId,
        type: 'applicationReceived',
        actorId: userId,
      });
    }
    return startMembership();
  });
  await deleteExpiredUserDocuments(services, userId);
  return { userId, submittedAt };
}
