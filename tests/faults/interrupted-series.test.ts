import { apiRouter } from '@liftgate/functions/src/api/router';
import { runJobs } from '@liftgate/functions/src/jobs/run-jobs';
import { expect, test, vi } from 'vitest';

import { runProcess } from '../../benchmarks/simulation/run-process';
import { createArrangedSeries, createSeriesScenario } from '../support/series';

test('a job posts the rides of an arrangement again when ending it crashed', async () => {
  const { backend, driver, seriesId, listRides } = await createArrangedSeries();
  const matchedRides = await listRides({ status: 'matched' });
  const endArrangement = (services) =>
    apiRouter
      .createCaller({ services, userId: driver.id })
      .seriesOffers.endSeriesOffer({ seriesId, driverId: driver.id });
  await runProcess(backend, endArrangement, 'crashAfterFirstCommit');

  await runJobs(backend);

  expect(await listRides({ status: 'matched' })).toEqual([]);
  expect(await listRides({ status: 'open' })).toHaveLength(matchedRides.length);
});

test('ending an ended arrangement again keeps a ride that was matched since', async () => {
  const { rider, driver, seriesId, listRides } = await createArrangedSeries();
  const reference = { seriesId, driverId: driver.id };
  await driver.api.seriesOffers.endSeriesOffer(reference);
  const [{ id: rideId }] = await listRides({ status: 'open' });
  await driver.api.offers.offerRide({ rideId });
  await rider.api.offers.acceptOffer({ rideId, driverId: driver.id });

  await driver.api.seriesOffers.endSeriesOffer(reference);

  expect(await listRides({ status: 'matched' })).toMatchObject([{ id: rideId }]);
});

test('a stored change succeeds while routing fails, and a job generates its rides', async () => {
  const { backend, rider, seriesId, listDays } = await createSeriesScenario({ weekdays: [3] });
  const pause = { seriesId, startDate: '2027-02-01', endDate: '2027-02-07' };
  await rider.api.series.pauseSeries(pause);
  vi.spyOn(backend.routing, 'getRoute').mockRejectedValueOnce(new Error('Tile read failed'));

  await rider.api.series.removePause(pause);
  await runJobs(backend);

  expect(await listDays('open')).toEqual([3]);
});
