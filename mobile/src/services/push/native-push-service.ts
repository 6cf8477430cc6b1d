import * as Notifications from 'expo-notifications';

import { i18n } from '../../locales/i18n';
import type { DocumentStore } from '../document-store';
import type { Alert, PushService, Reminder } from './push-service';
import { watchNewNotifications } from './watch-new-notifications';

const CHANNEL_ID = 'alerts';

function toRequest({ id, title, body, url }: Alert) {
  return { identifier: id, content: { title, body, data: { url }, sound: true } };
}

async function replaceReminders(reminders: Reminder[]) {
  await Notifications.cancelAllScheduledNotificationsAsync();
  for (const reminder of reminders) {
    await Notifications.scheduleNotificationAsync({
      ...toRequest(reminder),
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: reminder.deviceTimeMs,
        channelId: CHANNEL_ID,
      },
    });
  }
}

/**
 * There is no push vendor, and so no device token. Alerts are local notifications, raised from
 * Firestore while the app runs; the server emails the important ones that stay unread.
 */
export function createNativePushService(store: DocumentStore): PushService {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  // Overlapping replacements could leave a cancelled ride's reminder scheduled.
  let lastReplacement = Promise.resolve();
  function setReminders(reminders: Reminder[]) {
    const replace = () => replaceReminders(reminders);
    lastReplacement = lastReplacement.then(replace, replace);
    return lastReplacement;
  }

  async function setBadgeCount(count: number) {
    await Notifications.setBadgeCountAsync(count);
  }

  return {
    async registerDevice() {
      // Android 13 shows the permission prompt only once the app has a channel.
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: i18n.t('channelName', { ns: 'notifications' }),
        importance: Notifications.AndroidImportance.HIGH,
      });
      const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
      if (!granted && canAskAgain) await Notifications.requestPermissionsAsync();
    },

    unregisterDevice: () => setReminders([]),

    onMessage: (userId, listener) => watchNewNotifications(store, userId, listener),

    onAlertOpened(listener) {
      function reportResponse(response: Notifications.NotificationResponse | null) {
        const url = response?.notification.request.content.data?.url;
        if (typeof url !== 'string') return;
        // The last response would otherwise be reported again when Android recreates the activity.
        Notifications.clearLastNotificationResponse();
        listener(url);
      }
      reportResponse(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(reportResponse);
      return () => subscription.remove();
    },

    areAlertsAllowed: async () => (await Notifications.getPermissionsAsync()).granted,

    async showAlert(alert) {
      await Notifications.scheduleNotificationAsync({
        ...toRequest(alert),
        trigger: { channelId: CHANNEL_ID },
      });
    },

    dismissAlert: (id) => Notifications.dismissNotificationAsync(id),
    setReminders,
    setBadgeCount,

    async clearAlerts() {
      await setReminders([]);
      await Notifications.dismissAllNotificationsAsync();
      await setBadgeCount(0);
    },
  };
}
