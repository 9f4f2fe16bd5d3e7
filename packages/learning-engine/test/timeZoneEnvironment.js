const { TestEnvironment } = require("jest-environment-node");

const SYSTEM_TIME_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;

function setTimeZone(timeZone) {
  process.env.TZ = timeZone;
}

/**
 * Adds the global `setTimeZone`. A test cannot assign `process.env.TZ` itself, because Jest gives
 * each test file a copy of `process.env`.
 */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = setTimeZone;
  }

  async teardown() {
    setTimeZone(SYSTEM_TIME_ZONE);
    await super.teardown();
  }
};
