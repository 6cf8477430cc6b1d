import type { PaymentMode, PayoutAccount, SavedCard } from '@liftgate/domain/documents/payment';

export interface ChargeRequest {
  /** A repeated key returns the first outcome and moves no money. */
  idempotencyKey: string;
  cardRef: string;
  amountMinor: number;
  currency: string;
  driverId: string;
  /** `null` when the driver has deleted their account since the ride. */
  payoutAccount: PayoutAccount | null;
}

export type ChargeResult = { status: 'succeeded'; providerRef: string } | { status: 'declined' };

export interface RefundRequest {
  /** A repeated key moves no money. */
  idempotencyKey: string;
  /** The `providerRef` of a succeeded charge, which is refunded in full. */
  providerRef: string;
}

/** A method that throws leaves the outcome unknown, and is called again with the same request. */
export interface PaymentService {
  mode: PaymentMode;
  /** Exchanges the card collector's `token`, or throws a `ProcedureError` such as `cardRejected`. */
  saveCard(request: { userId: string; token: string }): Promise<SavedCard>;
  chargeCard(request: ChargeRequest): Promise<ChargeResult>;
  refundCharge(request: RefundRequest): Promise<void>;
}
