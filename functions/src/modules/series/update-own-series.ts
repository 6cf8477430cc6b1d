import type { RideSeries } from '@liftgate/domain/documents/series';
import { type LocalDate, toLocalDate } from '@liftgate/domain/time';

import { ProcedureError } from '../../api/procedure-error';
import type { MemberContext } from '../../api/trpc';
import { checkRateLimit } from '../rate-limits/consume-rate-limit';
import { REQUEST_RATE_LIMIT } from '../rides/request-ride';
import { readSeries, requireOwnSeries } from './read-series';
import { syncChangedSeries } from './sync-series';

/** Stores the changes to the caller's active series, then brings its rides in line. */
export async function updateOwnSeries(
  context: MemberContext,
  seriesId: string,
  getChanges: (
    series: RideSeries,
    today: LocalDate,
  ) => Partial<RideSeries> | Promise<Partial<RideSeries>>,
): Promise<void> {
  const { services, userId } = context;

  await services.database.runTransaction(async (transaction) => {
    const series = requireOwnSeries(await readSeries(transaction, services, seriesId), context);
    if (!series.active) throw new ProcedureError('seriesEnded');
    const recordRequest = await checkRateLimit(transaction, services, REQUEST_RATE_LIMIT, userId);
    const now = services.clock.getTime();
    const changes = await getChanges(series, toLocalDate(now, series.timeZone));

    recordRequest();
    transaction.update(services.database.collection('rideSeries').doc(seriesId), {
      ...changes,
      nextSyncAt: now,
    });
  });
  await syncChangedSeries(services, seriesId);
}
