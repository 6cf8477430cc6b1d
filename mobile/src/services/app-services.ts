import type { ComponentType } from 'react';

import type { ApiClient } from './api-client';
import type { AuthService } from './auth-service';
import type { CardCollectorProps } from './card-collector';
import type { Clock } from './clock';
import type { ConnectivityService } from './connectivity-service';
import type { DateTimePickerProps } from './date-time-picker';
import type { DocumentStore } from './document-store';
import type { DocumentViewerService } from './files/document-viewer-service';
import type { FilePickerService } from './files/file-picker-service';
import type { KeyValueStorage } from './key-value-storage';
import type { LinkService } from './link-service';
import type { LocationService } from './location/location-service';
import type { MapService } from './map/map-service';
import type { PasskeyService } from './passkeys/passkey-service';
import type { PushService } from './push/push-service';
import type { SharingService } from './sharing-service';
import type { TextSizeService } from './text-size-service';

/** What the app needs from Firebase and the API. */
export interface BackendServices {
  api: ApiClient;
  /** The base of the signed paths that the API returns. */
  apiUrl: string;
  auth: AuthService;
  clock: Clock;
  store: DocumentStore;
}

/** What the app needs from the phone. */
export interface DeviceServices {
  connectivity: ConnectivityService;
  /** Returns a random UUID. */
  createId: () => string;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  documentViewer: DocumentViewerService;
  filePicker: FilePickerService;
  links: LinkService;
  map: MapService;
  /** Null when passkeys are unavailable, which hides them. */
  passkeys: PasskeyService | null;
  sharing: SharingService;
  storage: KeyValueStorage;
  textSize: TextSizeService;
}

export interface AppServices extends BackendServices, DeviceServices {
  /** Built from the backend services, because it writes pings. */
  location: LocationService;
  /** Built from the backend services, because it listens for notifications. */
  push: PushService;
  /** Absent unless the deployment has a card processor. */
  CardCollector?: ComponentType<CardCollectorProps>;
}
