import {
  createOwnedDocumentsPolicy,
  deleteAll,
  updateAll,
  type UserDataPolicies,
} from '../accounts/user-data-policy';

export const reportUserData = {
  reports: {
    // Reports about the user are never exported.
    ...createOwnedDocumentsPolicy('reports', 'reporterId'),
    // The user's own reports stay without their text, because the concern outlives the reporter.
    async eraseData({ database }, userId) {
      const reports = database.collection('reports');
      await deleteAll(reports.where('subjectId', '==', userId));
      await updateAll(reports.where('reporterId', '==', userId), { details: '', reply: '' });
    },
  },
} satisfies Partial<UserDataPolicies>;
