import { createOwnDocumentPolicy, type UserDataPolicies } from '../accounts/user-data-policy';

export const licenceUserData = {
  driverLicences: createOwnDocumentPolicy('driverLicences'),
} satisfies Partial<UserDataPolicies>;
