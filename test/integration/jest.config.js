// The app's real store, storage and sync code against the real server on PostgreSQL.
const nodeProject = require('../jest/nodeProject');

module.exports = {
  ...nodeProject,
  testMatch: ['<rootDir>/test/integration/**/*.test.ts'],
  maxWorkers: 2,
  testTimeout: 60_000,
};
