import { resolveProjectPath } from '../processes/projectPaths';

export const EXPO_CLI_PATH = require.resolve('expo/bin/cli');

/** Runs the Expo CLI on the dev project with no calls to Expo's services. */
export const EXPO_CLI_OPTIONS = {
  cwd: resolveProjectPath('dev'),
  env: { ...process.env, BROWSER: 'none', EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
};
