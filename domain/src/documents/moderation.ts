import type { IdentityDocumentSummary } from '../identity-document';
import type { ReportCategory, ReportKind, ReportOutcome } from '../reports';
import type { EpochMs, LocalDate } from '../time';

/** `reports/{reportId}`: readable by its reporter, and by every admin except its subject. */
export interface Report {
  id: string;
  communityId: string;
  reporterId: string;
  /** The person reported: the member, the ride's other party or the review's author. */
  subjectId: string;
  kind: ReportKind;
  /** The id of the ride, the user or the rating. */
  targetId: string;
  /** Copied, because admins cannot read rides. */
  rideScheduledAt: EpochMs | null;
  category: ReportCategory;
  details: string;
  status: 'open' | 'resolved';
  outcome: ReportOutcome | null;
  /** From the admin to the reporter. */
  reply: string;
  resolvedBy: string | null;
  resolvedAt: EpochMs | null;
  createdAt: EpochMs;
}

/** `blocks/{blockerId}_{blockedId}`: readable by the blocker only. */
export interface Block {
  blockerId: string;
  blockedId: string;
  /** True until the pair's offers, arrangements, rides and chats have been ended. */
  isReleasePending: boolean;
  createdAt: EpochMs;
}

export function getBlockId(blockerId: string, blockedId: string): string {
  return `${blockerId}_${blockedId}`;
}

/** `hiddenMembers/{userId}`: everyone with whom the user has a block, in either direction. */
export interface HiddenMembers {
  userIds: string[];
}

/** `driverLicences/{userId}`: the latest submission. Readable by its owner and the admins. */
export interface DriverLicence {
  userId: string;
  communityId: string;
  status: 'pending' | 'approved' | 'rejected' | 'revoked';
  document: IdentityDocumentSummary;
  /** As entered by the driver. Inclusive. */
  expiryDate: LocalDate;
  /** The last approved `expiryDate`. It stays in force while a renewal is pending or rejected. */
  approvedExpiryDate: LocalDate | null;
  /** Also identifies the submission that an admin decides on. */
  submittedAt: EpochMs;
  /** The admin's reason for a rejection or a revocation. */
  rejectReason: string | null;
  reviewedBy: string | null;
  reviewedAt: EpochMs | null;
  /** When the driver is reminded that `approvedExpiryDate` is near. */
  reminderAt: EpochMs | null;
}
