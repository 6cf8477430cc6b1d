import { listAll } from '../../database/bulk-operations';
import { processDocuments } from '../../jobs/process-documents';
import type { Services } from '../../services/services';
import { type IdentityDocument, isExpired, listChunkReferences } from './identity-document-store';

/** Deletes the record last, so that the job finds the chunks again after a failure. */
async function deleteDocument(services: Services, document: IdentityDocument): Promise<void> {
  await Promise.all(listChunkReferences(services, document).map((chunk) => chunk.delete()));
  await services.database.collection('identityDocuments').doc(document.id).delete();
}

function listUserDocuments({ database }: Services, userId: string): Promise<IdentityDocument[]> {
  return listAll(database.collection('identityDocuments').where('ownerId', '==', userId));
}

export async function deleteExpiredUserDocuments(
  services: Services,
  userId: string,
): Promise<void> {
  for (const document of await listUserDocuments(services, userId)) {
    if (isExpired(services, document)) await deleteDocument(services, document);
  }
}

export async function deleteUserDocuments(services: Services, userId: string): Promise<void> {
  for (const document of await listUserDocuments(services, userId)) {
    await deleteDocument(services, document);
  }
}

export function deleteExpiredDocuments(services: Services): Promise<void> {
  return processDocuments(
    services.database
      .collection('identityDocuments')
      .where('deleteAt', '<=', services.clock.getTime()),
    (snapshot) => deleteDocument(services, snapshot.data()),
  );
}
