const { readdirSync } = require('node:fs');

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**', 'e2e/**', 'bench/**'];
const NODE_FILES = ['*.config.{js,ts}', 'dev/**', 'scripts/**'];

/** Each layer may import only from itself and the layers after it. */
const LAYERS = [
  ['dev', 'e2e', 'bench', 'tests'],
  ['index.tsx'],
  ['app'],
  ['features'],
  ['components', 'hooks', 'contexts', 'stores'],
  ['lib'],
  ['constants', 'data', 'locales'],
];
const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
  message: 'Imports point one way. See docs/architecture.md.',
}));

const featureNames = readdirSync(`${__dirname}/features`);
const featureZones = featureNames.map((name) => ({
  target: [
    'app',
    ...featureNames.filter((other) => other !== name).map((other) => `features/${other}`),
  ],
  from: `features/${name}`,
  except: ['index.ts'],
  message: 'Import a feature through its index.ts.',
}));

const nativeZone = {
  target: ['app', 'features', 'components', 'hooks', 'contexts', 'stores'],
  from: 'lib/native',
  message: 'Use the DeviceServices that the entry point passes in.',
};

const NATIVE_ONLY_PACKAGES = [
  '@dr.pogodin/react-native-fs',
  '@react-native-community/datetimepicker',
  '@react-native-community/netinfo',
  'expo-camera',
  'expo-document-picker',
  'expo-file-system',
  'expo-image-manipulator',
  'expo-image-picker',
  'expo-location',
  'expo-print',
  'expo-secure-store',
  'expo-sharing',
  'expo-sqlite',
  'expo-web-browser',
  'react-native-nfc-manager',
  'react-native-pdf',
];

const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
].map((restriction) => ({ ...restriction, message: 'Hermes lacks it on at least one platform.' }));

const ITERATOR_HELPER_CALL = {
  selector:
    'CallExpression > MemberExpression.callee[property.name=/^(map|filter|find|some|every|reduce|flatMap|forEach|take|drop|toArray)$/]' +
    ' > CallExpression.object[callee.property.name=/^(keys|values|entries|matchAll)$/][callee.object.name!="Object"]',
  message: 'Hermes lacks iterator helpers. Spread the iterator into an array first.',
};

module.exports = defineConfig([
  globalIgnores([
    'server',
    '.cache',
    '**/dist',
    'dev/public/vendor',
    '**/*.generated.ts',
    'android',
    'ios',
  ]),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: `${__dirname}/tsconfig.json` } } },
    rules: {
      // tsc checks these, and much faster.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      // The dev runner copies the preview's vendor files in, and bench/ installs its own packages.
      'import/no-unresolved': [
        'error',
        { ignore: ['^\\./vendor/', '^@nozbe/', '^better-sqlite3$'] },
      ],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, args: 'none' }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, ...NODE_FILES],
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...layerZones, ...featureZones, nativeZone] },
      ],
      'no-restricted-globals': [
        'error',
        { name: 'crypto', message: 'Hermes lacks it. Use services.crypto.' },
      ],
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
      'no-restricted-syntax': ['error', ITERATOR_HELPER_CALL],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, ...NODE_FILES, 'lib/native/**'],
    rules: { 'no-restricted-imports': ['error', ...NATIVE_ONLY_PACKAGES] },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);
