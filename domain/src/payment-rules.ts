import { DateTime } from 'luxon';

import type {
  PaymentAccount,
  PaymentMode,
  PayoutAccount,
  RideTransaction,
} from './documents/payment';
import { DAY_MS, type EpochMs } from './time';

export const CHARGE_RETRY_DELAY_MS = DAY_MS;

/** Returns the calendar month of `time` in `timeZone`, as `YYYY-MM`. */
export function getLocalMonth(time: EpochMs, timeZone: string): string {
  return DateTime.fromMillis(time, { zone: timeZone, locale: 'en' }).toFormat('yyyy-MM');
}

export function isCardMissing(account: PaymentAccount | null, mode: PaymentMode): boolean {
  return mode === 'card' && !account?.card;
}

/** Returns the payout account that may be shown to a rider who pays directly. */
export function getPaymentInstructions(account: PaymentAccount | null): PayoutAccount | null {
  return account?.isPayoutAccountPrivate ? null : (account?.payoutAccount ?? null);
}

/** A processor cannot pay out in cash, so card mode needs a bank account. */
export function canReceivePayouts(account: PaymentAccount | null, mode: PaymentMode): boolean {
  return mode === 'card'
    ? account?.payoutAccount?.method === 'bank'
    : getPaymentInstructions(account) !== null;
}

/** The automatic retry has failed too, so the rider must pay before requesting another ride. */
export function isOverdue({ status, retryAt }: RideTransaction): boolean {
  return status === 'failed' && retryAt === null;
}

/** A short code that finds the same payment on its receipt and on a statement. */
export function getPaymentReference({ id }: Pick<RideTransaction, 'id'>): string {
  // Rides of one series share the start of their ids, and rides of one day share the end.
  const characters = id.replace(/[^A-Za-z0-9]/g, '').toUpperCase();
  return `LG-${characters.slice(0, 4)}-${characters.slice(-6)}`;
}
