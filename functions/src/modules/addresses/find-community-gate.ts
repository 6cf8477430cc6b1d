import type { Coordinates } from '@liftgate/domain/geography';

import type { UserContext } from '../../api/trpc';

/** Only an approved member gets the gate: the order of results would reveal it to an applicant. */
export async function findCommunityGate({
  services: { database },
  userId,
}: UserContext): Promise<Coordinates | null> {
  const membership = (await database.collection('memberships').doc(userId).get()).data();
  if (membership?.status !== 'approved') return null;
  const community = await database.collection('communities').doc(membership.communityId).get();
  return community.data()?.gate ?? null;
}
