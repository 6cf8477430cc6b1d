import { randomUUID } from 'node:crypto';

import { SAMPLE_WAYPOINTS } from '../../fakes/server/sample-waypoints';
import { createWeeklySeries, offerRegularDrive } from '../builders/series';
import type { Residents } from './residents';

const { gate, home, school, station } = SAMPLE_WAYPOINTS;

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
  await offerRegularDrive(jonas, seriesId, weekdays);
}
