import { expect, test } from 'vitest';

import { createDriver, createRider } from '../../../../tests/support/members';
import { matchRide } from '../../../../tests/support/rides';
import {
  agreeArrangement,
  createArrangedSeries,
  createSeriesScenario,
  WEEKDAYS,
} from '../../../../tests/support/series';
import { releaseMemberRides } from '../rides/release-member-rides';
import { syncSeries } from '../series/sync-series';

async function listRecipients(backend, type) {
  return (await backend.listDocuments('notifications', { type })).map(({ userId }) => userId);
}

test('one offer and one acceptance match all 20 rides of a four-week weekday series', async () => {
  const { driver, listRides, advanceDays } = await createArrangedSeries();

  await advanceDays(25);

  expect(await listRides({ status: 'matched', driverId: driver.id })).toHaveLength(20);
});

test('a pause of three school days leaves 17 matched rides', async () => {
  const { rider, seriesId, listRides, advanceDays } = await createArrangedSeries();

  await rider.api.series.pauseSeries({ seriesId, startDate: '2027-02-05', endDate: '2027-02-09' });
  await advanceDays(25);

  expect(await listRides({ status: 'matched' })).toHaveLength(17);
});

test('an offer matches nothing until the rider accepts it', async () => {
  const { driver, getRideId, listDays, advanceDays } = await createSeriesScenario();

  await driver.api.seriesOffers.offerSeries({ rideId: getRideId('2027-02-01'), weekdays: [1] });
  await advanceDays(1);

  expect(await listDays('matched')).toEqual([]);
});

test("a trusted driver's offer is accepted automatically", async () => {
  const { backend, rider, driver, getRideId, listDays } = await createSeriesScenario();
  await backend.database
    .doc(`trustedDrivers/${rider.id}_${driver.id}`)
    .set({ riderId: rider.id, driverId: driver.id });

  await driver.api.seriesOffers.offerSeries({ rideId: getRideId('2027-02-01'), weekdays: [1, 3] });

  expect(await listDays('matched')).toEqual([1, 3]);
});

test('two drivers share the week', async () => {
  const scenario = await createArrangedSeries([1, 2]);
  const otherDriver = await createDriver(scenario.backend);

  await agreeArrangement(scenario, otherDriver, [4, 5]);

  const [first, second] = [scenario.driver.id, otherDriver.id];
  const driverIds = (await scenario.listRides()).map(({ driverId }) => driverId);
  expect(driverIds).toEqual([first, first, null, second, second]);
});

test('an offer for a weekday that has a regular driver is refused', async () => {
  const scenario = await createArrangedSeries([1]);

  await expect(
    agreeArrangement(scenario, await createDriver(scenario.backend), [1, 2]),
  ).rejects.toMatchObject({ reason: 'weekdaysTaken' });
});

test('acceptance declines pending offers for the same weekday', async () => {
  const scenario = await createSeriesScenario();
  const { backend, driver, getRideId } = scenario;
  const otherDriver = await createDriver(backend);
  const rideId = getRideId('2027-02-01');
  await otherDriver.api.seriesOffers.offerSeries({ rideId, weekdays: [1] });

  await agreeArrangement(scenario, driver);

  expect(await backend.listDocuments('seriesOffers', { driverId: otherDriver.id })).toMatchObject([
    { status: 'declined' },
  ]);
});

test('an offer that was changed since the rider saw it cannot be accepted', async () => {
  const { backend, rider, driver, seriesId, getRideId } = await createSeriesScenario();
  const rideId = getRideId('2027-02-01');
  const reference = { seriesId, driverId: driver.id };
  const createdAt = backend.clock.getTime();
  await driver.api.seriesOffers.offerSeries({ rideId, weekdays: WEEKDAYS });
  await driver.api.seriesOffers.endSeriesOffer(reference);
  backend.clock.advanceTime(1000);
  await driver.api.seriesOffers.offerSeries({ rideId, weekdays: [1] });

  await expect(
    rider.api.seriesOffers.acceptSeriesOffer({ ...reference, createdAt }),
  ).rejects.toMatchObject({ reason: 'offerUnavailable' });
});

