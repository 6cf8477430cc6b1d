import type { DocumentViewerService } from '@liftgate/mobile/src/services/files/document-viewer-service';
import {
  type FilePickerService,
  FileTooLargeError,
  getPhotoGeometry,
  PHOTO_FILE_NAME,
  PHOTO_QUALITY,
  type PhotoOptions,
  type PickedFile,
} from '@liftgate/mobile/src/services/files/file-picker-service';

function chooseFile(accept: string): Promise<File | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

function readBlob(blob: Blob, fileName: string): Promise<PickedFile> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.addEventListener('load', () => {
      const base64 = String(reader.result).split(',')[1] ?? '';
      resolve({ fileName, sizeBytes: blob.size, base64 });
    });
    reader.addEventListener('error', () => reject(reader.error));
    reader.readAsDataURL(blob);
  });
}

async function encodePhoto(file: File, options: PhotoOptions): Promise<Blob> {
  const image = await createImageBitmap(file);
  const { crop, size } = getPhotoGeometry(image, options);
  const cropped = await createImageBitmap(
    image,
    crop.originX,
    crop.originY,
    crop.width,
    crop.height,
  );
  const canvas = new OffscreenCanvas(size.width, size.height);
  canvas.getContext('2d')?.drawImage(cropped, 0, 0, size.width, size.height);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: PHOTO_QUALITY });
}

/** The browser's file chooser replaces the camera and the photo library. */
export const browserFilePickerService: FilePickerService = {
  async pickPhoto(options) {
    const file = await chooseFile('image/*');
    return file && readBlob(await encodePhoto(file, options), PHOTO_FILE_NAME);
  },

  async pickPdf(maxSizeBytes) {
    const file = await chooseFile('application/pdf');
    if (file && file.size > maxSizeBytes) throw new FileTooLargeError();
    return file && readBlob(file, file.name);
  },
};

export const browserDocumentViewerService: DocumentViewerService = {
  openPdf: async (url) => void window.open(url, '_blank', 'noopener'),
};
