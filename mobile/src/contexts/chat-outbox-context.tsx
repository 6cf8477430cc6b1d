import { useEffect, useState, type ReactNode } from 'react';

import { createChatOutbox, type ChatOutbox } from '../services/chat/chat-outbox';
import { deliverMessage } from '../services/chat/deliver-message';
import { createRequiredContext } from './required-context';
import { useServices } from './services-context';
import { useUserScope } from './session-context';

const [ChatOutboxContext, useChatOutbox] = createRequiredContext<ChatOutbox>('ChatOutboxContext');

export { useChatOutbox };

/** Sends the user's queued messages, whichever screen is open. */
export function ChatOutboxProvider({ children }: { children: ReactNode }) {
  const services = useServices();
  const { userId, storage } = useUserScope();
  const [outbox] = useState(() =>
    createChatOutbox(storage, (message) => deliverMessage(services, userId, message)),
  );
  useEffect(() => outbox.start(), [outbox]);

  return <ChatOutboxContext value={outbox}>{children}</ChatOutboxContext>;
}
