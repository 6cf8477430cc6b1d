import { createDefaultPricing } from '@liftgate/domain/fare';
import { HOUR_MS, MINUTE_MS } from '@liftgate/domain/time';
import { describe, expect, test } from 'vitest';

import { createCommunity } from '../../../../tests/support/members';
import { createSeriesScenario, SCHOOL_RUN, WEEKDAYS } from '../../../../tests/support/series';
import { releaseMemberRides } from '../rides/release-member-rides';
import { syncDueSeries, syncSeries } from './sync-series';

const SCHEDULE = { pattern: 'weekly', weekdays: WEEKDAYS, timeOfDay: '07:40', seats: 1 };

async function createSeriesWithMatch(localDate) {
  const scenario = await createSeriesScenario();
  const { rider, driver, getRideId } = scenario;
  const rideId = getRideId(localDate);
  await driver.api.offers.offerRide({ rideId });
  await rider.api.offers.acceptOffer({ rideId, driverId: driver.id });
  return scenario;
}

describe('generation', () => {
  test('a Monday and Wednesday series has rides for the next 7 days only', async () => {
    const { listDays } = await createSeriesScenario({ weekdays: [3, 1] });

    expect(await listDays('open')).toEqual([1, 3]);
  });

  test('an occurrence appears exactly 7 days before its time', async () => {
    const { backend, listDays } = await createSeriesScenario({ weekdays: [1] });
    const dayLists = [];

    for (const durationMs of [40 * MINUTE_MS - 1, 1]) {
      backend.clock.advanceTime(durationMs);
      await syncDueSeries(backend);
      dayLists.push(await listDays('open'));
    }

    expect(dayLists).toEqual([[1], [1, 8]]);
  });

  test('a series that starts later has no rides before its start date', async () => {
    const { listDays, advanceDays } = await createSeriesScenario({ startDate: '2027-02-10' });

    await advanceDays(4);

    expect(await listDays('open')).toEqual([10, 11]);
  });

  test('a retried submit creates nothing twice', async () => {
    const { rider, seriesId, listRides } = await createSeriesScenario();

    await rider.api.series.createSeries({ ...SCHOOL_RUN, seriesId });

    expect(await listRides()).toHaveLength(5);
  });

  test('a cancelled occurrence does not come back, and the others stay', async () => {
    const { backend, rider, seriesId, getRideId, listDays } = await createSeriesScenario();

    await rider.api.rides.cancelRide({ rideId: getRideId('2027-02-03'), reason: 'plansChanged' });
    await syncSeries(backend, seriesId);

    expect(await listDays('open')).toEqual([1, 2, 4, 5]);
  });

  test('a change of settings prices later occurrences only', async () => {
    const { backend, listRides, advanceDays } = await createSeriesScenario({ weekdays: [1] });
    await createCommunity(backend, { pricing: { ...createDefaultPricing('EUR'), shareRate: 0.5 } });

    await advanceDays(1);

    expect((await listRides()).map((ride) => ride.contributionMinor)).toEqual([615, 1225]);
  });

  test('the rider is told once when the last ride is generated', async () => {
    const { backend, advanceDays } = await createSeriesScenario({ endDate: '2027-02-10' });

    await advanceDays(4);

    expect(await backend.listDocuments('notifications', { type: 'seriesEnding' })).toMatchObject([
      { params: { scheduledAt: Date.parse('2027-02-10T07:40+01:00') } },
    ]);
  });

  test('a series becomes inactive after its end date', async () => {
    const { backend, advanceDays } = await createSeriesScenario({ endDate: '2027-02-02' });

    await advanceDays(2);

    expect(await backend.listDocuments('rideSeries')).toMatchObject([
      { active: false, nextSyncAt: null },
    ]);
  });

  test('a series that is ended early has that day as its end date', async () => {
    const { backend, rider, seriesId } = await createSeriesScenario();

    await rider.api.series.endSeries({ seriesId, shouldCancelMatchedRides: false });

    expect(await backend.listDocuments('rideSeries')).toMatchObject([{ endDate: '2027-02-01' }]);
  });

  test('a rider who cannot pay gets no new rides, and is notified once', async () => {
    const { backend, rider, listDays, advanceDays } = await createSeriesScenario({ weekdays: [1] });
    await backend.database.doc(`paymentAccounts/${rider.id}`).delete();

    await advanceDays(2);

    expect(await listDays('open')).toEqual([1]);
    expect(await backend.listDocuments('notifications', { type: 'seriesOnHold' })).toHaveLength(1);
  });

  test('the end date can be exactly a year away', async () => {
    const { listRides } = await createSeriesScenario({ endDate: '2028-02-01' });

    expect(await listRides()).toHaveLength(5);
  });

  test.each([
    [{ endDate: '2028-02-02' }, 'endDateTooFar'],
    [{ weekdays: [5], endDate: '2027-02-04' }, 'seriesHasNoDates'],
    [{ expectedContributionMinor: 500 }, 'quoteChanged'],
  ])('a series with %j is refused with %s', async (overrides, reason) => {
    await expect(createSeriesScenario(overrides)).rejects.toMatchObject({ reason });
  });
});

