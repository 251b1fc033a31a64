const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

// Each layer may import only the layers after it.
const LAYERS = ['navigation', 'screens', 'hooks', 'store', 'services', 'domain'];

// A browser and Node have these, so only a phone would crash.
const PROPERTIES_MISSING_ON_PHONES = [
  'toSorted',
  'throwIfAborted',
  'ListFormat',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
].map((property) => ({
  property,
  message: 'Hermes or React Native does not implement it.',
}));

const getSourcePath = (directory) => `./mobile/src/${directory}`;

const layerZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: getSourcePath(layer),
    from: LAYERS.slice(0, index + 1).map(getSourcePath),
  })),
  {
    target: ['components', 'constants', 'types'].map(getSourcePath),
    from: ['navigation', 'screens', 'hooks', 'store', 'services'].map(getSourcePath),
  },
  {
    target: ['store', 'services', 'domain', 'constants', 'types'].map(getSourcePath),
    from: ['components', 'theme.ts'].map(getSourcePath),
  },
  { target: ['./mobile/src', './dev'], from: './mobile/device' },
  { target: ['./mobile', './server', './shared'], from: ['./dev', './test'] },
  { target: ['./server', './shared'], from: './mobile' },
  { target: ['./mobile', './shared'], from: './server' },
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '.cache', '.dev-data', 'test-results']),
  expoConfig,
  prettierConfig,
  {
    rules: {
      // The type checker covers these, and they parse every dependency.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: TEST_FILES, languageOptions: { globals: { ...globals.jest, ...globals.node } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: layerZones }],
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['mobile/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-properties': ['error', ...PROPERTIES_MISSING_ON_PHONES],
      'no-restricted-globals': ['error', '__DEV__', 'window', 'document', 'crypto', 'Buffer'],
    },
  },
  {
    files: ['mobile/src/domain/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(@?react|@?expo|@?firebase|zustand)' }] },
      ],
      'no-restricted-properties': [
        'error',
        ...PROPERTIES_MISSING_ON_PHONES,
        { object: 'Date', property: 'now', message: 'Pass the current time as a parameter.' },
        { object: 'Math', property: 'random', message: 'Pass randomness as a parameter.' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'NewExpression[callee.name="Date"][arguments.length=0]',
          message: 'Pass the current time as a parameter.',
        },
      ],
    },
  },
]);
