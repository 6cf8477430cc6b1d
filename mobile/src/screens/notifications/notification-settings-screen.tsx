import {
  EMAIL_TOPICS,
  NOTIFICATION_EMAIL_DELAY_MS,
  NOTIFICATION_TOPICS,
} from '@liftgate/domain/notification-rules';
import { MINUTE_MS } from '@liftgate/domain/time';
import { useTranslation } from 'react-i18next';

import { BlockedAlertsNotice } from '../../components/notifications/blocked-alerts-notice';
import { LateRemindersNotice } from '../../components/notifications/late-reminders-notice';
import { TopicSwitches } from '../../components/notifications/topic-switches';
import { FormScreen } from '../../components/shared/form-screen';
import { useUserDetails } from '../../contexts/session-context';

export function NotificationSettingsScreen() {
  const { t } = useTranslation('notifications');
  const { email } = useUserDetails();

  return (
    <FormScreen title={t('settings.title')}>
      <BlockedAlertsNotice />
      <TopicSwitches
        channel="alert"
        title={t('settings.alertsTitle')}
        hint={t('settings.alertsHint')}
        topics={NOTIFICATION_TOPICS}
      />
      <LateRemindersNotice />
      <TopicSwitches
        channel="email"
        title={t('settings.emailTitle')}
        hint={t('settings.emailHint', { email, minutes: NOTIFICATION_EMAIL_DELAY_MS / MINUTE_MS })}
        topics={EMAIL_TOPICS}
      />
    </FormScreen>
  );
}
