import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../contexts/services-context';
import { Notice } from '../shared/notice';
import { useOverlays } from '../shared/overlay-provider';

/** Renders nothing while alerts are allowed. Checks again on each return from Settings. */
export function BlockedAlertsNotice() {
  const { t } = useTranslation('notifications');
  const { links, push } = useServices();
  const { showError } = useOverlays();
  const { data: areAlertsAllowed } = useQuery({
    queryKey: ['alertPermission'],
    queryFn: () => push.areAlertsAllowed(),
    networkMode: 'always',
    staleTime: 0,
  });

  if (areAlertsAllowed !== false) return null;
  return (
    <Notice
      tone="warning"
      icon="notifications-off-outline"
      title={t('blocked.title')}
      message={t('blocked.message')}
      action={{
        label: t('blocked.action'),
        onPress: () => void links.openSettings().catch(showError),
      }}
    />
  );
}
