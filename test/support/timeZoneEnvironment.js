const { TestEnvironment } = require('jest-environment-node');

function setTimeZone(timeZone) {
  if (process.env.TZ !== timeZone) process.env.TZ = timeZone;
}

/** Starts every test in UTC and lets it choose a zone. A test's own `process.env` is only a copy. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    setTimeZone('UTC');
    this.global.setProcessTimeZone = setTimeZone;
  }

  handleTestEvent(event) {
    if (event.name === 'test_done') setTimeZone('UTC');
  }
};
