import { getTrustedDriverId } from '@liftgate/domain/documents/ride';

import { useUserId } from '../../contexts/session-context';
import { useLiveDocument } from '../data/use-live-document';
import { usePagedQuery } from '../data/use-paged-query';

const PAGE_SIZE = 20;

export function useTrustedDrivers() {
  return usePagedQuery({
    collection: 'trustedDrivers',
    where: [['riderId', '==', useUserId()]],
    limit: PAGE_SIZE,
  });
}

/** `data` is `null` when the user does not trust `driverId`. */
export function useTrustedDriver(driverId: string) {
  return useLiveDocument('trustedDrivers', getTrustedDriverId(useUserId(), driverId));
}
