const appProject = require('../app.jest.config');

module.exports = {
  ...appProject,
  displayName: 'reference',
  roots: ['<rootDir>/test/reference'],
  testTimeout: 300_000,
};
