import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { useOpenSettings } from '../../hooks/use-open-settings';
import { Notice } from '../shared/notice';

/**
 * From Android 14 only the user can allow exact alarms, and without them a reminder can be up to
 * an hour late. expo-notifications does not report whether they are allowed.
 */
export function LateRemindersNotice() {
  const { t } = useTranslation('notifications');
  const openSettings = useOpenSettings();

  if (Platform.OS !== 'android') return null;
  return (
    <Notice
      icon="alarm-outline"
      message={t('lateReminders.message')}
      action={{ label: t('lateReminders.action'), onPress: openSettings }}
    />
  );
}
