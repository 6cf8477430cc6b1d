import type { Notification } from '@liftgate/domain/documents/notification';

/** A banner from the phone's notification centre. */
export interface Alert {
  /** An alert replaces an earlier one with the same id. */
  id: string;
  title: string;
  body: string;
  /** The deep link that a tap opens. */
  url: string;
}

export interface Reminder extends Alert {
  /** Epoch milliseconds on the phone's own clock. */
  deviceTimeMs: number;
}

export interface PushService {
  /** Requests the permission to show alerts, if the system still allows a prompt. */
  registerDevice(userId: string): Promise<void>;
  /** Called while the user is still signed in. Settles promptly when offline too. */
  unregisterDevice(): Promise<void>;
  /** Reports each notification that arrives from now on. Returns the unsubscribe function. */
  onMessage(userId: string, listener: (notification: Notification) => void): () => void;
  /** Reports the `url` of each tapped alert, including the one that launched the app. */
  onAlertOpened(listener: (url: string) => void): () => void;
  areAlertsAllowed(): Promise<boolean>;
  showAlert(alert: Alert): Promise<void>;
  dismissAlert(id: string): Promise<void>;
  /** Replaces all scheduled reminders. They fire while the app is closed too. */
  setReminders(reminders: Reminder[]): Promise<void>;
  setBadgeCount(count: number): Promise<void>;
  /** Removes the shown alerts, the scheduled reminders and the badge. */
  clearAlerts(): Promise<void>;
}
