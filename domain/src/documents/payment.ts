import type { EpochMs } from '../time';

/** `card`: a processor moves the money. `direct`: the rider pays the driver outside the app. */
export type PaymentMode = 'card' | 'direct';

export interface SavedCard {
  /** The processor's reference for the card. Card numbers are never stored. */
  providerRef: string;
  brand: string;
  lastFourDigits: string;
}

export type PayoutAccount =
  { method: 'bank'; holderName: string; accountDetails: string } | { method: 'cash' };

/** `paymentAccounts/{userId}`: private to the user. A field is absent until it is first set. */
export interface PaymentAccount {
  card?: SavedCard | null;
  payoutAccount?: PayoutAccount | null;
  /** Whether it was saved in card mode, whose form promises that no neighbour sees it. */
  isPayoutAccountPrivate?: boolean;
}

export type TransactionKind = 'contribution' | 'cancellationFee';
export type TransactionStatus = 'pending' | 'succeeded' | 'failed' | 'refunded';

/** `transactions/{rideId}`: readable by its parties. It outlives their accounts. */
export interface RideTransaction {
  id: string;
  rideId: string;
  communityId: string;
  riderId: string;
  driverId: string;
  partyIds: string[];
  kind: TransactionKind;
  mode: PaymentMode;
  status: TransactionStatus;
  amountMinor: number;
  /** The ride-hail fare minus `amountMinor`; 0 for a cancellation fee. */
  savedMinor: number;
  currency: string;
  /** The month of `createdAt` in the community's time zone, as `YYYY-MM`. */
  month: string;
  /** How to pay the driver, while a direct payment is pending. */
  instructions: PayoutAccount | null;
  providerRef: string | null;
  /** A charge or refund is queued or sent, and its outcome is not recorded yet. */
  isProcessing: boolean;
  declineCount: number;
  /** When the one automatic retry runs. A failed transaction without it is overdue. */
  retryAt: EpochMs | null;
  createdAt: EpochMs;
  paidAt: EpochMs | null;
  refundedAt: EpochMs | null;
}

/** Sums of a user's succeeded transactions in one currency. */
export interface CurrencyTotals {
  earnedMinor: number;
  /** Keyed by `RideTransaction.month`. */
  earnedMinorByMonth: Record<string, number>;
  spentMinor: number;
  savedMinor: number;
}

/** `walletTotals/{userId}`: keyed by currency. A sum is absent until it is first added to. */
export type WalletTotals = Record<string, Partial<CurrencyTotals>>;
