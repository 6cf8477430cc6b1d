import { randomUUID } from 'node:crypto';

import { DAY_MS, toLocalDate } from '@liftgate/domain/time';
import { syncDueSeries } from '@liftgate/functions/src/modules/series/sync-series';

import { createRideScenario, TRIP } from './rides';

export const WEEKDAYS = [1, 2, 3, 4, 5];

/** Monday to Friday at 07:40 for the four weeks from `START_TIME`. */
export const SCHOOL_RUN = {
  ...TRIP,
  pattern: 'weekly',
  weekdays: WEEKDAYS,
  timeOfDay: '07:40',
  endDate: '2027-02-26',
  expectedContributionMinor: 615,
};

export async function createSeriesScenario(overrides = {}) {
  const scenario = await createRideScenario();
  const { backend, rider } = scenario;
  const seriesId = randomUUID();
  await rider.api.series.createSeries({ ...SCHOOL_RUN, seriesId, ...overrides });

  async function listRides(filters = {}) {
    const rides = await backend.listDocuments('rides', { seriesId, ...filters });
    return rides.sort((first, second) => first.scheduledAt - second.scheduledAt);
  }

  return {
    ...scenario,
    seriesId,
    listRides,
    getRideId: (localDate) => `${seriesId}_${localDate}`,
    /** Lists the day of the month of each ride with `status`. */
    listDays: async (status) =>
      (await listRides({ status })).map(({ scheduledAt, timeZone }) =>
        Number(toLocalDate(scheduledAt, timeZone).slice(-2)),
      ),
    async advanceDays(dayCount) {
      for (let day = 0; day < dayCount; day++) {
        backend.clock.advanceTime(DAY_MS);
        await syncDueSeries(backend);
      }
    },
  };
}

/** Has `driver` offer for `weekdays` of the series, and the rider accept. */
export async function agreeArrangement(scenario, driver, weekdays = WEEKDAYS) {
  const { backend, rider, seriesId, listRides } = scenario;
  const [{ id: rideId }] = await listRides({ status: 'open' });
  await driver.api.seriesOffers.offerSeries({ rideId, weekdays });
  await rider.api.seriesOffers.acceptSeriesOffer({
    seriesId,
    driverId: driver.id,
    createdAt: backend.clock.getTime(),
  });
}

export async function createArrangedSeries(weekdays = WEEKDAYS) {
  const scenario = await createSeriesScenario();
  await agreeArrangement(scenario, scenario.driver, weekdays);
  return scenario;
}
