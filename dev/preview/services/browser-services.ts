import type { DeviceServices } from '@liftgate/mobile/src/services/app-services';
import type { ConnectivityService } from '@liftgate/mobile/src/services/connectivity-service';
import type { KeyValueStorage } from '@liftgate/mobile/src/services/key-value-storage';
import { randomUUID } from 'expo-crypto';

import { previewMapService } from '../map/preview-map-service';
import { BrowserDateTimePicker } from './browser-date-time-picker';
import { browserDocumentViewerService, browserFilePickerService } from './browser-file-services';
import { browserLinkService } from './browser-link-service';
import { browserPasskeyService } from './browser-passkey-service';
import { browserSharingService } from './browser-sharing-service';
import { createPreviewTextSizeService } from './preview-text-size-service';

/** Session storage makes each tab a separate phone, and a reload its restart. */
const tabStorage: KeyValueStorage = {
  getItem: async (key) => sessionStorage.getItem(key),
  setItem: async (key, value) => sessionStorage.setItem(key, value),
  removeItem: async (key) => sessionStorage.removeItem(key),
};

const browserConnectivityService: ConnectivityService = {
  onChange(listener) {
    const reportState = () => listener(navigator.onLine);
    reportState();
    window.addEventListener('online', reportState);
    window.addEventListener('offline', reportState);
    return () => {
      window.removeEventListener('online', reportState);
      window.removeEventListener('offline', reportState);
    };
  },
};

export function createBrowserDeviceServices(): DeviceServices {
  return {
    connectivity: browserConnectivityService,
    createId: randomUUID,
    DateTimePicker: BrowserDateTimePicker,
    documentViewer: browserDocumentViewerService,
    filePicker: browserFilePickerService,
    links: browserLinkService,
    map: previewMapService,
    passkeys: browserPasskeyService,
    sharing: browserSharingService,
    storage: tabStorage,
    textSize: createPreviewTextSizeService(),
  };
}
