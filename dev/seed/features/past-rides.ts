import { MINUTE_MS } from '@liftgate/domain/time';

import { SAMPLE_WAYPOINTS } from '../../fakes/server/sample-waypoints';
import { getDevServices } from '../../functions/dev-services';
import type { Person } from '../builders/people';
import { createPastRide } from '../builders/rides';
import { getLocalTime, runAtTime } from '../builders/time';
import type { Residents } from './residents';

const { airport, school, shoppingCentre, station } = SAMPLE_WAYPOINTS;
const DAYS_AGO = [146, 131, 117, 104, 96, 82, 73, 64, 55, 47, 38, 29, 22, 16, 11, 8, 5, 3, 2, 1];
const RATING_DELAY_MS = 45 * MINUTE_MS;

function listRoutines({ helga, maya, jonas, priya, lena }: Residents) {
  return [
    {
      trip: { rider: maya, driver: jonas, destination: school, seats: 2 },
      timeOfDay: '07:40',
      comments: ['Right on time, and the kids loved the dog.', 'Waited while we found a shoe.'],
    },
    {
      trip: { rider: lena, driver: maya, destination: station },
      timeOfDay: '17:30',
      comments: ['Made my train with time to spare.', 'Lovely company, thank you!'],
    },
    {
      trip: { rider: maya, driver: priya, destination: shoppingCentre },
      timeOfDay: '10:15',
      comments: ['Such a quiet car, and help with the bags.'],
    },
    {
      trip: { rider: helga, driver: jonas, destination: airport },
      timeOfDay: '05:30',
      comments: ['Cheerful even at half past five.', 'A careful driver.'],
    },
  ];
}

async function settleRide(rideId: string, driver: Person): Promise<void> {
  if (getDevServices().payments.mode === 'card') return;
  await driver.api.payments.confirmPayment({ rideId });
}

/** Five months of completed, paid and rated rides. */
export async function seedPastRides(residents: Residents): Promise<void> {
  const routines = listRoutines(residents);
  for (const [index, daysAgo] of DAYS_AGO.entries()) {
    const routine = routines[index % routines.length];
    if (!routine) throw new Error(`No routine at index ${index}.`);
    const { trip, timeOfDay, comments } = routine;
    const scheduledAt = getLocalTime(-daysAgo, timeOfDay);
    // Varies the fuel shares, so that the months of the earnings chart differ.
    const seats = trip.seats ?? 1 + (index % 3);
    const { id: rideId } = await createPastRide({ ...trip, seats, scheduledAt });

    await runAtTime(scheduledAt + RATING_DELAY_MS, async () => {
      await settleRide(rideId, trip.driver);
      await trip.rider.api.ratings.rateRide({
        rideId,
        stars: index % 7 === 4 ? 4 : 5,
        comment: comments[Math.floor((DAYS_AGO.length - 1 - index) / routines.length)],
      });
      await trip.driver.api.ratings.rateRide({ rideId, stars: 5 });
    });
  }
}
