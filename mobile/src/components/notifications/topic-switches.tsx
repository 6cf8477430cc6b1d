import type { NotificationTopic } from '@liftgate/domain/notification-rules';
import { useTranslation } from 'react-i18next';

import { useNotificationSettings } from '../../hooks/notifications/use-notification-settings';
import { useIsOnline } from '../../hooks/use-is-online';
import { ListGroup } from '../shared/list-row';
import { SectionHeading } from '../shared/section-heading';
import { Stack } from '../shared/stack';
import { SwitchRow } from '../shared/switch-row';
import { Text } from '../shared/text';
import { TOPIC_ICONS } from './topic-icons';

const MUTED_FIELDS = { alert: 'mutedAlertTopics', email: 'mutedEmailTopics' } as const;

interface TopicSwitchesProps {
  channel: keyof typeof MUTED_FIELDS;
  title: string;
  hint: string;
  topics: readonly NotificationTopic[];
}

export function TopicSwitches({ channel, title, hint, topics }: TopicSwitchesProps) {
  const { t } = useTranslation('notifications');
  const settings = useNotificationSettings(MUTED_FIELDS[channel]);
  const isOnline = useIsOnline();

  return (
    <Stack gap="sm">
      <Stack gap="none">
        <SectionHeading title={title} />
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      </Stack>
      <ListGroup>
        {topics.map((topic) => (
          <SwitchRow
            key={topic}
            icon={TOPIC_ICONS[topic]}
            title={t(`topics.${topic}.${channel}`)}
            subtitle={channel === 'alert' ? t(`topics.${topic}.hint`) : undefined}
            value={settings.isEnabled(topic)}
            onChange={(isEnabled) => settings.setEnabled(topic, isEnabled)}
            isDisabled={!isOnline}
          />
        ))}
      </ListGroup>
    </Stack>
  );
}
