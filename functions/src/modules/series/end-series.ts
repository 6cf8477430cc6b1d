import type { MemberContext } from '../../api/trpc';
import type { Services } from '../../services/services';
import { queryActiveSeries, requireOwnSeries } from './read-series';
import { syncSeries } from './sync-series';

async function deactivateSeries(
  services: Services,
  seriesId: string,
  shouldCancelMatchedRides: boolean,
): Promise<void> {
  await services.database
    .collection('rideSeries')
    .doc(seriesId)
    .update({ active: false, shouldCancelMatchedRides, nextSyncAt: services.clock.getTime() });
  await syncSeries(services, seriesId);
}

export async function endSeries(
  context: MemberContext,
  { seriesId, shouldCancelMatchedRides }: { seriesId: string; shouldCancelMatchedRides: boolean },
): Promise<void> {
  const snapshot = await context.services.database.collection('rideSeries').doc(seriesId).get();
  const series = requireOwnSeries(snapshot.data(), context);
  if (series.active) await deactivateSeries(context.services, seriesId, shouldCancelMatchedRides);
}

export async function endRiderSeries(services: Services, riderId: string): Promise<void> {
  const { docs } = await queryActiveSeries(services, riderId).get();
  for (const { id } of docs) await deactivateSeries(services, id, true);
}
