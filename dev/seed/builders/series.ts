import { randomUUID } from 'node:crypto';

import type { Passenger } from '@liftgate/domain/passenger';
import type { TripInput } from '@liftgate/domain/ride-inputs';

import { getDevServices } from '../../functions/dev-services';
import type { Person } from './people';
import { getLocalDate } from './time';

const SERIES_LENGTH_DAYS = 90;

/** Creates a series that starts tomorrow, and returns its id. */
export async function createWeeklySeries(
  { api }: Person,
  trip: TripInput,
  options: { weekdays: number[]; timeOfDay: string; passenger?: Passenger },
): Promise<string> {
  const seriesId = randomUUID();
  await api.series.createSeries({
    ...trip,
    ...options,
    seriesId,
    pattern: 'weekly',
    startDate: getLocalDate(1),
    endDate: getLocalDate(SERIES_LENGTH_DAYS),
    expectedContributionMinor: (await api.rides.getQuote(trip)).contributionMinor,
  });
  return seriesId;
}

export async function offerRegularDrive(
  { api }: Person,
  seriesId: string,
  weekdays: number[],
): Promise<void> {
  const requests = getDevServices().database.collection('openRequests');
  const [request] = (await requests.where('seriesId', '==', seriesId).limit(1).get()).docs;
  if (!request) throw new Error(`Series ${seriesId} has no open request.`);
  await api.seriesOffers.offerSeries({ rideId: request.id, weekdays });
}
