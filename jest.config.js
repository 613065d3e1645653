const ESM_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@shopify/react-native-skia',
  '@gorhom',
  '@reduxjs',
  'react-redux',
  'immer',
  'nanoid',
];

const project = (platform, folder) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testEnvironment: '<rootDir>/src/__tests__/helpers/skiaEnvironment.js',
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: [
    'react-native-gesture-handler/jestSetup.js',
    '@shopify/react-native-skia/jestSetup.js',
  ],
  setupFilesAfterEnv: ['<rootDir>/src/__tests__/helpers/setup.ts'],
  testMatch: [`<rootDir>/src/__tests__/${folder}**/*.test.{ts,tsx}`],
  transformIgnorePatterns: [`/node_modules/(?!(${ESM_PACKAGES.join('|')}))`],
});

const release = {
  displayName: 'release',
  testMatch: ['<rootDir>/src/__tests__/release/*.test.js'],
  transform: {},
};

module.exports = {
  testTimeout: 120_000,
  // On two cores Jest would use one.
  maxWorkers: Math.min(4, require('node:os').availableParallelism()),
  workerIdleMemoryLimit: '1500MB',
  projects: [project('ios', ''), project('android', 'screens/'), release],
};
