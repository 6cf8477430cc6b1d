import { announcementUserData } from '../announcements/user-data';
import { blockUserData } from '../blocks/user-data';
import { chatUserData } from '../chat/user-data';
import { communityUserData } from '../communities/user-data';
import { commuteUserData } from '../commutes/user-data';
import { licenceUserData } from '../licences/user-data';
import { notificationUserData } from '../notifications/user-data';
import { offerUserData } from '../offers/user-data';
import { overviewUserData } from '../overview/user-data';
import { passkeyUserData } from '../passkeys/user-data';
import { paymentUserData } from '../payments/user-data';
import { ratingUserData } from '../ratings/user-data';
import { reportUserData } from '../reports/user-data';
import { rideUserData } from '../rides/user-data';
import { seriesUserData } from '../series/user-data';
import { accountUserData } from './user-data';
import type { UserDataPolicies } from './user-data-policy';

/** A new collection fails to compile here until its module's `user-data.ts` gives it a policy. */
export const USER_DATA_POLICIES: UserDataPolicies = {
  ...accountUserData,
  ...passkeyUserData,
  ...communityUserData,
  ...announcementUserData,
  ...overviewUserData,
  ...rideUserData,
  ...offerUserData,
  ...seriesUserData,
  ...commuteUserData,
  ...paymentUserData,
  ...ratingUserData,
  ...chatUserData,
  ...blockUserData,
  ...licenceUserData,
  ...reportUserData,
  ...notificationUserData,
};
