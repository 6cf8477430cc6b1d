import type { IdentityDocumentSummary } from '@liftgate/domain/identity-document';
import { useState } from 'react';

import { useDocumentUpload } from './use-document-upload';

/** The state of a `DocumentField`. `onChangeId` receives '' when the document is removed. */
export function useDocumentField(
  initialDocument: IdentityDocumentSummary | null,
  onChangeId: (documentId: string) => void,
) {
  const [document, setDocument] = useState(initialDocument);

  function changeDocument(newDocument: IdentityDocumentSummary | null) {
    setDocument(newDocument);
    onChangeId(newDocument?.id ?? '');
  }

  const uploader = useDocumentUpload(changeDocument);

  function removeDocument() {
    uploader.cancelUpload();
    changeDocument(null);
  }

  return { document, uploader, removeDocument };
}
