import type { Membership } from '@liftgate/domain/documents/community';

import type { Services } from '../../services/services';

/** `suspensions/{communityId}_{userId}`: outlasts the membership, so leaving does not lift it. */
export type SuspensionRecord = Pick<Membership, 'communityId' | 'userId'>;

export function getSuspensionReference(
  { database }: Services,
  { communityId, userId }: SuspensionRecord,
) {
  return database.collection('suspensions').doc(`${communityId}_${userId}`);
}
