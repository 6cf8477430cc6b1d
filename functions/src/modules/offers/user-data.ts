import { deleteAll } from '../../database/bulk-operations';
import type { ServerDocuments } from '../../database/database';
import type { Services } from '../../services/services';
import { createOwnedDocumentsPolicy, type UserDataPolicies } from '../accounts/user-data-policy';

export async function deleteForEitherParty(
  { database }: Services,
  name: keyof Pick<ServerDocuments, 'offers' | 'seriesOffers' | 'trustedDrivers'>,
  userId: string,
): Promise<void> {
  await deleteAll(database.collection(name).where('riderId', '==', userId));
  await deleteAll(database.collection(name).where('driverId', '==', userId));
}

export const offerUserData = {
  offers: {
    ...createOwnedDocumentsPolicy('offers', 'driverId'),
    eraseData: (services, userId) => deleteForEitherParty(services, 'offers', userId),
  },
  trustedDrivers: {
    ...createOwnedDocumentsPolicy('trustedDrivers', 'riderId'),
    eraseData: (services, userId) => deleteForEitherParty(services, 'trustedDrivers', userId),
  },
} satisfies Partial<UserDataPolicies>;
