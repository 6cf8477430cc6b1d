import { canReceivePayouts, isCardMissing, isOverdue } from '@liftgate/domain/payment-rules';

import { usePaymentSettings } from './use-payment-settings';
import { useFailedCharges } from './use-transactions';

/** What stops the user from requesting or offering. Nothing does until the data has loaded. */
export function usePaymentReadiness() {
  const settings = usePaymentSettings().data;
  const overduePayment = useFailedCharges().find(isOverdue) ?? null;

  function getRiderBlocker() {
    if (settings && isCardMissing(settings, settings.mode)) return 'cardRequired';
    return overduePayment ? 'paymentOverdue' : null;
  }

  return {
    riderBlocker: getRiderBlocker(),
    overduePayment,
    isPayoutAccountMissing: settings !== undefined && !canReceivePayouts(settings, settings.mode),
  } as const;
}
