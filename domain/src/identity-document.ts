import { z } from 'zod';

import { clientIdSchema, createLineSchema } from './schemas';

export const MAX_DOCUMENT_SIZE_MB = 10;
export const MAX_DOCUMENT_SIZE_BYTES = MAX_DOCUMENT_SIZE_MB * 1024 * 1024;
const MAX_FILE_NAME_LENGTH = 255;
export const DOCUMENT_RETENTION_DAYS = 30;
export const DOCUMENT_CONTENT_TYPES = ['application/pdf', 'image/jpeg', 'image/png'] as const;

/** A multiple of 3, so that a slice of a file's base64 text is the base64 text of one chunk. */
export const CHUNK_SIZE_BYTES = 384 * 1024;
const CHUNK_BASE64_LENGTH = (CHUNK_SIZE_BYTES / 3) * 4;

export type DocumentContentType = (typeof DOCUMENT_CONTENT_TYPES)[number];

/** What the owner and the admins see of a document without opening it. */
export interface IdentityDocumentSummary {
  id: string;
  fileName: string;
  contentType: DocumentContentType;
  sizeBytes: number;
}

export const documentReferenceSchema = z.strictObject({ documentId: clientIdSchema });

export const uploadStartSchema = documentReferenceSchema.extend({
  fileName: createLineSchema(MAX_FILE_NAME_LENGTH),
  sizeBytes: z.int().min(0),
});
export type UploadStartInput = z.infer<typeof uploadStartSchema>;

export const uploadChunkSchema = documentReferenceSchema.extend({
  chunkIndex: z.int().min(0),
  base64: z.string().min(1).max(CHUNK_BASE64_LENGTH).pipe(z.base64()),
});
export type UploadChunkInput = z.infer<typeof uploadChunkSchema>;

export function getChunkCount(sizeBytes: number): number {
  return Math.ceil(sizeBytes / CHUNK_SIZE_BYTES);
}

export function getChunkBase64(fileBase64: string, chunkIndex: number): string {
  return fileBase64.slice(chunkIndex * CHUNK_BASE64_LENGTH, (chunkIndex + 1) * CHUNK_BASE64_LENGTH);
}
