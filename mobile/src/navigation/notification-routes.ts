import { NotificationSettingsScreen } from '../screens/notifications/notification-settings-screen';
import { NotificationsScreen } from '../screens/notifications/notifications-screen';
import type { ScreenDefinition } from './types';

export type NotificationParams = {
  Notifications: undefined;
  NotificationSettings: undefined;
};

export const notificationScreens: ScreenDefinition[] = [
  { name: 'Notifications', getComponent: () => NotificationsScreen, path: 'notifications' },
  {
    name: 'NotificationSettings',
    getComponent: () => NotificationSettingsScreen,
    path: 'notifications/settings',
  },
];
