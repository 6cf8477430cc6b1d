import type { Notification } from '@liftgate/domain/documents/notification';
import { useCallback } from 'react';

import { useServices } from '../../contexts/services-context';

/** A failed write only leaves the notification unread, so it is logged and not shown. */
export function useMarkRead(): (notification: Notification) => void {
  const { push, store } = useServices();
  return useCallback(
    ({ id }) => {
      Promise.all([
        store.updateDocument('notifications', id, { read: true }),
        push.dismissAlert(id),
      ]).catch((error: unknown) => console.warn('Marking a notification as read failed.', error));
    },
    [push, store],
  );
}
