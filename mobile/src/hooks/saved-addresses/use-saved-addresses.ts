import { MAX_SAVED_ADDRESSES } from '@liftgate/domain/saved-address';

import { useUserId } from '../../contexts/session-context';
import { useLiveQuery } from '../data/use-live-query';

/** The user's saved addresses, oldest first. */
export function useSavedAddresses() {
  const result = useLiveQuery({
    collection: 'savedAddresses',
    where: [['userId', '==', useUserId()]],
    limit: MAX_SAVED_ADDRESSES,
  });
  const data =
    result.data && [...result.data].sort((first, second) => first.createdAt - second.createdAt);
  return { ...result, data, isFull: data?.length === MAX_SAVED_ADDRESSES };
}
