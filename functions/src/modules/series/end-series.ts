import type { RideSeries } from '@liftgate/domain/documents/series';
import { toLocalDate } from '@liftgate/domain/time';

import type { MemberContext } from '../../api/trpc';
import type { Services } from '../../services/services';
import { queryActiveSeries, requireOwnSeries } from './read-series';
import { syncSeries } from './sync-series';

async function deactivateSeries(
  services: Services,
  { id: seriesId, endDate, timeZone }: RideSeries,
  shouldCancelMatchedRides: boolean,
): Promise<void> {
  const now = services.clock.getTime();
  const today = toLocalDate(now, timeZone);
  await services.database
    .collection('rideSeries')
    .doc(seriesId)
    .update({
      active: false,
      endDate: today < endDate ? today : endDate,
      shouldCancelMatchedRides,
      nextSyncAt: now,
    });
  await syncSeries(services, seriesId);
}

export async function endSeries(
  context: MemberContext,
  { seriesId, shouldCancelMatchedRides }: { seriesId: string; shouldCancelMatchedRides: boolean },
): Promise<void> {
  const snapshot = await context.services.database.collection('rideSeries').doc(seriesId).get();
  const series = requireOwnSeries(snapshot.data(), context);
  if (series.active) await deactivateSeries(context.services, series, shouldCancelMatchedRides);
}

export async function endRiderSeries(services: Services, riderId: string): Promise<void> {
  const { docs } = await queryActiveSeries(services, riderId).get();
  for (const snapshot of docs) await deactivateSeries(services, snapshot.data(), true);
}
