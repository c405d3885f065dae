const { TestEnvironment } = require('jest-environment-node');

const DEFAULT_TIME_ZONE = 'America/Chicago';

function setTimeZone(timeZone) {
  process.env.TZ = timeZone;
}

/**
 * Starts every test in DEFAULT_TIME_ZONE and adds the global `setTimeZone`. Test code receives a
 * copy of process.env, where assigning TZ has no effect on Date.
 */
module.exports = class AppEnvironment extends TestEnvironment {
  timeouts = [];

  async setup() {
    await super.setup();
    setTimeZone(DEFAULT_TIME_ZONE);
    this.global.setTimeZone = setTimeZone;
    // WatermelonDB starts a 1.5 s diagnostic timer for each queued write, which would keep a
    // finished worker from exiting.
    this.global.setTimeout = (...timerArguments) => {
      const timeout = setTimeout(...timerArguments);
      this.timeouts.push(timeout);
      return timeout;
    };
  }

  async teardown() {
    this.timeouts.forEach(clearTimeout);
    await super.teardown();
  }

  handleTestEvent(event) {
    if (event.name === 'test_done') {
      setTimeZone(DEFAULT_TIME_ZONE);
    }
  }
};
