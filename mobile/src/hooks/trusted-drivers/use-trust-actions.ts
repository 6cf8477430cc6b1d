import { getTrustedDriverId } from '@liftgate/domain/documents/ride';
import { useTranslation } from 'react-i18next';

import { useOverlays } from '../../components/shared/overlay-provider';
import { useServices } from '../../contexts/services-context';
import { useUserId } from '../../contexts/session-context';
import { useMemberName } from '../use-member-name';

/** Firestore applies each write optimistically, and rolls it back if the server refuses it. */
export function useTrustActions(driverId: string) {
  const { t } = useTranslation('trustedDrivers');
  const { store } = useServices();
  const { showConfirmation, showError } = useOverlays();
  const riderId = useUserId();
  const name = useMemberName(driverId);
  const id = getTrustedDriverId(riderId, driverId);

  function writeTrust(isTrustedWithChildren: boolean) {
    store
      .setDocument('trustedDrivers', id, { riderId, driverId, isTrustedWithChildren })
      .catch(showError);
  }

  function setTrusted(isTrusted: boolean) {
    if (isTrusted) writeTrust(false);
    else store.deleteDocument('trustedDrivers', id).catch(showError);
  }

  function confirmChange(key: 'childrenConfirm' | 'removeConfirm') {
    return showConfirmation({
      title: t(`${key}.title`, { name }),
      message: t(`${key}.message`, { name }),
      confirmLabel: t(`${key}.confirm`),
      isDestructive: key === 'removeConfirm',
    });
  }

  async function setTrustedWithChildren(isTrusted: boolean) {
    if (!isTrusted || (await confirmChange('childrenConfirm'))) writeTrust(isTrusted);
  }

  async function confirmRemoval() {
    if (await confirmChange('removeConfirm')) setTrusted(false);
  }

  return { name, setTrusted, setTrustedWithChildren, confirmRemoval };
}
