import { expect, test } from 'vitest';

import { PAYOUT_ACCOUNT } from '../../../../tests/support/members';
import { createOpenRide, createRideInProgress } from '../../../../tests/support/rides';
import { apiRouter } from '../../api/router';
import { directPaymentService } from '../../services/payments/direct-payment-service';

/** Saves bank details in card mode, and returns the driver's API after a change to direct mode. */
async function switchToDirectMode({ backend, driver }) {
  await driver.api.payments.savePayoutAccount(PAYOUT_ACCOUNT);
  const services = { ...backend, payments: directPaymentService };
  return apiRouter.createCaller({ services, userId: driver.id });
}

test('a rider is not shown bank details that were saved in card mode', async () => {
  const { backend, driver, rideId } = await createRideInProgress();
  const driverApi = await switchToDirectMode({ backend, driver });

  await driverApi.trips.completeTrip({ rideId });

  expect(await backend.getDocument(`transactions/${rideId}`)).toMatchObject({
    mode: 'direct',
    instructions: null,
  });
});

test('a driver cannot offer with bank details that were saved in card mode', async () => {
  const { backend, driver, rideId } = await createOpenRide();
  const driverApi = await switchToDirectMode({ backend, driver });

  await expect(driverApi.offers.offerRide({ rideId })).rejects.toMatchObject({
    reason: 'payoutAccountRequired',
  });
});

test('saving the details again in direct mode shows them to a rider who owes', async () => {
  const { backend, driver, rideId } = await createRideInProgress();
  const driverApi = await switchToDirectMode({ backend, driver });
  await driverApi.trips.completeTrip({ rideId });

  await driverApi.payments.savePayoutAccount(PAYOUT_ACCOUNT);

  expect(await backend.getDocument(`transactions/${rideId}`)).toMatchObject({
    instructions: PAYOUT_ACCOUNT,
  });
});
