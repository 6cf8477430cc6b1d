import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import NetInfo from '@react-native-community/netinfo';
import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { File } from 'expo-file-system';
import * as Notifications from 'expo-notifications';
import * as SecureStore from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { Dimensions, Linking, Platform } from 'react-native';

import { createMemoryStore } from '../../tests/memory-store';
import { createMemoryStorage } from '../../tests/test-services';
import { createNativeConnectivityService } from './native-connectivity-service';
import { NativeDateTimePicker } from './native-date-time-picker';
import { nativeLinkService } from './native-link-service';
import { nativeSharingService } from './native-sharing-service';
import { nativeTextSizeService } from './native-text-size-service';
import { createNativePushService } from './push/native-push-service';
import { readConfiguration } from './read-configuration';
import { createSecureStorage } from './secure-storage';

jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () => ({}));
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker',
  () => ({}),
);
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker',
  () => ({}),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: {} } }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));
jest.mock('expo-secure-store');
jest.mock('expo-sharing');

beforeEach(() => jest.clearAllMocks());

describe('secure storage', () => {
  const KEY = 'firebase:authUser:key:[DEFAULT]';
  const VALUE = JSON.stringify({ token: '🚗'.repeat(900) });
  const keychain = new Map<string, string>();

  beforeEach(() => {
    keychain.clear();
    SecureStore.getItemAsync.mockImplementation(async (key) => keychain.get(key) ?? null);
    SecureStore.setItemAsync.mockImplementation(async (key, value) => keychain.set(key, value));
    SecureStore.deleteItemAsync.mockImplementation(async (key) => keychain.delete(key));
  });

  async function createFilledStorage() {
    const storage = createSecureStorage(createMemoryStorage());
    await storage.setItem(KEY, VALUE);
    return storage;
  }

  test('returns a long value unchanged', async () => {
    expect(await (await createFilledStorage()).getItem(KEY)).toBe(VALUE);
  });

  test('writes valid keys and small values that are readable while the phone is locked', async () => {
    await createFilledStorage();

    expect(SecureStore.setItemAsync).toHaveBeenCalledTimes(2);
    for (const [key, value, options] of SecureStore.setItemAsync.mock.calls) {
      expect(key).toMatch(/^[\w.-]+$/);
      expect(Buffer.byteLength(value)).toBeLessThanOrEqual(2048);
      expect(options).toStrictEqual({
        keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      });
    }
  });

  test('keeps the previous value when a write is interrupted', async () => {
    const storage = await createFilledStorage();
    SecureStore.setItemAsync.mockRejectedValueOnce(new Error('Interrupted'));

    await expect(storage.setItem(KEY, 'a'.repeat(900))).rejects.toThrow();

    expect(await storage.getItem(KEY)).toBe(VALUE);
  });

  test('leaves no chunk behind after a rewrite and a removal', async () => {
    const storage = await createFilledStorage();

    await storage.setItem(KEY, 'short');
    await storage.removeItem(KEY);

    expect(keychain.size).toBe(0);
  });

  test('treats a value that cannot be decrypted as missing', async () => {
    const storage = await createFilledStorage();
    SecureStore.getItemAsync.mockRejectedValueOnce(new Error('Could not decrypt the value'));
    jest.spyOn(console, 'error').mockImplementationOnce(() => {});

    expect(await storage.getItem(KEY)).toBeNull();
  });

  test('ignores keychain entries that survived a reinstall', async () => {
    await createFilledStorage();

    expect(await createSecureStorage(createMemoryStorage()).getItem(KEY)).toBeNull();
  });
});

