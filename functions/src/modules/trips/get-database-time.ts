import type { EpochMs } from '@liftgate/domain/time';

import type { MemberContext } from '../../api/trpc';

/** Reads Firestore's own clock, which timestamps the pings, so that a phone can compute their age. */
export async function getDatabaseTime({ services, userId }: MemberContext): Promise<EpochMs> {
  const { readTime } = await services.database.collection('memberships').doc(userId).get();
  return Math.floor(readTime.toMillis());
}
