import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { PAYOUT_ACCOUNT } from './members';

function createChargeRequest(cardRef) {
  return {
    idempotencyKey: randomUUID(),
    cardRef,
    amountMinor: 615,
    currency: 'EUR',
    driverId: 'driver',
    payoutAccount: PAYOUT_ACCOUNT,
  };
}

/**
 * Declares the tests that every `PaymentService` must pass. A card service also gives `tokens`:
 * `valid` for a card whose charges succeed, and `declining` for one whose charges are declined.
 */
export function testPaymentServiceContract(service, tokens = null) {
  const saveCard = (token) => service.saveCard({ userId: 'rider', token });
  const createRequest = async (token) => createChargeRequest((await saveCard(token)).providerRef);

  test('refuses an unknown token with a reason that the app can explain', async () => {
    await expect(saveCard('unknown-token')).rejects.toMatchObject({
      reason: service.mode === 'card' ? 'cardRejected' : 'cardsNotAccepted',
    });
  });

  test('never reports a charge on a card that it did not save', async () => {
    const result = await service.chargeCard(createChargeRequest('unknown')).catch(() => null);

    expect(result?.status).not.toBe('succeeded');
  });

  if (service.mode === 'direct') {
    test('never reports a refund', async () => {
      await expect(
        service.refundCharge({ idempotencyKey: randomUUID(), providerRef: 'unknown' }),
      ).rejects.toMatchObject({ reason: 'cardsNotAccepted' });
    });
    return;
  }

  test('describes a saved card by a reference, a brand and four digits only', async () => {
    expect(await saveCard(tokens.valid)).toEqual({
      providerRef: expect.any(String),
      brand: expect.any(String),
      lastFourDigits: expect.stringMatching(/^\d{4}$/),
    });
  });

  test('returns the first charge for a repeated idempotency key', async () => {
    const request = await createRequest(tokens.valid);
    const firstResult = await service.chargeCard(request);

    expect(firstResult.status).toBe('succeeded');
    expect(await service.chargeCard(request)).toEqual(firstResult);
  });

  test('makes a new charge for a new idempotency key', async () => {
    const request = await createRequest(tokens.valid);
    const firstResult = await service.chargeCard(request);

    const secondResult = await service.chargeCard({ ...request, idempotencyKey: randomUUID() });

    expect(secondResult.providerRef).not.toBe(firstResult.providerRef);
  });

  test('reports a decline as a result, not as an error', async () => {
    const request = await createRequest(tokens.declining);

    expect(await service.chargeCard(request)).toEqual({ status: 'declined' });
  });

  test('accepts a repeated refund', async () => {
    const { providerRef } = await service.chargeCard(await createRequest(tokens.valid));
    const request = { idempotencyKey: randomUUID(), providerRef };
    await service.refundCharge(request);

    await expect(service.refundCharge(request)).resolves.toBeUndefined();
  });
}
