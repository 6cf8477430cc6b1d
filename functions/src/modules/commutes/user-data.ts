import { createOwnDocumentPolicy, type UserDataPolicies } from '../accounts/user-data-policy';

export const commuteUserData = {
  driverPreferences: createOwnDocumentPolicy('driverPreferences'),
} satisfies Partial<UserDataPolicies>;
