const { nodeProject } = require('../support/jestPresets');

module.exports = {
  ...nodeProject,
  displayName: 'browser',
  roots: ['<rootDir>/test/browser'],
  globalSetup: '<rootDir>/test/browser/startPreview.ts',
  globalTeardown: '<rootDir>/test/browser/stopPreview.ts',
};
