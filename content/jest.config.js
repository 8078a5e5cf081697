const { nodeProject } = require('../test/support/jestPresets');

module.exports = {
  ...nodeProject,
  displayName: 'content',
  roots: ['<rootDir>/content'],
  globalSetup: '<rootDir>/test/support/buildTestPack.js',
};
