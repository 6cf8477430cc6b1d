import { CHUNK_SIZE_BYTES, type UploadChunkInput } from '@liftgate/domain/identity-document';

import { ProcedureError } from '../../api/procedure-error';
import type { UserContext } from '../../api/trpc';
import { detectContentType } from './detect-content-type';
import { getChunkReference, requireOwnDocument } from './identity-document-store';

export async function uploadChunk(
  context: UserContext,
  { documentId, chunkIndex, base64 }: UploadChunkInput,
): Promise<void> {
  const { services } = context;
  const bytes = Buffer.from(base64, 'base64');
  // Refuses a file of the wrong type before the rest of it is sent.
  if (chunkIndex === 0) await detectContentType(bytes);

  await services.database.runTransaction(async (transaction) => {
    const document = await requireOwnDocument(transaction, context, documentId);
    if (document.contentType !== null) return;
    const remainingBytes = document.sizeBytes - chunkIndex * CHUNK_SIZE_BYTES;
    if (bytes.length !== Math.min(remainingBytes, CHUNK_SIZE_BYTES)) {
      throw new ProcedureError('invalidInput', { fields: 'chunkIndex, base64' });
    }
    transaction.set(getChunkReference(services, documentId, chunkIndex), { bytes });
  });
}
