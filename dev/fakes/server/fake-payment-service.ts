import { ProcedureError } from '@liftgate/functions/src/api/procedure-error';
import type {
  ChargeRequest,
  ChargeResult,
  PaymentService,
} from '@liftgate/functions/src/services/payments/payment-service';

import { TEST_CARDS, type TestCard } from './test-cards';

/** `timeout` fails before the processor acts; `lostResponse` fails after it has acted. */
type NetworkFault = 'timeout' | 'lostResponse';

export interface FakePaymentService extends PaymentService {
  /** The charges that took money in this process. */
  charges: ChargeRequest[];
  /** The `providerRef` of each refund that returned money in this process. */
  refunds: string[];
  /** Applies to the next charge or refund only. */
  nextFault: NetworkFault | null;
}

interface FakePaymentOptions {
  /** Called once for each new idempotency key. */
  shouldDeclineCharge?: () => boolean | Promise<boolean>;
}

function findTestCard(token: string): TestCard | undefined {
  return Object.values(TEST_CARDS).find((card) => card.token === token);
}

/** A card's reference is its token, so any process can charge a card that another one saved. */
export function createFakePaymentService({
  shouldDeclineCharge = () => false,
}: FakePaymentOptions = {}): FakePaymentService {
  const chargeResultsByKey = new Map<string, Promise<ChargeResult>>();
  const refundKeys = new Set<string>();

  async function callProcessor<Result>(operation: () => Result | Promise<Result>): Promise<Result> {
    const fault = service.nextFault;
    service.nextFault = null;
    if (fault === 'timeout') throw new Error('The request failed because nextFault is timeout');
    const result = await operation();
    if (fault === 'lostResponse') {
      throw new Error('The response failed because nextFault is lostResponse');
    }
    return result;
  }

  async function createCharge(request: ChargeRequest): Promise<ChargeResult> {
    if ((await shouldDeclineCharge()) || findTestCard(request.cardRef)?.behaviour !== 'succeeds') {
      return { status: 'declined' };
    }
    service.charges.push(request);
    return { status: 'succeeded', providerRef: `charge_${request.idempotencyKey}` };
  }

  const service: FakePaymentService = {
    mode: 'card',
    charges: [],
    refunds: [],
    nextFault: null,
    async saveCard({ token }) {
      const card = findTestCard(token);
      if (!card || card.behaviour === 'rejectedOnSave') throw new ProcedureError('cardRejected');
      return { providerRef: token, brand: card.brand, lastFourDigits: card.lastFourDigits };
    },
    chargeCard: (request) =>
      callProcessor(() => {
        const result = chargeResultsByKey.get(request.idempotencyKey) ?? createCharge(request);
        chargeResultsByKey.set(request.idempotencyKey, result);
        return result;
      }),
    refundCharge: ({ idempotencyKey, providerRef }) =>
      callProcessor(() => {
        if (!refundKeys.has(idempotencyKey)) service.refunds.push(providerRef);
        refundKeys.add(idempotencyKey);
      }),
  };
  return service;
}
