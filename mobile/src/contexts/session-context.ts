import type { Community, Membership } from '@liftgate/domain/documents/community';
import type { UserDetails } from '@liftgate/domain/documents/user';

import type { UserScope } from '../services/user-scope';
import { createRequiredContext } from './required-context';

export interface Session {
  userDetails: UserDetails;
  /** Null until the user first creates or applies to a community. */
  membership: Membership | null;
  /** Null unless the membership is approved. */
  community: Community | null;
}

export const [UserScopeContext, useUserScope] =
  createRequiredContext<UserScope>('UserScopeContext');
export const [SessionContext, useSession] = createRequiredContext<Session>('SessionContext');

export function useUserId(): string {
  return useUserScope().userId;
}

export function useUserDetails(): UserDetails {
  return useSession().userDetails;
}

/** For screens that need a membership. Others read `useSession().membership`. */
export function useMembership(): Membership {
  const { membership } = useSession();
  if (!membership) throw new Error('useMembership was called for a user with no membership.');
  return membership;
}

/** For an approved member's screens. Others read `useSession().community`. */
export function useCommunity(): Community {
  const { community } = useSession();
  if (!community) throw new Error('useCommunity was called without an approved membership.');
  return community;
}
