import { useCommunity } from '../../contexts/session-context';
import { usePagedQuery } from '../data/use-paged-query';

const REVIEW_PAGE_SIZE = 20;

/** The published ratings that `userId` received in this community, newest first. */
export function useReviews(userId: string) {
  const community = useCommunity();
  return usePagedQuery({
    collection: 'ratings',
    where: [
      ['communityId', '==', community.id],
      ['toId', '==', userId],
      ['isPublished', '==', true],
    ],
    orderBy: [['createdAt', 'desc']],
    limit: REVIEW_PAGE_SIZE,
  });
}
