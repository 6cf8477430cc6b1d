import type { Notification, NotificationType } from '@liftgate/domain/documents/notification';
import { NOTIFICATION_RULES } from '@liftgate/domain/notification-rules';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radii, spacing, type Tone } from '../../constants/theme';
import { usePendingLink } from '../../contexts/pending-link-context';
import { useLiveDocument } from '../../hooks/data/use-live-document';
import { useMarkRead } from '../../hooks/notifications/use-mark-read';
import { useHasLargeText } from '../../hooks/use-font-scale';
import { useMember } from '../../hooks/use-member';
import { createThemedStyles } from '../../hooks/use-theme';
import {
  describeNotification,
  describePickup,
  getMessageId,
} from '../../utils/describe-notification';
import { formatTime } from '../../utils/format-time';
import { getNotificationUrl } from '../../utils/notification-destination';
import { IconTile } from '../shared/icon';
import { Pressable } from '../shared/pressable';
import { Stack } from '../shared/stack';
import { Text } from '../shared/text';
import { TOPIC_ICONS } from './topic-icons';

const TONES: Partial<Record<NotificationType, Tone>> = {
  rideCancelled: 'error',
  paymentFailed: 'error',
  rideExpired: 'warning',
  rideReplaced: 'warning',
  requestUnmatched: 'warning',
  tripOverdue: 'warning',
  paymentDue: 'warning',
  seriesOnHold: 'warning',
  seriesRouteUnavailable: 'warning',
  messageReceived: 'info',
};

/** Only a chat message is truncated, because Chat shows the rest of it. */
const MESSAGE_LINE_COUNT = 3;

interface NotificationRowProps {
  notification: Notification;
  timeZone: string;
  nowMs: number;
}

export function NotificationRow({ notification, timeZone, nowMs }: NotificationRowProps) {
  const { t } = useTranslation('notifications');
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const { setPendingUrl } = usePendingLink();
  const markRead = useMarkRead();
  const actor = useMember(notification.actorId);
  const message = useLiveDocument('messages', getMessageId(notification)).data;

  const { type, read: isRead } = notification;
  const { title, body } = describeNotification(notification, actor, message);
  const time = formatTime(notification.at, timeZone);
  const pickup = describePickup(notification, timeZone, nowMs);

  function openNotification() {
    if (!isRead) markRead(notification);
    setPendingUrl(getNotificationUrl(notification));
  }

  return (
    <Pressable
      label={[!isRead && t('unread'), title, body, pickup, time].filter(Boolean).join(', ')}
      onPress={openNotification}
      style={styles.row}
    >
      {!hasLargeText && (
        <IconTile name={TOPIC_ICONS[NOTIFICATION_RULES[type].topic]} tone={TONES[type]} />
      )}
      <Stack gap="none" fill>
        <Text variant={isRead ? 'body' : 'bodyStrong'}>{title}</Text>
        <Text
          variant="caption"
          color="textSecondary"
          numberOfLines={type === 'messageReceived' ? MESSAGE_LINE_COUNT : undefined}
        >
          {body}
        </Text>
        {pickup && (
          <Text variant="caption" color="primary">
            {pickup}
          </Text>
        )}
      </Stack>
      <Stack gap="sm" align="flex-end">
        <Text variant="caption" color="textSecondary">
          {time}
        </Text>
        {!isRead && <View style={styles.unreadDot} />}
      </Stack>
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  unreadDot: { width: 10, height: 10, borderRadius: radii.full, backgroundColor: colors.primary },
}));
