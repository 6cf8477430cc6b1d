import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { getReactNativePersistence, type Persistence } from 'firebase/auth';

import type { DeviceServices } from './app-services';
import { nativeDocumentViewerService } from './files/native-document-viewer-service';
import { nativeFilePickerService } from './files/native-file-picker-service';
import { nativeMapService } from './map/native-map-service';
import { createNativeConnectivityService } from './native-connectivity-service';
import { NativeDateTimePicker } from './native-date-time-picker';
import { nativeLinkService } from './native-link-service';
import { nativeSharingService } from './native-sharing-service';
import { nativeTextSizeService } from './native-text-size-service';
import { createNativePasskeyService } from './passkeys/native-passkey-service';
import { createSecureStorage } from './secure-storage';

export function createNativeAuthPersistence(): Persistence {
  return getReactNativePersistence(createSecureStorage(AsyncStorage));
}

export function createNativeDeviceServices(): DeviceServices {
  return {
    connectivity: createNativeConnectivityService(),
    createId: randomUUID,
    DateTimePicker: NativeDateTimePicker,
    documentViewer: nativeDocumentViewerService,
    filePicker: nativeFilePickerService,
    links: nativeLinkService,
    map: nativeMapService,
    passkeys: createNativePasskeyService(),
    sharing: nativeSharingService,
    storage: AsyncStorage,
    textSize: nativeTextSizeService,
  };
}
