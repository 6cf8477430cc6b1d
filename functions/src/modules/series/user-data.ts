import { createOwnedDocumentsPolicy, type UserDataPolicies } from '../accounts/user-data-policy';
import { deleteForEitherParty } from '../offers/user-data';

export const seriesUserData = {
  rideSeries: createOwnedDocumentsPolicy('rideSeries', 'riderId'),
  seriesOffers: {
    ...createOwnedDocumentsPolicy('seriesOffers', 'driverId'),
    eraseData: (services, userId) => deleteForEitherParty(services, 'seriesOffers', userId),
  },
} satisfies Partial<UserDataPolicies>;
