const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  '@noble',
  '@notifee',
  '@shopify',
  'immer',
  'react-redux',
  'standard-navigation',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['src', 'test'],
  setupFilesAfterEnv: ['./test/setup.ts'],
  testTimeout: 60_000,
  // Each suite leaves its modules in the worker's heap, and a 2 GB worker is too slow to exit in time.
  workerIdleMemoryLimit: '512MB',
  transform: {
    '\\.(js|mjs|ts|tsx)$': 'babel-jest',
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [`node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
};
