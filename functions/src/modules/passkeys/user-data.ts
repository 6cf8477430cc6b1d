import { createOwnedDocumentsPolicy, type UserDataPolicies } from '../accounts/user-data-policy';
import { listPasskeys } from './list-passkeys';

export const passkeyUserData = {
  passkeys: { ...createOwnedDocumentsPolicy('passkeys', 'userId'), exportData: listPasskeys },
} satisfies Partial<UserDataPolicies>;
