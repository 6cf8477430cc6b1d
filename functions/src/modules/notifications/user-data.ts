import { createOwnedDocumentsPolicy, type UserDataPolicies } from '../accounts/user-data-policy';

export const notificationUserData = {
  notifications: createOwnedDocumentsPolicy('notifications', 'userId'),
} satisfies Partial<UserDataPolicies>;
