import type { Passenger } from '@liftgate/domain/passenger';
import { randomUUID } from 'node:crypto';

import type { TripInput } from '@liftgate/domain/ride-inputs';
import type { NewSeriesInput } from '@liftgate/domain/series-inputs';
import { toLocalDate } from '@liftgate/domain/time';

import { SAMPLE_WAYPOINTS } from '../../fakes/server/sample-waypoints';
import { getDevServices } from '../../functions/dev-services';
import type { Person } from '../builders/people';
import { getLocalTime, SAMPLE_TIME_ZONE } from '../builders/time';
import type { Residents } from './residents';

const { gate, home, school, station } = SAMPLE_WAYPOINTS;
const SERIES_LENGTH_DAYS = 90;

async function createWeeklySeries(
  { api }: Person,
  trip: TripInput,
  options: Pick<NewSeriesInput, 'weekdays' | 'timeOfDay'> & { passenger?: Passenger },
): Promise<string> {
  const seriesId = randomUUID();
  const getDate = (dayOffset: number) =>
    toLocalDate(getLocalTime(dayOffset, '12:00'), SAMPLE_TIME_ZONE);
  await api.series.createSeries({
    ...trip,
    ...options,
    seriesId,
    pattern: 'weekly',
    startDate: getDate(1),
    endDate: getDate(SERIES_LENGTH_DAYS),
    expectedContributionMinor: (await api.rides.getQuote(trip)).contributionMinor,
  });
  return seriesId;
}

/** Jonas commutes past the station, and has offered to be Maya's regular driver from school. */
export async function seedSeries({ maya, jonas, lena }: Residents): Promise<void> {
  await jonas.api.commutes.saveCommute({
    id: randomUUID(),
    origin: gate,
    destination: station,
    weekdays: [1, 2, 3, 4, 5],
    timeOfDay: '09:00',
  });
  await createWeeklySeries(
    lena,
    { pickup: gate, destination: station, seats: 1 },
    { weekdays: [2, 4], timeOfDay: '09:10' },
  );

  const weekdays = [1, 3];
  const seriesId = await createWeeklySeries(
    maya,
    { pickup: school, destination: home, seats: 2 },
    {
      weekdays,
      timeOfDay: '15:30',
      passenger: { name: 'Ada', isChild: true, needsChildSeat: true },
    },
  );
  const rides = getDevServices().database.collection('rides');
  const [occurrence] = (await rides.where('seriesId', '==', seriesId).limit(1).get()).docs;
  if (!occurrence) throw new Error(`Series ${seriesId} has no occurrence.`);
  await jonas.api.seriesOffers.offerSeries({ rideId: occurrence.id, weekdays });
}
