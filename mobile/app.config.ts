import type { ExpoConfig } from 'expo/config';
// Lets this file import the app's TypeScript.
import 'tsx/cjs';
import { version } from './package.json';
import { PALETTES } from './src/constants/palettes';

const APPLICATION_ID = 'app.boresight.installer';

/** Raise it for every upload to a store. */
const BUILD_NUMBER = 1;

const PERMISSION_REASONS = {
  camera: 'Boresight uses the camera to scan serial labels, survey the sky and photograph the job.',
  localNetwork: 'Boresight connects to the satellite terminal over its Wi-Fi.',
  location:
    'Boresight uses your position to find true north, forecast obstructions and name the Wi-Fi you are on.',
  motion: 'Boresight uses motion sensors to measure tilt and where the camera points.',
  photos: 'Boresight adds the photos you choose to the installation report.',
};

/** The settings of .env.example that have a value. device/buildConfig.ts validates them. */
function readBuildSettings(): Record<string, string> {
  const entries = Object.entries(process.env).map(([name, value = '']) => [name, value.trim()]);
  return Object.fromEntries(
    entries.filter(([name, value]) => name?.startsWith('BORESIGHT_') && value),
  );
}

const config: ExpoConfig = {
  name: 'Boresight',
  slug: 'boresight',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  extra: readBuildSettings(),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(BUILD_NUMBER),
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    entitlements: { 'com.apple.developer.networking.wifi-info': true },
    infoPlist: { NSLocalNetworkUsageDescription: PERMISSION_REASONS.localNetwork },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: BUILD_NUMBER,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: PALETTES.daylight.action,
    },
    // Without it, Android 12 and later report the phone's attitude only five times a second.
    permissions: ['android.permission.HIGH_SAMPLING_RATE_SENSORS'],
    // Libraries declare these for features that the app does not use.
    blockedPermissions: [
      'android.permission.ACTIVITY_RECOGNITION',
      'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    './plugins/withLocalHttp',
    './plugins/withLegacyCameraStorage',
    ['./plugins/withRecordDatabaseSize', { megabytes: 256 }],
    [
      'expo-camera',
      {
        cameraPermission: PERMISSION_REASONS.camera,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: PERMISSION_REASONS.camera,
        photosPermission: PERMISSION_REASONS.photos,
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: PERMISSION_REASONS.location,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: PERMISSION_REASONS.motion,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-sensors', { motionPermission: PERMISSION_REASONS.motion }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-daylight.png',
        imageWidth: 120,
        backgroundColor: PALETTES.daylight.page,
        dark: { image: './assets/splash-night.png', backgroundColor: PALETTES.night.page },
      },
    ],
  ],
};

export default config;
