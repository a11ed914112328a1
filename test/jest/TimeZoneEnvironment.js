// Runs a test file in `testEnvironmentOptions.timeZone`. A test cannot set TZ itself, because
// Jest gives it a copy of process.env.
const { TestEnvironment } = require('jest-environment-node');

module.exports = class TimeZoneEnvironment extends TestEnvironment {
  constructor(config, context) {
    process.env.TZ = config.projectConfig.testEnvironmentOptions.timeZone;
    super(config, context);
  }

  async teardown() {
    process.env.TZ = 'UTC';
    await super.teardown();
  }
};
