import {
  DOCUMENT_CONTENT_TYPES,
  type DocumentContentType,
} from '@liftgate/domain/identity-document';
import { fileTypeFromBuffer } from 'file-type';

import { ProcedureError } from '../../api/procedure-error';

/** Identifies a document by its content, and throws unless it is a PDF, a JPEG or a PNG. */
export async function detectContentType(firstChunk: Buffer): Promise<DocumentContentType> {
  const fileType = await fileTypeFromBuffer(firstChunk);
  const contentType = DOCUMENT_CONTENT_TYPES.find((candidate) => candidate === fileType?.mime);
  if (!contentType) throw new ProcedureError('documentTypeUnsupported');
  return contentType;
}
