import type { Notification } from '@liftgate/domain/documents/notification';
import { NOTIFICATION_RULES } from '@liftgate/domain/notification-rules';

import type { RouteName, TabParams } from '../navigation/types';

interface Destination {
  /** The deep link's path. */
  path: string;
  /** The screens that show what the notification says, and the params that they then have. */
  routeNames: (RouteName | keyof TabParams)[];
  params?: Record<string, unknown>;
}

function getDestination({ type, rideId, params }: Notification): Destination {
  const { seriesId, recipient } = params;
  const rideRoutes: Omit<Destination, 'path'> = {
    routeNames: ['RideDetail', 'LiveTracking'],
    params: { rideId },
  };

  switch (NOTIFICATION_RULES[type].destination) {
    case 'ride':
      return { path: `rides/${rideId}`, ...rideRoutes };
    case 'tracking':
      return { path: `rides/${rideId}/tracking`, ...rideRoutes };
    case 'chat':
      return { path: `rides/${rideId}/chat`, routeNames: ['Chat'], params: { rideId } };
    case 'receipt':
      return {
        path: `receipts/${rideId}`,
        routeNames: ['Receipt'],
        params: { transactionId: rideId },
      };
    case 'series':
      return recipient === 'driver'
        ? { path: `series/${seriesId}/drive`, routeNames: ['DriveSeries'], params: { seriesId } }
        : { path: `series/${seriesId}`, routeNames: ['SeriesDetail'], params: { seriesId } };
    case 'drive':
      return { path: 'drive', routeNames: ['Drive'] };
    case 'admin':
      return { path: 'admin', routeNames: ['Admin'] };
    case 'announcements':
      return { path: 'announcements', routeNames: ['Announcements'] };
    case 'adminReports':
      return { path: 'admin?tab=reports', routeNames: ['Admin'], params: { tab: 'reports' } };
    case 'adminLicences':
      return { path: 'admin?tab=licences', routeNames: ['Admin'], params: { tab: 'licences' } };
    case 'reports':
      return { path: 'reports', routeNames: ['SentReports'] };
    case 'licence':
      return { path: 'licence', routeNames: ['DrivingLicence'] };
    case 'profile':
      return { path: 'profile', routeNames: ['Profile'] };
    case 'home':
      return { path: 'home', routeNames: ['Home', 'Pending'] };
  }
}

export function getNotificationUrl(notification: Notification): string {
  return `liftgate://${getDestination(notification).path}`;
}

export function isNotificationShownBy(
  notification: Notification,
  route: { name: string; params?: object },
): boolean {
  const { routeNames, params = {} } = getDestination(notification);
  const routeParams: Record<string, unknown> = { ...route.params };
  return (
    routeNames.some((name) => name === route.name) &&
    Object.entries(params).every(([name, value]) => routeParams[name] === value)
  );
}
