import type { DocumentStore } from '@liftgate/mobile/src/services/document-store';
import type { Alert, PushService, Reminder } from '@liftgate/mobile/src/services/push/push-service';
import { watchNewNotifications } from '@liftgate/mobile/src/services/push/watch-new-notifications';

const MAX_TIMER_MS = 2 ** 31 - 1;

interface NotificationCentre {
  /** Every alert shown since the page loaded, oldest first. */
  alerts: Alert[];
  reminders: Reminder[];
  areAlertsAllowed: boolean;
  /** Taps an alert. */
  openAlert: (alert: Alert) => void;
}

declare global {
  /** Lets a browser test see and tap what a phone would show outside the app. */
  var notificationCentre: NotificationCentre;
}

/** Alerts also appear as desktop notifications, if the browser allows them. */
export function createBrowserPushService(store: DocumentStore): PushService {
  const desktopNotifications = new Map<string, Notification>();
  const openListeners = new Set<(url: string) => void>();
  let reminderTimers: ReturnType<typeof setTimeout>[] = [];

  const centre: NotificationCentre = {
    alerts: [],
    reminders: [],
    areAlertsAllowed: true,
    openAlert: ({ url }) => openListeners.forEach((listener) => listener(url)),
  };
  globalThis.notificationCentre = centre;

  async function showAlert(alert: Alert) {
    centre.alerts.push(alert);
    if (globalThis.Notification?.permission !== 'granted') return;
    const notification = new Notification(alert.title, { body: alert.body, tag: alert.id });
    notification.addEventListener('click', () => {
      window.focus();
      centre.openAlert(alert);
    });
    desktopNotifications.set(alert.id, notification);
  }

  async function setReminders(reminders: Reminder[]) {
    centre.reminders = reminders;
    reminderTimers.forEach(clearTimeout);
    reminderTimers = reminders
      .filter(({ deviceTimeMs }) => deviceTimeMs - Date.now() <= MAX_TIMER_MS)
      .map((reminder) =>
        setTimeout(() => void showAlert(reminder), reminder.deviceTimeMs - Date.now()),
      );
  }

  return {
    registerDevice: async () => void globalThis.Notification?.requestPermission(),
    unregisterDevice: () => setReminders([]),
    onMessage: (userId, listener) => watchNewNotifications(store, userId, listener),
    onAlertOpened(listener) {
      openListeners.add(listener);
      return () => void openListeners.delete(listener);
    },
    areAlertsAllowed: async () => centre.areAlertsAllowed,
    showAlert,
    dismissAlert: async (id) => desktopNotifications.get(id)?.close(),
    setReminders,
    setBadgeCount: async (count) => navigator.setAppBadge?.(count),
    async clearAlerts() {
      desktopNotifications.forEach((notification) => notification.close());
      await setReminders([]);
    },
  };
}
