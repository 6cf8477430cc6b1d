import type { SeriesChangeInput } from '@liftgate/domain/series-inputs';
import { getScheduleOn, MAX_SERIES_CHANGES } from '@liftgate/domain/series-schedule';

import { ProcedureError } from '../../api/procedure-error';
import type { MemberContext } from '../../api/trpc';
import { getCommunity } from '../communities/get-community';
import { quoteTrip, requireExpectedContribution } from '../rides/price-trip';
import { updateOwnSeries } from './update-own-series';

/** Sets the time, days and seats from `fromDate` onward, replacing any later change. */
export async function changeSeries(
  context: MemberContext,
  { seriesId, expectedContributionMinor, ...change }: SeriesChangeInput,
): Promise<void> {
  const { pricing } = await getCommunity(context.services, context.communityId);

  await updateOwnSeries(context, seriesId, async (series, today) => {
    if (change.fromDate < today || change.fromDate > series.endDate) {
      throw new ProcedureError('dateOutsideSeries');
    }
    const quote = await quoteTrip(context.services, { ...series, seats: change.seats }, pricing);
    requireExpectedContribution(quote, expectedContributionMinor);

    const earlierChanges = series.changes.filter(({ fromDate }) => fromDate < change.fromDate);
    const allChanges = [...earlierChanges, change];
    const changes = allChanges.filter(({ fromDate }) => fromDate > today);
    if (changes.length > MAX_SERIES_CHANGES) throw new ProcedureError('tooManySeriesChanges');

    // A change that has taken effect becomes the series' own schedule.
    const { pattern, weekdays, timeOfDay, seats } = getScheduleOn(
      { ...series, changes: allChanges },
      today,
    );
    return { pattern, weekdays, timeOfDay, seats, changes };
  });
}
