import { parseBuildConfig } from './buildConfig';

const REQUIRED_SETTINGS = {
  BORESIGHT_FIREBASE_API_KEY: 'key',
  BORESIGHT_FIREBASE_PROJECT_ID: 'installers',
};

test('defaults to the usual terminal address and no notice', () => {
  expect(parseBuildConfig(REQUIRED_SETTINGS).buildConfig).toEqual({
    firebaseOptions: { apiKey: 'key', projectId: 'installers' },
    appConfig: { terminalAddress: '192.168.100.1', migrationNotice: null },
  });
});

test('takes the terminal address and the notice from the build', () => {
  const { buildConfig } = parseBuildConfig({
    ...REQUIRED_SETTINGS,
    BORESIGHT_TERMINAL_ADDRESS: 'http://10.0.0.1:8080/',
    BORESIGHT_MIGRATION_NOTICE: 'Update by June.',
  });
  expect(buildConfig.appConfig).toEqual({
    terminalAddress: '10.0.0.1:8080',
    migrationNotice: 'Update by June.',
  });
});

test('names each missing setting', () => {
  expect(parseBuildConfig()).toEqual({ invalidSettingNames: Object.keys(REQUIRED_SETTINGS) });
});

test.each([
  ['BORESIGHT_FIREBASE_PROJECT_ID', 'demo-boresight'],
  ['BORESIGHT_TERMINAL_ADDRESS', 'terminal.example'],
])('rejects %s=%s', (name, value) => {
  const result = parseBuildConfig({ ...REQUIRED_SETTINGS, [name]: value });
  expect(result).toEqual({ invalidSettingNames: [name] });
});
