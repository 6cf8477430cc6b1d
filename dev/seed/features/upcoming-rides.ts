import { SAMPLE_WAYPOINTS } from '../../fakes/server/sample-waypoints';
import { sendMessage } from '../builders/messages';
import { createRide } from '../builders/rides';
import { getLocalTime } from '../builders/time';
import type { Residents } from './residents';

const { airport, gate, school, shoppingCentre, station } = SAMPLE_WAYPOINTS;

export async function seedUpcomingRides({ helga, maya, jonas, priya, lena }: Residents) {
  const schoolRun = await createRide({
    rider: maya,
    driver: jonas,
    destination: school,
    seats: 2,
    scheduledAt: getLocalTime(1, '07:40'),
    note: 'We’ll bring a booster seat.',
  });
  await priya.api.offers.offerRide({ rideId: schoolRun.id });

  const airportRun = await createRide({
    rider: maya,
    driver: priya,
    status: 'matched',
    destination: airport,
    scheduledAt: getLocalTime(4, '05:00'),
  });
  await sendMessage(maya, airportRun.id, 'Thank you for the early start! I’ll have one suitcase.');
  await sendMessage(priya, airportRun.id, 'No problem, there’s plenty of room. See you at five.');

  await createRide({
    rider: lena,
    pickup: gate,
    destination: station,
    scheduledAt: getLocalTime(1, '17:30'),
  });
  await createRide({
    rider: helga,
    pickup: gate,
    destination: shoppingCentre,
    scheduledAt: getLocalTime(2, '10:00'),
  });
}
