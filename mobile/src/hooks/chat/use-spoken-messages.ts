import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../contexts/services-context';
import { formatTime } from '../../utils/format-time';
import { useScreenReaderMessage } from '../use-screen-reader-message';
import type { ChatMessage } from './use-chat-messages';

/** An open chat raises no alert, so the screen reader speaks each message that arrives in it. */
export function useSpokenMessages(messages: ChatMessage[], sender: string, timeZone: string): void {
  const { t } = useTranslation('chat');
  const { clock } = useServices();
  const [openedAtMs] = useState(() => clock.getNow());
  const message = messages.findLast(({ status }) => status === 'received');

  useScreenReaderMessage(
    message && message.timeMs > openedAtMs
      ? t('messageLabel', {
          sender,
          detail: formatTime(message.timeMs, timeZone),
          body: message.body,
        })
      : null,
  );
}
