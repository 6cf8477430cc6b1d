import { readFileSync, existsSync } from 'node:fs';

import { LANGUAGES } from '@liftgate/domain/languages';
import { execa } from 'execa';
import { beforeAll, describe, expect, test } from 'vitest';

import mobilePackage from '../../mobile/package.json';
import { resolveFromRoot } from '../../dev/scripts/paths';

const ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_DOTENV: '1',
  GOOGLE_MAPS_ANDROID_API_KEY: 'android-maps-key',
  GOOGLE_MAPS_IOS_API_KEY: 'ios-maps-key',
  PASSKEY_DOMAIN: 'rides.example.com',
};

let infoPlist;
let entitlements;
let manifest;
let locales;

beforeAll(async () => {
  const { stdout } = await execa('expo', ['config', '--type', 'introspect', '--json'], {
    cwd: resolveFromRoot('mobile'),
    env: ENVIRONMENT,
    preferLocal: true,
  });
  const config = JSON.parse(stdout);
  const { ios, android } = config._internal.modResults;
  ({ locales } = config);
  ({ infoPlist, entitlements } = ios);
  manifest = android.manifest.manifest;
});

describe('iOS', () => {
  test('asks only for the camera, photos and location while in use, each with a reason', () => {
    const usageEntries = Object.entries(infoPlist).filter(([key]) => /UsageDescription$/.test(key));

    expect(Object.fromEntries(usageEntries)).toEqual({
      NSCameraUsageDescription: expect.stringMatching(/^Liftgate /),
      NSLocationWhenInUseUsageDescription: expect.stringMatching(/^Liftgate /),
      NSPhotoLibraryUsageDescription: expect.stringMatching(/^Liftgate /),
    });
  });

  test.each(LANGUAGES)('gives the reason for each permission in %s', (language) => {
    const usageKeys = Object.keys(infoPlist).filter((key) => /UsageDescription$/.test(key));

    expect(infoPlist.CFBundleLocalizations).toContain(language);
    expect(Object.keys(locales[language].ios).sort()).toEqual(usageKeys.sort());
  });

  test('runs in the background for location only', () => {
    expect(infoPlist.UIBackgroundModes).toEqual(['location']);
  });

  test('opens liftgate links', () => {
    expect(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('liftgate');
  });

  test('takes its maps key and passkey domain from the environment', () => {
    expect(infoPlist.GMSApiKey).toBe('ios-maps-key');
    expect(entitlements['com.apple.developer.associated-domains']).toEqual([
      'webcredentials:rides.example.com',
    ]);
  });
});

describe('Android', () => {
  /** Gradle merges each library's own manifest into the app's. */
  function listLibraryPermissions() {
    return Object.keys(mobilePackage.dependencies)
      .map((name) => resolveFromRoot('node_modules', name, 'android/src/main/AndroidManifest.xml'))
      .filter(existsSync)
      .flatMap((path) => [
        ...readFileSync(path, 'utf8').matchAll(/<uses-permission[^>]*?android:name="([^"]+)"/g),
      ])
      .map(([, name]) => name);
  }

  test('holds the permissions that the app uses and no others', () => {
    const permissions = new Set(listLibraryPermissions());
    for (const { $: attributes } of manifest['uses-permission']) {
      if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
      else permissions.add(attributes['android:name']);
    }

    expect([...permissions].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('keeps its data out of cloud backups', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  test('opens liftgate links', () => {
    const [activity] = manifest.application[0].activity;

    expect(activity['intent-filter'].flatMap(({ data = [] }) => data)).toContainEqual({
      $: { 'android:scheme': 'liftgate' },
    });
  });

  test('takes its maps key from the environment', () => {
    expect(manifest.application[0]['meta-data']).toContainEqual({
      $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'android-maps-key' },
    });
  });
});
