import { useLiveDocument } from './data/use-live-document';

/** A neighbour's public profile: undefined while loading, and null once they have left. */
export function useMember(userId: string | null) {
  return useLiveDocument('users', userId).data;
}
