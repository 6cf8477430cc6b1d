import { getDistanceKm, type Waypoint } from '@liftgate/domain/geography';

import { ProcedureError } from '../../api/procedure-error';
import type { MemberContext } from '../../api/trpc';
import { getCommunity } from '../communities/get-community';

export async function updateHome(
  { services, userId, communityId }: MemberContext,
  home: Waypoint | null,
): Promise<void> {
  const { gate, radiusKm } = await getCommunity(services, communityId);
  if (home && getDistanceKm(gate, home) > radiusKm) {
    throw new ProcedureError('homeOutsideCommunity', { radiusKm });
  }
  await services.database.collection('userDetails').doc(userId).update({ home });
}
