const { TestEnvironment } = require('jest-environment-node');

const DEFAULT_TIME_ZONE = 'America/Chicago';

function setTimeZone(timeZone) {
  process.env.TZ = timeZone;
}

/**
 * Starts every test in DEFAULT_TIME_ZONE and adds the global `setTimeZone`. Test code receives a
 * copy of process.env, where assigning TZ has no effect on Date.
 */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    setTimeZone(DEFAULT_TIME_ZONE);
    this.global.setTimeZone = setTimeZone;
  }

  handleTestEvent(event) {
    if (event.name === 'test_done') {
      setTimeZone(DEFAULT_TIME_ZONE);
    }
  }
};
