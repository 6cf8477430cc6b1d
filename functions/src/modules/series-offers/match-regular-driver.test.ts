import { DAY_MS, MINUTE_MS } from '@liftgate/domain/time';
import { expect, test, vi } from 'vitest';

import { createDriver, createRider } from '../../../../tests/support/members';
import { matchRide } from '../../../../tests/support/rides';
import { agreeArrangement, createSeriesScenario, WEEKDAYS } from '../../../../tests/support/series';

/** Gives the scenario's driver another rider's ride, 20 minutes after Wednesday's. */
async function matchConflictingRide({ backend, driver }) {
  const scheduledAt = Date.parse('2027-02-03T08:00+01:00');
  await matchRide(backend, await createRider(backend), driver, { scheduledAt });
}

/** The driver offers for the whole week, and the rider changes Thursday onward before accepting. */
async function acceptAfterChange(change) {
  const scenario = await createSeriesScenario();
  const { backend, rider, driver, seriesId, getRideId } = scenario;
  const createdAt = backend.clock.getTime();
  await driver.api.seriesOffers.offerSeries({
    rideId: getRideId('2027-02-01'),
    weekdays: WEEKDAYS,
  });
  backend.clock.advanceTime(MINUTE_MS);
  await rider.api.series.changeSeries({
    seriesId,
    fromDate: '2027-02-04',
    pattern: 'weekly',
    weekdays: WEEKDAYS,
    timeOfDay: '07:40',
    seats: 1,
    expectedContributionMinor: 615,
    ...change,
  });
  await rider.api.seriesOffers.acceptSeriesOffer({ seriesId, driverId: driver.id, createdAt });
  return scenario;
}

test('matches the dates before and after one that conflicts', async () => {
  const scenario = await createSeriesScenario();
  await matchConflictingRide(scenario);

  await agreeArrangement(scenario, scenario.driver);

  expect(await scenario.listDays('matched')).toEqual([1, 2, 4, 5]);
});

test("declines the driver's pending offer on a date that conflicts", async () => {
  const scenario = await createSeriesScenario();
  const { backend, driver, getRideId } = scenario;
  const rideId = getRideId('2027-02-03');
  await driver.api.offers.offerRide({ rideId });
  await matchConflictingRide(scenario);

  await agreeArrangement(scenario, driver);

  expect(await backend.listDocuments('offers', { rideId })).toMatchObject([{ status: 'declined' }]);
  expect(await backend.getDocument(`rides/${rideId}`)).toMatchObject({ pendingOfferCount: 0 });
});

test("declines another driver's offer on each date", async () => {
  const scenario = await createSeriesScenario();
  const { backend, driver, getRideId } = scenario;
  const otherDriver = await createDriver(backend);
  await otherDriver.api.offers.offerRide({ rideId: getRideId('2027-02-02') });
  await otherDriver.api.offers.offerRide({ rideId: getRideId('2027-02-04') });

  await agreeArrangement(scenario, driver);

  expect(await backend.listDocuments('offers', { driverId: otherDriver.id })).toMatchObject([
    { status: 'declined' },
    { status: 'declined' },
  ]);
});

test.each([{ timeOfDay: '09:00' }, { seats: 3, expectedContributionMinor: 920 }])(
  'matches only the dates before a mid-week change to %j',
  async (change) => {
    const { listDays } = await acceptAfterChange(change);

    expect(await listDays('matched')).toEqual([1, 2, 3]);
  },
);

test('notifies each party once of terms that change on several dates', async () => {
  const { backend } = await acceptAfterChange({ timeOfDay: '09:00' });

  expect(
    await backend.listDocuments('notifications', { type: 'arrangementTermsChanged' }),
  ).toHaveLength(2);
});

test('matches the existing rides while a new date has no route', async () => {
  const scenario = await createSeriesScenario({ startDate: '2027-02-04' });
  scenario.backend.clock.advanceTime(DAY_MS);
  scenario.backend.routing.isFailing = true;

  await agreeArrangement(scenario, scenario.driver);

  expect(await scenario.listDays('matched')).toEqual([4, 5]);
});

test('matches the existing rides while routing throws for a new date', async () => {
  const scenario = await createSeriesScenario({ startDate: '2027-02-04' });
  scenario.backend.clock.advanceTime(DAY_MS);
  vi.spyOn(scenario.backend.routing, 'getRoute').mockRejectedValue(new Error('Tile read failed'));

  await agreeArrangement(scenario, scenario.driver);

  expect(await scenario.listDays('matched')).toEqual([4, 5]);
});
