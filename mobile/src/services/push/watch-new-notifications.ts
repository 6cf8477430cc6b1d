import type { Notification } from '@liftgate/domain/documents/notification';

import type { DocumentStore } from '../document-store';
import { getUnreadNotificationsQuery } from '../queries/notifications';

/** A chat's notification is rewritten for each message, and each version is new. */
export function getVersionKey({ id, params }: Notification): string {
  return `${id}/${params.messageId ?? ''}`;
}

/** Reports, oldest first, the unread notifications that arrive after the first snapshot. */
export function watchNewNotifications(
  store: DocumentStore,
  userId: string,
  listener: (notification: Notification) => void,
): () => void {
  const spec = getUnreadNotificationsQuery(userId);
  let previous: Notification[] | null = null;

  return store.watchQuery(spec, {
    onValue(notifications) {
      if (previous) {
        const knownKeys = new Set(previous.map(getVersionKey));
        // When a full result loses an entry, an older one replaces it.
        const oldestKnownAt = previous[spec.limit - 1]?.at ?? 0;
        notifications
          .filter((unread) => unread.at >= oldestKnownAt && !knownKeys.has(getVersionKey(unread)))
          .reverse()
          .forEach((notification) => listener(notification));
      }
      previous = notifications;
    },
    onError: (error) => console.warn('The notification listener ended.', error),
  });
}
