import type { NotificationType } from './documents/notification';
import { DAY_MS, MINUTE_MS } from './time';

export const NOTIFICATION_EMAIL_DELAY_MS = 2 * MINUTE_MS;
export const NOTIFICATION_RETENTION_MS = 90 * DAY_MS;

/** The rider's comes before the late-cancellation fee starts; the driver's when they can set off. */
export const PICKUP_REMINDER_LEAD_MS = { rider: 15 * MINUTE_MS, driver: 30 * MINUTE_MS };

/** What a user can switch off. `firestore.rules` repeats this list. */
export const NOTIFICATION_TOPICS = [
  'rides',
  'messages',
  'reminders',
  'requests',
  'payments',
  'community',
] as const;

export type NotificationTopic = (typeof NOTIFICATION_TOPICS)[number];

export type NotificationDestination =
  | 'ride'
  | 'tracking'
  | 'chat'
  | 'receipt'
  | 'series'
  | 'drive'
  | 'admin'
  | 'announcements'
  | 'adminReports'
  | 'adminLicences'
  | 'reports'
  | 'licence'
  | 'profile'
  | 'home';

interface NotificationRule {
  topic: NotificationTopic;
  /** The screen that a tap opens. */
  destination: NotificationDestination;
  /** Emailed when still unread after `NOTIFICATION_EMAIL_DELAY_MS`. */
  isImportant: boolean;
}

/** Each type also has a title and a body in each language's `notification-texts.json`. */
export const NOTIFICATION_RULES: Record<NotificationType, NotificationRule> = {
  offerReceived: { topic: 'rides', destination: 'ride', isImportant: true },
  offerAccepted: { topic: 'rides', destination: 'ride', isImportant: true },
  offerAcceptedAutomatically: { topic: 'rides', destination: 'ride', isImportant: true },
  offerDeclined: { topic: 'rides', destination: 'drive', isImportant: false },
  driverOnTheWay: { topic: 'rides', destination: 'tracking', isImportant: true },
  driverArrived: { topic: 'rides', destination: 'tracking', isImportant: true },
  tripStarted: { topic: 'rides', destination: 'tracking', isImportant: false },
  tripCompleted: { topic: 'rides', destination: 'ride', isImportant: false },
  tripOverdue: { topic: 'rides', destination: 'tracking', isImportant: true },
  passengerDriverArrived: { topic: 'rides', destination: 'tracking', isImportant: true },
  passengerPickupOverdue: { topic: 'rides', destination: 'tracking', isImportant: true },
  passengerPickedUp: { topic: 'rides', destination: 'tracking', isImportant: true },
  passengerDroppedOff: { topic: 'rides', destination: 'ride', isImportant: true },
  passengerTripOverdue: { topic: 'rides', destination: 'tracking', isImportant: true },
  passengerTripTimedOut: { topic: 'rides', destination: 'tracking', isImportant: true },
  boardingCodeLocked: { topic: 'rides', destination: 'tracking', isImportant: true },
  boardingConfirmed: { topic: 'rides', destination: 'tracking', isImportant: false },
  rideCancelled: { topic: 'rides', destination: 'ride', isImportant: true },
  rideExpired: { topic: 'rides', destination: 'ride', isImportant: true },
  rideReplaced: { topic: 'rides', destination: 'ride', isImportant: true },
  requestUnmatched: { topic: 'rides', destination: 'ride', isImportant: true },
  requestPosted: { topic: 'requests', destination: 'drive', isImportant: false },
  requestOnYourWay: { topic: 'requests', destination: 'drive', isImportant: false },
  seriesOnHold: { topic: 'rides', destination: 'series', isImportant: true },
  seriesRouteUnavailable: { topic: 'rides', destination: 'series', isImportant: true },
  seriesEnding: { topic: 'rides', destination: 'series', isImportant: true },
  seriesOfferReceived: { topic: 'rides', destination: 'series', isImportant: true },
  seriesOfferAccepted: { topic: 'rides', destination: 'series', isImportant: true },
  seriesOfferDeclined: { topic: 'rides', destination: 'drive', isImportant: false },
  regularDriverAgreed: { topic: 'rides', destination: 'series', isImportant: true },
  regularDriverUnavailable: { topic: 'rides', destination: 'series', isImportant: true },
  regularRideSkipped: { topic: 'rides', destination: 'series', isImportant: true },
  regularRideNeedsLicence: { topic: 'rides', destination: 'licence', isImportant: true },
  arrangementEnded: { topic: 'rides', destination: 'series', isImportant: true },
  arrangementPaused: { topic: 'rides', destination: 'series', isImportant: true },
  arrangementResumed: { topic: 'rides', destination: 'series', isImportant: true },
  arrangementTermsChanged: { topic: 'rides', destination: 'series', isImportant: true },
  messageReceived: { topic: 'messages', destination: 'chat', isImportant: true },
  paymentSucceeded: { topic: 'payments', destination: 'receipt', isImportant: false },
  paymentReceived: { topic: 'payments', destination: 'receipt', isImportant: false },
  paymentFailed: { topic: 'payments', destination: 'receipt', isImportant: true },
  paymentDue: { topic: 'payments', destination: 'receipt', isImportant: true },
  paymentRefunded: { topic: 'payments', destination: 'receipt', isImportant: false },
  applicationReceived: { topic: 'community', destination: 'admin', isImportant: true },
  applicationApproved: { topic: 'community', destination: 'home', isImportant: true },
  applicationRejected: { topic: 'community', destination: 'home', isImportant: true },
  reportReceived: { topic: 'community', destination: 'adminReports', isImportant: true },
  reportResolved: { topic: 'community', destination: 'reports', isImportant: true },
  licenceRequired: { topic: 'community', destination: 'licence', isImportant: true },
  licenceReceived: { topic: 'community', destination: 'adminLicences', isImportant: true },
  licenceApproved: { topic: 'community', destination: 'licence', isImportant: true },
  licenceRejected: { topic: 'community', destination: 'licence', isImportant: true },
  licenceRevoked: { topic: 'community', destination: 'licence', isImportant: true },
  licenceExpiring: { topic: 'community', destination: 'licence', isImportant: true },
  membershipSuspended: { topic: 'community', destination: 'home', isImportant: true },
  membershipReinstated: { topic: 'community', destination: 'home', isImportant: true },
  communityClosed: { topic: 'community', destination: 'home', isImportant: true },
  announcementPosted: { topic: 'community', destination: 'announcements', isImportant: false },
  promotedToAdmin: { topic: 'community', destination: 'admin', isImportant: false },
  demotedToMember: { topic: 'community', destination: 'profile', isImportant: false },
  memberRenamed: { topic: 'community', destination: 'admin', isImportant: false },
};

export const EMAIL_TOPICS = NOTIFICATION_TOPICS.filter((topic) =>
  Object.values(NOTIFICATION_RULES).some((rule) => rule.topic === topic && rule.isImportant),
);
