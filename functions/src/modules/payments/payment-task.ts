import type { RideTransaction } from '@liftgate/domain/documents/payment';
import { type EpochMs, MINUTE_MS } from '@liftgate/domain/time';
import type { Transaction } from 'firebase-admin/firestore';

import type { ChargeRequest, RefundRequest } from '../../services/payments/payment-service';
import type { Services } from '../../services/services';
import { readPaymentAccount } from './payment-readiness';

/** Longer than a processor call may take. After it, another worker repeats the call. */
export const PAYMENT_LEASE_MS = 2 * MINUTE_MS;

/**
 * `paymentTasks/{rideId}`: a processor call whose outcome is not recorded yet. Claiming the task
 * moves `dueAt` to the end of the lease. A stored `request` never changes, so a repeated call is
 * identical even if the rider has replaced their card.
 */
export type PaymentTask = { dueAt: EpochMs } & (
  | { operation: 'charge'; request: ChargeRequest | null }
  | { operation: 'refund'; request: RefundRequest }
);

/** Only a decline changes the key. */
function getChargeKey({ id, declineCount }: RideTransaction): string {
  return `${id}_charge_${declineCount + 1}`;
}

/** Builds the next charge from the parties' current accounts; `null` if the rider has no card. */
export async function createChargeRequest(
  transaction: Transaction,
  services: Services,
  payment: RideTransaction,
): Promise<ChargeRequest | null> {
  const [{ card }, { payoutAccount = null }] = await Promise.all([
    readPaymentAccount(transaction, services, payment.riderId),
    readPaymentAccount(transaction, services, payment.driverId),
  ]);
  if (!card) return null;
  return {
    idempotencyKey: getChargeKey(payment),
    cardRef: card.providerRef,
    amountMinor: payment.amountMinor,
    currency: payment.currency,
    driverId: payment.driverId,
    payoutAccount,
  };
}
