import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';

import { CameraPermissionError, FileTooLargeError, getPhotoGeometry } from './file-picker-service';
import { nativeFilePickerService } from './native-file-picker-service';

/** The cache directory: each file's text by URI. */
const mockFiles = new Map();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri) => ({
    size: mockFiles.get(uri).length,
    base64: async () => btoa(mockFiles.get(uri)),
    delete: () => mockFiles.delete(uri),
  })),
}));
jest.mock('expo-image-manipulator', () => {
  async function saveAsync({ format }) {
    mockFiles.set('encoded', format);
    return { uri: 'encoded' };
  }
  const context = {
    crop: () => context,
    resize: () => context,
    renderAsync: async () => ({ width: 4000, height: 3000, saveAsync }),
  };
  return { ImageManipulator: { manipulate: () => context }, SaveFormat: { JPEG: 'jpeg' } };
});

const LIBRARY_OPTIONS = { source: 'library', maxDimensionPx: 2400 };

function providePickedFile(picker, text) {
  mockFiles.set('picked', text);
  picker.mockResolvedValue({ assets: [{ uri: 'picked', name: 'id.pdf' }] });
}

beforeEach(() => mockFiles.clear());

test('returns a re-encoded photo and leaves no copy in the cache', async () => {
  providePickedFile(launchImageLibraryAsync, 'heic with exif');

  const file = await nativeFilePickerService.pickPhoto(LIBRARY_OPTIONS);

  expect(file).toEqual({ fileName: 'photo.jpg', sizeBytes: 4, base64: btoa('jpeg') });
  expect(mockFiles.size).toBe(0);
});

test('returns null when the user cancels', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await nativeFilePickerService.pickPhoto(LIBRARY_OPTIONS)).toBeNull();
});

test('rejects when the camera is denied', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  await expect(
    nativeFilePickerService.pickPhoto({ ...LIBRARY_OPTIONS, source: 'camera' }),
  ).rejects.toBeInstanceOf(CameraPermissionError);
});

test('rejects an oversized PDF and deletes its copy', async () => {
  providePickedFile(getDocumentAsync, '%PDF-1.7');

  await expect(nativeFilePickerService.pickPdf(7)).rejects.toBeInstanceOf(FileTooLargeError);

  expect(mockFiles.size).toBe(0);
});

test.each([
  [{ width: 3000, height: 4000 }, false, { width: 1800, height: 2400 }],
  [{ width: 800, height: 600 }, false, { width: 800, height: 600 }],
  [{ width: 800, height: 600 }, true, { width: 600, height: 600 }],
])('scales %j with isSquare %s to %j', (image, isSquare, expectedSize) => {
  expect(getPhotoGeometry(image, { ...LIBRARY_OPTIONS, isSquare }).size).toEqual(expectedSize);
});
