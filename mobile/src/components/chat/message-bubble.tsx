import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radii, spacing, type ColorName } from '../../constants/theme';
import type { ChatMessage } from '../../hooks/chat/use-chat-messages';
import { useFailedMessageActions } from '../../hooks/chat/use-failed-message-actions';
import { useIsOnline } from '../../hooks/use-is-online';
import { createThemedStyles } from '../../hooks/use-theme';
import { formatTime } from '../../utils/format-time';
import { Icon, type IconName } from '../shared/icon';
import { Pressable } from '../shared/pressable';
import { Row } from '../shared/stack';
import { Text } from '../shared/text';

interface Appearance {
  bodyColor: ColorName;
  detailColor: ColorName;
  icon?: IconName;
}

const APPEARANCES: Record<ChatMessage['status'], Appearance> = {
  received: { bodyColor: 'text', detailColor: 'textSecondary' },
  sent: { bodyColor: 'onPrimary', detailColor: 'onPrimary', icon: 'checkmark' },
  queued: {
    bodyColor: 'onPrimaryContainer',
    detailColor: 'onPrimaryContainer',
    icon: 'time-outline',
  },
  failed: { bodyColor: 'text', detailColor: 'error', icon: 'alert-circle' },
};

interface MessageBubbleProps {
  message: ChatMessage;
  otherPartyName: string;
  timeZone: string;
}

export function MessageBubble({ message, otherPartyName, timeZone }: MessageBubbleProps) {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const isOnline = useIsOnline();
  const showFailedActions = useFailedMessageActions(message);
  const { body, status } = message;
  const { bodyColor, detailColor, icon } = APPEARANCES[status];

  function getDetail() {
    if (status === 'failed') return t('status.failed');
    if (status === 'queued') return isOnline ? t('status.sending') : t('status.waiting');
    return formatTime(message.timeMs, timeZone);
  }

  const detail = getDetail();
  const sender = status === 'received' ? otherPartyName : t('you');
  const label = t('messageLabel', { sender, detail, body });
  const style = [styles.bubble, status !== 'received' && styles.own, styles[status]];
  const content = (
    <>
      <Text color={bodyColor} selectable={status !== 'failed'}>
        {body}
      </Text>
      <Row gap="xs" justify="flex-end">
        <Text variant="caption" color={detailColor}>
          {detail}
        </Text>
        {icon && <Icon name={icon} size={14} color={detailColor} />}
      </Row>
    </>
  );

  return status === 'failed' ? (
    <Pressable label={label} onPress={showFailedActions} style={style}>
      {content}
    </Pressable>
  ) : (
    <View accessible role="group" aria-label={label} style={style}>
      {content}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bubble: {
    maxWidth: '82%',
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.transparent,
  },
  own: { alignSelf: 'flex-end', borderBottomRightRadius: spacing.xs },
  received: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: spacing.xs,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  sent: { backgroundColor: colors.primary },
  queued: { backgroundColor: colors.primaryContainer },
  failed: { backgroundColor: colors.errorContainer },
}));
