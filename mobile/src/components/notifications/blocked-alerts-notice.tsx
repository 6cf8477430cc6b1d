import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../contexts/services-context';
import { useOpenSettings } from '../../hooks/use-open-settings';
import { Notice } from '../shared/notice';

/** Renders nothing while alerts are allowed. Checks again on each return from Settings. */
export function BlockedAlertsNotice() {
  const { t } = useTranslation('notifications');
  const { push } = useServices();
  const openSettings = useOpenSettings();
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
      action={{ label: t('blocked.action'), onPress: openSettings }}
    />
  );
}
