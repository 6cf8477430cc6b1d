import type { NotificationTopic } from '@liftgate/domain/notification-rules';

import { useOverlays } from '../../components/shared/overlay-provider';
import { useServices } from '../../contexts/services-context';
import { useUserDetails, useUserId } from '../../contexts/session-context';

/** Firestore applies a write optimistically, and rolls it back if the server refuses it. */
export function useNotificationSettings(field: 'mutedAlertTopics' | 'mutedEmailTopics') {
  const { store } = useServices();
  const { showError } = useOverlays();
  const userId = useUserId();
  const mutedTopics = useUserDetails()[field];

  return {
    isEnabled: (topic: NotificationTopic) => !mutedTopics.includes(topic),
    setEnabled(topic: NotificationTopic, isEnabled: boolean) {
      const otherTopics = mutedTopics.filter((mutedTopic) => mutedTopic !== topic);
      const topics = isEnabled ? otherTopics : [...otherTopics, topic];
      store.updateDocument('userDetails', userId, { [field]: topics }).catch(showError);
    },
  };
}
