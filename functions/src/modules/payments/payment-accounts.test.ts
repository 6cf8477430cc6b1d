import { describe, expect, test } from 'vitest';

import { TEST_CARDS } from '../../../../dev/fakes/server/test-cards';
import { createMember, createRider, PAYOUT_ACCOUNT } from '../../../../tests/support/members';
import { createOpenRide } from '../../../../tests/support/rides';
import { createTestBackend } from '../../../../tests/support/test-backend';
import { SAVE_CARD_LIMIT } from './save-card';

async function createAccountScenario(overrides = {}) {
  const backend = createTestBackend();
  const rider = await createRider(backend, overrides);
  return {
    backend,
    payments: rider.api.payments,
    getAccount: () => backend.getDocument(`paymentAccounts/${rider.id}`),
  };
}

describe('cards', () => {
  test('a new card replaces the old, as a reference, a brand and four digits', async () => {
    const { payments, getAccount } = await createAccountScenario();

    await payments.saveCard({ token: TEST_CARDS.mastercard.token });

    expect(await getAccount()).toEqual({
      card: { providerRef: 'test-mastercard', brand: 'Mastercard', lastFourDigits: '4444' },
    });
  });

  test('a rejected card leaves the old one', async () => {
    const { payments, getAccount } = await createAccountScenario();

    await expect(payments.saveCard({ token: TEST_CARDS.rejected.token })).rejects.toMatchObject({
      reason: 'cardRejected',
    });
    expect((await getAccount()).card.lastFourDigits).toBe('4242');
  });

  test('attempts to save a card are rate limited', async () => {
    const { payments } = await createAccountScenario();
    const input = { token: TEST_CARDS.visa.token };
    for (let count = 0; count < SAVE_CARD_LIMIT.maxCount; count += 1)
      await payments.saveCard(input);

    await expect(payments.saveCard(input)).rejects.toMatchObject({ reason: 'rateLimited' });
  });

  test('an applicant cannot save a card', async () => {
    const applicant = await createMember(createTestBackend(), { status: 'pending' });

    await expect(
      applicant.api.payments.saveCard({ token: TEST_CARDS.visa.token }),
    ).rejects.toMatchObject({ reason: 'notMember' });
  });

  test('removing the card keeps the payout account', async () => {
    const { payments, getAccount } = await createAccountScenario();
    await payments.savePayoutAccount(PAYOUT_ACCOUNT);

    await payments.removeCard();

    expect(await getAccount()).toEqual({
      card: null,
      payoutAccount: PAYOUT_ACCOUNT,
      isPayoutAccountPrivate: true,
    });
  });

  test('the card cannot be removed while a ride is open', async () => {
    const { rider } = await createOpenRide();

    await expect(rider.api.payments.removeCard()).rejects.toMatchObject({ reason: 'cardInUse' });
  });
});

describe('payout accounts', () => {
  test('cash is refused when a processor pays out', async () => {
    const { payments } = await createAccountScenario();

    await expect(payments.savePayoutAccount({ method: 'cash' })).rejects.toMatchObject({
      reason: 'bankAccountRequired',
    });
  });

  test('a driver with none cannot offer', async () => {
    const { backend, driver, rideId } = await createOpenRide();
    await backend.database.doc(`paymentAccounts/${driver.id}`).delete();

    await expect(driver.api.offers.offerRide({ rideId })).rejects.toMatchObject({
      reason: 'payoutAccountRequired',
    });
  });
});
