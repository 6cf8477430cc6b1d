import type { TransactionStatus } from '@liftgate/domain/documents/payment';

import { useCommunity, useUserId } from '../../contexts/session-context';
import type { QuerySpec } from '../../services/document-store';
import { useLiveQuery } from '../data/use-live-query';
import { usePagedQuery } from '../data/use-paged-query';

const PAGE_SIZE = 20;
const MAX_UNSETTLED_COUNT = 3;

function useTransactionsSpec(limit: number, status?: TransactionStatus): QuerySpec<'transactions'> {
  return {
    collection: 'transactions',
    where: [
      ['communityId', '==', useCommunity().id],
      ['partyIds', 'array-contains', useUserId()],
      ...(status ? [['status', '==', status] as const] : []),
    ],
    orderBy: [['createdAt', 'desc']],
    limit,
  };
}

export function useTransactions() {
  return usePagedQuery(useTransactionsSpec(PAGE_SIZE));
}

/** The newest direct payments that wait for the driver's confirmation, in either role. */
export function usePendingDirectPayments() {
  const { data = [] } = useLiveQuery(useTransactionsSpec(MAX_UNSETTLED_COUNT, 'pending'));
  return data.filter((payment) => payment.mode === 'direct');
}

/** The user's own declined charges. The oldest comes first, as it is the first to be overdue. */
export function useFailedCharges() {
  const userId = useUserId();
  const spec = useTransactionsSpec(MAX_UNSETTLED_COUNT, 'failed');
  const { data = [] } = useLiveQuery({
    ...spec,
    where: [...spec.where, ['riderId', '==', userId]],
    orderBy: [['createdAt', 'asc']],
  });
  return data;
}
