import { useUserId } from '../../contexts/session-context';
import { useLiveDocument } from '../data/use-live-document';

/** The people whose requests a block hides from the user. */
export function useHiddenMembers() {
  const { data, isPending } = useLiveDocument('hiddenMembers', useUserId());
  return { isPending, isHidden: (userId: string) => data?.userIds.includes(userId) ?? false };
}
