import {
  createOwnedDocumentsPolicy,
  NO_USER_DATA,
  type UserDataPolicies,
} from '../accounts/user-data-policy';
import { deleteAnnouncements } from './delete-announcements';

export const announcementUserData = {
  announcements: {
    ...createOwnedDocumentsPolicy('announcements', 'authorId'),
    eraseData: (services, userId) => deleteAnnouncements(services, 'authorId', userId),
  },
  // Lasts until the next run of its job.
  announcementTasks: NO_USER_DATA,
} satisfies Partial<UserDataPolicies>;
