import type { NotificationTopic } from '@liftgate/domain/notification-rules';

import type { IconName } from '../shared/icon';

export const TOPIC_ICONS: Record<NotificationTopic, IconName> = {
  rides: 'car-outline',
  messages: 'chatbubble-outline',
  reminders: 'alarm-outline',
  requests: 'hand-left-outline',
  payments: 'wallet-outline',
  community: 'people-outline',
};
