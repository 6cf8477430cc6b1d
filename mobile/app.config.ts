import type { ExpoConfig } from 'expo/config';
import { withInfoPlist } from 'expo/config-plugins';

import enPermissions from './src/locales/en/permissions.json';
import esPermissions from './src/locales/es/permissions.json';

const RUNTIME_VARIABLES = [
  'API_URL',
  'FIREBASE_API_KEY',
  'FIREBASE_APP_ID',
  'FIREBASE_PROJECT_ID',
  'PASSKEY_DOMAIN',
];

const BRAND_COLOR = '#0B7568';

/** Only iOS shows an app's own words in a permission prompt. */
const NATIVE_TEXTS = { en: { ios: enPermissions }, es: { ios: esPermissions } };

/** `assetDirectory` is relative to the Expo project that uses the config. */
export function createAppConfig(assetDirectory: string): ExpoConfig {
  const { env } = process;
  const applicationId = env.APPLICATION_ID || 'app.liftgate';

  return {
    name: 'Liftgate',
    slug: 'liftgate',
    scheme: 'liftgate',
    version: '1.0.0',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: `${assetDirectory}/icon.png`,
    locales: NATIVE_TEXTS,
    ios: {
      bundleIdentifier: applicationId,
      appStoreUrl: env.APP_STORE_URL || undefined,
      associatedDomains: env.PASSKEY_DOMAIN ? [`webcredentials:${env.PASSKEY_DOMAIN}`] : undefined,
      infoPlist: {
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      },
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: applicationId,
      playStoreUrl: `https://play.google.com/store/apps/details?id=${applicationId}`,
      adaptiveIcon: {
        foregroundImage: `${assetDirectory}/adaptive-icon.png`,
        backgroundColor: BRAND_COLOR,
      },
      // The cache holds addresses and messages, which do not belong in a cloud backup.
      allowBackup: false,
      permissions: [
        // expo-task-manager schedules a persisted job, which crashes without this permission.
        'android.permission.RECEIVE_BOOT_COMPLETED',
        // Without it, Android 12 and later can delay a pickup reminder by up to an hour.
        'android.permission.SCHEDULE_EXACT_ALARM',
      ],
      // WRITE_EXTERNAL_STORAGE stays: expo-image-picker's camera requires it before Android 10.
      blockedPermissions: [
        'android.permission.ACCESS_WIFI_STATE',
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
      ],
    },
    plugins: [
      [
        'expo-splash-screen',
        {
          image: `${assetDirectory}/splash-icon.png`,
          imageWidth: 160,
          backgroundColor: '#083B36',
          dark: { backgroundColor: '#06211E' },
        },
      ],
      [
        'expo-location',
        {
          // Updates start in the foreground, so they continue without the "always" permission.
          locationWhenInUsePermission: enPermissions.NSLocationWhenInUseUsageDescription,
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          motionUsagePermission: false,
          isIosBackgroundLocationEnabled: true,
          isAndroidBackgroundLocationEnabled: false,
          isAndroidForegroundServiceEnabled: true,
        },
      ],
      [
        'expo-image-picker',
        {
          cameraPermission: enPermissions.NSCameraUsageDescription,
          photosPermission: enPermissions.NSPhotoLibraryUsageDescription,
          microphonePermission: false,
        },
      ],
      [
        'expo-notifications',
        { icon: `${assetDirectory}/notification-icon.png`, color: BRAND_COLOR },
      ],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'react-native-maps',
        {
          androidGoogleMapsApiKey: env.GOOGLE_MAPS_ANDROID_API_KEY,
          iosGoogleMapsApiKey: env.GOOGLE_MAPS_IOS_API_KEY,
        },
      ],
      '@react-native-community/datetimepicker',
      ['expo-localization', { supportedLocales: Object.keys(NATIVE_TEXTS) }],
    ],
    extra: { environment: Object.fromEntries(RUNTIME_VARIABLES.map((name) => [name, env[name]])) },
  };
}

/**
 * Expo applies two plugins automatically. expo-task-manager's adds the `fetch` background mode, and
 * expo-dev-client's, found in the workspace's shared node_modules, adds local network access.
 */
export default withInfoPlist(createAppConfig('./assets'), (config) => {
  config.modResults.UIBackgroundModes = ['location'];
  delete config.modResults.NSBonjourServices;
  delete config.modResults.NSLocalNetworkUsageDescription;
  return config;
});
