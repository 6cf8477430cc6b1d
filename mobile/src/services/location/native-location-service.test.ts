import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';

import { createFirestoreError, createMemoryStore } from '../../../tests/memory-store';
import { createNativeLocationService } from './native-location-service';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => {
  let hasStarted = false;
  return {
    ...jest.requireActual('expo-location'),
    getCurrentPositionAsync: jest.fn(),
    getForegroundPermissionsAsync: jest.fn(),
    requestForegroundPermissionsAsync: jest.fn(),
    hasServicesEnabledAsync: jest.fn(),
    hasStartedLocationUpdatesAsync: async () => hasStarted,
    startLocationUpdatesAsync: jest.fn(async () => (hasStarted = true)),
    stopLocationUpdatesAsync: jest.fn(async () => (hasStarted = false)),
  };
});

const NOTICE = { title: 'Sharing your location', body: 'Your rider can see you.' };
const DATABASE_TIME_MS = 1_800_000_000_000;

/** What the entry module does when the system starts the process. Nothing is rendered. */
function startProcess({ userId = 'jonas' } = {}) {
  const store = createMemoryStore(() => DATABASE_TIME_MS);
  const service = createNativeLocationService({ auth: { getUserId: async () => userId }, store });
  const [, runTask] = jest.mocked(defineTask).mock.lastCall;

  function deliverLocations(...overrides) {
    const locations = (overrides.length > 0 ? overrides : [{}]).map((coords) => ({
      coords: { latitude: 53.56, longitude: 13.22, heading: 90, speed: 12, ...coords },
    }));
    return runTask({ data: { locations }, error: null });
  }
  return { service, store, runTask, deliverLocations };
}

async function startSharing(options) {
  const process = startProcess(options);
  await process.service.startSharing('ride-1', NOTICE);
  return process;
}

const isUpdating = () => Location.hasStartedLocationUpdatesAsync('');

beforeEach(async () => {
  jest.useFakeTimers();
  await AsyncStorage.clear();
  await Location.stopLocationUpdatesAsync('');
  jest.clearAllMocks();
  jest.mocked(Location.hasServicesEnabledAsync).mockResolvedValue(true);
});
afterEach(() => jest.useRealTimers());

describe('permission', () => {
  test.each([
    [{ granted: true, canAskAgain: true }, 'granted'],
    [{ granted: false, canAskAgain: true }, 'undetermined'],
    [{ granted: false, canAskAgain: false }, 'denied'],
    [{ granted: true, ios: { accuracy: 'reduced' } }, 'denied'],
    [{ granted: true, android: { accuracy: 'coarse' } }, 'denied'],
  ])('reports %j as %s', async (response, expected) => {
    jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue(response);

    expect(await startProcess().service.getPermission()).toBe(expected);
  });

  test('is disabled when location is off for the whole phone', async () => {
    jest.mocked(Location.requestForegroundPermissionsAsync).mockResolvedValue({ granted: true });
    jest.mocked(Location.hasServicesEnabledAsync).mockResolvedValue(false);

    expect(await startProcess().service.requestPermission()).toBe('disabled');
  });
});

test('returns the current position as coordinates', async () => {
  const coords = { latitude: 53.56, longitude: 13.22, altitude: 20 };
  jest.mocked(Location.getCurrentPositionAsync).mockResolvedValue({ coords });

  expect(await startProcess().service.getCurrentPosition()).toEqual({ lat: 53.56, lng: 13.22 });
});

test('reads the current position without Android’s location accuracy dialog', async () => {
  jest.mocked(Location.getCurrentPositionAsync).mockResolvedValue({ coords: {} });

  await startProcess().service.getCurrentPosition();

  expect(Location.getCurrentPositionAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ mayShowUserSettingsDialog: false }),
  );
});

describe('sharing', () => {
  test('requests updates that continue in the background and while standing still', async () => {
    await startSharing();

    const [taskName] = jest.mocked(defineTask).mock.lastCall;
    expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith(
      taskName,
      expect.objectContaining({
        timeInterval: 5000,
        distanceInterval: 0,
        pausesUpdatesAutomatically: false,
        foregroundService: expect.objectContaining({ notificationTitle: NOTICE.title }),
      }),
    );
  });

  test('ends stopped when a stop follows a start that has not finished', async () => {
    const { service } = startProcess();

    await Promise.all([service.startSharing('ride-1', NOTICE), service.stopSharing()]);

    expect(await isUpdating()).toBe(false);
  });

  test('can start after a start that the system refused', async () => {
    const { service } = startProcess();
    jest.mocked(Location.startLocationUpdatesAsync).mockRejectedValueOnce(new Error('Refused'));
    await expect(service.startSharing('ride-1', NOTICE)).rejects.toThrow('Refused');

    await service.startSharing('ride-1', NOTICE);

    expect(await isUpdating()).toBe(true);
  });

  test('does not stop updates that never started', async () => {
    await startProcess().service.stopSharing();

    expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
  });
});

