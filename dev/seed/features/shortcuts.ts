import { SAMPLE_WAYPOINTS } from '../../fakes/server/sample-waypoints';
import { saveAddresses, saveCommute, trustDriver } from '../builders/shortcuts';
import type { Residents } from './residents';

export async function seedShortcuts({ maya, jonas, priya }: Residents) {
  await saveAddresses(maya);
  await trustDriver(maya, priya);
  await saveCommute(jonas);
  await saveCommute(maya, { destination: SAMPLE_WAYPOINTS.shoppingCentre, timeOfDay: '17:15' });
}
