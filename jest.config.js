const ESM_PACKAGE_PREFIXES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify',
  '@formatjs',
  '@exodus/bytes',
  'victory-native',
  'd3-',
  'internmap',
  'its-fine',
  'uuid',
  'fast-check',
  'pure-rand',
];

const transformIgnorePatterns = [
  `/node_modules/(?!(${ESM_PACKAGE_PREFIXES.join('|')}))`,
  '/node_modules/react-native-reanimated/plugin/',
  '/node_modules/@react-native/babel-preset/',
];
const babelTransform = ['babel-jest', { presets: [require.resolve('expo/internal/babel-preset')] }];
const common = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/(server|dev/dist|dist)/'],
  transformIgnorePatterns,
};

function buildPlatformProject(platform, directories) {
  return {
    ...common,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testEnvironment: '<rootDir>/tests/skia-environment.js',
    resolver: 'react-native-reanimated/jest/resolver',
    testMatch: directories.map((directory) => `<rootDir>/${directory}/**/*.test.ts?(x)`),
    setupFiles: ['<rootDir>/tests/setup.ts', '@shopify/react-native-skia/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/tests/setup-after-environment.ts'],
    transform: { '\\.mjs$': babelTransform },
  };
}

/** The rest of lib/ does not depend on React Native, and runs on plain Node. */
const nodeProject = {
  ...common,
  displayName: 'node',
  testMatch: ['<rootDir>/{lib,locales,tests}/**/*.test.ts'],
  testPathIgnorePatterns: ['<rootDir>/lib/native/'],
  transform: { '\\.(m?js|ts)$': babelTransform },
};

module.exports = {
  projects: [
    nodeProject,
    buildPlatformProject('ios', [
      'app',
      'bench/screens',
      'components',
      'features',
      'hooks',
      'lib/native',
    ]),
    // Only these differ between the platforms.
    buildPlatformProject('android', ['components', 'lib/native']),
  ],
  testTimeout: 60_000,
};
