// The app's real store, storage and sync code against the real server on PostgreSQL.
const nodeProject = require('../jest/nodeProject');

const DATE_TEST_PATH = '<rootDir>/test/integration/dates.test.ts';

const syncProject = {
  ...nodeProject,
  displayName: 'sync',
  testMatch: ['<rootDir>/test/integration/**/*.test.ts'],
  testPathIgnorePatterns: [DATE_TEST_PATH],
  // fast-check uses iterator helpers, which Node 20 lacks.
  setupFiles: ['es-iterator-helpers/auto'],
};

const timeZoneProjects = ['Pacific/Honolulu', 'Pacific/Auckland'].map((timeZone) => ({
  ...nodeProject,
  displayName: timeZone,
  testMatch: [DATE_TEST_PATH],
  testEnvironment: '<rootDir>/test/jest/TimeZoneEnvironment.js',
  testEnvironmentOptions: { timeZone },
}));

module.exports = {
  rootDir: nodeProject.rootDir,
  projects: [syncProject, ...timeZoneProjects],
  maxWorkers: 2,
  testTimeout: 60_000,
};
