import { DAY_MS } from '@liftgate/domain/time';
import { expect, test } from 'vitest';

import { PAYOUT_ACCOUNT } from '../../../../tests/support/members';
import { createDeclinedRide, createDirectPaymentRide } from '../../../../tests/support/payments';
import { hasUnsettledPayment } from './payment-readiness';
import { runDuePaymentTasks } from './run-due-payment-tasks';

function isUnsettled(backend, user) {
  return backend.database.runTransaction((transaction) =>
    hasUnsettledPayment(transaction, backend, user.id),
  );
}

test("the rider is told the amount and gets the driver's instructions", async () => {
  const { backend, rider, getPayment } = await createDirectPaymentRide();

  expect(await getPayment()).toMatchObject({ amountMinor: 615, instructions: PAYOUT_ACCOUNT });
  expect(await backend.listDocuments('notifications', { type: 'paymentDue' })).toMatchObject([
    { userId: rider.id },
  ]);
});

test('the payment stays pending however long nobody confirms it', async () => {
  const { backend, getPayment } = await createDirectPaymentRide();

  backend.clock.advanceTime(30 * DAY_MS);
  await runDuePaymentTasks(backend);

  expect(await getPayment()).toMatchObject({ status: 'pending' });
});

test("the driver's confirmation settles it and removes the instructions", async () => {
  const { driver, rideId, getPayment } = await createDirectPaymentRide();

  await driver.api.payments.confirmPayment({ rideId });

  expect(await getPayment()).toMatchObject({ status: 'succeeded', instructions: null });
});

test('a confirmation sent twice counts once', async () => {
  const { driver, rideId, getTotals } = await createDirectPaymentRide();

  await driver.api.payments.confirmPayment({ rideId });
  await driver.api.payments.confirmPayment({ rideId });

  expect(await getTotals(driver)).toMatchObject({ earnedMinor: 615 });
});

test('the rider cannot confirm while the driver is a member', async () => {
  const { rider, rideId } = await createDirectPaymentRide();

  expect(await rider.api.payments.canConfirmPayment({ rideId })).toBe(false);
  await expect(rider.api.payments.confirmPayment({ rideId })).rejects.toMatchObject({
    reason: 'paymentActionForbidden',
  });
});

test.each([
  { state: 'suspended', change: (membership) => membership.update({ status: 'suspended' }) },
  { state: 'deleted', change: (membership) => membership.delete() },
])('the rider confirms when the driver is $state', async ({ change }) => {
  const { backend, rider, driver, rideId, getPayment } = await createDirectPaymentRide();
  await change(backend.database.doc(`memberships/${driver.id}`));

  await rider.api.payments.confirmPayment({ rideId });

  expect(await getPayment()).toMatchObject({ status: 'succeeded' });
});

test('a card payment cannot be confirmed by hand', async () => {
  const { driver, rideId } = await createDeclinedRide();

  await expect(driver.api.payments.confirmPayment({ rideId })).rejects.toMatchObject({
    reason: 'paymentActionForbidden',
  });
});

test('a pending payment follows a change of payout account', async () => {
  const { driver, getPayment } = await createDirectPaymentRide();

  await driver.api.payments.savePayoutAccount({ method: 'cash' });

  expect((await getPayment()).instructions).toEqual({ method: 'cash' });
});

test('a refund is recorded without a processor', async () => {
  const { driver, rideId, getPayment } = await createDirectPaymentRide();
  await driver.api.payments.confirmPayment({ rideId });

  await driver.api.payments.refundPayment({ rideId });

  expect(await getPayment()).toMatchObject({ status: 'refunded' });
});

test('a pending payment is unsettled for both parties', async () => {
  const { backend, rider, driver } = await createDirectPaymentRide();

  expect(await isUnsettled(backend, rider)).toBe(true);
  expect(await isUnsettled(backend, driver)).toBe(true);
});

test('a failed charge is unsettled for the rider only', async () => {
  const { backend, rider, driver } = await createDeclinedRide();

  expect(await isUnsettled(backend, rider)).toBe(true);
  expect(await isUnsettled(backend, driver)).toBe(false);
});
