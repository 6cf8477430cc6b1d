import { updateAll } from '../../database/bulk-operations';
import { createOwnedDocumentsPolicy, type UserDataPolicies } from '../accounts/user-data-policy';

export const reportUserData = {
  reports: {
    // Reports about the user are never exported.
    ...createOwnedDocumentsPolicy('reports', 'reporterId'),
    // Reports stay without their text, so that deleting an account does not hide one from admins.
    async eraseData({ database }, userId) {
      const reports = database.collection('reports');
      for (const field of ['subjectId', 'reporterId']) {
        await updateAll(reports.where(field, '==', userId), { details: '', reply: '' });
      }
    },
  },
} satisfies Partial<UserDataPolicies>;
