// Name prefixes of the packages that publish ES modules, JSX or TypeScript.
const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  '@shopify',
  'react-error-boundary',
  'tailwind-variants',
  'uniwind',
  'victory-native',
  'd3-',
  'internmap',
];

const NATIVE_DIRECTORY = '/src/platform/native/';

const sharedOptions = {
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/dev/jest/setup.js'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
  ],
};

/** @type {import('jest').Config} */
module.exports = {
  projects: [
    {
      ...sharedOptions,
      displayName: 'app',
      preset: 'jest-expo',
      testMatch: ['**/*.test.{ts,tsx}'],
      testPathIgnorePatterns: [NATIVE_DIRECTORY],
    },
    ...['ios', 'android'].map((platform) => ({
      ...sharedOptions,
      displayName: platform,
      preset: `jest-expo/${platform}`,
      testMatch: [`**${NATIVE_DIRECTORY}*.test.{ts,tsx}`],
    })),
  ],
  // With a cold cache, a file's first test also transforms React Native's lazily required modules.
  testTimeout: 180_000,
};