test('a date that conflicts stays open, and both parties are notified once', async () => {
  const scenario = await createSeriesScenario();
  const { backend, rider, driver, seriesId, listDays } = scenario;
  const scheduledAt = Date.parse('2027-02-03T08:00+01:00');
  await matchRide(backend, await createRider(backend), driver, { scheduledAt });

  await agreeArrangement(scenario, driver);
  await syncSeries(backend, seriesId);

  expect(await listDays('open')).toEqual([3]);
  expect(await listRecipients(backend, 'regularDriverUnavailable')).toEqual([rider.id]);
  expect(await listRecipients(backend, 'regularRideSkipped')).toEqual([driver.id]);
});

test('a date that the driver skips is posted again and stays open', async () => {
  const { backend, driver, seriesId, getRideId, listDays } = await createArrangedSeries();

  await driver.api.rides.cancelRide({ rideId: getRideId('2027-02-03'), reason: 'plansChanged' });
  await syncSeries(backend, seriesId);

  expect([await listDays('open'), await listDays('matched')]).toEqual([[3], [1, 2, 4, 5]]);
});

test.each(['rider', 'driver'])('the %s ends the arrangement, and rides reopen', async (party) => {
  const scenario = await createArrangedSeries([1, 2]);
  const { driver, seriesId, listDays, advanceDays } = scenario;

  await scenario[party].api.seriesOffers.endSeriesOffer({ seriesId, driverId: driver.id });
  await advanceDays(1);

  expect(await listDays('open')).toEqual([1, 2, 3, 4, 5, 8]);
});

test('another member cannot end the arrangement', async () => {
  const { backend, driver, seriesId } = await createArrangedSeries([1]);
  const otherMember = await createDriver(backend);

  await expect(
    otherMember.api.seriesOffers.endSeriesOffer({ seriesId, driverId: driver.id }),
  ).rejects.toMatchObject({ reason: 'notFound' });
});

test('a change of route and price leaves the next ride open, and notifies both', async () => {
  const { backend, listDays, advanceDays } = await createArrangedSeries();
  backend.routing.distanceKm = 12;

  await advanceDays(2);

  expect(await listDays('open')).toEqual([8, 9]);
  expect(await listRecipients(backend, 'arrangementTermsChanged')).toHaveLength(2);
});

test('agreeing again matches the rides at the new price', async () => {
  const scenario = await createArrangedSeries();
  scenario.backend.routing.distanceKm = 12;
  await scenario.advanceDays(1);

  await agreeArrangement(scenario, scenario.driver);
  await scenario.advanceDays(1);

  expect(await scenario.listDays('open')).toEqual([]);
});

test('an arrangement whose terms changed can be ended', async () => {
  const { backend, driver, seriesId, advanceDays } = await createArrangedSeries();
  backend.routing.distanceKm = 12;
  await advanceDays(1);

  await driver.api.seriesOffers.endSeriesOffer({ seriesId, driverId: driver.id });

  expect(await backend.listDocuments('seriesOffers')).toMatchObject([{ status: 'ended' }]);
});

test('a change of time needs the driver to agree again', async () => {
  const { rider, seriesId, listDays } = await createArrangedSeries();

  await rider.api.series.changeSeries({
    seriesId,
    fromDate: '2027-02-04',
    pattern: 'weekly',
    weekdays: WEEKDAYS,
    timeOfDay: '09:00',
    seats: 1,
    expectedContributionMinor: 615,
  });

  expect([await listDays('matched'), await listDays('open')]).toEqual([
    [1, 2, 3],
    [4, 5],
  ]);
});

test("releasing the driver's rides ends the arrangement", async () => {
  const { backend, driver, listDays, advanceDays } = await createArrangedSeries([1]);

  await releaseMemberRides(backend, driver.id);
  await advanceDays(1);

  expect(await listDays('matched')).toEqual([]);
});
