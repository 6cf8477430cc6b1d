import type { PaymentAccount, PaymentMode } from '@liftgate/domain/documents/payment';
import { useQuery } from '@tanstack/react-query';

import { useApi } from '../../contexts/api-context';
import { useUserId } from '../../contexts/session-context';
import { PERSISTED_QUERY } from '../../services/query-cache';
import { useLiveDocument } from '../data/use-live-document';

export interface PaymentSettings extends PaymentAccount {
  mode: PaymentMode;
}

/** The server's payment mode, with the user's card and payout account. */
export function usePaymentSettings() {
  const api = useApi();
  const mode = useQuery(
    api.payments.getPaymentMode.queryOptions(undefined, { meta: PERSISTED_QUERY }),
  );
  const account = useLiveDocument('paymentAccounts', useUserId());

  const data: PaymentSettings | undefined =
    mode.data && account.data !== undefined ? { ...account.data, mode: mode.data } : undefined;
  return {
    data,
    error: mode.error ?? account.error,
    refetch() {
      void mode.refetch();
      account.refetch();
    },
  };
}