describe('push', () => {
  const ALERT = { id: 'alert', title: 'Title', body: 'Body', url: 'liftgate://drive' };
  const createPush = () => createNativePushService(createMemoryStore(Date.now));

  test.each([
    [{ granted: false, canAskAgain: true }, 1],
    [{ granted: false, canAskAgain: false }, 0],
    [{ granted: true, canAskAgain: true }, 0],
  ])('with the permission %j, registering prompts %i times', async (permission, promptCount) => {
    Notifications.getPermissionsAsync.mockResolvedValue(permission);

    await createPush().registerDevice('maya');

    expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(promptCount);
  });

  test('an alert is shown at once, on the registered channel, with its link', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
    const push = createPush();
    await push.registerDevice('maya');

    await push.showAlert(ALERT);

    const [request] = Notifications.scheduleNotificationAsync.mock.lastCall;
    const [channelId] = Notifications.setNotificationChannelAsync.mock.lastCall;
    expect(request.trigger).toEqual({ channelId });
    expect(request.content).toMatchObject({ title: 'Title', data: { url: ALERT.url } });
  });

  test('overlapping replacements leave only the last reminders scheduled', async () => {
    const scheduled = new Map();
    Notifications.cancelAllScheduledNotificationsAsync.mockImplementation(() => scheduled.clear());
    Notifications.scheduleNotificationAsync.mockImplementation(({ identifier, trigger }) =>
      scheduled.set(identifier, trigger.date),
    );
    const push = createPush();

    await Promise.all([
      push.setReminders([{ ...ALERT, id: 'cancelled', deviceTimeMs: 1 }]),
      push.setReminders([{ ...ALERT, id: 'kept', deviceTimeMs: 2 }]),
    ]);

    expect([...scheduled]).toEqual([['kept', 2]]);
  });

  test('the tap that launched the app is reported and then cleared', () => {
    Notifications.getLastNotificationResponse.mockReturnValue({
      notification: { request: { content: { data: { url: ALERT.url } } } },
    });
    const listener = jest.fn();

    createPush().onAlertOpened(listener);

    expect(listener).toHaveBeenCalledWith(ALERT.url);
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('connectivity reports isConnected %s as online %s', (isConnected, expectedIsOnline) => {
  const listener = jest.fn();
  createNativeConnectivityService().onChange(listener);

  NetInfo.addEventListener.mock.lastCall[0]({ isConnected });

  expect(listener).toHaveBeenLastCalledWith(expectedIsOnline);
});

test('the link service reports a URL opened while the app runs', () => {
  const listener = jest.fn();
  nativeLinkService.onUrl(listener);

  Linking.addEventListener.mock.lastCall[1]({ url: 'liftgate://wallet' });

  expect(listener).toHaveBeenCalledWith('liftgate://wallet');
});

test('the link service takes the platform’s store page from the app config', () => {
  Constants.expoConfig.ios = { appStoreUrl: 'https://store.example.com/ios' };
  Constants.expoConfig.android = { playStoreUrl: 'https://store.example.com/android' };

  expect(nativeLinkService.storeUrl).toBe(`https://store.example.com/${Platform.OS}`);
});

test('the text size service reports a change of the phone’s setting', () => {
  const fontScales = [];
  const unsubscribe = nativeTextSizeService.onChange(() =>
    fontScales.push(nativeTextSizeService.getFontScale()),
  );

  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1.3 } });
  unsubscribe();

  expect(fontScales).toEqual([1.3]);
});

test('a shared file holds its text until the shared files are deleted', async () => {
  await nativeSharingService.shareFile({ fileName: 'a.csv', mimeType: 'text/csv', text: 'a,b' });
  const file = new File(shareAsync.mock.lastCall[0]);
  expect(await file.text()).toBe('a,b');

  nativeSharingService.deleteSharedFiles();

  expect(file.exists).toBe(false);
});

test('the configuration names every missing variable', () => {
  Constants.expoConfig.extra = { environment: { API_URL: 'https://api', FIREBASE_APP_ID: ' ' } };

  expect(readConfiguration).toThrow(/FIREBASE_API_KEY, FIREBASE_APP_ID, FIREBASE_PROJECT_ID/);
});

test('the picker confirms a date and time chosen in the given time zone', async () => {
  const chosen = new Date('2027-01-15T06:40:00Z');
  const onConfirm = jest.fn();
  const openDialog = jest.spyOn(DateTimePickerAndroid, 'open');
  openDialog.mockImplementation(({ onValueChange }) => onValueChange({}, chosen));
  const props = { title: 'When', timeZone: 'Asia/Tokyo', valueMs: 0, onConfirm };

  render(<NativeDateTimePicker mode="dateTime" {...props} />);

  if (Platform.OS === 'ios') {
    const picker = screen.UNSAFE_getByProps({ timeZoneName: 'Asia/Tokyo', display: 'spinner' });
    fireEvent(picker, 'valueChange', {}, chosen);
    await userEvent.press(screen.getByRole('button', { name: 'Done' }));
  } else {
    expect(openDialog.mock.calls).toMatchObject([
      [{ mode: 'date', timeZoneName: 'Asia/Tokyo' }],
      [{ mode: 'time', timeZoneName: 'Asia/Tokyo', value: chosen }],
    ]);
  }
  expect(onConfirm.mock.calls).toEqual([[chosen.getTime()]]);
});

if (Platform.OS === 'ios') {
  test('the picker confirms the minimum that it shows for an earlier value', async () => {
    const onConfirm = jest.fn();
    const props = { title: 'Until', timeZone: 'UTC', valueMs: 1000, minimumMs: 2000, onConfirm };
    render(<NativeDateTimePicker mode="date" {...props} />);

    await userEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(onConfirm).toHaveBeenCalledWith(2000);
  });
}
