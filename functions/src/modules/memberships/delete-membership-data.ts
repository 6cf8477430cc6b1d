import { iteratePages } from '../../database/iterate-pages';
import type { Services } from '../../services/services';
import { deleteUserDocuments } from '../identity-documents/delete-documents';

/** Removes what the communities hold about a deleted account whose membership has ended. */
export async function deleteMembershipData(services: Services, userId: string): Promise<void> {
  const { database } = services;
  await deleteUserDocuments(services, userId);
  const auditEntries = database.collection('auditEntries').where('subjectId', '==', userId);
  for await (const page of iteratePages(auditEntries)) {
    await Promise.all(page.map((entry) => entry.ref.update({ note: null })));
  }
  const suspensions = database.collection('suspensions').where('userId', '==', userId);
  for await (const page of iteratePages(suspensions)) {
    await Promise.all(page.map((suspension) => suspension.ref.delete()));
  }
  await database.collection('memberships').doc(userId).delete();
}
