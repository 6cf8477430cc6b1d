import { deleteAll } from '../../database/bulk-operations';
import { iteratePages } from '../../database/iterate-pages';
import { createOwnedDocumentsPolicy, type UserDataPolicies } from '../accounts/user-data-policy';

export const chatUserData = {
  messages: {
    ...createOwnedDocumentsPolicy('messages', 'senderId'),
    // The other party's messages go too, because they can name the user or their address.
    async eraseData({ database }, userId) {
      const rides = database.collection('rides').where('partyIds', 'array-contains', userId);
      for await (const page of iteratePages(rides)) {
        await Promise.all(
          page.map(({ id }) =>
            deleteAll(database.collection('messages').where('rideId', '==', id)),
          ),
        );
      }
    },
  },
} satisfies Partial<UserDataPolicies>;
