import { expect, test } from 'vitest';

import { testPaymentServiceContract } from '../../../tests/support/payment-service-contract';
import { createFakePaymentService } from './fake-payment-service';
import { TEST_CARDS } from './test-cards';

testPaymentServiceContract(createFakePaymentService(), {
  valid: TEST_CARDS.visa.token,
  declining: TEST_CARDS.declining.token,
});

test('declines a valid card when shouldDeclineCharge returns true', async () => {
  const service = createFakePaymentService({ shouldDeclineCharge: () => true });

  const result = await service.chargeCard({
    idempotencyKey: 'key',
    cardRef: TEST_CARDS.visa.token,
  });

  expect(result).toEqual({ status: 'declined' });
});
