import { useUnreadNotifications } from '../notifications/use-unread-notifications';

export function useUnreadMessageCount(rideId: string): number {
  const notification = useUnreadNotifications()?.find(
    (unread) => unread.type === 'messageReceived' && unread.rideId === rideId,
  );
  return Number(notification?.params.count ?? 0);
}
