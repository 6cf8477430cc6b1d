import { useTranslation } from 'react-i18next';

import { useOverlays } from '../../components/shared/overlay-provider';
import { useChatOutbox } from '../../contexts/chat-outbox-context';
import { useServices } from '../../contexts/services-context';
import type { ChatMessage } from './use-chat-messages';

/** Returns the function that offers to resend, copy or delete a refused message. */
export function useFailedMessageActions({ id, rideId, body }: ChatMessage): () => void {
  const { t } = useTranslation('chat');
  const { clock, sharing } = useServices();
  const { showActionSheet, showError } = useOverlays();
  const outbox = useChatOutbox();

  return () =>
    showActionSheet({
      title: t('failed.title'),
      actions: [
        {
          label: t('failed.retry'),
          icon: 'refresh-outline',
          onPress: () => outbox.addMessage({ id, rideId, body, queuedAt: clock.getNow() }),
        },
        {
          label: t('failed.copy'),
          icon: 'copy-outline',
          onPress: () => void sharing.copyText(body).catch(showError),
        },
        {
          label: t('failed.delete'),
          icon: 'trash-outline',
          isDestructive: true,
          onPress: () => outbox.removeMessage(id),
        },
      ],
    });
}
