import {
  createOwnDocumentPolicy,
  createOwnedDocumentsPolicy,
  NO_USER_DATA,
  type UserDataPolicies,
} from './user-data-policy';

export const accountUserData = {
  // `deleteAccount` blanks the document. It stays, because it marks the account as deleted.
  users: { ...createOwnDocumentPolicy('users'), eraseData: null },
  userDetails: createOwnDocumentPolicy('userDetails'),
  vehicles: createOwnDocumentPolicy('vehicles'),
  savedAddresses: createOwnedDocumentsPolicy('savedAddresses', 'userId'),
  karmaEvents: createOwnedDocumentsPolicy('karmaEvents', 'userId'),
  accountDeletions: NO_USER_DATA,
  dataFormats: NO_USER_DATA,
  // These two hold only hashes and times, and expire within a day.
  signInCodes: NO_USER_DATA,
  rateLimits: NO_USER_DATA,
} satisfies Partial<UserDataPolicies>;
