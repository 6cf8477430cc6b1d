import { useTranslation } from 'react-i18next';

import { useUnreadNotifications } from '../../hooks/notifications/use-unread-notifications';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { IconButton, type IconButtonVariant } from '../shared/icon-button';

export function NotificationBell({ variant = 'onHeader' }: { variant?: IconButtonVariant }) {
  const { t } = useTranslation('notifications');
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon="notifications-outline"
      label={t('title')}
      variant={variant}
      badgeCount={useUnreadNotifications()?.length}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
