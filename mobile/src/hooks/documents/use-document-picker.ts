import { MAX_DOCUMENT_SIZE_BYTES } from '@liftgate/domain/identity-document';
import { useMutation } from '@tanstack/react-query';

import { useServices } from '../../contexts/services-context';
import type { PhotoOptions, PickedFile } from '../../services/files/file-picker-service';

/** Keeps the small print of an ID card legible, at about 1 MB. */
const MAX_PHOTO_DIMENSION_PX = 2400;

type DocumentSource = PhotoOptions['source'] | 'pdf';

export function useDocumentPicker(onPick: (file: PickedFile) => void) {
  const { filePicker } = useServices();
  return useMutation({
    async mutationFn(source: DocumentSource) {
      const file = await (source === 'pdf'
        ? filePicker.pickPdf(MAX_DOCUMENT_SIZE_BYTES)
        : filePicker.pickPhoto({ source, maxDimensionPx: MAX_PHOTO_DIMENSION_PX }));
      if (file) onPick(file);
    },
  });
}
