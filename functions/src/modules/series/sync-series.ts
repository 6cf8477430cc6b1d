import {
  type RideSeries,
  ROUTE_REFUSALS,
  type RouteRefusal,
} from '@liftgate/domain/documents/series';
import type { Pricing } from '@liftgate/domain/fare';
import { SERIES_HORIZON_MS } from '@liftgate/domain/recurrence';
import {
  listNextOccurrences,
  listSeriesOccurrences,
  type SeriesOccurrence,
} from '@liftgate/domain/series-schedule';
import { DAY_MS, type EpochMs, MINUTE_MS, toLocalDate } from '@liftgate/domain/time';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { ProcedureError } from '../../api/procedure-error';
import { processDocuments } from '../../jobs/process-documents';
import { describeError } from '../../services/describe-error';
import type { Services } from '../../services/services';
import { getCommunity } from '../communities/get-community';
import { writeNotification } from '../notifications/write-notification';
import { findRiderPaymentRefusal } from '../payments/payment-readiness';
import { quoteTrip } from '../rides/price-trip';
import { closeSeriesOffers } from '../series-offers/close-series-offers';
import { matchRegularDriver } from '../series-offers/match-regular-driver';
import { listArrangements } from '../series-offers/read-series-offers';
import { syncArrangementPauses } from '../series-offers/sync-arrangement-pauses';
import { cancelObsoleteRides } from './cancel-obsolete-rides';
import { generateOccurrences } from './generate-occurrences';

const HOLD_CHECK_INTERVAL_MS = 15 * MINUTE_MS;

type SyncOutcome = Pick<RideSeries, 'active' | 'holdReason' | 'nextSyncAt'>;

/** Returns when the next occurrence comes within the horizon, or else when to check for the end. */
function getNextSyncTime(series: RideSeries, now: EpochMs): EpochMs {
  const [next] = listNextOccurrences(series, now + SERIES_HORIZON_MS, 1);
  return next ? next.scheduledAt.getTime() - SERIES_HORIZON_MS : now + DAY_MS;
}

/** Returns the route's refusal, if any. Any other error is thrown, so that the job retries it. */
async function generateRides(
  services: Services,
  series: RideSeries,
  occurrences: SeriesOccurrence[],
  pricing: Pricing,
): Promise<RouteRefusal | null> {
  try {
    await generateOccurrences(services, series, occurrences, pricing);
    // During a pause nothing is routed, which must not end the hold.
    if (series.holdReason) await quoteTrip(services, series, pricing);
    return null;
  } catch (error) {
    const refusal =
      error instanceof ProcedureError && ROUTE_REFUSALS.find((reason) => reason === error.reason);
    if (!refusal) throw error;
    return refusal;
  }
}

function createHoldOutcome(holdReason: RideSeries['holdReason'], now: EpochMs): SyncOutcome {
  return { active: true, holdReason, nextSyncAt: now + HOLD_CHECK_INTERVAL_MS };
}

async function syncRides(services: Services, series: RideSeries): Promise<SyncOutcome> {
  const now = services.clock.getTime();
  const occurrences = listSeriesOccurrences(series, now);
  await cancelObsoleteRides(services, series, occurrences);
  if (!series.active || toLocalDate(now, series.timeZone) > series.endDate) {
    await closeSeriesOffers(services, 'seriesId', series.id, series.riderId);
    return { active: false, holdReason: null, nextSyncAt: null };
  }

  const [arrangements, paymentRefusal, { pricing }] = await Promise.all([
    listArrangements(services, series.id),
    services.database.runTransaction(
      (transaction) => findRiderPaymentRefusal(transaction, services, series.riderId),
      { readOnly: true },
    ),
    getCommunity(services, series.communityId),
  ]);
  for (const arrangement of arrangements) {
    await syncArrangementPauses(services, series, arrangement);
  }
  if (paymentRefusal) return createHoldOutcome('payment', now);

  try {
    const routeRefusal = await generateRides(services, series, occurrences, pricing);
    if (routeRefusal) return createHoldOutcome(routeRefusal, now);
  } finally {
    // A date that cannot be generated must not leave the existing rides unmatched.
    for (const arrangement of arrangements) {
      await matchRegularDriver(services, arrangement, occurrences, series.timeZone);
    }
  }
  return { active: true, holdReason: null, nextSyncAt: getNextSyncTime(series, now) };
}

function recordOutcome(
  services: Services,
  synced: DocumentSnapshot<RideSeries, RideSeries>,
  outcome: SyncOutcome,
): Promise<void> {
  return services.database.runTransaction(async (transaction) => {
    const current = await transaction.get(synced.ref);
    const series = current.data();
    if (!series) return;
    if (current.updateTime?.valueOf() !== synced.updateTime?.valueOf()) {
      // The series changed during the sync, which may have acted on its old state.
      transaction.update(synced.ref, { nextSyncAt: services.clock.getTime() });
      return;
    }

    transaction.update(synced.ref, outcome);
    if (outcome.holdReason && outcome.holdReason !== series.holdReason) {
      writeNotification(transaction, services, {
        userId: series.riderId,
        type: outcome.holdReason === 'payment' ? 'seriesOnHold' : 'seriesRouteUnavailable',
        params: { seriesId: series.id },
      });
    }
  });
}

/**
 * Brings a series' rides in line with its document: cancels, generates and matches them.
 * Idempotent. Every change to a series sets `nextSyncAt`, so the job finishes an interrupted sync.
 */
export async function syncSeries(services: Services, seriesId: string): Promise<void> {
  const snapshot = await services.database.collection('rideSeries').doc(seriesId).get();
  const series = snapshot.data();
  if (series) await recordOutcome(services, snapshot, await syncRides(services, series));
}

/**
 * Follows an operation's commit. It never throws: the change is stored, so the caller must not be
 * told that it failed, and `syncDueSeries` repeats a sync that fails here.
 */
export async function syncChangedSeries(services: Services, seriesId: string): Promise<void> {
  try {
    await syncSeries(services, seriesId);
  } catch (error) {
    logger.error('Series sync failed', { seriesId, error: describeError(error) });
  }
}

export function syncDueSeries(services: Services): Promise<void> {
  return processDocuments(
    services.database.collection('rideSeries').where('nextSyncAt', '<=', services.clock.getTime()),
    ({ id }) => syncSeries(services, id),
  );
}
