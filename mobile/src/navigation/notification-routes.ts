import type { ScreenDefinition } from './types';

export type NotificationParams = {
  Notifications: undefined;
  NotificationSettings: undefined;
};

export const notificationScreens: ScreenDefinition[] = [
  {
    name: 'Notifications',
    getComponent: () =>
      require('../screens/notifications/notifications-screen').NotificationsScreen,
    path: 'notifications',
  },
  {
    name: 'NotificationSettings',
    getComponent: () =>
      require('../screens/notifications/notification-settings-screen').NotificationSettingsScreen,
    path: 'notifications/settings',
  },
];
