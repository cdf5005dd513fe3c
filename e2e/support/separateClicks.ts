import type { Page } from '@playwright/test';

/**
 * A script clicks faster than a person taps, so two clicks on one spot would count as a double tap.
 * This adds a second between the time stamps of successive clicks.
 */
export async function separateClicks(page: Page): Promise<void> {
  await page.addInitScript(() => {
    let clickCount = 0;
    const delayTimeStamp = (event: Event) =>
      Object.defineProperty(event, 'timeStamp', { value: event.timeStamp + 1000 * ++clickCount });
    window.addEventListener('click', delayTimeStamp, { capture: true });
  });
}
