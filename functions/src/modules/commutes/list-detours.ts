import { MINUTE_MS } from '@liftgate/domain/time';

import type { MemberContext } from '../../api/trpc';
import { requireData } from '../../database/read-documents';
import { listHiddenUserIds } from '../blocks/hidden-members';
import { createInstanceRateLimit } from '../rate-limits/instance-rate-limit';
import { calculateDetourMin } from './calculate-detour';

export const MAX_DETOUR_RIDES_PER_MINUTE = 500;

const limitDetourRate = createInstanceRateLimit({
  maxCount: MAX_DETOUR_RIDES_PER_MINUTE,
  windowMs: MINUTE_MS,
});

/** Lists the extra minutes for those of `rideIds` that are open and near a commute's time. */
export async function listDetours(
  { services, userId, communityId }: MemberContext,
  rideIds: string[],
): Promise<{ rideId: string; detourMin: number }[]> {
  const { database, clock } = services;
  limitDetourRate(userId, clock.getTime(), rideIds.length);
  const preferences = (await database.collection('driverPreferences').doc(userId).get()).data();
  if (!preferences?.commutes.length) return [];

  const snapshots = await Promise.all(
    rideIds.map((rideId) => database.collection('rides').doc(rideId).get()),
  );
  const hiddenUserIds = await listHiddenUserIds(services, userId);
  const detours = [];
  for (const ride of snapshots.filter(({ exists }) => exists).map(requireData)) {
    if (ride.communityId !== communityId || ride.status !== 'open') continue;
    if (hiddenUserIds.includes(ride.riderId)) continue;
    const detourMin = await calculateDetourMin(services, preferences.commutes, ride);
    if (detourMin !== null) detours.push({ rideId: ride.id, detourMin });
  }
  return detours;
}
