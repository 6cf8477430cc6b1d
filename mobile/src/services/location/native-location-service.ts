import type { HeadedPosition } from '@liftgate/domain/route-progress';
import { PING_INTERVAL_MS } from '@liftgate/domain/tracking';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';

import { lightTheme } from '../../constants/theme';
import type { LocationPermission, LocationService, SharingNotice } from './location-service';
import { createPingSender, type PingBackend, type PingSender } from './ping-sender';

const TASK_NAME = 'share-driver-location';
/** The task reads the ride from storage, because the system may start it in a new process. */
const RIDE_ID_KEY = 'location.sharedRideId';
/** Below this speed the reported heading is noise. */
const MIN_HEADING_SPEED_METERS_PER_SECOND = 1;

function toHeadedPosition({ coords }: Location.LocationObject): HeadedPosition {
  const isMoving = (coords.speed ?? 0) >= MIN_HEADING_SPEED_METERS_PER_SECOND;
  // iOS reports an unknown heading as -1.
  const heading =
    isMoving && coords.heading !== null && coords.heading >= 0 ? coords.heading : null;
  return { lat: coords.latitude, lng: coords.longitude, heading };
}

async function toPermission(
  response: Location.LocationPermissionResponse,
): Promise<LocationPermission> {
  if (!(await Location.hasServicesEnabledAsync())) return 'disabled';
  // An approximate position is kilometres off, which is no use for a pickup or an estimate.
  const isApproximate =
    response.ios?.accuracy === 'reduced' || response.android?.accuracy === 'coarse';
  if (response.granted) return isApproximate ? 'denied' : 'granted';
  return response.canAskAgain ? 'undetermined' : 'denied';
}

function createTaskOptions(notice: SharingNotice): Location.LocationTaskOptions {
  return {
    accuracy: Location.Accuracy.High,
    activityType: Location.ActivityType.AutomotiveNavigation,
    // Android only. iOS reports about once a second, and the ping sender throttles it.
    timeInterval: PING_INTERVAL_MS,
    // A car that waits at the pickup must keep pinging, or its location goes stale.
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: {
      notificationTitle: notice.title,
      notificationBody: notice.body,
      notificationColor: lightTheme.colors.primary,
    },
  };
}

/**
 * Call this at the top level of the entry module: it defines the background task, which the system
 * can run with no React tree. Updates that start in the foreground continue in the background
 * without the "always" permission.
 */
export function createNativeLocationService(backend: PingBackend): LocationService {
  let sender: PingSender | null = null;
  let lastChange: Promise<unknown> = Promise.resolve();

  /** Runs starts and stops in call order. The caller handles the rejection. */
  function enqueueChange(change: () => Promise<void>): Promise<void> {
    const result = lastChange.then(change, change);
    lastChange = result;
    return result;
  }

  async function stopUpdates() {
    sender = null;
    await AsyncStorage.removeItem(RIDE_ID_KEY);
    if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(TASK_NAME);
    }
  }

  /** A late refusal of one ride's ping must not stop the next ride's sharing. */
  function stopIfSharing(rideId: string | null): Promise<void> {
    return enqueueChange(async () => {
      if ((await AsyncStorage.getItem(RIDE_ID_KEY)) === rideId) await stopUpdates();
    });
  }

  defineTask<{ locations: Location.LocationObject[] }>(TASK_NAME, async ({ data, error }) => {
    // An error is a lost fix, such as in a tunnel. Updates resume by themselves.
    const location = error ? undefined : data.locations.at(-1);
    if (!location) return;

    const rideId = await AsyncStorage.getItem(RIDE_ID_KEY);
    if (rideId === null) return stopIfSharing(null);
    if (sender?.rideId !== rideId) {
      sender = createPingSender(backend, rideId, () => stopIfSharing(rideId));
    }
    await sender.sendPing(toHeadedPosition(location));
  });

  return {
    getPermission: async () => toPermission(await Location.getForegroundPermissionsAsync()),
    requestPermission: async () => toPermission(await Location.requestForegroundPermissionsAsync()),

    async getCurrentPosition() {
      const { coords } = await Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.High,
        // Declining Android's dialog refocuses the app, which reads the position and opens it again.
        mayShowUserSettingsDialog: false,
      });
      return { lat: coords.latitude, lng: coords.longitude };
    },

    startSharing: (rideId, notice) =>
      enqueueChange(async () => {
        await AsyncStorage.setItem(RIDE_ID_KEY, rideId);
        await Location.startLocationUpdatesAsync(TASK_NAME, createTaskOptions(notice));
      }),

    stopSharing: () => enqueueChange(stopUpdates),
  };
}
