const { testEnvironment } = require('jest-expo/jest-preset');

const BaseEnvironment = require(testEnvironment);

function setTimeZone(timeZone) {
  process.env.TZ = timeZone;
}

/** Provides `setTimeZone`. A test's own `process.env` is a copy, so setting TZ there does nothing. */
module.exports = class TimeZoneEnvironment extends BaseEnvironment {
  initialTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

  async setup() {
    await super.setup();
    this.global.setTimeZone = setTimeZone;
  }

  async teardown() {
    setTimeZone(this.initialTimeZone);
    await super.teardown();
  }
};
