import type { NewSeriesInput } from '@liftgate/domain/series-inputs';
import {
  getLatestEndDate,
  listNextOccurrences,
  MAX_ACTIVE_SERIES,
  type SeriesCalendar,
} from '@liftgate/domain/series-schedule';
import { type EpochMs, toLocalDate } from '@liftgate/domain/time';

import { ProcedureError } from '../../api/procedure-error';
import type { MemberContext } from '../../api/trpc';
import { getCommunity } from '../communities/get-community';
import { requireActiveMember } from '../memberships/require-membership';
import { findRiderPaymentRefusal } from '../payments/payment-readiness';
import { readRateLimit, requireWithinRateLimit } from '../rate-limits/consume-rate-limit';
import { quoteTrip, requireExpectedContribution } from '../rides/price-trip';
import { REQUEST_RATE_LIMIT } from '../rides/request-ride';
import { queryActiveSeries, readSeries, requireOwnSeries } from './read-series';
import { syncChangedSeries } from './sync-series';

function createCalendar(input: NewSeriesInput, timeZone: string, now: EpochMs): SeriesCalendar {
  const { pattern, weekdays, timeOfDay, seats, endDate } = input;
  if (endDate > getLatestEndDate(now, timeZone)) throw new ProcedureError('endDateTooFar');

  const calendar = {
    pattern,
    weekdays,
    timeOfDay,
    seats,
    timeZone,
    startDate: input.startDate ?? toLocalDate(now, timeZone),
    endDate,
    changes: [],
    pauses: [],
  };
  const [firstOccurrence] = listNextOccurrences(calendar, now, 1);
  if (!firstOccurrence) throw new ProcedureError('seriesHasNoDates');
  return { ...calendar, startDate: firstOccurrence.localDate };
}

export async function createSeries(
  context: MemberContext,
  input: NewSeriesInput,
): Promise<{ seriesId: string }> {
  const { services, userId, communityId } = context;
  const { seriesId } = input;
  const community = await getCommunity(services, communityId);

  await services.database.runTransaction(async (transaction) => {
    const existingSeries = await readSeries(transaction, services, seriesId);
    if (existingSeries) {
      requireOwnSeries(existingSeries, context);
      return;
    }

    const now = services.clock.getTime();
    const calendar = createCalendar(input, community.timeZone, now);
    const [paymentRefusal, activeSeries, rateLimit] = await Promise.all([
      findRiderPaymentRefusal(transaction, services, userId),
      transaction.get(queryActiveSeries(services, userId).count()),
      readRateLimit(transaction, services, REQUEST_RATE_LIMIT, userId),
      requireActiveMember(transaction, services, context),
    ]);
    if (paymentRefusal) throw new ProcedureError(paymentRefusal);
    if (activeSeries.data().count >= MAX_ACTIVE_SERIES) throw new ProcedureError('tooManySeries');
    requireWithinRateLimit(rateLimit);
    const quote = await quoteTrip(services, input, community.pricing);
    requireExpectedContribution(quote, input.expectedContributionMinor);

    rateLimit.recordUse();
    transaction.create(services.database.collection('rideSeries').doc(seriesId), {
      ...calendar,
      id: seriesId,
      communityId,
      riderId: userId,
      pickup: input.pickup,
      destination: input.destination,
      note: input.note,
      passenger: input.passenger,
      active: true,
      holdReason: null,
      shouldCancelMatchedRides: false,
      nextSyncAt: now,
      createdAt: now,
    });
  });

  await syncChangedSeries(services, seriesId);
  return { seriesId };
}
