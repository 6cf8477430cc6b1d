import { useUserId } from '../../contexts/session-context';
import { usePagedQuery } from '../data/use-paged-query';

const PAGE_SIZE = 30;

export function useKarmaEvents() {
  return usePagedQuery({
    collection: 'karmaEvents',
    where: [['userId', '==', useUserId()]],
    orderBy: [['at', 'desc']],
    limit: PAGE_SIZE,
  });
}
