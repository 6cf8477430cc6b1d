import { randomUUID } from 'node:crypto';

import { MINUTE_MS } from '@liftgate/domain/time';
import { describe, expect, test } from 'vitest';

import { createRider } from '../../../../tests/support/members';
import {
  createArrangedSeries,
  createSeriesScenario,
  SCHOOL_RUN,
  WEEKDAYS,
} from '../../../../tests/support/series';

const HALF_TERM = { startDate: '2027-02-15', endDate: '2027-02-19' };
const WEDNESDAY = { startDate: '2027-02-03', endDate: '2027-02-03' };

function listDriverNotifications({ backend, driver }, type) {
  return backend.listDocuments('notifications', { userId: driver.id, type });
}

/** Has the scenario's driver offer on a new series of another rider. */
async function offerOtherSeries({ backend, driver }, timeOfDay, weekdays) {
  const rider = await createRider(backend);
  const seriesId = randomUUID();
  await rider.api.series.createSeries({ ...SCHOOL_RUN, seriesId, timeOfDay });
  await driver.api.seriesOffers.offerSeries({ rideId: `${seriesId}_2027-02-05`, weekdays });
  const reference = { seriesId, driverId: driver.id, createdAt: backend.clock.getTime() };
  return { acceptOffer: () => rider.api.seriesOffers.acceptSeriesOffer(reference) };
}

describe('a second arrangement', () => {
  test('is refused 60 minutes after the first, on a shared weekday', async () => {
    const scenario = await createArrangedSeries([1, 2]);

    await expect(offerOtherSeries(scenario, '08:40', [2, 3])).rejects.toMatchObject({
      reason: 'arrangementTimeConflict',
    });
  });

  test.each([
    ['08:41', [2, 3]],
    ['07:40', [3, 4]],
  ])('is accepted at %s on weekdays %j', async (timeOfDay, weekdays) => {
    const scenario = await createArrangedSeries([1, 2]);
    const { acceptOffer } = await offerOtherSeries(scenario, timeOfDay, weekdays);

    await acceptOffer();

    const { backend } = scenario;
    expect(await backend.listDocuments('seriesOffers', { status: 'accepted' })).toHaveLength(2);
  });

  test('cannot be accepted once a conflicting offer has been', async () => {
    const scenario = await createSeriesScenario();
    const firstOffer = await offerOtherSeries(scenario, '07:40', [1]);
    const secondOffer = await offerOtherSeries(scenario, '08:00', [1]);

    await firstOffer.acceptOffer();

    await expect(secondOffer.acceptOffer()).rejects.toMatchObject({ reason: 'offerUnavailable' });
  });
});

describe('the regular driver', () => {
  test('is notified once of a pause that is more than 7 days away', async () => {
    const scenario = await createArrangedSeries();
    const { rider, seriesId, advanceDays } = scenario;

    await rider.api.series.pauseSeries({ seriesId, ...HALF_TERM });
    await advanceDays(1);

    expect(await listDriverNotifications(scenario, 'arrangementPaused')).toHaveLength(1);
  });

  test('can read the dates of a pause', async () => {
    const { backend, rider, seriesId } = await createArrangedSeries();

    await rider.api.series.pauseSeries({ seriesId, ...HALF_TERM });

    expect(await backend.listDocuments('seriesOffers')).toMatchObject([{ pauses: [HALF_TERM] }]);
  });

  test('is notified when a pause is removed', async () => {
    const scenario = await createArrangedSeries();
    const { rider, seriesId } = scenario;
    await rider.api.series.pauseSeries({ seriesId, ...HALF_TERM });

    await rider.api.series.removePause({ seriesId, ...HALF_TERM });

    expect(await listDriverNotifications(scenario, 'arrangementResumed')).toHaveLength(1);
  });

  test('is notified when a cancelled date is matched with them again', async () => {
    const scenario = await createArrangedSeries();
    const { backend, rider, seriesId, getRideId } = scenario;
    backend.clock.advanceTime(MINUTE_MS);
    await rider.api.series.pauseSeries({ seriesId, ...WEDNESDAY });

    await rider.api.series.removePause({ seriesId, ...WEDNESDAY });

    expect(await listDriverNotifications(scenario, 'offerAccepted')).toMatchObject([
      { rideId: `${getRideId('2027-02-03')}_r` },
    ]);
  });
});

test('an arrangement on new terms outlasts the return of an earlier ride', async () => {
  const { backend, rider, driver, seriesId, getRideId } = await createSeriesScenario();
  await rider.api.series.changeSeries({
    seriesId,
    fromDate: '2027-02-05',
    pattern: 'weekly',
    weekdays: WEEKDAYS,
    timeOfDay: '09:00',
    seats: 1,
    expectedContributionMinor: 615,
  });
  const rideId = `${getRideId('2027-02-05')}_r`;
  await driver.api.seriesOffers.offerSeries({ rideId, weekdays: WEEKDAYS });
  const createdAt = backend.clock.getTime();
  await rider.api.seriesOffers.acceptSeriesOffer({ seriesId, driverId: driver.id, createdAt });
  backend.clock.advanceTime(MINUTE_MS);

  await rider.api.series.pauseSeries({ seriesId, ...WEDNESDAY });
  await rider.api.series.removePause({ seriesId, ...WEDNESDAY });

  expect(await backend.listDocuments('seriesOffers')).toMatchObject([{ status: 'accepted' }]);
});
