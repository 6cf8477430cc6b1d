import type { Ride } from '@liftgate/domain/documents/ride';
import { useTranslation } from 'react-i18next';

import { useOverlays } from '../../components/shared/overlay-provider';
import { useServices } from '../../contexts/services-context';
import { useUserId } from '../../contexts/session-context';

/** Returns `null` when the ride holds no phone numbers. */
export function useCallOtherParty(ride: Ride): (() => void) | null {
  const { t } = useTranslation('tracking');
  const { links } = useServices();
  const { showToast } = useOverlays();
  const phone = useUserId() === ride.riderId ? ride.phones?.driver : ride.phones?.rider;
  if (!phone) return null;
  return () =>
    void links.openUrl(`tel:${phone}`).catch(() => showToast(t('callFailed', { phone })));
}
