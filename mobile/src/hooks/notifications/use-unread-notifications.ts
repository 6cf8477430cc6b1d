import type { Notification } from '@liftgate/domain/documents/notification';

import { useUserId } from '../../contexts/session-context';
import { getUnreadNotificationsQuery } from '../../services/queries/notifications';
import { useLiveQuery } from '../data/use-live-query';

/** Newest first, and undefined while loading. */
export function useUnreadNotifications(): Notification[] | undefined {
  return useLiveQuery(getUnreadNotificationsQuery(useUserId())).data;
}
