import { HOUR_MS, MINUTE_MS } from '@liftgate/domain/time';
import { expect, test } from 'vitest';

import { COMMUNITY_ID, createDriver } from '../../../../tests/support/members';
import {
  createCompletedRide,
  createOpenRide,
  createRideScenario,
  driveRide,
  matchRide,
  requestRide,
} from '../../../../tests/support/rides';
import { createArrangedSeries } from '../../../../tests/support/series';
import { runJobs } from '../../jobs/run-jobs';
import { countEndedRides } from './count-ended-rides';

const listTotals = (backend) => backend.listDocuments('monthlyTotals');

test('completing a ride writes no shared counter', async () => {
  const { backend } = await createCompletedRide();

  expect(await listTotals(backend)).toEqual([]);
});

test('the job adds a completed ride to totals that hold no id of a person or ride', async () => {
  const { backend } = await createCompletedRide();

  await runJobs(backend);

  expect(await listTotals(backend)).toEqual([
    {
      communityId: COMMUNITY_ID,
      month: '2027-02',
      requestCount: 1,
      matchedCount: 1,
      completedCount: 1,
      distanceMetres: 10_000,
      savedMinor: 2450 - 615,
      offerDelayCounts: { 1: 1 },
    },
  ]);
});

test('a ride counts once under overlapping jobs and a repeated completion', async () => {
  const { backend, driver, rideId } = await createCompletedRide();

  await Promise.all([countEndedRides(backend), countEndedRides(backend)]);
  await driver.api.trips.completeTrip({ rideId });
  await countEndedRides(backend);

  expect(await listTotals(backend)).toMatchObject([{ requestCount: 1, completedCount: 1 }]);
});

test('an expired request adds to the requests and keeps the other totals', async () => {
  const { backend, rider } = await createCompletedRide();
  await countEndedRides(backend);
  await requestRide(backend, rider);
  backend.clock.advanceTime(HOUR_MS);

  await runJobs(backend);

  expect(await listTotals(backend)).toMatchObject([
    { requestCount: 2, matchedCount: 1, completedCount: 1, offerDelayCounts: { 1: 1 } },
  ]);
});

test('the delay is that of the first offer, even if it was withdrawn', async () => {
  const { backend, rider, driver, rideId } = await createOpenRide();
  const firstDriver = await createDriver(backend);
  backend.clock.advanceTime(4 * MINUTE_MS);
  await firstDriver.api.offers.offerRide({ rideId });
  await firstDriver.api.offers.withdrawOffer({ rideId });
  backend.clock.advanceTime(10 * MINUTE_MS);
  await driver.api.offers.offerRide({ rideId });
  await rider.api.offers.acceptOffer({ rideId, driverId: driver.id });
  await driveRide(driver, rideId);

  await countEndedRides(backend);

  expect((await listTotals(backend))[0].offerDelayCounts).toEqual({ 5: 1 });
});

test("a regular driver's ride is matched and has no offer delay", async () => {
  const { backend, driver, getRideId } = await createArrangedSeries();
  backend.clock.advanceTime(20 * MINUTE_MS);
  await driveRide(driver, getRideId('2027-02-01'));

  await countEndedRides(backend);

  const [totals] = await listTotals(backend);
  expect(totals.matchedCount).toBe(1);
  expect(totals.offerDelayCounts).toBeUndefined();
});

test("a ride belongs to the community's month of its pickup time", async () => {
  const { backend, rider, driver } = await createRideScenario();
  backend.clock.advanceTime(Date.parse('2027-02-28T23:50+01:00') - backend.clock.getTime());
  await driveRide(driver, await matchRide(backend, rider, driver, { minutesUntilPickup: 20 }));

  await countEndedRides(backend);

  expect(await listTotals(backend)).toMatchObject([{ month: '2027-03' }]);
});
