import { expect, test } from 'vitest';

import { createDeclinedRide, createPaidRide } from '../../../../tests/support/payments';
import { PAYMENT_LEASE_MS } from './payment-task';
import { runDuePaymentTasks } from './run-due-payment-tasks';

test('returns the charge and notifies the rider', async () => {
  const { backend, rider, driver, rideId, getPayment } = await createPaidRide();

  await driver.api.payments.refundPayment({ rideId });

  const payment = await getPayment();
  expect(payment.status).toBe('refunded');
  expect(backend.payments.refunds).toEqual([payment.providerRef]);
  expect(await backend.listDocuments('notifications', { type: 'paymentRefunded' })).toMatchObject([
    { userId: rider.id },
  ]);
});

test("takes the payment off both parties' totals once, when it is sent twice", async () => {
  const { rider, driver, rideId, getTotals } = await createPaidRide();

  await driver.api.payments.refundPayment({ rideId });
  await driver.api.payments.refundPayment({ rideId });

  expect(await getTotals(driver)).toEqual({ earnedMinor: 0, earnedMinorByMonth: { '2027-02': 0 } });
  expect(await getTotals(rider)).toEqual({ spentMinor: 0, savedMinor: 0 });
});

test('a refund whose response is lost is recorded by the job and not paid again', async () => {
  const { backend, driver, rideId, getPayment } = await createPaidRide();
  backend.payments.nextFault = 'lostResponse';
  await driver.api.payments.refundPayment({ rideId });
  await driver.api.payments.refundPayment({ rideId });

  backend.clock.advanceTime(PAYMENT_LEASE_MS);
  await runDuePaymentTasks(backend);

  expect(backend.payments.refunds).toHaveLength(1);
  expect(await getPayment()).toMatchObject({ status: 'refunded' });
});

test('the rider cannot refund themselves', async () => {
  const { rider, rideId } = await createPaidRide();

  await expect(rider.api.payments.refundPayment({ rideId })).rejects.toMatchObject({
    reason: 'paymentActionForbidden',
  });
});

test('a failed payment cannot be refunded', async () => {
  const { driver, rideId } = await createDeclinedRide();

  await expect(driver.api.payments.refundPayment({ rideId })).rejects.toMatchObject({
    reason: 'paymentStatusChanged',
  });
});
