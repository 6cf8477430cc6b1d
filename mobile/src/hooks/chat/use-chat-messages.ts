import { useMemo, useSyncExternalStore } from 'react';

import { useChatOutbox } from '../../contexts/chat-outbox-context';
import { useUserId } from '../../contexts/session-context';
import { getMessagesQuery } from '../../services/queries/chat';
import { usePagedQuery, type PagedResult } from '../data/use-paged-query';

export interface ChatMessage {
  id: string;
  rideId: string;
  body: string;
  timeMs: number;
  status: 'received' | 'sent' | 'queued' | 'failed';
}

/** The ride's messages, oldest first, followed by those still in the outbox. */
export function useChatMessages(rideId: string): PagedResult<ChatMessage> {
  const userId = useUserId();
  const outbox = useChatOutbox();
  const outboxMessages = useSyncExternalStore(outbox.subscribe, outbox.getMessages);
  const stored = usePagedQuery(getMessagesQuery(rideId));

  const data = useMemo(() => {
    const unsent = outboxMessages
      .filter((message) => message.rideId === rideId)
      .map(({ id, body, queuedAt, hasFailed }): ChatMessage => ({
        id,
        rideId,
        body,
        timeMs: queuedAt,
        status: hasFailed ? 'failed' : 'queued',
      }));
    if (!stored.data && unsent.length === 0) return undefined;

    // Firestore lists a message from the moment it is written, before the server accepts it.
    const delivered = (stored.data ?? [])
      .filter(({ id }) => !unsent.some((message) => message.id === id))
      .map(({ id, body, sentAt, senderId }): ChatMessage => ({
        id,
        rideId,
        body,
        timeMs: sentAt,
        status: senderId === userId ? 'sent' : 'received',
      }));
    return [...delivered.reverse(), ...unsent];
  }, [outboxMessages, rideId, stored.data, userId]);

  return { ...stored, data };
}
