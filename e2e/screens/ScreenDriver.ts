import { expect, type Page } from '@playwright/test';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createInstance } from 'i18next';
import type { Variant } from './variants';

/** A Sunday afternoon in the time zone of playwright.config.ts. */
const START_TIME = new Date('2027-05-16T14:45:00-07:00');

const escapeRegExp = (text: string) => text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');

function createTranslator(language: string) {
  const file = path.join(__dirname, `../../src/i18n/locales/${language}.json`);
  const i18n = createInstance({
    lng: language,
    resources: { [language]: { translation: JSON.parse(readFileSync(file, 'utf8')) } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  i18n.init();
  return i18n.t;
}

/** Drives the preview in any language and passes each state that it reaches to `onState`. */
export class ScreenDriver {
  readonly t;

  constructor(
    readonly page: Page,
    private readonly variant: Variant,
    private readonly onState: (name: string) => Promise<void>,
  ) {
    this.t = createTranslator(variant.options.locale.slice(0, 2));
  }

  async launch(query = '') {
    const session = await this.page.context().newCDPSession(this.page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: this.variant.insets });
    await this.page.clock.setSystemTime(START_TIME);
    await this.page.goto(`/preview?fontScale=${this.variant.fontScale}&${query}`);
    await expect(this.page.getByRole('heading', { name: 'Yardtill', exact: true })).toBeVisible();
  }

  /** Taps the first control whose accessible name starts with `name`. */
  async tap(name: string | RegExp, role: 'button' | 'radio' | 'switch' | 'tab' = 'button') {
    const pattern =
      typeof name === 'string'
        ? new RegExp(`^${escapeRegExp(name.trim()).replace(/\s/g, '\\s')}(?![\\p{L}\\d])`, 'u')
        : name;
    await this.page.getByRole(role, { name: pattern }).first().click();
  }

  /** Taps the button labeled by translation `key`, whatever the values of its placeholders. */
  async tapLabel(key: string) {
    const parts = this.t(key, { skipInterpolation: true, count: 2 }).split(/{{.*?}}/);
    const source = parts.map(part => escapeRegExp(part).replace(/\s/g, '\\s')).join('.+');
    await this.tap(new RegExp(`^${source}(,|$)`));
  }

  openTab(name: string) {
    return this.tap(this.t(`tabs.${name}`), 'tab');
  }

  async pressDigits(digits: string) {
    for (const digit of digits) {
      await this.page.getByRole('button', { name: digit, exact: true }).last().click();
    }
  }

  fill(labelKey: string, text: string, role: 'textbox' | 'searchbox' = 'textbox') {
    return this.page.getByRole(role, { name: this.t(labelKey), exact: true }).fill(text);
  }

  closeSheet() {
    return this.tapLabel('common.close');
  }

  async discardSheet() {
    await this.closeSheet();
    await this.tapLabel('discard.confirm');
  }

  goBack() {
    return this.tapLabel('common.back');
  }

  scrollTo(key: string) {
    return this.page
      .getByRole('heading', { name: this.t(key) })
      .evaluate(element => element.parentElement?.scrollIntoView());
  }

  /** Waits until the page has stopped changing, then reports the state. */
  async record(name: string) {
    await this.page.evaluate(() => document.fonts.ready);
    await expect
      .poll(() =>
        this.page.evaluate(async () => {
          const before = document.body.innerHTML;
          await new Promise(resolve => setTimeout(resolve, 250));
          return before === document.body.innerHTML;
        }),
      )
      .toBe(true);
    await this.onState(name);
  }
}
