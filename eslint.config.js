const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const jestPlugin = require('eslint-plugin-jest');
const globals = require('globals');

/** Directories from the top layer down. A directory imports only from those after it. */
const LAYERS = ['app', 'components', 'hooks', 'stores', 'database', 'utils', 'engine', 'content'];
const SHIPPED_DIRECTORIES = [...LAYERS, 'constants', 'services'];
const SHIPPED_FILES = ['index.js', 'App.js', `{${SHIPPED_DIRECTORIES.join(',')}}/**/*.js`];
const TEST_FILES = ['**/__tests__/**', 'test/**'];

const layerZones = LAYERS.map((layer, index) => ({
  target: layer,
  from: [...LAYERS.slice(0, index), 'services'],
  message: `Imports follow ${LAYERS.join(' > ')}. Device services arrive through the services prop.`,
}));

const shippedCodeZone = {
  target: ['index.js', 'App.js', ...SHIPPED_DIRECTORIES],
  from: ['dev', 'test', 'scripts', 'bench'],
  message: 'Shipped code must not import development code.',
};

const astronomyEngineImport = {
  group: ['astronomy-engine'],
  message: 'Only engine/ephemeris imports astronomy-engine.',
};

const platformImport = {
  regex: '^(react|expo|@expo|@react-native|zustand)',
  message: 'The engine is pure calculation and imports no React or Expo module.',
};

const HERMES_MESSAGE = 'Hermes does not implement this built-in.';
const MISSING_INTL_CLASSES = [
  'RelativeTimeFormat',
  'DisplayNames',
  'PluralRules',
  'ListFormat',
  'Segmenter',
  'Locale',
];
const missingHermesProperties = [
  { property: 'toSorted' },
  { object: 'Array', property: 'fromAsync' },
  ...MISSING_INTL_CLASSES.map((property) => ({ object: 'Intl', property })),
].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE }));

const CLOCK_MESSAGE = 'Read the current time from the clock service.';

module.exports = defineConfig([
  { ignores: ['build/', 'dev/dist/', 'coverage/', 'ios/', 'android/', '**/.expo/'] },
  expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'prefer-const': 'error',
      'import/named': 'error',
      'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
    },
  },
  {
    files: SHIPPED_FILES,
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...layerZones, shippedCodeZone] }],
      'no-console': 'error',
      'no-restricted-imports': ['error', { patterns: [astronomyEngineImport] }],
      'no-restricted-properties': ['error', ...missingHermesProperties],
      'no-restricted-globals': [
        'error',
        { name: 'Temporal', message: HERMES_MESSAGE },
        ...['fetch', 'XMLHttpRequest', 'WebSocket'].map((name) => ({
          name,
          message: 'The app makes no network requests.',
        })),
      ],
    },
  },
  {
    files: SHIPPED_FILES,
    ignores: [...TEST_FILES, 'services/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'NewExpression[callee.name=Date][arguments.length=0]', message: CLOCK_MESSAGE },
        {
          selector: 'MemberExpression[object.name=Date][property.name=now]',
          message: CLOCK_MESSAGE,
        },
      ],
    },
  },
  {
    files: ['engine/**/*.js'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: [astronomyEngineImport, platformImport] }],
    },
  },
  {
    files: ['engine/ephemeris/**/*.js'],
    rules: { 'no-restricted-imports': ['error', { patterns: [platformImport] }] },
  },
  {
    files: ['**/*.config.js', '{scripts,plugins,bench,dev/scripts}/**', ...TEST_FILES],
    languageOptions: { globals: globals.node },
  },
  {
    files: TEST_FILES,
    ignores: ['test/e2e/**'],
    extends: [jestPlugin.configs['flat/recommended']],
    rules: { 'jest/expect-expect': ['error', { assertFunctionNames: ['expect*'] }] },
  },
]);
