import type { Notification } from '@liftgate/domain/documents/notification';

import { useCommunity, useUserId } from '../../contexts/session-context';
import { getInboxQuery } from '../../services/queries/notifications';
import { formatDay } from '../../utils/format-time';
import { usePagedQuery } from '../data/use-paged-query';
import { useNow } from '../use-now';
import { useMarkRead } from './use-mark-read';
import { useUnreadNotifications } from './use-unread-notifications';

export interface InboxItem {
  notification: Notification;
  day: string;
  indexInDay: number;
  countInDay: number;
}

export function useInbox() {
  const { timeZone } = useCommunity();
  const nowMs = useNow();
  const query = usePagedQuery(getInboxQuery(useUserId()));
  const unreadNotifications = useUnreadNotifications() ?? [];
  const markRead = useMarkRead();

  const notificationsByDay = new Map<string, Notification[]>();
  for (const notification of query.data ?? []) {
    const day = formatDay(notification.at, timeZone, nowMs);
    notificationsByDay.set(day, [...(notificationsByDay.get(day) ?? []), notification]);
  }
  const items = [...notificationsByDay].flatMap(([day, notifications]) =>
    notifications.map((notification, indexInDay): InboxItem => ({
      notification,
      day,
      indexInDay,
      countInDay: notifications.length,
    })),
  );

  return {
    query,
    items,
    timeZone,
    nowMs,
    hasUnread: unreadNotifications.length > 0,
    markAllRead: () => unreadNotifications.forEach(markRead),
  };
}
