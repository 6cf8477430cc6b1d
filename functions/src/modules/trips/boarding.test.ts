import { MAX_WRONG_BOARDING_CODES } from '@liftgate/domain/boarding';
import { DAY_MS } from '@liftgate/domain/time';
import { describe, expect, test } from 'vitest';

import { createMember } from '../../../../tests/support/members';
import { ADULT, CHILD, listWrongCodes } from '../../../../tests/support/passengers';
import { createArrivingRide, createMatchedRide } from '../../../../tests/support/rides';
import { deleteExpiredContactData } from '../rides/timer-jobs';

async function createBoardingRide(passenger = CHILD) {
  const scenario = await createArrivingRide({ passenger });
  const { backend, driver, rideId } = scenario;
  const { code } = await backend.getDocument(`boardingCodes/${rideId}`);
  /** Resolves to the refusal's reason, or to `started`. */
  const enterCode = (boardingCode) =>
    driver.api.trips.startTrip({ rideId, boardingCode }).then(
      () => 'started',
      (error) => error.reason,
    );
  return { ...scenario, code, enterCode };
}

async function createLockedRide() {
  const scenario = await createBoardingRide();
  for (const wrongCode of listWrongCodes(scenario.code, MAX_WRONG_BOARDING_CODES)) {
    await scenario.enterCode(wrongCode);
  }
  return scenario;
}

describe('the boarding code', () => {
  test("is needed on a child's ride", async () => {
    const { enterCode } = await createBoardingRide();

    expect(await enterCode(undefined)).toBe('boardingCodeRequired');
  });

  test('is not needed for an adult passenger', async () => {
    const { enterCode } = await createBoardingRide(ADULT);

    expect(await enterCode(undefined)).toBe('started');
  });

  test('is needed on a ride matched before the community switched it on', async () => {
    const { backend, enterCode } = await createBoardingRide(null);
    const admin = await createMember(backend, { role: 'admin' });

    await admin.api.admin.updateSafetySettings({ isBoardingCodeRequired: true });

    expect(await enterCode(undefined)).toBe('boardingCodeRequired');
  });

  test('starts the trip, also when typed with spaces', async () => {
    const { code, enterCode, getRide } = await createBoardingRide();

    await enterCode([...code].join(' '));

    expect((await getRide()).status).toBe('inProgress');
  });

  test('uses one attempt when the same wrong code is sent twice', async () => {
    const { code, enterCode, getRide } = await createBoardingRide();
    const [wrongCode] = listWrongCodes(code, 1);

    expect(await enterCode(wrongCode)).toBe('boardingCodeWrong');
    expect(await enterCode(wrongCode)).toBe('boardingCodeWrong');

    expect(await getRide()).toMatchObject({ status: 'driverArriving', wrongBoardingCodeCount: 1 });
  });

  test('counts each of two wrong codes that arrive together', async () => {
    const { code, enterCode, getRide } = await createBoardingRide();

    await Promise.all(listWrongCodes(code, 2).map(enterCode));

    expect((await getRide()).wrongBoardingCodeCount).toBe(2);
  });

  test('stays locked when the driver repeats the earlier steps', async () => {
    const { rider, driver, rideId, code, enterCode } = await createLockedRide();

    await driver.api.offers.offerRide({ rideId });
    await rider.api.offers.acceptOffer({ rideId, driverId: driver.id });
    await driver.api.trips.startDriving({ rideId });
    await driver.api.trips.markArrived({ rideId });

    expect(await enterCode(code)).toBe('boardingCodeLocked');
  });

  test('notifies the rider once when it locks', async () => {
    const { backend, rider, code, enterCode } = await createLockedRide();
    await enterCode(code);

    const notifications = await backend.listDocuments('notifications', {
      type: 'boardingCodeLocked',
    });

    expect(notifications).toMatchObject([{ userId: rider.id }]);
  });

  test('is deleted 24 hours after the ride ends', async () => {
    const { backend, driver, rideId, code, enterCode } = await createBoardingRide();
    await enterCode(code);
    await driver.api.trips.completeTrip({ rideId });
    backend.clock.advanceTime(DAY_MS);

    await deleteExpiredContactData(backend);

    expect(await backend.getDocument(`boardingCodes/${rideId}`)).toBeUndefined();
  });
});

describe('confirmBoarding', () => {
  test('lets the driver start a locked trip', async () => {
    const { rider, rideId, enterCode } = await createLockedRide();

    await rider.api.trips.confirmBoarding({ rideId });

    expect(await enterCode(undefined)).toBe('started');
  });

  test('refuses the driver', async () => {
    const { driver, rideId } = await createBoardingRide();

    await expect(driver.api.trips.confirmBoarding({ rideId })).rejects.toMatchObject({
      reason: 'notFound',
    });
  });

  test('is refused before the driver sets off', async () => {
    const { rider, rideId } = await createMatchedRide({ passenger: CHILD });

    await expect(rider.api.trips.confirmBoarding({ rideId })).rejects.toMatchObject({
      reason: 'rideStatusChanged',
    });
  });

  test('does not carry over to a replacement ride', async () => {
    const { backend, rider, driver, rideId } = await createBoardingRide();
    await rider.api.trips.confirmBoarding({ rideId });

    await driver.api.rides.cancelRide({ rideId, reason: 'vehicleProblem' });

    expect((await backend.getDocument(`rides/${rideId}_r`)).boardingConfirmedAt).toBeNull();
  });
});
