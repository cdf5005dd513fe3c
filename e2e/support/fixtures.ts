import { test as base, expect } from '@playwright/test';
import { AppDriver } from './AppDriver';
import { separateClicks } from './separateClicks';

/** Saturday 15 May 2027, 10:00 in America/Los_Angeles, the time zone of the test browser. */
const START_TIME = '2027-05-15T10:00:00-07:00';

interface Fixtures {
  app: AppDriver;
  failOnPageErrors: void;
}

export const test = base.extend<Fixtures>({
  // `setFixedTime` would stop the animations that read `Date.now`, so the clock runs from here.
  app: async ({ page }, use) => {
    await page.clock.setSystemTime(START_TIME);
    await separateClicks(page);
    await use(new AppDriver(page));
  },

  failOnPageErrors: [
    async ({ page }, use) => {
      const errors: string[] = [];
      page.on('pageerror', error => errors.push(error.stack ?? error.message));
      page.on('console', message => {
        if (message.type() === 'error') {
          errors.push(message.text());
        }
      });
      await use();
      expect(errors, 'uncaught errors and console errors').toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
