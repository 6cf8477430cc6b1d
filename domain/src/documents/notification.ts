import type { EpochMs } from '../time';

export type NotificationType =
  | 'offerReceived'
  | 'offerAccepted'
  | 'offerDeclined'
  | 'driverOnTheWay'
  | 'driverArrived'
  | 'tripStarted'
  | 'tripCompleted'
  | 'tripOverdue'
  | 'passengerDriverArrived'
  | 'passengerPickupOverdue'
  | 'passengerPickedUp'
  | 'passengerDroppedOff'
  | 'passengerTripOverdue'
  | 'passengerTripTimedOut'
  | 'boardingCodeLocked'
  | 'boardingConfirmed'
  | 'rideCancelled'
  | 'rideExpired'
  | 'offerAcceptedAutomatically'
  | 'rideReplaced'
  | 'requestUnmatched'
  | 'requestPosted'
  | 'requestOnYourWay'
  | 'seriesOnHold'
  | 'seriesRouteUnavailable'
  | 'seriesEnding'
  | 'seriesOfferReceived'
  | 'seriesOfferAccepted'
  | 'seriesOfferDeclined'
  | 'regularDriverAgreed'
  | 'regularDriverUnavailable'
  | 'regularRideSkipped'
  | 'regularRideNeedsLicence'
  | 'arrangementEnded'
  | 'arrangementPaused'
  | 'arrangementResumed'
  | 'arrangementTermsChanged'
  | 'messageReceived'
  | 'paymentSucceeded'
  | 'paymentReceived'
  | 'paymentFailed'
  | 'paymentDue'
  | 'paymentRefunded'
  | 'applicationReceived'
  | 'applicationApproved'
  | 'applicationRejected'
  | 'reportReceived'
  | 'reportResolved'
  | 'licenceRequired'
  | 'licenceReceived'
  | 'licenceApproved'
  | 'licenceRejected'
  | 'licenceRevoked'
  | 'licenceExpiring'
  | 'membershipSuspended'
  | 'membershipReinstated'
  | 'communityClosed'
  | 'announcementPosted'
  | 'promotedToAdmin'
  | 'demotedToMember'
  | 'memberRenamed';

/** `notifications/{notificationId}`: the reader's app or the email job turns it into text. */
export interface Notification {
  id: string;
  userId: string;
  type: NotificationType;
  rideId: string | null;
  /** The person the notification is about. */
  actorId: string | null;
  /** Values for the text: `scheduledAt` for a ride, `amountMinor` and `currency` for a payment. */
  params: Record<string, string | number>;
  read: boolean;
  at: EpochMs;
  /** When the email job next looks at it; `null` when no email is due. */
  emailAt: EpochMs | null;
}

/** `deviceTokens/{token}`: one for each signed-in phone, when the `PushService` has tokens. */
export interface DeviceToken {
  token: string;
  userId: string;
  platform: string;
}
