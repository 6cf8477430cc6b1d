import { CHARGE_RETRY_DELAY_MS } from '@liftgate/domain/payment-rules';
import { HOUR_MS } from '@liftgate/domain/time';
import { describe, expect, test, vi } from 'vitest';

import { TEST_CARDS } from '../../../../dev/fakes/server/test-cards';
import { PAYOUT_ACCOUNT } from '../../../../tests/support/members';
import {
  createDeclinedRide,
  createPaidRide,
  createUnpaidRide,
} from '../../../../tests/support/payments';
import { requestRide } from '../../../../tests/support/rides';
import { START_TIME } from '../../../../tests/support/test-backend';
import { PAYMENT_LEASE_MS } from './payment-task';
import { runDuePaymentTasks } from './run-due-payment-tasks';

function runJobAfter(backend, delayMs) {
  backend.clock.advanceTime(delayMs);
  return runDuePaymentTasks(backend);
}

describe('a successful charge', () => {
  test("takes the contribution from the rider's card for the driver's account", async () => {
    const { backend, getPayment } = await createPaidRide();

    expect(backend.payments.charges).toMatchObject([
      { amountMinor: 615, currency: 'EUR', cardRef: 'test-visa', payoutAccount: PAYOUT_ACCOUNT },
    ]);
    expect(await getPayment()).toMatchObject({ status: 'succeeded', paidAt: START_TIME });
  });

  test("is added to both parties' totals", async () => {
    const { rider, driver, getTotals } = await createPaidRide();

    expect(await getTotals(driver)).toEqual({
      earnedMinor: 615,
      earnedMinorByMonth: { '2027-02': 615 },
    });
    expect(await getTotals(rider)).toEqual({ spentMinor: 615, savedMinor: 1835 });
  });

  test("counts in the community's month", async () => {
    const { backend, driver, completeTrip, getTotals } = await createUnpaidRide();
    await backend.database
      .doc('communities/linden-park')
      .update({ timeZone: 'America/Los_Angeles' });

    await completeTrip();

    expect((await getTotals(driver)).earnedMinorByMonth).toEqual({ '2027-01': 615 });
  });

  test('notifies both parties', async () => {
    const { backend, rider, driver } = await createPaidRide();

    const params = { amountMinor: 615, currency: 'EUR' };
    expect(await backend.listDocuments('notifications')).toEqual(
      expect.arrayContaining([
        expect.objectContaining({ userId: rider.id, type: 'paymentSucceeded', params }),
        expect.objectContaining({ userId: driver.id, type: 'paymentReceived', params }),
      ]),
    );
  });
});

test('a free ride is settled without a charge', async () => {
  const { backend, rideId, completeTrip, getPayment } = await createUnpaidRide();
  await backend.database.doc(`rides/${rideId}`).update({ contributionMinor: 0 });

  await completeTrip();

  expect(backend.payments.charges).toEqual([]);
  expect(await getPayment()).toMatchObject({ status: 'succeeded' });
});

