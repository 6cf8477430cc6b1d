import { MINUTE_MS } from '@liftgate/domain/time';
import { getHTTPStatusCodeFromError } from '@trpc/server/http';
import { describe, expect, test } from 'vitest';

import {
  createDriver,
  createMember,
  createRider,
  VEHICLE,
} from '../../../../tests/support/members';
import {
  createCompletedRide,
  createMatchedRide,
  createOpenRide,
  createRideScenario,
  requestRide,
} from '../../../../tests/support/rides';

async function createOfferedRide(options) {
  const scenario = await createOpenRide(options);
  const { rider, driver, rideId } = scenario;
  await driver.api.offers.offerRide({ rideId });
  return {
    ...scenario,
    acceptOffer: () => rider.api.offers.acceptOffer({ rideId, driverId: driver.id }),
  };
}

describe('offerRide', () => {
  test('sent twice makes one offer and one notification', async () => {
    const { backend, driver, rideId, getRide } = await createOfferedRide();

    await driver.api.offers.offerRide({ rideId });

    expect((await getRide()).pendingOfferCount).toBe(1);
    expect(await backend.listDocuments('notifications', { type: 'offerReceived' })).toHaveLength(1);
  });

  test('shows the car without its plate', async () => {
    const { backend } = await createOfferedRide();

    const [offer] = await backend.listDocuments('offers');

    expect(offer.vehicle).toEqual({ make: 'Škoda', model: 'Octavia', colour: 'Blue' });
  });

  test('counts the rides that this driver has given this rider', async () => {
    const { backend, rider, driver } = await createCompletedRide();
    const rideId = await requestRide(backend, rider);

    await driver.api.offers.offerRide({ rideId });

    expect(await backend.listDocuments('offers', { rideId })).toMatchObject([
      { sharedRideCount: 1 },
    ]);
  });

  test('matches at once when the rider trusts the driver', async () => {
    const { backend, rider, driver, rideId, getRide } = await createOpenRide();
    await backend.database
      .doc(`trustedDrivers/${rider.id}_${driver.id}`)
      .set({ riderId: rider.id, driverId: driver.id });

    await driver.api.offers.offerRide({ rideId });

    expect(await getRide()).toMatchObject({ status: 'matched', driverId: driver.id });
  });

  test.each([
    ['ownRequest', ({ rider }) => rider],
    ['vehicleRequired', ({ backend }) => createMember(backend)],
    ['notEnoughSeats', ({ backend }) => createDriver(backend, { seats: 4 })],
    ['suspensionPending', ({ backend }) => createDriver(backend, { isSuspensionPending: true })],
    ['notFound', ({ backend }) => createDriver(backend, { communityId: 'other-community' })],
  ])('on a four-seat request is refused with %s', async (reason, createCaller) => {
    const scenario = await createOpenRide({ seats: 4 });
    const caller = await createCaller(scenario);

    await expect(caller.api.offers.offerRide({ rideId: scenario.rideId })).rejects.toMatchObject({
      reason,
    });
  });

  test('is refused without a payout account', async () => {
    const { backend, rideId } = await createOpenRide();
    const driver = await createMember(backend);
    await backend.database.doc(`vehicles/${driver.id}`).set(VEHICLE);

    await expect(driver.api.offers.offerRide({ rideId })).rejects.toMatchObject({
      reason: 'payoutAccountRequired',
    });
  });

  test('is refused within 60 minutes of a matched ride', async () => {
    const { backend, rider, driver } = await createMatchedRide({ minutesUntilPickup: 20 });
    const rideId = await requestRide(backend, rider, { minutesUntilPickup: 80 });

    await expect(driver.api.offers.offerRide({ rideId })).rejects.toMatchObject({
      reason: 'driverTimeConflict',
    });
  });
});

describe('withdrawOffer', () => {
  test('lets the driver offer again', async () => {
    const { backend, driver, rideId, getRide } = await createOfferedRide();

    await driver.api.offers.withdrawOffer({ rideId });
    await driver.api.offers.offerRide({ rideId });

    expect(await backend.listDocuments('offers')).toMatchObject([{ status: 'pending' }]);
    expect((await getRide()).pendingOfferCount).toBe(1);
  });

  test('is refused after acceptance', async () => {
    const { driver, rideId } = await createMatchedRide();

    await expect(driver.api.offers.withdrawOffer({ rideId })).rejects.toMatchObject({
      reason: 'offerAlreadyAccepted',
    });
  });
});

describe('acceptOffer', () => {
  test('declines the other offers', async () => {
    const { backend, driver, rideId, acceptOffer } = await createOfferedRide();
    const otherDriver = await createDriver(backend);
    await otherDriver.api.offers.offerRide({ rideId });

    await acceptOffer();

    const offers = await backend.listDocuments('offers');
    expect(Object.fromEntries(offers.map(({ driverId, status }) => [driverId, status]))).toEqual({
      [driver.id]: 'accepted',
      [otherDriver.id]: 'declined',
    });
  });

  test('gives the parties the plate and both phone numbers', async () => {
    const { getRide } = await createMatchedRide();

    expect(await getRide()).toMatchObject({
      status: 'matched',
      vehicle: { plate: 'NB JK 482' },
      phones: { rider: '+491713920045', driver: '+491713920046' },
    });
  });

  test('sent twice notifies the driver once', async () => {
    const { backend, acceptOffer } = await createOfferedRide();

    await acceptOffer();
    await acceptOffer();

    expect(await backend.listDocuments('notifications', { type: 'offerAccepted' })).toHaveLength(1);
  });

  test('answers 409 for a withdrawn offer', async () => {
    const { driver, rideId, acceptOffer } = await createOfferedRide();
    await driver.api.offers.withdrawOffer({ rideId });

    const error = await acceptOffer().catch((refusal) => refusal);

    expect([error.reason, getHTTPStatusCodeFromError(error)]).toEqual(['offerUnavailable', 409]);
  });

  test('is refused when a five-seat car has become a four-seat car', async () => {
    const { backend, driver, acceptOffer } = await createOfferedRide({ seats: 4 });
    await backend.database.doc(`vehicles/${driver.id}`).update({ seats: 4 });

    await expect(acceptOffer()).rejects.toMatchObject({ reason: 'offerUnavailable' });
  });

  test('is refused when the request has expired, although the job has not run', async () => {
    const { backend, acceptOffer } = await createOfferedRide({ minutesUntilPickup: 0 });
    backend.clock.advanceTime(15 * MINUTE_MS);

    await expect(acceptOffer()).rejects.toMatchObject({ reason: 'offerUnavailable' });
  });

  test('is refused for anyone but the rider', async () => {
    const { driver, rideId } = await createOfferedRide();

    await expect(
      driver.api.offers.acceptOffer({ rideId, driverId: driver.id }),
    ).rejects.toMatchObject({ reason: 'notFound' });
  });

  test('matches exactly one of two riders who accept one driver for 08:00 and 08:30', async () => {
    const { backend, driver } = await createRideScenario();
    const acceptances = [];
    for (const minutesUntilPickup of [60, 90]) {
      const rider = await createRider(backend);
      const rideId = await requestRide(backend, rider, { minutesUntilPickup });
      await driver.api.offers.offerRide({ rideId });
      acceptances.push(() => rider.api.offers.acceptOffer({ rideId, driverId: driver.id }));
    }

    await Promise.allSettled(acceptances.map((accept) => accept()));

    expect(await backend.listDocuments('rides', { status: 'matched' })).toHaveLength(1);
  });
});
