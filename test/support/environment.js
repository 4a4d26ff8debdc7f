const { TestEnvironment } = require('jest-environment-node')

const DEFAULT_TIME_ZONE = 'Europe/London'

/**
 * Adds the global `setTimeZone(name)` and resets the zone before each test. A test cannot assign
 * `process.env.TZ` itself, because Jest gives it a copy of `process.env`.
 */
module.exports = class AppEnvironment extends TestEnvironment {
  async setup() {
    await super.setup()
    this.global.setTimeZone = timeZone => {
      process.env.TZ = timeZone
    }
    this.global.setTimeZone(DEFAULT_TIME_ZONE)
    // A store has no shutdown, so a write that redux-persist has scheduled must not keep Jest alive.
    this.global.setInterval = (...parameters) => setInterval(...parameters).unref()
  }

  handleTestEvent(event) {
    if (event.name === 'test_start') this.global.setTimeZone(DEFAULT_TIME_ZONE)
  }
}
