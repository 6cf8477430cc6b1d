import type { Report } from '@liftgate/domain/documents/moderation';

import { useCommunity, useUserId } from '../../contexts/session-context';
import { useIsAdmin } from '../admin/use-is-admin';
import { usePagedQuery } from '../data/use-paged-query';

const PAGE_SIZE = 30;

export function useSentReports() {
  return usePagedQuery({
    collection: 'reports',
    where: [
      ['communityId', '==', useCommunity().id],
      ['reporterId', '==', useUserId()],
    ],
    orderBy: [['createdAt', 'desc']],
    limit: PAGE_SIZE,
  });
}

/** The reports that are not about the user. It stays pending for a member who is not an admin. */
export function useReportQueue(status: Report['status']) {
  const community = useCommunity();
  const userId = useUserId();
  return usePagedQuery(
    useIsAdmin()
      ? {
          collection: 'reports',
          where: [
            ['communityId', '==', community.id],
            ['status', '==', status],
            ['subjectId', '!=', userId],
          ],
          orderBy: [status === 'open' ? ['createdAt', 'asc'] : ['resolvedAt', 'desc']],
          limit: PAGE_SIZE,
        }
      : null,
  );
}
