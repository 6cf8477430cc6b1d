import type { IdentityDocumentSummary } from '@liftgate/domain/identity-document';
import type { EpochMs } from '@liftgate/domain/time';
import type { Transaction } from 'firebase-admin/firestore';

import { ProcedureError } from '../../api/procedure-error';
import type { UserContext } from '../../api/trpc';
import { readDocument } from '../../database/read-documents';
import type { Services } from '../../services/services';
import { requireOwnDocument } from './identity-document-store';

/** `attach` shares the document with the admins of `communityId`, and keeps it for review. */
export async function prepareDocumentAttachment(
  transaction: Transaction,
  context: UserContext,
  { documentId, communityId }: { documentId: string; communityId: string },
): Promise<{ summary: IdentityDocumentSummary; attach: () => void }> {
  const document = await requireOwnDocument(transaction, context, documentId);
  const { id, fileName, contentType, sizeBytes } = document;
  if (contentType === null) throw new ProcedureError('documentIncomplete');
  const reference = context.services.database.collection('identityDocuments').doc(id);
  return {
    summary: { id, fileName, contentType, sizeBytes },
    attach: () => transaction.update(reference, { communityId, deleteAt: null }),
  };
}

/**
 * Returns the write that makes the document unreadable from `deleteAt`. Its chunks are deleted
 * outside `transaction`, because together they can exceed the size limit of one commit.
 */
export async function prepareDocumentExpiry(
  transaction: Transaction,
  { database }: Services,
  { ownerId, summary }: { ownerId: string; summary: IdentityDocumentSummary | null },
  deleteAt: EpochMs,
): Promise<() => void> {
  const documents = database.collection('identityDocuments');
  const document = summary && (await readDocument(transaction, documents.doc(summary.id)));
  return () => {
    // The id of a deleted document is free for another user's upload.
    if (document?.ownerId === ownerId) transaction.update(documents.doc(document.id), { deleteAt });
  };
}
