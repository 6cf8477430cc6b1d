import { useTranslation } from 'react-i18next';

import { useOverlays } from '../../components/shared/overlay-provider';
import { useLocationPermission } from '../use-location-permission';
import { useSharingRideId } from './use-sharing-ride-id';

export function useSharingConsent(rideId: string, riderName: string) {
  const { t } = useTranslation('tracking');
  const { showConfirmation, showErrorMessage } = useOverlays();
  const { permission, refreshPermission, requestPermission } = useLocationPermission();
  const { sharingRideId, setSharingRideId } = useSharingRideId();

  async function obtainPermission(): Promise<boolean> {
    const currentPermission = await refreshPermission();
    if (currentPermission !== 'undetermined') return currentPermission === 'granted';

    const hasAgreed = await showConfirmation({
      title: t('permission.title'),
      message: t('permission.explanation', { name: riderName }),
      confirmLabel: t('permission.confirm'),
      cancelLabel: t('permission.cancel'),
    });
    if (!hasAgreed) return false;

    const newPermission = await requestPermission();
    // Android lets the app prompt again after a first refusal, so no Settings notice appears yet.
    if (newPermission === 'undetermined') showErrorMessage(t('permission.required'));
    return newPermission === 'granted';
  }

  /** Explains and requests the permission where needed. Resolves to whether it was granted. */
  async function enableSharing(): Promise<boolean> {
    const isGranted = await obtainPermission();
    if (isGranted) setSharingRideId(rideId);
    return isGranted;
  }

  return {
    /** Set when only a change in Settings can allow sharing. */
    blocker: permission === 'denied' || permission === 'disabled' ? permission : null,
    isSharingEnabled: permission !== 'undetermined' && sharingRideId === rideId,
    enableSharing,
  };
}

export type SharingConsent = ReturnType<typeof useSharingConsent>;
