import { expect, test } from 'vitest';

import { PAYOUT_ACCOUNT } from '../../../../tests/support/members';
import { createOpenRide, createRideInProgress } from '../../../../tests/support/rides';
import { apiRouter } from '../../api/router';
import { directPaymentService } from '../../services/payments/direct-payment-service';

function createDirectModeApi({ backend, driver }) {
  const services = { ...backend, payments: directPaymentService };
  return apiRouter.createCaller({ services, userId: driver.id });
}

/** Saves bank details in card mode, and returns the driver's API after a change to direct mode. */
async function switchToDirectMode({ backend, driver }) {
  await driver.api.payments.savePayoutAccount(PAYOUT_ACCOUNT);
  return createDirectModeApi({ backend, driver });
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

test('a rider is shown bank details that are stored without `isPayoutAccountPrivate`', async () => {
  const { backend, driver, rideId } = await createRideInProgress();
  await backend.database.doc(`paymentAccounts/${driver.id}`).set({ payoutAccount: PAYOUT_ACCOUNT });

  await createDirectModeApi({ backend, driver }).trips.completeTrip({ rideId });

  expect(await backend.getDocument(`transactions/${rideId}`)).toMatchObject({
    instructions: PAYOUT_ACCOUNT,
  });
});

test('saving bank details in card mode removes them from a pending direct payment', async () => {
  const { backend, driver, rideId } = await createRideInProgress();
  const directModeApi = createDirectModeApi({ backend, driver });
  await directModeApi.payments.savePayoutAccount(PAYOUT_ACCOUNT);
  await directModeApi.trips.completeTrip({ rideId });

  await driver.api.payments.savePayoutAccount(PAYOUT_ACCOUNT);

  expect(await backend.getDocument(`transactions/${rideId}`)).toMatchObject({
    status: 'pending',
    instructions: null,
  });
});
