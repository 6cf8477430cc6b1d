import { useTranslation } from 'react-i18next';

import type { SharingConsent } from '../../hooks/tracking/use-sharing-consent';
import { useOpenSettings } from '../../hooks/use-open-settings';
import { DetailLine } from '../shared/detail-line';
import { Notice } from '../shared/notice';
import { useOverlays } from '../shared/overlay-provider';
import { Stack } from '../shared/stack';

interface SharingStatusProps {
  consent: SharingConsent;
  riderName: string;
  isUnderWay: boolean;
}

/** Shows the driver the location-sharing status, and the action that restores it. */
export function SharingStatus({ consent, riderName: name, isUnderWay }: SharingStatusProps) {
  const { t } = useTranslation('tracking');
  const openSettings = useOpenSettings();
  const { showError } = useOverlays();

  if (consent.blocker) {
    return (
      <Notice
        tone="error"
        icon="location-outline"
        message={t(`permission.${consent.blocker}`, { name })}
        action={{ label: t('permission.openSettings'), onPress: openSettings }}
      />
    );
  }
  if (isUnderWay && !consent.isSharingEnabled) {
    return (
      <Notice
        tone="warning"
        icon="location-outline"
        message={t('sharing.inactive', { name })}
        action={{
          label: t('sharing.enable'),
          onPress: () => void consent.enableSharing().catch(showError),
        }}
      />
    );
  }
  return (
    <Stack align="center">
      <DetailLine
        icon="location-outline"
        text={t(isUnderWay ? 'sharing.active' : 'sharing.upcoming', { name })}
      />
    </Stack>
  );
}
