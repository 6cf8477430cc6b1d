import { directPaymentService } from '@liftgate/functions/src/services/payments/direct-payment-service';

import { TEST_CARDS } from '../../dev/fakes/server/test-cards';
import { createCommunity, createDriver, createMember } from './members';
import { createRideInProgress, driveRide, matchRide } from './rides';
import { createTestBackend } from './test-backend';

function addPayment(scenario) {
  const { backend, driver, rideId } = scenario;
  return {
    ...scenario,
    completeTrip: () => driver.api.trips.completeTrip({ rideId }),
    getPayment: () => backend.getDocument(`transactions/${rideId}`),
    getTotals: async (user) => (await backend.getDocument(`walletTotals/${user.id}`))?.EUR,
  };
}

/** A trip in progress that will cost 6.15 against a ride-hail fare of 24.50. */
export async function createUnpaidRide() {
  return addPayment(await createRideInProgress());
}

export async function createPaidRide() {
  const scenario = await createUnpaidRide();
  await scenario.completeTrip();
  return scenario;
}

/** A completed ride whose first charge was declined. The rider's card declines every charge. */
export async function createDeclinedRide() {
  const scenario = await createUnpaidRide();
  await scenario.rider.api.payments.saveCard({ token: TEST_CARDS.declining.token });
  await scenario.completeTrip();
  return scenario;
}

/** A completed ride in a deployment with no processor. The rider has no card. */
export async function createDirectPaymentRide() {
  const backend = createTestBackend({ payments: directPaymentService });
  const [, rider, driver] = await Promise.all([
    createCommunity(backend),
    createMember(backend),
    createDriver(backend),
  ]);
  const rideId = await matchRide(backend, rider, driver);
  await driveRide(driver, rideId);
  return addPayment({ backend, rider, driver, rideId });
}
