import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { useServices } from '../../contexts/services-context';
import { Notice } from '../shared/notice';
import { useOverlays } from '../shared/overlay-provider';

/**
 * From Android 14 only the user can allow exact alarms, and without them a reminder can be up to
 * an hour late. expo-notifications does not report whether they are allowed.
 */
export function LateRemindersNotice() {
  const { t } = useTranslation('notifications');
  const { links } = useServices();
  const { showError } = useOverlays();

  if (Platform.OS !== 'android') return null;
  return (
    <Notice
      icon="alarm-outline"
      message={t('lateReminders.message')}
      action={{
        label: t('lateReminders.action'),
        onPress: () => void links.openSettings().catch(showError),
      }}
    />
  );
}
