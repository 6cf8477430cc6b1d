import { CHARGE_RETRY_DELAY_MS } from '@liftgate/domain/payment-rules';
import { expect, test } from 'vitest';

import { TEST_CARDS } from '../../../../dev/fakes/server/test-cards';
import { createMember } from '../../../../tests/support/members';
import { createDeclinedRide } from '../../../../tests/support/payments';
import { requestRide } from '../../../../tests/support/rides';
import { START_TIME } from '../../../../tests/support/test-backend';
import { runDuePaymentTasks } from './run-due-payment-tasks';

async function createDeclinedRideWithNewCard() {
  const scenario = await createDeclinedRide();
  await scenario.rider.api.payments.saveCard({ token: TEST_CARDS.mastercard.token });
  return scenario;
}

test('settles an overdue payment, so that the rider can request again', async () => {
  const { backend, rider, rideId } = await createDeclinedRide();
  backend.clock.advanceTime(CHARGE_RETRY_DELAY_MS);
  await runDuePaymentTasks(backend);
  await rider.api.payments.saveCard({ token: TEST_CARDS.mastercard.token });

  await rider.api.payments.retryCharge({ rideId });

  expect(backend.payments.charges).toMatchObject([{ cardRef: 'test-mastercard' }]);
  await expect(requestRide(backend, rider)).resolves.toEqual(expect.any(String));
});

test('cancels the automatic retry when it succeeds', async () => {
  const { backend, rider, rideId } = await createDeclinedRideWithNewCard();
  await rider.api.payments.retryCharge({ rideId });

  backend.clock.advanceTime(CHARGE_RETRY_DELAY_MS);
  await runDuePaymentTasks(backend);

  expect(backend.payments.charges).toHaveLength(1);
});

test('charges once when it is sent twice at the same moment', async () => {
  const { backend, rider, rideId } = await createDeclinedRideWithNewCard();

  await Promise.all([
    rider.api.payments.retryCharge({ rideId }),
    rider.api.payments.retryCharge({ rideId }),
  ]);

  expect(backend.payments.charges).toHaveLength(1);
});

test('starts no second charge while the outcome of the first is unknown', async () => {
  const { backend, rider, rideId } = await createDeclinedRideWithNewCard();
  backend.payments.nextFault = 'lostResponse';
  await rider.api.payments.retryCharge({ rideId });

  const result = await rider.api.payments.retryCharge({ rideId });

  expect(result).toEqual({ isProcessing: true });
  expect(backend.payments.charges).toHaveLength(1);
});

test('reports a decline and keeps the automatic retry', async () => {
  const { rider, rideId, getPayment } = await createDeclinedRide();

  await expect(rider.api.payments.retryCharge({ rideId })).rejects.toMatchObject({
    reason: 'cardDeclined',
  });
  expect(await getPayment()).toMatchObject({ retryAt: START_TIME + CHARGE_RETRY_DELAY_MS });
});

test('is refused without a card', async () => {
  const { rider, rideId } = await createDeclinedRide();
  await rider.api.payments.removeCard();

  await expect(rider.api.payments.retryCharge({ rideId })).rejects.toMatchObject({
    reason: 'cardRequired',
  });
});

test("the driver cannot charge the rider's card", async () => {
  const { driver, rideId } = await createDeclinedRide();

  await expect(driver.api.payments.retryCharge({ rideId })).rejects.toMatchObject({
    reason: 'paymentActionForbidden',
  });
});

test('a member who is not a party cannot find the payment', async () => {
  const { backend, rideId } = await createDeclinedRide();
  const member = await createMember(backend);

  await expect(member.api.payments.retryCharge({ rideId })).rejects.toMatchObject({
    reason: 'notFound',
  });
});
