import { MAX_MESSAGE_LENGTH, messageBodySchema } from '@liftgate/domain/chat';
import { useState } from 'react';

import { useChatOutbox } from '../../contexts/chat-outbox-context';
import { useServices } from '../../contexts/services-context';
import { useDiscardGuard } from '../use-discard-guard';

export function useMessageDraft(rideId: string) {
  const { clock, createId } = useServices();
  const outbox = useChatOutbox();
  const [text, setText] = useState('');
  const body = messageBodySchema.safeParse(text).data;
  useDiscardGuard(text.trim() !== '');

  function sendMessage(messageBody: string) {
    outbox.addMessage({ id: createId(), rideId, body: messageBody, queuedAt: clock.getNow() });
  }

  return {
    text,
    setText,
    canSend: body !== undefined,
    isTooLong: body === undefined && text.length > MAX_MESSAGE_LENGTH,
    sendMessage,
    sendDraft() {
      if (body === undefined) return;
      sendMessage(body);
      setText('');
    },
  };
}
