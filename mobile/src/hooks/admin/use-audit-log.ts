import { useCommunity } from '../../contexts/session-context';
import { usePagedQuery } from '../data/use-paged-query';

const PAGE_SIZE = 30;

export function useAuditLog() {
  return usePagedQuery({
    collection: 'auditEntries',
    where: [['communityId', '==', useCommunity().id]],
    orderBy: [['at', 'desc']],
    limit: PAGE_SIZE,
  });
}
