import type { ScreenDefinition } from './types';

export type NotificationParams = {
  Notifications: undefined;
  NotificationSettings: undefined;
};

export const notificationScreens: ScreenDefinition[] = [];
