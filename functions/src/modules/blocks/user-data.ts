import { FieldValue } from 'firebase-admin/firestore';

import { deleteAll, updateAll } from '../../database/bulk-operations';
import { createOwnedDocumentsPolicy, type UserDataPolicies } from '../accounts/user-data-policy';

export const blockUserData = {
  blocks: {
    ...createOwnedDocumentsPolicy('blocks', 'blockerId'),
    async eraseData({ database }, userId) {
      await deleteAll(database.collection('blocks').where('blockerId', '==', userId));
      await deleteAll(database.collection('blocks').where('blockedId', '==', userId));
    },
  },
  hiddenMembers: {
    // An export would reveal who has blocked the user.
    exportData: null,
    async eraseData({ database }, userId) {
      const lists = database.collection('hiddenMembers');
      await updateAll(lists.where('userIds', 'array-contains', userId), {
        userIds: FieldValue.arrayRemove(userId),
      });
      await lists.doc(userId).delete();
    },
  },
} satisfies Partial<UserDataPolicies>;
