import type { Community } from '@liftgate/domain/documents/community';
import type { RideRequestInput } from '@liftgate/domain/ride-inputs';
import { MAX_REQUESTS_PER_HOUR } from '@liftgate/domain/ride-rules';
import { DAY_MS, type EpochMs, HOUR_MS, MINUTE_MS } from '@liftgate/domain/time';

import { ProcedureError } from '../../api/procedure-error';
import type { MemberContext } from '../../api/trpc';
import { getCommunity } from '../communities/get-community';
import { requireActiveMember } from '../memberships/require-membership';
import { requireRiderCanPay } from '../payments/payment-readiness';
import { checkRateLimit } from '../rate-limits/consume-rate-limit';
import { priceTrip, requireExpectedContribution } from './price-trip';
import { readRide, requireOwnRide } from './read-rides';
import { writeOpenRide } from './write-open-ride';

export const REQUEST_RATE_LIMIT = {
  name: 'rideRequests',
  maxCount: MAX_REQUESTS_PER_HOUR,
  windowMs: HOUR_MS,
};

function requireBookableTime(scheduledAt: EpochMs, now: EpochMs, community: Community): void {
  // The picker has no seconds, so the current minute counts as now.
  if (scheduledAt <= now - MINUTE_MS) throw new ProcedureError('pickupTimePast');
  const { maxAdvanceDays } = community;
  if (scheduledAt > now + maxAdvanceDays * DAY_MS) {
    throw new ProcedureError('pickupTimeTooFar', { maxAdvanceDays });
  }
}

export async function requestRide(
  context: MemberContext,
  input: RideRequestInput,
): Promise<{ rideId: string }> {
  const { services, userId, communityId } = context;
  const { rideId } = input;
  const community = await getCommunity(services, communityId);

  await services.database.runTransaction(async (transaction) => {
    // A retry succeeds even if the time has passed or the price has changed since the first call.
    const existingRide = await readRide(transaction, services, rideId);
    if (existingRide) {
      requireOwnRide(existingRide, context, 'rider');
      return;
    }

    const now = services.clock.getTime();
    const scheduledAt = input.scheduledAt ?? now;
    requireBookableTime(scheduledAt, now, community);
    await requireActiveMember(transaction, services, context);
    await requireRiderCanPay(transaction, services, userId);
    const recordRequest = await checkRateLimit(transaction, services, REQUEST_RATE_LIMIT, userId);
    const trip = await priceTrip(services, input, community.pricing);
    requireExpectedContribution(trip, input.expectedContributionMinor);

    recordRequest();
    writeOpenRide(transaction, services, {
      ...trip,
      id: rideId,
      communityId,
      seriesId: null,
      recurrence: null,
      replacesRideId: null,
      riderId: userId,
      scheduledAt,
      timeZone: community.timeZone,
      note: input.note,
      passenger: input.passenger,
    });
  });
  return { rideId };
}
