import { getSeriesOfferId, type SeriesOffer } from '@liftgate/domain/documents/series';
import type { SeriesOfferInput } from '@liftgate/domain/series-inputs';
import { getScheduleOn } from '@liftgate/domain/series-schedule';
import { toLocalDate } from '@liftgate/domain/time';
import type { Transaction } from 'firebase-admin/firestore';

import { ProcedureError } from '../../api/procedure-error';
import type { MemberContext } from '../../api/trpc';
import { checkParties } from '../offers/check-pairing';
import { countSharedRides, createOffer } from '../offers/create-offer';
import { isTrustedDriver } from '../offers/is-trusted-driver';
import { OFFER_RATE_LIMIT, readCommunityRide } from '../offers/offer-ride';
import { checkRateLimit } from '../rate-limits/consume-rate-limit';
import { readSeries } from '../series/read-series';
import { syncChangedSeries } from '../series/sync-series';
import { hasConflictingArrangement } from './has-conflicting-arrangement';
import { readOverlappingOffers, readSeriesOffer } from './read-series-offers';
import {
  writeArrangement,
  writeSeriesOffer,
  writeSeriesOfferNotification,
} from './write-series-offer';

async function writeNewOffer(
  transaction: Transaction,
  context: MemberContext,
  { rideId, weekdays }: SeriesOfferInput,
): Promise<SeriesOffer> {
  const { services, userId: driverId } = context;
  const ride = await readCommunityRide(transaction, context, rideId);
  const series = ride.seriesId && (await readSeries(transaction, services, ride.seriesId));
  if (!series || !series.active) throw new ProcedureError('requestUnavailable');
  const seriesId = series.id;

  const existingOffer = await readSeriesOffer(transaction, services, { seriesId, driverId });
  if (existingOffer?.status === 'pending' || existingOffer?.status === 'accepted') {
    if (existingOffer.weekdays.join() === weekdays.join()) return existingOffer;
    throw new ProcedureError('seriesOfferExists');
  }
  if (ride.status !== 'open') throw new ProcedureError('requestUnavailable');
  if (weekdays.some((weekday) => !ride.recurrence?.weekdays.includes(weekday))) {
    throw new ProcedureError('invalidInput', { fields: 'weekdays' });
  }

  const recordOffer = await checkRateLimit(transaction, services, OFFER_RATE_LIMIT, driverId);
  const [pairing, isTrusted, overlappingOffers, sharedRideCount] = await Promise.all([
    checkParties(transaction, services, ride, driverId),
    isTrustedDriver(transaction, services, ride, driverId),
    readOverlappingOffers(transaction, services, { seriesId, driverId, weekdays }),
    countSharedRides(services, ride.riderId, driverId),
  ]);
  if ('refusal' in pairing) throw new ProcedureError(pairing.refusal);
  if (overlappingOffers.some(({ status }) => status === 'accepted')) {
    throw new ProcedureError('weekdaysTaken');
  }

  const offer: SeriesOffer = {
    ...createOffer(services, ride, pairing, sharedRideCount),
    id: getSeriesOfferId(seriesId, driverId),
    seriesId,
    status: isTrusted ? 'accepted' : 'pending',
    weekdays,
    releaseRequestedBy: null,
    timeOfDay: getScheduleOn(series, toLocalDate(ride.scheduledAt, ride.timeZone)).timeOfDay,
    pauses: [],
  };
  if (await hasConflictingArrangement(transaction, services, offer, series.timeZone)) {
    throw new ProcedureError('arrangementTimeConflict');
  }

  recordOffer();
  if (isTrusted) writeArrangement(transaction, services, offer, overlappingOffers);
  else writeSeriesOffer(transaction, services, offer, 'pending');
  const type = isTrusted ? 'regularDriverAgreed' : 'seriesOfferReceived';
  writeSeriesOfferNotification(transaction, services, offer, 'rider', type);
  return offer;
}

export async function offerSeries(
  context: MemberContext,
  input: SeriesOfferInput,
): Promise<{ isMatched: boolean }> {
  const { services } = context;
  const offer = await services.database.runTransaction((transaction) =>
    writeNewOffer(transaction, context, input),
  );
  const isMatched = offer.status === 'accepted';
  if (isMatched) await syncChangedSeries(services, offer.seriesId);
  return { isMatched };
}
