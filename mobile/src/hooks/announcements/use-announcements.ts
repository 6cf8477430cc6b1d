import { useCommunity } from '../../contexts/session-context';
import { usePagedQuery } from '../data/use-paged-query';

const PAGE_SIZE = 10;

/** Newest first. */
export function useAnnouncements() {
  return usePagedQuery({
    collection: 'announcements',
    where: [['communityId', '==', useCommunity().id]],
    orderBy: [['postedAt', 'desc']],
    limit: PAGE_SIZE,
  });
}
