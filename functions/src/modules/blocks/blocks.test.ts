import { randomUUID } from 'node:crypto';

import { MINUTE_MS } from '@liftgate/domain/time';
import { expect, test } from 'vitest';

import { expectRefusal } from '../../../../tests/support/applications';
import {
  createCompletedRide,
  createMatchedRide,
  createOpenRide,
  createRideInProgress,
  TRIP,
} from '../../../../tests/support/rides';
import {
  createArrangedSeries,
  createSeriesScenario,
  WEEKDAYS,
} from '../../../../tests/support/series';
import { alertDrivers } from '../commutes/alert-drivers';
import { releaseBlockedPairs } from './release-blocked-pair';

function blockMember(blocker, blocked, expectedFeeMinor = 0) {
  return blocker.api.blocks.blockMember({ userId: blocked.id, expectedFeeMinor });
}

function unblockMember(blocker, blocked) {
  return blocker.api.blocks.unblockMember({ userId: blocked.id });
}

function saveCommute({ api }) {
  const { pickup: origin, destination } = TRIP;
  const commute = { id: randomUUID(), origin, destination, weekdays: WEEKDAYS, timeOfDay: '07:20' };
  return api.commutes.saveCommute(commute);
}

test.each([
  ['rider', 'driver'],
  ['driver', 'rider'],
])('refuses an offer when the %s has blocked the %s', async (blocker, blocked) => {
  const scenario = await createOpenRide();
  const { driver, rideId } = scenario;

  await blockMember(scenario[blocker], scenario[blocked]);

  await expectRefusal(driver.api.offers.offerRide({ rideId }), 'requestUnavailable');
});

test('refuses an offer for a series', async () => {
  const { rider, driver, listRides } = await createSeriesScenario();
  const [{ id: rideId }] = await listRides();

  await blockMember(rider, driver);

  const offer = driver.api.seriesOffers.offerSeries({ rideId, weekdays: WEEKDAYS });
  await expectRefusal(offer, 'requestUnavailable');
});

test('ends a pending offer', async () => {
  const { backend, rider, driver, rideId, getRide } = await createOpenRide();
  await driver.api.offers.offerRide({ rideId });

  await blockMember(rider, driver);

  expect(await backend.listDocuments('offers')).toMatchObject([{ status: 'declined' }]);
  expect((await getRide()).pendingOfferCount).toBe(0);
});

test('ends trust in the blocker too', async () => {
  const { backend, rider, driver } = await createOpenRide();
  const trust = { riderId: rider.id, driverId: driver.id, isTrustedWithChildren: true };
  await backend.database.doc(`trustedDrivers/${rider.id}_${driver.id}`).set(trust);

  await blockMember(driver, rider);

  expect(await backend.listDocuments('trustedDrivers')).toEqual([]);
});

test('ends an arrangement and posts its rides again', async () => {
  const { backend, rider, driver, listDays } = await createArrangedSeries();
  const matchedDays = await listDays('matched');

  await blockMember(rider, driver);

  expect(await backend.listDocuments('seriesOffers')).toMatchObject([{ status: 'ended' }]);
  expect(await listDays('open')).toEqual(matchedDays);
});

test.each([
  ['rider', 'driver', 10],
  ['driver', 'rider', 5],
])(
  'the %s blocks the %s with no fee %i minutes before pickup',
  async (blocker, blocked, minutes) => {
    const scenario = await createMatchedRide({ minutesUntilPickup: minutes });

    await blockMember(scenario[blocker], scenario[blocked]);

    expect(await scenario.getRide()).toMatchObject({
      status: 'cancelled',
      cancellationFeeMinor: 0,
      replacedByRideId: `${scenario.rideId}_r`,
    });
  },
);

test('charges a rider the late cancellation fee once', async () => {
  const { backend, rider, driver } = await createMatchedRide({ minutesUntilPickup: 5 });

  await blockMember(rider, driver, 310);
  await blockMember(rider, driver, 310);

  expect(await backend.listDocuments('transactions')).toMatchObject([
    { kind: 'cancellationFee', amountMinor: 310, status: 'succeeded' },
  ]);
});

test('refuses a fee that the rider has not seen', async () => {
  const { rider, driver, getRide } = await createMatchedRide({ minutesUntilPickup: 5 });

  await expectRefusal(blockMember(rider, driver), 'cancellationFeeChanged');

  expect((await getRide()).status).toBe('matched');
});

test('lets a trip in progress finish, and its chat stays closed', async () => {
  const { backend, rider, driver, rideId, getRide } = await createRideInProgress();

  await blockMember(rider, driver);
  await driver.api.trips.completeTrip({ rideId });

  expect(await getRide()).toMatchObject({
    status: 'completed',
    chatClosesAt: backend.clock.getTime(),
  });
});

test('closes the chat and removes the phone numbers of a ride that has ended', async () => {
  const { backend, rider, driver, getRide } = await createCompletedRide();

  await blockMember(driver, rider);

  expect(await getRide()).toMatchObject({ chatClosesAt: backend.clock.getTime(), phones: null });
});

test("leaves the request out of the driver's alerts and detours", async () => {
  const { backend, rider, driver, rideId } = await createOpenRide();
  await saveCommute(driver);
  expect(await driver.api.commutes.listDetours({ rideIds: [rideId] })).toHaveLength(1);

  await blockMember(rider, driver);
  await alertDrivers(backend);

  expect(await driver.api.commutes.listDetours({ rideIds: [rideId] })).toEqual([]);
  expect(await backend.listDocuments('notifications', { userId: driver.id })).toEqual([]);
});

test("the blocked person's export does not name the blocker", async () => {
  const { rider, driver } = await createOpenRide();

  await blockMember(rider, driver);

  expect((await driver.api.accounts.exportData()).json).not.toContain(rider.id);
});

test('an unblocked driver can offer again', async () => {
  const { rider, driver, rideId } = await createOpenRide();
  await blockMember(rider, driver);

  await unblockMember(rider, driver);

  expect(await driver.api.offers.offerRide({ rideId })).toEqual({ isMatched: false });
});

test("unblocking does not lift the other person's block", async () => {
  const { rider, driver, rideId } = await createOpenRide();
  await blockMember(rider, driver);
  await blockMember(driver, rider);

  await unblockMember(driver, rider);

  await expectRefusal(driver.api.offers.offerRide({ rideId }), 'requestUnavailable');
});

test('the job finishes an interrupted block, with the fee of the time of the block', async () => {
  const { backend, rider, driver, getRide } = await createMatchedRide({ minutesUntilPickup: 12 });
  await backend.database.doc(`blocks/${rider.id}_${driver.id}`).set({
    blockerId: rider.id,
    blockedId: driver.id,
    isReleasePending: true,
    createdAt: backend.clock.getTime(),
  });
  backend.clock.advanceTime(5 * MINUTE_MS);

  await releaseBlockedPairs(backend);

  expect(await getRide()).toMatchObject({ status: 'cancelled', cancellationFeeMinor: 0 });
  expect(await backend.listDocuments('blocks')).toMatchObject([{ isReleasePending: false }]);
});

test('deleting an account removes the blocks that name it', async () => {
  const { backend, rider, driver } = await createOpenRide();
  await blockMember(rider, driver);

  await driver.api.accounts.deleteAccount();

  expect(await backend.listDocuments('blocks')).toEqual([]);
  expect(await backend.listDocuments('hiddenMembers')).toEqual([{ userIds: [] }]);
});
