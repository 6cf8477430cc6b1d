import { createOwnedDocumentsPolicy, type UserDataPolicies } from '../accounts/user-data-policy';

export const notificationUserData = {
  notifications: createOwnedDocumentsPolicy('notifications', 'userId'),
  deviceTokens: createOwnedDocumentsPolicy('deviceTokens', 'userId'),
} satisfies Partial<UserDataPolicies>;
