import { useQuery } from '@tanstack/react-query';

import { type ApiOutputs, useApi } from '../../contexts/api-context';

export type CommunityPreview = ApiOutputs['communities']['getCommunityPreview'];

export function useCommunityPreview(inviteCode: string | null) {
  return useQuery(
    useApi().communities.getCommunityPreview.queryOptions(
      { inviteCode },
      // With no code, the result depends on the user's application, which can change.
      inviteCode === null ? { gcTime: 0 } : {},
    ),
  );
}