describe('the background task', () => {
  test('writes a ping from a new process with no React tree', async () => {
    await startSharing();
    const { store, deliverLocations } = startProcess();

    await deliverLocations();

    expect(store.getDocument('pings', 'ride-1')).toEqual({
      driverId: 'jonas',
      lat: 53.56,
      lng: 13.22,
      heading: 90,
      at: DATABASE_TIME_MS,
    });
  });

  test('writes only the newest location of a batch', async () => {
    const { store, deliverLocations } = await startSharing();

    await deliverLocations({ latitude: 53.1 }, { latitude: 53.2 });

    expect(store.setDocument.mock.calls.map(([, , ping]) => ping.lat)).toEqual([53.2]);
  });

  test.each([{ heading: -1 }, { speed: 0 }])('writes no heading for %j', async (coords) => {
    const { store, deliverLocations } = await startSharing();

    await deliverLocations(coords);

    expect(store.getDocument('pings', 'ride-1').heading).toBeNull();
  });

  test('writes one ping every 5 s from a location every second', async () => {
    const { store, deliverLocations } = await startSharing();

    for (let second = 0; second < 15; second += 1) {
      await deliverLocations();
      await jest.advanceTimersByTimeAsync(1000);
    }

    expect(store.setDocument).toHaveBeenCalledTimes(3);
  });

  test('keeps pinging after the phone clock is set back', async () => {
    const { store, deliverLocations } = await startSharing();
    await deliverLocations();
    jest.setSystemTime(Date.now() - 3_600_000);

    await deliverLocations();

    expect(store.setDocument).toHaveBeenCalledTimes(2);
  });

  test('returns while offline and queues no second write', async () => {
    const { store, deliverLocations } = await startSharing();
    store.setDocument.mockReturnValue(new Promise(() => {}));
    await Promise.all([deliverLocations(), jest.advanceTimersByTimeAsync(20_000)]);

    await deliverLocations();

    expect(store.setDocument).toHaveBeenCalledTimes(1);
  });

  test('stops when the rules refuse a ping because the ride has ended', async () => {
    const { store, deliverLocations } = await startSharing();
    store.setDocument.mockRejectedValue(createFirestoreError('permission-denied'));

    await deliverLocations();

    expect(await isUpdating()).toBe(false);
  });

  test('keeps sharing the next ride when a ping of the previous ride is refused late', async () => {
    const { service, store, deliverLocations } = await startSharing();
    store.setDocument.mockImplementationOnce(async () => {
      await service.startSharing('ride-2', NOTICE);
      throw createFirestoreError('permission-denied');
    });

    await deliverLocations();

    expect(await isUpdating()).toBe(true);
  });

  test('keeps running after a write fails for another reason', async () => {
    const { store, deliverLocations } = await startSharing();
    store.setDocument.mockRejectedValueOnce(createFirestoreError('internal'));
    await expect(deliverLocations()).rejects.toThrow('internal');
    await jest.advanceTimersByTimeAsync(5000);

    await deliverLocations();

    expect(store.getDocument('pings', 'ride-1')).not.toBeNull();
  });

  test('stops without writing when nobody is signed in', async () => {
    const { store, deliverLocations } = await startSharing({ userId: null });

    await deliverLocations();

    expect(store.setDocument).not.toHaveBeenCalled();
    expect(await isUpdating()).toBe(false);
  });

  test('writes nothing for a location that arrives after sharing stopped', async () => {
    const { service, store, deliverLocations } = await startSharing();
    await service.stopSharing();

    await deliverLocations();

    expect(store.setDocument).not.toHaveBeenCalled();
  });

  test('keeps running when the phone loses its fix', async () => {
    const { runTask } = await startSharing();

    await runTask({ data: null, error: { code: 0, message: 'kCLErrorLocationUnknown' } });

    expect(await isUpdating()).toBe(true);
  });
});
