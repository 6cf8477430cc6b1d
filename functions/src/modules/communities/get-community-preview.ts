import type { Community } from '@liftgate/domain/documents/community';

import type { UserContext } from '../../api/trpc';
import { requireInvitedCommunityId } from './invite-codes';
import { readJoinableCommunity } from './read-joinable-community';

/** Returns the community fields that an applicant may read. */
export async function getCommunityPreview(
  context: UserContext,
  inviteCode: string | null,
): Promise<Pick<Community, 'name' | 'rulesText' | 'countryCode'>> {
  const communityId = await requireInvitedCommunityId(context, inviteCode);
  const { name, rulesText, countryCode } = await context.services.database.runTransaction(
    (transaction) => readJoinableCommunity(transaction, context, communityId),
    { readOnly: true },
  );
  return { name, rulesText, countryCode };
}
