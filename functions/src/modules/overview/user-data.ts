import { NO_USER_DATA, type UserDataPolicies } from '../accounts/user-data-policy';

export const overviewUserData = { monthlyTotals: NO_USER_DATA } satisfies Partial<UserDataPolicies>;
