import { TestEnvironment } from 'jest-environment-node';

/**
 * Runs a test file in the zone that its `timeZone` environment option names. A test cannot set the
 * zone itself, because Jest gives it a copy of `process.env`.
 */
export default class TimeZoneEnvironment extends TestEnvironment {
  #previousTimeZone = process.env.TZ;

  constructor(config, context) {
    super(config, context);
    process.env.TZ = config.projectConfig.testEnvironmentOptions.timeZone;
  }

  async teardown() {
    if (this.#previousTimeZone === undefined) {
      delete process.env.TZ;
    } else {
      process.env.TZ = this.#previousTimeZone;
    }
    await super.teardown();
  }
}
