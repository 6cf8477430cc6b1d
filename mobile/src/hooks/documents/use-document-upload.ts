import {
  getChunkBase64,
  getChunkCount,
  type IdentityDocumentSummary,
} from '@liftgate/domain/identity-document';
import { useEffect, useRef, useState } from 'react';

import { useServices } from '../../contexts/services-context';
import type { PickedFile } from '../../services/files/file-picker-service';

export interface DocumentUpload {
  documentId: string;
  file: PickedFile;
  sentChunkCount: number;
  status: 'uploading' | 'failed' | 'complete';
  error: unknown;
}

/** Uploads one file at a time, in chunks. A retry continues from the first chunk that failed. */
export function useDocumentUpload(onComplete: (document: IdentityDocumentSummary) => void) {
  const { api, createId } = useServices();
  const [upload, setUpload] = useState<DocumentUpload | null>(null);
  const currentDocumentId = useRef<string | null>(null);

  // The document of a discarded form must not finish uploading.
  useEffect(
    () => () => {
      currentDocumentId.current = null;
    },
    [],
  );

  async function sendFile({ documentId, file, sentChunkCount }: DocumentUpload) {
    const { startUpload, uploadChunk, completeUpload } = api.identityDocuments;
    const { fileName, sizeBytes } = file;
    const isCancelled = () => currentDocumentId.current !== documentId;
    const updateUpload = (changes: Partial<DocumentUpload>) =>
      setUpload((current) =>
        current?.documentId === documentId ? { ...current, ...changes } : current,
      );

    updateUpload({ status: 'uploading', error: null });
    try {
      await startUpload.mutate({ documentId, fileName, sizeBytes });
      for (let index = sentChunkCount; index < getChunkCount(sizeBytes); index += 1) {
        if (isCancelled()) return;
        const base64 = getChunkBase64(file.base64, index);
        await uploadChunk.mutate({ documentId, chunkIndex: index, base64 });
        updateUpload({ sentChunkCount: index + 1 });
      }
      const document = await completeUpload.mutate({ documentId });
      if (isCancelled()) return;
      updateUpload({ status: 'complete' });
      onComplete(document);
    } catch (error) {
      updateUpload({ status: 'failed', error });
    }
  }

  return {
    upload,
    startUpload(file: PickedFile) {
      const newUpload: DocumentUpload = {
        documentId: createId(),
        file,
        sentChunkCount: 0,
        status: 'uploading',
        error: null,
      };
      currentDocumentId.current = newUpload.documentId;
      setUpload(newUpload);
      void sendFile(newUpload);
    },
    retryUpload() {
      if (upload) void sendFile(upload);
    },
    cancelUpload() {
      currentDocumentId.current = null;
      setUpload(null);
    },
  };
}