describe('a fault during a charge', () => {
  test('a charge whose response is lost is not taken again', async () => {
    const { backend, completeTrip, getPayment } = await createUnpaidRide();
    backend.payments.nextFault = 'lostResponse';
    await completeTrip();

    await runJobAfter(backend, PAYMENT_LEASE_MS);

    expect(backend.payments.charges).toHaveLength(1);
    expect(await getPayment()).toMatchObject({ status: 'succeeded' });
  });

  test('a repeated charge is identical although the rider has replaced their card', async () => {
    const { backend, rider, completeTrip } = await createUnpaidRide();
    const chargeCard = vi.spyOn(backend.payments, 'chargeCard');
    backend.payments.nextFault = 'lostResponse';
    await completeTrip();
    await rider.api.payments.saveCard({ token: TEST_CARDS.mastercard.token });

    await runJobAfter(backend, PAYMENT_LEASE_MS);

    expect(chargeCard.mock.calls[1]).toEqual(chargeCard.mock.calls[0]);
  });

  test('removing the card after a timeout does not avoid the charge', async () => {
    const { backend, rider, completeTrip } = await createUnpaidRide();
    backend.payments.nextFault = 'timeout';
    await completeTrip();
    await rider.api.payments.removeCard();

    await runJobAfter(backend, PAYMENT_LEASE_MS);

    expect(backend.payments.charges).toHaveLength(1);
  });

  test('a timeout does not count as a decline', async () => {
    const { backend, completeTrip, getPayment } = await createUnpaidRide();
    backend.payments.nextFault = 'timeout';

    await completeTrip();

    expect(await getPayment()).toMatchObject({ status: 'pending', declineCount: 0 });
  });

  test('a charge is not repeated while its lease lasts', async () => {
    const { backend, completeTrip } = await createUnpaidRide();
    backend.payments.nextFault = 'timeout';
    await completeTrip();

    await runJobAfter(backend, PAYMENT_LEASE_MS - 1);

    expect(backend.payments.charges).toEqual([]);
  });

  test('a crash between the charge and its record is recorded once by the job', async () => {
    const { backend, driver, completeTrip, getPayment, getTotals } = await createUnpaidRide();
    const { chargeCard } = backend.payments;
    vi.spyOn(backend.payments, 'chargeCard').mockImplementationOnce((request) => {
      vi.spyOn(backend.database, 'runTransaction').mockRejectedValueOnce(new Error('crash'));
      return chargeCard(request);
    });
    await completeTrip();
    expect(await getPayment()).toMatchObject({ status: 'pending' });

    await runJobAfter(backend, PAYMENT_LEASE_MS);

    expect(backend.payments.charges).toHaveLength(1);
    expect(await getTotals(driver)).toMatchObject({ earnedMinor: 615 });
  });

  test('overlapping job runs call the processor once', async () => {
    const { backend, completeTrip } = await createUnpaidRide();
    backend.payments.nextFault = 'timeout';
    await completeTrip();
    const chargeCard = vi.spyOn(backend.payments, 'chargeCard');
    backend.clock.advanceTime(PAYMENT_LEASE_MS);

    await Promise.all([runDuePaymentTasks(backend), runDuePaymentTasks(backend)]);

    expect(chargeCard).toHaveBeenCalledTimes(1);
  });

  test('a worker that outlives its lease does not record the charge again', async () => {
    const { backend, driver, completeTrip, getTotals } = await createUnpaidRide();
    const { chargeCard } = backend.payments;
    vi.spyOn(backend.payments, 'chargeCard').mockImplementationOnce(async (request) => {
      await runJobAfter(backend, PAYMENT_LEASE_MS);
      return chargeCard(request);
    });

    await completeTrip();

    expect(backend.payments.charges).toHaveLength(1);
    expect(await getTotals(driver)).toMatchObject({ earnedMinor: 615 });
  });
});

describe('a declined charge', () => {
  test('fails the transaction, alerts the rider and adds to no total', async () => {
    const { backend, rider, driver, getPayment, getTotals } = await createDeclinedRide();

    expect(await getPayment()).toMatchObject({
      status: 'failed',
      retryAt: START_TIME + 24 * HOUR_MS,
    });
    expect(await backend.listDocuments('notifications', { type: 'paymentFailed' })).toMatchObject([
      { userId: rider.id },
    ]);
    expect(await getTotals(driver)).toBeUndefined();
  });

  test.each([
    { delayMs: CHARGE_RETRY_DELAY_MS - 1, expectedStatus: 'failed' },
    { delayMs: CHARGE_RETRY_DELAY_MS, expectedStatus: 'succeeded' },
  ])('is $expectedStatus $delayMs ms later, on a new card', async ({ delayMs, expectedStatus }) => {
    const { backend, rider, getPayment } = await createDeclinedRide();
    await rider.api.payments.saveCard({ token: TEST_CARDS.visa.token });

    await runJobAfter(backend, delayMs);

    expect(await getPayment()).toMatchObject({ status: expectedStatus });
  });

  test('is retried only once', async () => {
    const { backend, getPayment } = await createDeclinedRide();
    await runJobAfter(backend, CHARGE_RETRY_DELAY_MS);

    await runJobAfter(backend, CHARGE_RETRY_DELAY_MS);

    expect(await getPayment()).toMatchObject({ status: 'failed', declineCount: 2, retryAt: null });
  });

  test('becomes overdue if the rider has no card at the retry', async () => {
    const { backend, rider, getPayment } = await createDeclinedRide();
    await rider.api.payments.removeCard();

    await runJobAfter(backend, CHARGE_RETRY_DELAY_MS);

    expect(await getPayment()).toMatchObject({ status: 'failed', retryAt: null });
  });

  test('does not block requests before the retry', async () => {
    const { backend, rider } = await createDeclinedRide();

    await expect(requestRide(backend, rider)).resolves.toEqual(expect.any(String));
  });

  test('blocks requests after the retry fails', async () => {
    const { backend, rider } = await createDeclinedRide();
    await runJobAfter(backend, CHARGE_RETRY_DELAY_MS);

    await expect(requestRide(backend, rider)).rejects.toMatchObject({ reason: 'paymentOverdue' });
  });
});
