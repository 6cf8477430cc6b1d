import { HOUR_MS } from '@liftgate/domain/time';
import { countEndedRides } from '@liftgate/functions/src/modules/overview/count-ended-rides';
import { applyRideDeadlines } from '@liftgate/functions/src/modules/rides/apply-ride-deadlines';

import { getDevServices } from '../../functions/dev-services';
import { createRide } from '../builders/rides';
import { getLocalTime, runAtTime } from '../builders/time';
import type { Residents } from './residents';

const UNMATCHED_DAYS_AGO = [89, 34, 4];

/** Adds a few requests that found no driver, then counts every ended ride. */
export async function seedOverview({ lena }: Residents): Promise<void> {
  for (const daysAgo of UNMATCHED_DAYS_AGO) {
    const requestedAt = getLocalTime(-daysAgo, '22:30');
    await runAtTime(requestedAt, () => createRide({ rider: lena }));
    await runAtTime(requestedAt + HOUR_MS, () => applyRideDeadlines(getDevServices()));
  }
  await countEndedRides(getDevServices());
}
