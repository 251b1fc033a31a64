// Packages that publish untranspiled source or ES modules only.
const TRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  '@?expo',
  '@?firebase',
  'd3-',
  'internmap',
  'standard-navigation',
  'uuid',
];

const commonOptions = {
  modulePathIgnorePatterns: ['<rootDir>/[^/]+/dist/', '<rootDir>/.cache/'],
  setupFilesAfterEnv: ['<rootDir>/test/support/seedPropertyTests.ts'],
  transformIgnorePatterns: [`/node_modules/(?!${TRANSPILED_PACKAGES.join('|')})`],
};

const SOURCE_PATTERN = '\\.m?[jt]sx?$';

// SWC is several times faster than Babel, which only React Native's Flow sources need.
function createNodeProject(displayName, testMatch) {
  return {
    ...commonOptions,
    displayName,
    testMatch,
    transform: { [SOURCE_PATTERN]: ['@swc/jest', { jsc: { target: 'es2022' } }] },
  };
}

function createPhoneProject(platform, testMatch) {
  const caller = { name: 'metro', bundler: 'metro', platform };
  return {
    ...commonOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    setupFiles: ['<rootDir>/test/support/mockNativeModules.ts'],
    testMatch,
    transform: { [SOURCE_PATTERN]: ['babel-jest', { presets: ['babel-preset-expo'], caller }] },
  };
}

const PLATFORM_TESTS = [
  '<rootDir>/mobile/{device,plugins}/**/*.test.{ts,tsx}',
  '<rootDir>/mobile/*.test.{ts,tsx}',
];

module.exports = {
  maxWorkers: '100%',
  testTimeout: 120_000,
  projects: [
    createNodeProject('logic', [
      '<rootDir>/mobile/src/{constants,domain,services,types}/**/*.test.ts',
      '<rootDir>/{dev,server,shared}/**/*.test.ts',
      '<rootDir>/test/integration/**/*.test.ts',
    ]),
    createNodeProject('cloud', ['<rootDir>/test/cloud/**/*.test.ts']),
    createPhoneProject('ios', [
      ...PLATFORM_TESTS,
      '<rootDir>/mobile/src/{components,hooks,navigation,screens,store}/**/*.test.{ts,tsx}',
      '<rootDir>/test/durability/**/*.test.{ts,tsx}',
    ]),
    createPhoneProject('android', PLATFORM_TESTS),
  ],
};
