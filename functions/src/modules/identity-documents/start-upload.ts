import {
  MAX_DOCUMENT_SIZE_BYTES,
  MAX_DOCUMENT_SIZE_MB,
  type UploadStartInput,
} from '@liftgate/domain/identity-document';
import { DAY_MS } from '@liftgate/domain/time';

import { ProcedureError } from '../../api/procedure-error';
import type { UserContext } from '../../api/trpc';
import { readDocument, readDocuments } from '../../database/read-documents';
import { checkRateLimit } from '../rate-limits/consume-rate-limit';
import { deleteExpiredUserDocuments } from './delete-documents';

const ABANDONED_UPLOAD_TTL_MS = DAY_MS;
export const UPLOAD_LIMIT = { name: 'documentUploads', maxCount: 20, windowMs: DAY_MS };

/** Reserves `documentId`, and deletes the caller's earlier uploads that were never submitted. */
export async function startUpload(
  { services, userId }: UserContext,
  { documentId, fileName, sizeBytes }: UploadStartInput,
): Promise<void> {
  if (sizeBytes === 0) throw new ProcedureError('documentEmpty');
  if (sizeBytes > MAX_DOCUMENT_SIZE_BYTES) {
    throw new ProcedureError('documentTooLarge', { maxSizeMb: MAX_DOCUMENT_SIZE_MB });
  }
  const documents = services.database.collection('identityDocuments');

  await services.database.runTransaction(async (transaction) => {
    const existing = await readDocument(transaction, documents.doc(documentId));
    if (existing?.ownerId === userId && existing.sizeBytes === sizeBytes) return;
    if (existing) throw new ProcedureError('invalidInput', { fields: 'documentId' });
    const recordUpload = await checkRateLimit(transaction, services, UPLOAD_LIMIT, userId);
    const replacedUploads = await readDocuments(
      transaction,
      documents.where('ownerId', '==', userId).where('communityId', '==', null),
    );

    const now = services.clock.getTime();
    recordUpload();
    for (const { id } of replacedUploads) transaction.update(documents.doc(id), { deleteAt: now });
    transaction.create(documents.doc(documentId), {
      id: documentId,
      ownerId: userId,
      communityId: null,
      fileName,
      sizeBytes,
      contentType: null,
      deleteAt: now + ABANDONED_UPLOAD_TTL_MS,
    });
  });
  await deleteExpiredUserDocuments(services, userId);
}
