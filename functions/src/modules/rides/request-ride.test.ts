import { MAX_REQUESTS_PER_HOUR } from '@liftgate/domain/ride-rules';
import { DAY_MS, HOUR_MS } from '@liftgate/domain/time';
import { expect, test } from 'vitest';

import { createCommunity, createMember, createRider } from '../../../../tests/support/members';
import {
  createOpenRide,
  createRideRequest,
  createRideScenario,
  requestRide,
  TRIP,
} from '../../../../tests/support/rides';

test('stores an open ride with the quote that the server computed', async () => {
  const { getRide } = await createOpenRide({ seats: 3 });

  expect(await getRide()).toMatchObject({
    status: 'open',
    equivalentFareMinor: 2450,
    contributionMinor: 920,
  });
});

test('lists the street of a pickup without its house number or exact position', async () => {
  const { backend, rideId } = await createOpenRide({
    pickup: { ...TRIP.pickup, address: 'Unit 14B, Walter-Karbe-Weg 1' },
  });

  const { pickup } = await backend.getDocument(`openRequests/${rideId}`);

  expect(pickup.address).toBe('Walter-Karbe-Weg');
  expect(pickup.lat).not.toBe(TRIP.pickup.lat);
});

test('keeps the note for the driver out of the listing', async () => {
  const { backend, rideId } = await createOpenRide({ note: 'Gate code 4711' });

  expect(JSON.stringify(await backend.getDocument(`openRequests/${rideId}`))).not.toContain('Gate');
});

test('schedules a request with no time for now', async () => {
  const { backend, getRide } = await createOpenRide({ scheduledAt: null });

  expect((await getRide()).scheduledAt).toBe(backend.clock.getTime());
});

test('a submit retried after its pickup time has passed creates one ride', async () => {
  const { backend, rider } = await createRideScenario();
  const request = await createRideRequest(backend, rider, { minutesUntilPickup: 1 });
  await rider.api.rides.requestRide(request);
  backend.clock.advanceTime(HOUR_MS);

  await rider.api.rides.requestRide(request);

  expect(await backend.listDocuments('rides')).toHaveLength(1);
});

test("refuses the id of another rider's ride", async () => {
  const { backend, rideId } = await createOpenRide();

  await expect(requestRide(backend, await createRider(backend), { rideId })).rejects.toMatchObject({
    reason: 'notFound',
  });
});

test('accepts a ride for 23:00 at 18:30 in Los Angeles', async () => {
  const { backend, rider } = await createRideScenario();
  await createCommunity(backend, { timeZone: 'America/Los_Angeles' });
  backend.clock.setTime(Date.parse('2027-02-01T18:30-08:00'));
  const scheduledAt = Date.parse('2027-02-01T23:00-08:00');

  await requestRide(backend, rider, { scheduledAt });

  expect(await backend.listDocuments('openRequests')).toMatchObject([{ scheduledAt }]);
});

test('accepts a ride exactly 30 days ahead', async () => {
  const { getRide } = await createOpenRide({ minutesUntilPickup: 30 * 24 * 60 });

  expect((await getRide()).status).toBe('open');
});

test.each([
  { offsetMs: -60_000, reason: 'pickupTimePast' },
  { offsetMs: 30 * DAY_MS + 1, reason: 'pickupTimeTooFar' },
])('refuses a time $offsetMs ms from now with $reason', async ({ offsetMs, reason }) => {
  const { backend, rider } = await createRideScenario();
  const scheduledAt = backend.clock.getTime() + offsetMs;

  await expect(requestRide(backend, rider, { scheduledAt })).rejects.toMatchObject({ reason });
});

test('refuses a price that the rider did not see, and reports the new one', async () => {
  const { backend, rider } = await createRideScenario();

  await expect(
    requestRide(backend, rider, { expectedContributionMinor: 500 }),
  ).rejects.toMatchObject({ reason: 'quoteChanged', details: { contributionMinor: 615 } });
});

test('refuses a request while routing fails', async () => {
  const { backend, rider } = await createRideScenario();
  const request = await createRideRequest(backend, rider);
  backend.routing.isFailing = true;

  await expect(rider.api.rides.requestRide(request)).rejects.toMatchObject({
    reason: 'routeUnavailable',
  });
});

test('gives no quote for a trip of zero length', async () => {
  const { backend, rider } = await createRideScenario();
  backend.routing.distanceKm = 0.02;

  await expect(rider.api.rides.getQuote(TRIP)).rejects.toMatchObject({ reason: 'tripTooShort' });
});

test('refuses a rider with no saved card', async () => {
  const { backend } = await createRideScenario();

  await expect(requestRide(backend, await createMember(backend))).rejects.toMatchObject({
    reason: 'cardRequired',
  });
});

test('refuses a rider whose suspension is pending', async () => {
  const { backend } = await createRideScenario();
  const rider = await createRider(backend, { isSuspensionPending: true });

  await expect(requestRide(backend, rider)).rejects.toMatchObject({ reason: 'suspensionPending' });
});

test('refuses a request past the hourly limit', async () => {
  const { backend, rider } = await createRideScenario();
  for (let count = 0; count < MAX_REQUESTS_PER_HOUR; count++) await requestRide(backend, rider);

  await expect(requestRide(backend, rider)).rejects.toMatchObject({ reason: 'rateLimited' });
});
