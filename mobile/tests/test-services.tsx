import { View } from 'react-native';

import type { AppServices } from '../src/services/app-services';
import type { DateTimePickerProps } from '../src/services/date-time-picker';
import { createMemoryStore } from './memory-store';
import { createTestApi, type ApiHandlers } from './test-api';
import { createTestLocationService } from './test-location-service';
import { testMapService } from './test-map-service';
import { createTestPushService } from './test-push-service';

/** A value that the app observes and the test changes. */
function createObservedValue<Value>(initialValue: Value) {
  const listeners = new Set<(value: Value) => void>();
  let value = initialValue;
  return {
    getValue: () => value,
    setValue(newValue: Value) {
      value = newValue;
      listeners.forEach((listener) => listener(value));
    },
    subscribe(listener: (value: Value) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

export function createMemoryStorage() {
  const items = new Map<string, string>();
  return {
    items,
    getItem: async (key: string) => items.get(key) ?? null,
    setItem: async (key: string, value: string) => void items.set(key, value),
    removeItem: async (key: string) => void items.delete(key),
  };
}

/** A test picks a value with `fireEvent(screen.getByTestId('date-time-picker'), 'confirm', ms)`. */
function TestDateTimePicker(props: DateTimePickerProps) {
  return <View testID="date-time-picker" {...props} />;
}

interface TestServicesOptions {
  api: ApiHandlers;
  userId: string | null;
  nowMs: number;
}

export function createTestServices({ api, userId, nowMs }: TestServicesOptions) {
  const user = createObservedValue(userId);
  const time = createObservedValue(nowMs);
  const openedUrl = createObservedValue('');
  const fontScale = createObservedValue(1);
  const store = createMemoryStore(time.getValue);
  let idCount = 0;

  return {
    api: createTestApi(api),
    apiUrl: 'https://api.example.com',
    auth: {
      onUserChange(listener) {
        listener(user.getValue());
        return user.subscribe(listener);
      },
      getUserId: async () => user.getValue(),
      getIdToken: async () => user.getValue(),
      /** Signs in the user whose id is `customToken`. */
      signInWithToken: jest.fn(async (customToken: string) => user.setValue(customToken)),
      signOut: jest.fn(async () => user.setValue(null)),
    },
    clock: { getNow: time.getValue, onAdjust: time.subscribe, setNow: time.setValue },
    connectivity: { onChange: () => () => {} },
    createId: () => `00000000-0000-4000-8000-${String(++idCount).padStart(12, '0')}`,
    DateTimePicker: TestDateTimePicker,
    documentViewer: { openPdf: jest.fn(async () => {}) },
    filePicker: { pickPhoto: jest.fn(async () => null), pickPdf: jest.fn(async () => null) },
    links: {
      getInitialUrl: jest.fn(async () => null),
      onUrl: openedUrl.subscribe,
      emitUrl: openedUrl.setValue,
      openUrl: jest.fn(async () => {}),
      storeUrl: 'https://store.example.com/liftgate',
      openSettings: jest.fn(async () => {}),
    },
    location: createTestLocationService(),
    map: testMapService,
    passkeys: null,
    push: createTestPushService(store),
    sharing: {
      shareText: jest.fn(async () => {}),
      shareFile: jest.fn(async () => {}),
      deleteSharedFiles: jest.fn(),
      copyText: jest.fn(async () => {}),
    },
    storage: createMemoryStorage(),
    store,
    textSize: {
      getFontScale: fontScale.getValue,
      onChange: fontScale.subscribe,
      setFontScale: fontScale.setValue,
    },
  } satisfies AppServices;
}
