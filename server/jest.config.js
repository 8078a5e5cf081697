const { createTransformIgnorePatterns, nodeProject } = require('../test/support/jestPresets');

module.exports = {
  ...nodeProject,
  displayName: 'server',
  roots: ['<rootDir>/server'],
  globalSetup: '<rootDir>/test/support/backend/requireDatabaseUrl.ts',
  transformIgnorePatterns: createTransformIgnorePatterns(['glob']),
};
