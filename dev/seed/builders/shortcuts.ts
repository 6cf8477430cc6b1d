import { randomUUID } from 'node:crypto';

import type { CommuteInput } from '@liftgate/domain/commutes';
import { getTrustedDriverId } from '@liftgate/domain/documents/ride';
import type { SavedAddressInput } from '@liftgate/domain/saved-address';
import { ALL_WEEKDAYS } from '@liftgate/domain/series-schedule';

import { SAMPLE_WAYPOINTS } from '../../fakes/server/sample-waypoints';
import { devClock } from '../../functions/dev-clock';
import { getDevServices } from '../../functions/dev-services';
import type { Person } from './people';

const { airport, gate, school, station } = SAMPLE_WAYPOINTS;

const SAMPLE_SAVED_ADDRESSES: SavedAddressInput[] = [
  { name: 'School', category: 'school', waypoint: school },
  { name: 'Station', category: 'station', waypoint: station },
  { name: 'Airport', category: 'airport', waypoint: airport },
];

export async function saveAddresses(person: Person, addresses = SAMPLE_SAVED_ADDRESSES) {
  const collection = getDevServices().database.collection('savedAddresses');
  for (const [index, address] of addresses.entries()) {
    const id = `${person.id}_${index}`;
    const createdAt = devClock.getTime() + index;
    await collection.doc(id).set({ ...address, id, userId: person.id, createdAt });
  }
}

export async function trustDriver(rider: Person, driver: Person, isTrustedWithChildren = false) {
  await getDevServices()
    .database.collection('trustedDrivers')
    .doc(getTrustedDriverId(rider.id, driver.id))
    .set({ riderId: rider.id, driverId: driver.id, isTrustedWithChildren });
}

/** Defaults to the gate to the station, every day at 07:30. */
export function saveCommute(driver: Person, overrides: Partial<CommuteInput> = {}) {
  return driver.api.commutes.saveCommute({
    id: randomUUID(),
    origin: gate,
    destination: station,
    weekdays: [...ALL_WEEKDAYS],
    timeOfDay: '07:30',
    ...overrides,
  });
}
