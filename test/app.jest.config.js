const { createTransformIgnorePatterns, rootDir } = require('./support/jestPresets');

module.exports = {
  displayName: 'app',
  rootDir,
  preset: '@react-native/jest-preset',
  roots: ['src', 'contracts', 'dev', 'test/acceptance', 'test/storage'].map(
    (directory) => `<rootDir>/${directory}`,
  ),
  testMatch: ['**/*.test.ts?(x)'],
  resolver: 'react-native-reanimated/jest/resolver',
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: createTransformIgnorePatterns([
    '(lucide-)?react-native[^/]*',
    '@react-native[^/]*',
    '@react-navigation',
    '@op-engineering',
    'standard-navigation',
  ]),
  globalSetup: '<rootDir>/test/support/buildTestPack.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/appTestSetup.ts'],
};
