import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import {
  CameraPermissionError,
  type FilePickerService,
  FileTooLargeError,
  getPhotoGeometry,
  PHOTO_FILE_NAME,
  PHOTO_QUALITY,
  type PhotoOptions,
  type PickedFile,
} from './file-picker-service';

async function launchImagePicker({ source, isSquare }: PhotoOptions): Promise<ImagePickerResult> {
  const options = { allowsEditing: isSquare, aspect: [1, 1] as [number, number] };
  if (source === 'library') return launchImageLibraryAsync(options);
  if (!(await requestCameraPermissionsAsync()).granted) throw new CameraPermissionError();
  return launchCameraAsync(options);
}

/** Returns the URI of a new JPEG in the cache directory. */
async function encodePhoto(uri: string, options: PhotoOptions): Promise<string> {
  // The decoded size is after rotation; the size that the picker reports may be before it.
  const original = await ImageManipulator.manipulate(uri).renderAsync();
  const { crop, size } = getPhotoGeometry(original, options);
  const image = await ImageManipulator.manipulate(original).crop(crop).resize(size).renderAsync();
  return (await image.saveAsync({ format: SaveFormat.JPEG, compress: PHOTO_QUALITY })).uri;
}

async function readAndDeleteFile(
  uri: string,
  fileName: string,
  maxSizeBytes = Infinity,
): Promise<PickedFile> {
  const file = new File(uri);
  try {
    if (file.size > maxSizeBytes) throw new FileTooLargeError();
    return { fileName, sizeBytes: file.size, base64: await file.base64() };
  } finally {
    file.delete();
  }
}

/** Both pickers return a copy in the app's cache directory, never the user's own file. */
export const nativeFilePickerService: FilePickerService = {
  async pickPhoto(options) {
    const asset = (await launchImagePicker(options)).assets?.[0];
    if (!asset) return null;
    try {
      return await readAndDeleteFile(await encodePhoto(asset.uri, options), PHOTO_FILE_NAME);
    } finally {
      new File(asset.uri).delete();
    }
  },

  async pickPdf(maxSizeBytes) {
    const result = await getDocumentAsync({ type: 'application/pdf', copyToCacheDirectory: true });
    const asset = result.assets?.[0];
    return asset ? readAndDeleteFile(asset.uri, asset.name, maxSizeBytes) : null;
  },
};
