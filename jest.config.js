module.exports = {
  projects: [
    '<rootDir>/test/app.jest.config.js',
    '<rootDir>/content/jest.config.js',
    '<rootDir>/scripts/jest.config.js',
    '<rootDir>/server/jest.config.js',
    '<rootDir>/test/browser/jest.config.js',
  ],
  testTimeout: 120_000,
};
