import type { Pricing } from '../fare';
import type { Waypoint } from '../geography';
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
  pricing: Pricing;
  maxAdvanceDays: number;
  createdBy: string;
  createdAt: EpochMs;
}

export type MembershipStatus = 'pending' | 'approved' | 'rejected' | 'suspended' | 'left';

/** `memberships/{userId}`: a user has one membership at a time. */
export interface Membership {
  userId: string;
  communityId: string;
  role: 'member' | 'admin';
  status: MembershipStatus;
  /** The member was suspended during a trip: they can finish it and start nothing new. */
  isSuspensionPending: boolean;
  name: string;
  unit: string;
  phone: string;
}
