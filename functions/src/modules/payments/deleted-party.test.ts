import { CHARGE_RETRY_DELAY_MS } from '@liftgate/domain/payment-rules';
import { expect, test } from 'vitest';

import {
  createDeclinedRide,
  createDirectPaymentRide,
  createPaidRide,
  createUnpaidRide,
} from '../../../../tests/support/payments';
import { PAYMENT_LEASE_MS } from './payment-task';
import { runDuePaymentTasks } from './run-due-payment-tasks';

async function expectNoPaymentData({ backend, getTotals }, user) {
  expect(await getTotals(user)).toBeUndefined();
  expect(await backend.listDocuments('notifications', { userId: user.id })).toEqual([]);
}

test('a charge recorded after the rider’s deletion credits only the driver', async () => {
  const scenario = await createUnpaidRide();
  const { backend, rider, driver } = scenario;
  backend.payments.nextFault = 'lostResponse';
  await scenario.completeTrip();
  await rider.api.accounts.deleteAccount();
  backend.clock.advanceTime(PAYMENT_LEASE_MS);

  await runDuePaymentTasks(backend);

  expect(await scenario.getTotals(driver)).toMatchObject({ earnedMinor: 615 });
  await expectNoPaymentData(scenario, rider);
});

test('a refund to a deleted rider debits only the driver', async () => {
  const scenario = await createPaidRide();
  const { rider, driver, rideId } = scenario;
  await rider.api.accounts.deleteAccount();

  await driver.api.payments.refundPayment({ rideId });

  expect(await scenario.getTotals(driver)).toMatchObject({ earnedMinor: 0 });
  await expectNoPaymentData(scenario, rider);
});

test('a direct payment confirmed after the driver’s deletion counts only for the rider', async () => {
  const scenario = await createDirectPaymentRide();
  const { rider, driver, rideId } = scenario;
  await driver.api.accounts.deleteAccount();

  await rider.api.payments.confirmPayment({ rideId });

  expect(await scenario.getTotals(rider)).toMatchObject({ spentMinor: 615 });
  await expectNoPaymentData(scenario, driver);
});

test('a retry that fails after the rider’s deletion notifies nobody', async () => {
  const scenario = await createDeclinedRide();
  await scenario.rider.api.accounts.deleteAccount();
  scenario.backend.clock.advanceTime(CHARGE_RETRY_DELAY_MS);

  await runDuePaymentTasks(scenario.backend);

  expect(await scenario.getPayment()).toMatchObject({ status: 'failed', declineCount: 2 });
  await expectNoPaymentData(scenario, scenario.rider);
});
