import { AndroidConfig } from 'expo/config-plugins';
import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { Platform } from 'react-native';
import { resolveProjectPath } from '../dev/processes/projectPaths';
import { EXPO_CLI_OPTIONS, EXPO_CLI_PATH } from '../dev/server/expoCli';
import { dependencies } from './package.json';

const config = JSON.parse(
  execFileSync(process.execPath, [EXPO_CLI_PATH, 'config', '--type', 'introspect', '--json'], {
    cwd: __dirname,
    env: {
      ...EXPO_CLI_OPTIONS.env,
      EXPO_NO_DOTENV: '1',
      BORESIGHT_FIREBASE_PROJECT_ID: ' installers ',
      BORESIGHT_MIGRATION_NOTICE: '',
    },
  }),
);
const { ios, android } = config._internal.modResults;

/** What Gradle's manifest merger would keep from the app's manifest and those of its libraries. */
async function listMergedPermissions() {
  const libraryManifests = await Promise.all(
    Object.keys(dependencies)
      .map((name) =>
        resolveProjectPath('node_modules', name, 'android/src/main/AndroidManifest.xml'),
      )
      .filter(existsSync)
      .map(AndroidConfig.Manifest.readAndroidManifestAsync),
  );
  const actionsByName = new Map(
    [...libraryManifests, android.manifest]
      .flatMap(({ manifest }) => manifest['uses-permission'] ?? [])
      .map(({ $ }) => [$['android:name'].replace('android.permission.', ''), $['tools:node']]),
  );
  return [...actionsByName.keys()].filter((name) => actionsByName.get(name) !== 'remove').sort();
}

test('the build carries only the settings that have a value', () => {
  expect(config.extra).toEqual({ BORESIGHT_FIREBASE_PROJECT_ID: 'installers' });
});

if (Platform.OS === 'ios') {
  describe('Info.plist', () => {
    const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

    test('declares only the permissions that the app uses', () => {
      expect(usageKeys.toSorted()).toEqual([
        'NSCameraUsageDescription',
        'NSLocalNetworkUsageDescription',
        'NSLocationWhenInUseUsageDescription',
        'NSMotionUsageDescription',
        'NSPhotoLibraryUsageDescription',
      ]);
    });

    test.each(usageKeys)('%s gives our own reason', (key) => {
      expect(ios.infoPlist[key]).toMatch(/^Boresight /);
    });

    test('allows plain HTTP on the local network only', () => {
      expect(ios.infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsLocalNetworking: true });
    });

    test('has no background mode', () => {
      expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
    });

    test('has one entitlement, which reveals the SSID', () => {
      expect(ios.entitlements).toEqual({ 'com.apple.developer.networking.wifi-info': true });
    });
  });
} else {
  describe('AndroidManifest.xml', () => {
    const { manifest } = android.manifest;

    test('merges to only the permissions that the app uses', async () => {
      expect(await listMergedPermissions()).toEqual([
        'ACCESS_COARSE_LOCATION',
        'ACCESS_FINE_LOCATION',
        'ACCESS_NETWORK_STATE',
        'ACCESS_WIFI_STATE',
        'CAMERA',
        'HIGH_SAMPLING_RATE_SENSORS',
        'INTERNET',
        'VIBRATE',
        'WAKE_LOCK',
        'WRITE_EXTERNAL_STORAGE',
      ]);
    });

    test('limits the storage permission to Android 9', () => {
      const maxSdkVersions = manifest['uses-permission']
        .filter(({ $ }) => $['android:name'].endsWith('WRITE_EXTERNAL_STORAGE'))
        .map(({ $ }) => $['android:maxSdkVersion']);
      expect(maxSdkVersions).toEqual(['28']);
    });

    test('allows plain HTTP in a release build', () => {
      expect(manifest.application[0].$['android:usesCleartextTraffic']).toBe('true');
    });

    test('raises the AsyncStorage limit', () => {
      expect(android.gradleProperties).toContainEqual({
        type: 'property',
        key: 'AsyncStorage_db_size_in_MB',
        value: '256',
      });
    });
  });
}
