import Constants from 'expo-constants';
import { Platform } from 'react-native';

interface AppVersion {
  version: string | null;
  build: string | null;
  expoSdk: string | null;
  platform: string;
}

export function getAppVersion(): AppVersion {
  const config = Constants.expoConfig;
  const build = Platform.select({
    ios: config?.ios?.buildNumber,
    android: config?.android?.versionCode?.toString(),
  });
  return {
    version: config?.version ?? null,
    build: build ?? null,
    expoSdk: config?.sdkVersion ?? null,
    platform: Platform.select({
      ios: `iOS ${Platform.Version}`,
      android: `Android API ${Platform.Version}`,
      default: Platform.OS,
    }),
  };
}
