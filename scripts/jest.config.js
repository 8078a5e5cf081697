const { nodeProject } = require('../test/support/jestPresets');

module.exports = {
  ...nodeProject,
  displayName: 'scripts',
  roots: ['<rootDir>/cli', '<rootDir>/scripts'],
};