describe('ending', () => {
  test.each([
    { shouldCancelMatchedRides: false, matchedDays: [2] },
    { shouldCancelMatchedRides: true, matchedDays: [] },
  ])('cancels open rides and leaves matched days $matchedDays', async (testCase) => {
    const { shouldCancelMatchedRides, matchedDays } = testCase;
    const { rider, seriesId, listDays, advanceDays } = await createSeriesWithMatch('2027-02-02');

    await rider.api.series.endSeries({ seriesId, shouldCancelMatchedRides });
    await advanceDays(1);

    expect([await listDays('open'), await listDays('matched')]).toEqual([[], matchedDays]);
  });

  test('leaves a ride whose cancellation would cost a fee', async () => {
    const { backend, rider, seriesId, listDays } = await createSeriesWithMatch('2027-02-01');
    backend.clock.advanceTime(35 * MINUTE_MS);

    await rider.api.series.endSeries({ seriesId, shouldCancelMatchedRides: true });

    expect(await listDays('matched')).toEqual([1]);
  });

  test("follows the release of the rider's rides", async () => {
    const { backend, rider, listDays, advanceDays } = await createSeriesScenario();

    await releaseMemberRides(backend, rider.id);
    await advanceDays(1);

    expect(await listDays('open')).toEqual([]);
  });

  test('is refused for another member', async () => {
    const { driver, seriesId } = await createSeriesScenario();

    await expect(
      driver.api.series.endSeries({ seriesId, shouldCancelMatchedRides: true }),
    ).rejects.toMatchObject({ reason: 'notFound' });
  });
});

describe('pausing', () => {
  const pause = { startDate: '2027-02-02', endDate: '2027-02-04' };

  test('cancels the rides in the range, matched ones included', async () => {
    const { rider, seriesId, listDays } = await createSeriesWithMatch('2027-02-02');

    await rider.api.series.pauseSeries({ seriesId, ...pause });

    expect(await listDays('cancelled')).toEqual([2, 3, 4]);
  });

  test('removing the pause posts those rides again', async () => {
    const { rider, seriesId, listDays } = await createSeriesScenario();
    await rider.api.series.pauseSeries({ seriesId, ...pause });

    await rider.api.series.removePause({ seriesId, ...pause });

    expect(await listDays('open')).toEqual([1, 2, 3, 4, 5]);
  });

  test('is refused for another member', async () => {
    const { driver, seriesId } = await createSeriesScenario();

    await expect(driver.api.series.pauseSeries({ seriesId, ...pause })).rejects.toMatchObject({
      reason: 'notFound',
    });
  });
});

describe('changing', () => {
  const change = { ...SCHEDULE, fromDate: '2027-02-04', expectedContributionMinor: 615 };

  test('the time moves the rides from that date onward', async () => {
    const { rider, seriesId, listRides } = await createSeriesScenario();

    await rider.api.series.changeSeries({ ...change, seriesId, timeOfDay: '08:40' });

    const rides = await listRides({ status: 'open' });
    const utcHours = rides.map(({ scheduledAt }) => Math.floor(scheduledAt / HOUR_MS) % 24);
    expect(utcHours).toEqual([6, 6, 6, 7, 7]);
  });

  test('the seats reprices the rides from that date onward', async () => {
    const { rider, seriesId, listRides } = await createSeriesScenario();

    await rider.api.series.changeSeries({
      ...change,
      seriesId,
      seats: 3,
      expectedContributionMinor: 920,
    });

    const rides = await listRides({ status: 'open' });
    expect(rides.map((ride) => ride.contributionMinor)).toEqual([615, 615, 615, 920, 920]);
  });

  test('the days keeps a match on a day that stays', async () => {
    const { rider, seriesId, listDays } = await createSeriesWithMatch('2027-02-04');

    await rider.api.series.changeSeries({ ...change, seriesId, weekdays: [4, 6] });

    expect([await listDays('open'), await listDays('matched')]).toEqual([[1, 2, 3, 6], [4]]);
  });

  test('the days updates the days that a remaining request shows', async () => {
    const { backend, rider, seriesId, getRideId } = await createSeriesScenario();

    await rider.api.series.changeSeries({ ...change, seriesId, weekdays: [4, 6] });

    const requests = await backend.listDocuments('openRequests', { id: getRideId('2027-02-04') });
    expect(requests).toMatchObject([{ recurrence: { weekdays: [4, 6] } }]);
  });

  test('from a past date is refused', async () => {
    const { rider, seriesId } = await createSeriesScenario();

    await expect(
      rider.api.series.changeSeries({ ...change, seriesId, fromDate: '2027-01-31' }),
    ).rejects.toMatchObject({ reason: 'dateOutsideSeries' });
  });
});
