import { listAll, updateAll } from '../../database/bulk-operations';
import type { Services } from '../../services/services';
import { type UserDataPolicies } from '../accounts/user-data-policy';

function queryRatings({ database }: Services, field: 'fromId' | 'toId', userId: string) {
  return database.collection('ratings').where(field, '==', userId);
}

export const ratingUserData = {
  ratings: {
    async exportData(services, userId) {
      const received = await listAll(queryRatings(services, 'toId', userId));
      return {
        given: await listAll(queryRatings(services, 'fromId', userId)),
        received: received.filter((rating) => rating.isPublished),
      };
    },
    // The stars stay, because averages count them. A comment about the user can name them.
    async eraseData(services, userId) {
      await updateAll(queryRatings(services, 'fromId', userId), { comment: null });
      await updateAll(queryRatings(services, 'toId', userId), { comment: null });
    },
  },
} satisfies Partial<UserDataPolicies>;
