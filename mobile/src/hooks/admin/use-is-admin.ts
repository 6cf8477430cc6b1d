import { isActiveAdmin } from '@liftgate/domain/documents/community';

import { useSession } from '../../contexts/session-context';

export function useIsAdmin(): boolean {
  const { membership } = useSession();
  return membership !== null && isActiveAdmin(membership);
}
