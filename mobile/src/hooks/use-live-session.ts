import { useEffect, useMemo, useState } from 'react';

import { useUserScope, type Session } from '../contexts/session-context';
import type { LiveResult } from './data/use-listener';
import { useLiveDocument } from './data/use-live-document';

/** Loads the documents that decide what the user may see. Screens read them from `useSession`. */
export function useLiveSession(): LiveResult<Session> {
  const scope = useUserScope();
  const userDetails = useLiveDocument('userDetails', scope.userId);
  const membership = useLiveDocument('memberships', scope.userId);
  const communityId = membership.data?.status === 'approved' ? membership.data.communityId : null;
  const community = useLiveDocument('communities', communityId);

  const [cachedCommunityId, setCachedCommunityId] = useState<string | null>(null);
  if (cachedCommunityId === null && communityId !== null) setCachedCommunityId(communityId);
  const hasLostMembership = cachedCommunityId !== null && cachedCommunityId !== communityId;

  useEffect(() => {
    if (hasLostMembership) scope.reset();
  }, [hasLostMembership, scope]);

  const data = useMemo(() => {
    if (hasLostMembership || !userDetails.data || membership.data === undefined) return undefined;
    if (communityId !== null && !community.data) return undefined;
    return {
      userDetails: userDetails.data,
      membership: membership.data,
      community: community.data ?? null,
    };
  }, [community.data, communityId, hasLostMembership, membership.data, userDetails.data]);

  const results = [userDetails, membership, community];
  const error = results.find((result) => result.error)?.error ?? null;
  return {
    data,
    isPending: data === undefined && error === null,
    error,
    refetch: () => results.forEach((result) => result.refetch()),
  };
}
