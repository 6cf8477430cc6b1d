import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { ChatMessage } from '../../hooks/chat/use-chat-messages';
import { useNow } from '../../hooks/use-now';
import { formatDay } from '../../utils/format-time';
import { Stack } from '../shared/stack';
import { Text } from '../shared/text';
import { MessageBubble } from './message-bubble';

const CHAT_SCROLL_BEHAVIOUR = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.2 };

interface MessageListProps {
  messages: ChatMessage[];
  otherPartyName: string;
  timeZone: string;
  onStartReached: () => void;
}

export function MessageList({ messages, onStartReached, ...bubbleProps }: MessageListProps) {
  const nowMs = useNow();
  const listRef = useRef<FlashListRef<ChatMessage>>(null);
  const heightRef = useRef(0);

  const lastQueuedId = messages.findLast(({ status }) => status === 'queued')?.id;
  useEffect(() => {
    if (lastQueuedId) listRef.current?.scrollToEnd({ animated: false });
  }, [lastQueuedId]);

  /** Keeps the newest message in view when the keyboard or the offline banner takes its space. */
  function handleResize(height: number) {
    if (height < heightRef.current) listRef.current?.scrollToEnd({ animated: false });
    heightRef.current = height;
  }

  function renderMessage(message: ChatMessage, previous: ChatMessage | undefined) {
    const getDay = ({ timeMs }: ChatMessage) => formatDay(timeMs, bubbleProps.timeZone, nowMs);
    const day = getDay(message);
    return (
      <Stack gap="sm" style={styles.item}>
        {(!previous || getDay(previous) !== day) && (
          <Text variant="caption" color="textSecondary" align="center" style={styles.day}>
            {day}
          </Text>
        )}
        <MessageBubble message={message} {...bubbleProps} />
      </Stack>
    );
  }

  return (
    <View style={styles.list} onLayout={(event) => handleResize(event.nativeEvent.layout.height)}>
      <FlashList
        ref={listRef}
        data={messages}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => renderMessage(item, messages[index - 1])}
        maintainVisibleContentPosition={CHAT_SCROLL_BEHAVIOUR}
        onStartReached={onStartReached}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  item: { paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
  day: { paddingTop: spacing.md },
});
