import { expect, type Locator, type Page } from '@playwright/test';

type Name = string | RegExp;

/**
 * Finds controls by role and accessible name, and runs the steps that tests share. A string name
 * must match in full. Steps that take no control name use the English labels.
 */
export class AppDriver {
  constructor(private readonly page: Page) {}

  getButton(name: Name): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** Returns a labeled amount, such as "Total, $6.00". */
  getGroup(name: Name): Locator {
    return this.page.getByRole('group', { name, exact: true });
  }

  getHeading(name: Name): Locator {
    return this.page.getByRole('heading', { name, exact: true });
  }

  getRadio(name: Name): Locator {
    return this.page.getByRole('radio', { name, exact: true });
  }

  getSearchField(name: Name): Locator {
    return this.page.getByRole('searchbox', { name, exact: true });
  }

  getSheet(name: Name): Locator {
    return this.page.getByRole('dialog', { name, exact: true });
  }

  getTextField(name: Name): Locator {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  getToast(text: Name): Locator {
    return this.page.getByRole('status').filter({ hasText: text });
  }

  async pressButton(name: Name): Promise<void> {
    await this.getButton(name).click();
  }

  /** Presses the keypad key for each character of `keys`. */
  async pressKeys(keys: string): Promise<void> {
    for (const key of keys) {
      await this.pressButton(key);
    }
  }

  /** Presses a button of the open sheet, and waits until the sheet has closed. */
  async submitSheet(buttonName: Name): Promise<void> {
    const sheet = this.page.getByRole('dialog');
    await sheet.getByRole('button', { name: buttonName, exact: true }).click();
    await expect(sheet).toBeHidden();
  }

  async openTab(name: string): Promise<void> {
    await this.page.getByRole('tab', { name, exact: true }).click();
  }

  /** `query` holds the preview's parameters, such as `scenario=sample`. */
  async launch(query = ''): Promise<void> {
    await this.page.goto(`/preview?${query}`);
  }

  async openEvent(name: string): Promise<void> {
    await this.pressButton(new RegExp(`^${name},`));
  }

  /** Opens Checkout of the sample event: five sellers, eight quick items and 73 sales. */
  async openSampleEvent(): Promise<void> {
    await this.launch('scenario=sample');
    await this.openEvent('Maple Street Sale');
  }

  /** Creates an event from the Events list, and ends on its Checkout. */
  async createEvent(name: string, sellerNames: string[] = []): Promise<void> {
    await this.pressButton('Create event');
    await this.getTextField('Name').fill(name);
    await this.pressButton('Save');
    if (sellerNames.length > 0) {
      await this.addSellers(sellerNames);
    }
    await this.pressButton('Start selling');
  }

  /** Starts and ends on Sellers. */
  async addSellers(names: string[]): Promise<void> {
    await this.pressButton('Add several sellers');
    await this.getTextField('Names or numbers').fill(names.join('\n'));
    await this.pressButton(/^Add \d+ sellers?$/);
  }

  /** Starts and ends on Checkout or Quick items. */
  async createQuickItem(label: string, price: string, sellerName?: string): Promise<void> {
    await this.pressButton('Add quick item');
    await this.pressKeys(price);
    await this.getTextField('Name').fill(label);
    if (sellerName) {
      await this.pressButton('Seller, Whoever is selected');
      await this.getRadio(sellerName).click();
    }
    await this.submitSheet('Save');
  }

  /** Adds lines through the Custom sheet, and ends on Checkout. */
  async addCustomLines(
    ...lines: [description: string, price: string, sellerName: string][]
  ): Promise<void> {
    await this.pressButton('Custom');
    for (const [description, price, sellerName] of lines) {
      await this.getTextField('Description (optional)').fill(description);
      await this.pressKeys(price);
      await this.pressButton(sellerName);
    }
    await this.submitSheet('Done');
  }

  /** Pays the cart with `cash`, and ends on an empty Checkout. */
  async completeSale(cash: string): Promise<void> {
    await this.pressButton('Pay');
    await this.pressKeys(cash);
    await this.submitSheet('Complete sale');
  }
}
