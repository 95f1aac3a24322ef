const { TestEnvironment } = require('jest-environment-node');

/** A test's `process.env` is a copy, so only code outside the sandbox can change the time zone. */
function setTimezone(name) {
  process.env.TZ = name;
}

/** Provides the global `setTimezone(name)`. The time zone returns to UTC after each test. */
module.exports = class TimezoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    setTimezone('UTC');
    this.global.setTimezone = setTimezone;
  }

  handleTestEvent(event) {
    if (event.name === 'test_done') setTimezone('UTC');
  }
};
