import type { IdentityDocumentSummary } from '@liftgate/domain/identity-document';

import { ProcedureError } from '../../api/procedure-error';
import type { UserContext } from '../../api/trpc';
import { requireData } from '../../database/read-documents';
import { detectContentType } from './detect-content-type';
import {
  getChunkReference,
  listChunkReferences,
  requireOwnDocument,
} from './identity-document-store';

export function completeUpload(
  context: UserContext,
  documentId: string,
): Promise<IdentityDocumentSummary> {
  const { services } = context;
  return services.database.runTransaction(async (transaction) => {
    const document = await requireOwnDocument(transaction, context, documentId);
    const chunks = await transaction.getAll(...listChunkReferences(services, document), {
      fieldMask: [],
    });
    if (!chunks.every((chunk) => chunk.exists)) throw new ProcedureError('documentIncomplete');
    const firstChunk = await transaction.get(getChunkReference(services, documentId, 0));
    const contentType = await detectContentType(requireData(firstChunk).bytes);

    transaction.update(services.database.collection('identityDocuments').doc(documentId), {
      contentType,
    });
    const { fileName, sizeBytes } = document;
    return { id: documentId, fileName, contentType, sizeBytes };
  });
}
