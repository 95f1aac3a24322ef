const [nodeProject] = require('./jest.config').projects;

/** The app's store and sync code against the dev backend. Needs PostgreSQL and Redis. */
module.exports = {
  ...nodeProject,
  displayName: 'integration',
  testMatch: ['<rootDir>/**/*.integration.test.ts'],
  testPathIgnorePatterns: ['/node_modules/'],
  testTimeout: 120_000,
  globalSetup: '<rootDir>/test/simulation/globalSetup.ts',
  globalTeardown: '<rootDir>/test/simulation/globalTeardown.ts',
};
