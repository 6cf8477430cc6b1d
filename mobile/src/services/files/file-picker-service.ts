export interface PickedFile {
  fileName: string;
  sizeBytes: number;
  base64: string;
}

export interface PhotoOptions {
  source: 'camera' | 'library';
  /** A photo with a longer side is scaled down to this. */
  maxDimensionPx: number;
  isSquare?: boolean;
}

/** Each method resolves to `null` when the user cancels, and leaves no copy on the phone. */
export interface FilePickerService {
  /** Always re-encodes as JPEG, which converts HEIC and drops EXIF data such as the location. */
  pickPhoto(options: PhotoOptions): Promise<PickedFile | null>;
  /** Rejects with `FileTooLargeError` before it reads a file over `maxSizeBytes`. */
  pickPdf(maxSizeBytes: number): Promise<PickedFile | null>;
}

export class CameraPermissionError extends Error {}

export class FileTooLargeError extends Error {}

export const PHOTO_FILE_NAME = 'photo.jpg';
export const PHOTO_QUALITY = 0.8;

/** Returns the centred part of an image to keep, and the size to scale that part to. */
export function getPhotoGeometry(
  image: { width: number; height: number },
  { maxDimensionPx, isSquare = false }: PhotoOptions,
) {
  const shorterSide = Math.min(image.width, image.height);
  const width = isSquare ? shorterSide : image.width;
  const height = isSquare ? shorterSide : image.height;
  const scale = Math.min(1, maxDimensionPx / Math.max(width, height));
  return {
    crop: {
      originX: Math.floor((image.width - width) / 2),
      originY: Math.floor((image.height - height) / 2),
      width,
      height,
    },
    size: { width: Math.round(width * scale), height: Math.round(height * scale) },
  };
}
