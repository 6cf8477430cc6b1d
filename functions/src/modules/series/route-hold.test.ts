import { expect, test, vi } from 'vitest';

import { createSeriesScenario } from '../../../../tests/support/series';
import { syncDueSeries } from './sync-series';

async function createUnroutableSeries() {
  const scenario = await createSeriesScenario({ weekdays: [1] });
  scenario.backend.routing.isFailing = true;
  await scenario.advanceDays(1);
  return scenario;
}

test('a series without a route is put on hold with the cause', async () => {
  const { backend } = await createUnroutableSeries();

  expect(await backend.listDocuments('rideSeries')).toMatchObject([
    { holdReason: 'routeUnavailable' },
  ]);
});

test('the rider is notified of the hold once', async () => {
  const { backend, rider, advanceDays } = await createUnroutableSeries();

  await advanceDays(2);

  expect(
    await backend.listDocuments('notifications', { type: 'seriesRouteUnavailable' }),
  ).toMatchObject([{ userId: rider.id }]);
});

test('a pause does not end the hold', async () => {
  const { backend, rider, seriesId } = await createUnroutableSeries();

  await rider.api.series.pauseSeries({ seriesId, startDate: '2027-02-08', endDate: '2027-02-08' });

  expect(await backend.listDocuments('rideSeries')).toMatchObject([
    { holdReason: 'routeUnavailable' },
  ]);
});

test('the hold ends when the route resolves again', async () => {
  const { backend, advanceDays } = await createUnroutableSeries();
  backend.routing.isFailing = false;

  await advanceDays(1);

  expect(await backend.listDocuments('rideSeries')).toMatchObject([{ holdReason: null }]);
});

test('a transient routing failure is retried without a notification', async () => {
  const { backend, getRideId, advanceDays } = await createSeriesScenario({ weekdays: [1] });
  vi.spyOn(backend.routing, 'getRoute').mockRejectedValueOnce(new Error('Tile read failed'));
  await advanceDays(1);

  await syncDueSeries(backend);

  expect(await backend.getDocument(`rides/${getRideId('2027-02-08')}`)).toMatchObject({
    status: 'open',
  });
  expect(await backend.listDocuments('notifications', { type: 'seriesRouteUnavailable' })).toEqual(
    [],
  );
});
