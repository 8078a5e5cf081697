const { nodeProject } = require('../test/support/jestPresets');

module.exports = { ...nodeProject, displayName: 'server', roots: ['<rootDir>/server'] };
