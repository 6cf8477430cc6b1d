import type { Pricing } from '../fare';
import type { Waypoint } from '../geography';
import type { IdentityDocumentSummary } from '../identity-document';
import type { MemberSearchFields } from '../member-search';
import type { SafetySettings } from '../safety-settings';
import type { EpochMs } from '../time';

/** `communities/{communityId}` */
export interface Community {
  id: string;
  name: string;
  gate: Waypoint;
  radiusKm: number;
  timeZone: string;
  countryCode: string;
  rulesText: string;
  /** `null` until an admin first changes `rulesText`. */
  rulesChangedAt: EpochMs | null;
  pricing: Pricing;
  maxAdvanceDays: number;
  safety: SafetySettings;
  /** Counts the memberships with one of `VERIFIED_STATUSES`. */
  memberCount: number;
  createdBy: string;
  createdAt: EpochMs;
}

/** `inviteCodes/{communityId}`: readable by admins only. */
export interface InviteCode {
  communityId: string;
  code: string;
  createdAt: EpochMs;
}

export type MembershipStatus = 'pending' | 'approved' | 'rejected' | 'suspended' | 'left';

/** An admin has verified the person, and they have not left. */
export const VERIFIED_STATUSES: MembershipStatus[] = ['approved', 'suspended'];

/** `memberships/{userId}`: a user has one membership at a time. Leaving blanks its details. */
export interface Membership extends MemberSearchFields {
  userId: string;
  communityId: string;
  /** Copied, because only approved members can read the community. */
  community: Pick<Community, 'name' | 'countryCode' | 'timeZone'>;
  role: 'member' | 'admin';
  status: MembershipStatus;
  /** The member was suspended during a trip: they can finish it and start nothing new. */
  isSuspensionPending: boolean;
  suspensionReason: string | null;
  name: string;
  unit: string;
  phone: string;
  /** `null` for the community's creator. */
  idDocument: IdentityDocumentSummary | null;
  /** Also identifies the version of the application that an admin decides on. */
  submittedAt: EpochMs;
  isResubmission: boolean;
  rejectReason: string | null;
  reviewedBy: string | null;
  reviewedAt: EpochMs | null;
}

export function isActiveAdmin({ role, status, isSuspensionPending }: Membership): boolean {
  return role === 'admin' && status === 'approved' && !isSuspensionPending;
}

export type AuditAction =
  | 'communityCreated'
  | 'applicationApproved'
  | 'applicationRejected'
  | 'licenceApproved'
  | 'licenceRejected'
  | 'licenceRevoked'
  | 'documentViewed'
  | 'memberPromoted'
  | 'memberDemoted'
  | 'memberSuspended'
  | 'memberReinstated'
  | 'memberRenamed'
  | 'announcementPosted'
  | 'announcementRemoved'
  | 'settingsChanged'
  | 'safetySettingsChanged'
  | 'inviteCodeRotated';

/** `auditEntries/{entryId}`: readable by admins only. */
export interface AuditEntry {
  id: string;
  communityId: string;
  action: AuditAction;
  actorId: string;
  /** The person the action applied to, or an announcement's author. */
  subjectId: string | null;
  /** A reason, a previous name or a title. Removed when the subject deletes their account. */
  note: string | null;
  changedSettings: CommunitySettingName[];
  at: EpochMs;
}

export type CommunitySettingName =
  'rulesText' | 'maxAdvanceDays' | Exclude<keyof Pricing, 'currency'> | keyof SafetySettings;
