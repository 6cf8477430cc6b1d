import {
  createOwnDocumentPolicy,
  NO_USER_DATA,
  type UserDataPolicies,
} from '../accounts/user-data-policy';

export const licenceUserData = {
  driverLicences: createOwnDocumentPolicy('driverLicences'),
  // These two last until the next run of their jobs.
  licenceNoticeTasks: NO_USER_DATA,
  licenceRevocations: NO_USER_DATA,
} satisfies Partial<UserDataPolicies>;
