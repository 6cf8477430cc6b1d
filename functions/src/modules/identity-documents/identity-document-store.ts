import { type DocumentContentType, getChunkCount } from '@liftgate/domain/identity-document';
import type { EpochMs } from '@liftgate/domain/time';
import type { Transaction } from 'firebase-admin/firestore';

import { ProcedureError } from '../../api/procedure-error';
import type { UserContext } from '../../api/trpc';
import { readDocument } from '../../database/read-documents';
import type { Services } from '../../services/services';

/** `identityDocuments/{documentId}` */
export interface IdentityDocument {
  id: string;
  ownerId: string;
  /** The community whose admins can view it. `null` until the owner submits it. */
  communityId: string | null;
  fileName: string;
  sizeBytes: number;
  /** Detected from the bytes once every chunk is stored. From then on the chunks cannot change. */
  contentType: DocumentContentType | null;
  /** `null` while a decision is pending. */
  deleteAt: EpochMs | null;
}

/** `identityDocumentChunks/{documentId}_{chunkIndex}`: a Firestore document holds 1 MiB. */
export interface IdentityDocumentChunk {
  bytes: Buffer;
}

export function getChunkReference({ database }: Services, documentId: string, chunkIndex: number) {
  return database.collection('identityDocumentChunks').doc(`${documentId}_${chunkIndex}`);
}

export function listChunkReferences(services: Services, document: IdentityDocument) {
  return Array.from({ length: getChunkCount(document.sizeBytes) }, (_value, chunkIndex) =>
    getChunkReference(services, document.id, chunkIndex),
  );
}

export function isExpired({ clock }: Services, document: IdentityDocument): boolean {
  return document.deleteAt !== null && document.deleteAt <= clock.getTime();
}

export async function requireOwnDocument(
  transaction: Transaction,
  { services, userId }: UserContext,
  documentId: string,
): Promise<IdentityDocument> {
  const reference = services.database.collection('identityDocuments').doc(documentId);
  const document = await readDocument(transaction, reference);
  if (document?.ownerId !== userId || isExpired(services, document)) {
    throw new ProcedureError('documentUnavailable');
  }
  return document;
}
