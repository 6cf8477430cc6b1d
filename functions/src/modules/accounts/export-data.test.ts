import { expect, test } from 'vitest';

import { SAMPLE_WAYPOINTS } from '../../../../dev/fakes/server/sample-waypoints';
import { createMember, createUser, VEHICLE } from '../../../../tests/support/members';
import { createCompletedRide } from '../../../../tests/support/rides';
import { createTestBackend } from '../../../../tests/support/test-backend';

async function exportData({ api }) {
  return JSON.parse((await api.accounts.exportData()).json);
}

test("a rider's export has their rides and payments, with readable times", async () => {
  const { rider } = await createCompletedRide();

  expect(await exportData(rider)).toMatchObject({
    exportedAt: '2027-02-01T06:00:00.000Z',
    userDetails: { email: rider.email },
    rides: [{ pickup: SAMPLE_WAYPOINTS.home, scheduledAt: '2027-02-01T06:20:00.000Z' }],
    transactions: [{ amountMinor: 615 }],
  });
});

test("a rider's export has neither the driver's phone number nor their plate", async () => {
  const { rider } = await createCompletedRide();

  const { json } = await rider.api.accounts.exportData();

  expect(json).not.toContain('+491713920046');
  expect(json).not.toContain(VEHICLE.plate);
});

test("a driver's export has neither the rider's phone number nor their house", async () => {
  const { driver } = await createCompletedRide();

  const { json } = await driver.api.accounts.exportData();

  expect(json).not.toContain('+491713920045');
  expect(json).not.toContain(SAMPLE_WAYPOINTS.home.address);
  expect(json).not.toContain(String(SAMPLE_WAYPOINTS.home.lat));
});

test('an export does not reveal a rating before it is published', async () => {
  const { rider, driver, rideId } = await createCompletedRide();
  await rider.api.ratings.rateRide({ rideId, stars: 2, comment: 'Late' });

  expect((await exportData(driver)).ratings).toEqual({ given: [], received: [] });
});

test.each(['pending', 'rejected', 'suspended', 'left'])('a %s user can export', async (status) => {
  const user = await createMember(createTestBackend(), { status });

  expect(await exportData(user)).toMatchObject({ memberships: { status } });
});

test('a signed-out caller cannot export', async () => {
  const api = createTestBackend().createCaller(null);

  await expect(exportData({ api })).rejects.toMatchObject({ reason: 'signedOut' });
});

test('a sixth export in an hour is refused', async () => {
  const user = await createUser(createTestBackend());
  for (let count = 0; count < 5; count += 1) await exportData(user);

  await expect(exportData(user)).rejects.toMatchObject({ reason: 'rateLimited' });
});
