import { useCommunity } from '../../contexts/session-context';
import { usePagedQuery } from '../data/use-paged-query';
import { useIsAdmin } from './use-is-admin';

const PAGE_SIZE = 50;

/** The pending applications, oldest first. It stays pending for a member who is not an admin. */
export function useApplicants() {
  const community = useCommunity();
  const isAdmin = useIsAdmin();
  return usePagedQuery(
    isAdmin
      ? {
          collection: 'memberships',
          where: [
            ['communityId', '==', community.id],
            ['status', '==', 'pending'],
          ],
          orderBy: [['submittedAt', 'asc']],
          limit: PAGE_SIZE,
        }
      : null,
  );
}
