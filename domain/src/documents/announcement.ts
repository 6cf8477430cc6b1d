import type { EpochMs } from '../time';

/** `announcements/{announcementId}`: readable by the community's members. */
export interface Announcement {
  id: string;
  communityId: string;
  authorId: string;
  title: string;
  /** May be empty. */
  body: string;
  postedAt: EpochMs;
}
