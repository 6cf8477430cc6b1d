import {
  createOwnDocumentPolicy,
  NO_USER_DATA,
  type UserDataPolicies,
} from '../accounts/user-data-policy';

export const licenceUserData = {
  driverLicences: createOwnDocumentPolicy('driverLicences'),
  // Lasts until the next run of its job.
  licenceNoticeTasks: NO_USER_DATA,
} satisfies Partial<UserDataPolicies>;
