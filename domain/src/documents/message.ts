import type { EpochMs } from '../time';

/** `messages/{messageId}`: created by its sender, and readable by the ride's parties. */
export interface Message {
  id: string;
  rideId: string;
  senderId: string;
  body: string;
  /** Stored as a server timestamp, so that the order depends on neither phone's clock. */
  sentAt: EpochMs;
  /** Set by the server once it has notified the recipient. */
  isNotified: boolean;
}
