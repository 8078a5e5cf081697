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
  moduleNameMapper: {
    // op-sqlite's own Node build, which runs real SQLite. This environment omits the `node` condition.
    '^@op-engineering/op-sqlite$':
      '<rootDir>/node_modules/@op-engineering/op-sqlite/node/dist/index.js',
  },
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
