import { randomUUID } from 'node:crypto';

import { MAX_COMMUTES } from '@liftgate/domain/commutes';
import { approximateCoordinates } from '@liftgate/domain/geography';
import { describe, expect, test, vi } from 'vitest';

import { SAMPLE_WAYPOINTS } from '../../../../dev/fakes/server/sample-waypoints';
import { COMMUNITY_INPUT } from '../../../../tests/support/applications';
import { createDriver, createRider } from '../../../../tests/support/members';
import { createOpenRide, createRideScenario, requestRide } from '../../../../tests/support/rides';
import { createSeriesScenario } from '../../../../tests/support/series';
import { alertDrivers } from './alert-drivers';

function saveCommute(driver, overrides = {}) {
  return driver.api.commutes.saveCommute({
    id: randomUUID(),
    origin: SAMPLE_WAYPOINTS.home,
    destination: SAMPLE_WAYPOINTS.station,
    weekdays: [1],
    timeOfDay: '07:30',
    ...overrides,
  });
}

/** The commute and the ride both take 20 minutes, so the detour is the leg after the drop-off. */
async function createDetourScenario(detourMin, commuteOverrides) {
  const scenario = await createOpenRide();
  await saveCommute(scenario.driver, commuteOverrides);
  scenario.backend.routing.durationMin = detourMin;
  return scenario;
}

async function listAlerts(backend) {
  await alertDrivers(backend);
  return backend.listDocuments('notifications');
}

describe('listDetours', () => {
  test('gives the minutes that a request adds to the commute', async () => {
    const { driver, rideId } = await createDetourScenario(4);

    expect(await driver.api.commutes.listDetours({ rideIds: [rideId] })).toEqual([
      { rideId, detourMin: 4 },
    ]);
  });

  test("routes through the request's approximate coordinates only", async () => {
    const { home, school, airport, station } = SAMPLE_WAYPOINTS;
    const { backend, driver, rideId } = await createDetourScenario(4, { origin: airport });
    const getRoute = vi.spyOn(backend.routing, 'getRoute');

    await driver.api.commutes.listDetours({ rideIds: [rideId] });

    expect(getRoute.mock.calls).toMatchObject([
      [airport, approximateCoordinates(home)],
      [approximateCoordinates(school), station],
    ]);
  });

  test('adds no leg from an origin within the approximation error of the pickup', async () => {
    const { lat, lng } = approximateCoordinates(SAMPLE_WAYPOINTS.home);
    const origin = { address: '130 m north', lat: lat + 0.00117, lng };
    const { driver, rideId } = await createDetourScenario(4, { origin });

    expect(await driver.api.commutes.listDetours({ rideIds: [rideId] })).toEqual([
      { rideId, detourMin: 4 },
    ]);
  });

  test.each([{ weekdays: [2] }, { timeOfDay: '08:21' }])(
    'ignores a commute with %j for a Monday 07:20 request',
    async (overrides) => {
      const { driver, rideId } = await createDetourScenario(4, overrides);

      expect(await driver.api.commutes.listDetours({ rideIds: [rideId] })).toEqual([]);
    },
  );

  test("says nothing of another community's request", async () => {
    const { backend, rideId } = await createOpenRide();
    const stranger = await createDriver(backend, { communityId: 'other-community' });
    await saveCommute(stranger);

    expect(await stranger.api.commutes.listDetours({ rideIds: [rideId] })).toEqual([]);
  });
});

describe('alertDrivers', () => {
  test('notifies a driver once of a request that adds 10 minutes', async () => {
    const { backend, driver } = await createDetourScenario(10);

    await alertDrivers(backend);

    expect(await listAlerts(backend)).toMatchObject([
      { userId: driver.id, type: 'requestOnYourWay', params: { detourMin: 10 } },
    ]);
  });

  test('says nothing of a request that adds 11 minutes', async () => {
    const { backend } = await createDetourScenario(11);

    expect(await listAlerts(backend)).toEqual([]);
  });

  test.each([
    ['all', 1],
    ['none', 0],
  ])('with alerts set to %s sends %i for a distant request', async (requestAlerts, alertCount) => {
    const { backend, driver } = await createDetourScenario(30);
    await driver.api.commutes.setRequestAlerts({ requestAlerts });

    expect(await listAlerts(backend)).toHaveLength(alertCount);
  });

  test('skips a driver whose car is too small', async () => {
    const { backend } = await createOpenRide({ seats: 3 });
    const driver = await createDriver(backend, { seats: 2 });
    await driver.api.commutes.setRequestAlerts({ requestAlerts: 'all' });

    expect(await listAlerts(backend)).toEqual([]);
  });

  test('notifies a driver who chose alerts in their previous community', async () => {
    const { backend, driver } = await createRideScenario();
    await driver.api.commutes.setRequestAlerts({ requestAlerts: 'all' });
    await driver.api.communities.leaveCommunity();
    const { communityId } = await driver.api.communities.createCommunity(COMMUNITY_INPUT);
    await requestRide(backend, await createRider(backend, { communityId }));

    expect(await listAlerts(backend)).toMatchObject([{ userId: driver.id, type: 'requestPosted' }]);
  });

  test('announces a series once', async () => {
    const { backend, driver } = await createSeriesScenario();
    await driver.api.commutes.setRequestAlerts({ requestAlerts: 'all' });

    expect(await listAlerts(backend)).toHaveLength(1);
  });
});

test("a submit routes no driver's commute", async () => {
  const { backend, rider, driver } = await createRideScenario();
  await saveCommute(driver);
  const getRoute = vi.spyOn(backend.routing, 'getRoute');

  await requestRide(backend, rider);

  expect(getRoute).not.toHaveBeenCalledWith(
    expect.anything(),
    expect.objectContaining(SAMPLE_WAYPOINTS.station),
  );
});

test('a commute past the limit is refused', async () => {
  const { driver } = await createRideScenario();
  for (let count = 0; count < MAX_COMMUTES; count++) await saveCommute(driver);

  await expect(saveCommute(driver)).rejects.toMatchObject({ reason: 'tooManyCommutes' });
});

test('a removed commute is no longer stored', async () => {
  const { backend, driver } = await createRideScenario();
  await saveCommute(driver, { id: 'morning-commute' });

  await driver.api.commutes.removeCommute({ commuteId: 'morning-commute' });

  expect((await backend.getDocument(`driverPreferences/${driver.id}`)).commutes).toEqual([]);
});
