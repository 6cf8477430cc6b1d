import { listAll, updateAll } from '../../database/bulk-operations';
import type { Services } from '../../services/services';
import {
  createOwnDocumentPolicy,
  createOwnedDocumentsPolicy,
  NO_USER_DATA,
  type UserDataPolicies,
} from '../accounts/user-data-policy';
import { deleteUserDocuments } from '../identity-documents/delete-documents';

function queryAuditEntries({ database }: Services, field: 'actorId' | 'subjectId', userId: string) {
  return database.collection('auditEntries').where(field, '==', userId);
}

export const communityUserData = {
  memberships: createOwnDocumentPolicy('memberships'),
  suspensions: createOwnedDocumentsPolicy('suspensions', 'userId'),
  auditEntries: {
    async exportData(services, userId) {
      const about = await listAll(queryAuditEntries(services, 'subjectId', userId));
      const made = await listAll(queryAuditEntries(services, 'actorId', userId));
      return {
        about: about.map(({ action, note, at }) => ({ action, note, at })),
        made: made.map(({ action, at }) => ({ action, at })),
      };
    },
    eraseData: (services, userId) =>
      updateAll(queryAuditEntries(services, 'subjectId', userId), { note: null }),
  },
  identityDocuments: {
    ...createOwnedDocumentsPolicy('identityDocuments', 'ownerId'),
    eraseData: deleteUserDocuments,
  },
  // Erased with their document. The export lists each file and leaves out its bytes.
  identityDocumentChunks: NO_USER_DATA,
  communities: NO_USER_DATA,
  communityClosures: NO_USER_DATA,
  inviteCodes: NO_USER_DATA,
  rideReleases: NO_USER_DATA,
} satisfies Partial<UserDataPolicies>;
