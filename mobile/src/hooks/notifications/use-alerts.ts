import type { Notification } from '@liftgate/domain/documents/notification';
import { NOTIFICATION_RULES } from '@liftgate/domain/notification-rules';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useServices } from '../../contexts/services-context';
import { useMembership, useUserDetails, useUserId } from '../../contexts/session-context';
import { getVersionKey } from '../../services/push/watch-new-notifications';
import { readDocument } from '../../services/read-document';
import {
  describeNotification,
  describePickup,
  getMessageId,
} from '../../utils/describe-notification';
import { getNotificationUrl, isNotificationShownBy } from '../../utils/notification-destination';
import { useIsOnline } from '../use-is-online';
import { useVisibleRoute } from '../use-visible-route';
import { useMarkRead } from './use-mark-read';
import { useUnreadNotifications } from './use-unread-notifications';

/** Raises an alert for each new notification, except those that the open screen makes read. */
export function useAlerts(): void {
  const { clock, push, store } = useServices();
  const userId = useUserId();
  const { mutedAlertTopics } = useUserDetails();
  const { timeZone } = useMembership().community;
  const unreadNotifications = useUnreadNotifications();
  const route = useVisibleRoute();
  const isOnline = useIsOnline();
  const markRead = useMarkRead();

  const showAlert = useEffectEvent(async (notification: Notification) => {
    const { id, type, actorId } = notification;
    if (mutedAlertTopics.includes(NOTIFICATION_RULES[type].topic)) return;
    if (route && isNotificationShownBy(notification, route)) return;

    const messageId = getMessageId(notification);
    const [actor, message] = await Promise.all([
      actorId ? readDocument(store, 'users', actorId) : null,
      messageId ? readDocument(store, 'messages', messageId) : null,
    ]);
    const { title, body } = describeNotification(notification, actor, message);
    const pickup = message ? null : describePickup(notification, timeZone, clock.getNow());
    await push.showAlert({
      id,
      title,
      body: pickup ? `${body}\n${pickup}` : body,
      url: getNotificationUrl(notification),
    });
  });

  useEffect(() => {
    const logFailure = (error: unknown) => console.warn('Showing an alert failed.', error);
    push.registerDevice(userId).catch(logFailure);
    return push.onMessage(userId, (notification) => void showAlert(notification).catch(logFailure));
  }, [push, userId]);

  // A refused write returns to the unread list, and must not be retried in an infinite loop.
  const markedKeys = useRef(new Set<string>());
  useEffect(() => {
    if (!route || !isOnline) return;
    for (const notification of unreadNotifications ?? []) {
      const key = getVersionKey(notification);
      if (markedKeys.current.has(key) || !isNotificationShownBy(notification, route)) continue;
      markedKeys.current.add(key);
      markRead(notification);
    }
  }, [isOnline, markRead, route, unreadNotifications]);

  const unreadCount = unreadNotifications?.length;
  useEffect(() => {
    if (unreadCount !== undefined) void push.setBadgeCount(unreadCount);
  }, [push, unreadCount]);
}
