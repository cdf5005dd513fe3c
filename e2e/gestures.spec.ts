import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import { dragBy, getBounds, getCenter, longPress, movePointer } from './support/pointer';

test.describe('swiping a cart line to the left', () => {
  const BOOK_LINE = 'Book, Theo, 1 × $2.00, $2.00';

  test.beforeEach(async ({ app, page }) => {
    await app.openSampleEvent();
    await app.pressButton('Book, $2.00, Theo');
    await app.pressButton('Record, $5.00, Me');
    const { x, y, width, height } = await getBounds(app.getButton(BOOK_LINE));
    await dragBy(page, { x: x + width - 10, y: y + height / 2 }, { x: -150, y: 0 });
  });

  test('removes the line', async ({ app }) => {
    await expect(app.getGroup('Total, $5.00')).toBeVisible();
    await expect(app.getButton(BOOK_LINE)).toBeHidden();
  });

  test('can be undone', async ({ app }) => {
    await app.getToast('Book removed').getByRole('button', { name: 'Undo' }).click();

    await expect(app.getButton(BOOK_LINE)).toBeInViewport();
    await expect(app.getGroup('Total, $7.00')).toBeVisible();
  });
});

test.describe('dragging a quick item', () => {
  const getTiles = (app: AppDriver) => app.getButton(/^(Book|Mug|Toy), \$/);

  test.beforeEach(async ({ app, page }) => {
    await app.launch();
    await app.createEvent('Spring Sale');
    await app.openTab('Settings');
    await app.pressButton(/^Quick items/);
    await app.createQuickItem('Book', '2');
    await app.createQuickItem('Mug', '1');
    await app.createQuickItem('Toy', '3');

    const book = app.getButton('Book, $2.00');
    const destination = await getCenter(app.getButton('Toy, $3.00'));
    const { width } = await getBounds(book);
    await longPress(book, async () => {
      // The tile grows when the drag activates.
      await expect.poll(async () => (await book.boundingBox())?.width).toBeGreaterThan(width);
      await movePointer(page, destination);
    });
  });

  test('stores the new order', async ({ app, page }) => {
    await app.pressButton('Back');
    await app.openTab('Checkout');
    await expect(getTiles(app)).toHaveText([/^Mug/, /^Toy/, /^Book/]);

    await page.reload();
    await app.openEvent('Spring Sale');

    await expect(getTiles(app)).toHaveText([/^Mug/, /^Toy/, /^Book/]);
  });

  test('does not open its editor, which the next tap does', async ({ app }) => {
    await expect(app.getSheet('Edit quick item')).toBeHidden();

    await app.pressButton('Book, $2.00');

    await expect(app.getSheet('Edit quick item')).toContainText('Position 3 of 3');
  });
});

test('a long press on an event opens its menu instead of its Checkout', async ({ app }) => {
  await app.launch('scenario=sample');
  const menu = app.getSheet('Maple Street Sale');

  await longPress(app.getButton(/^Maple Street Sale,/), () => expect(menu).toBeVisible());

  await expect(menu).toMatchAriaSnapshot(`
    - button "Edit"
    - button "Archive"
    - button "Delete"
  `);
  await app.submitSheet('Close');
  await expect(app.getButton('Create event')).toBeVisible();
});

test('a long press on backspace clears the amount', async ({ app }) => {
  await app.openSampleEvent();
  await app.pressButton('Custom');
  await app.pressKeys('125');
  await expect(app.getGroup('Price, $125.00')).toBeVisible();

  await longPress(app.getButton('Backspace'), () =>
    expect(app.getGroup('Price, $125.00')).toBeHidden(),
  );

  await expect(app.getGroup('Price, $0.00')).toBeVisible();
});

for (const [buttonName, sheetName] of [
  ['Custom', 'Custom item'],
  ['Pay', 'Payment'],
] as const) {
  test(`dragging the ${sheetName} sheet down closes it and keeps the cart`, async ({
    app,
    page,
  }) => {
    await app.openSampleEvent();
    await app.pressButton('Book, $2.00, Theo');
    await app.pressButton(buttonName);
    const sheet = app.getSheet(sheetName);
    const { x, y, width } = await getBounds(sheet);

    // The handle is the strip directly above the sheet's content.
    await dragBy(page, { x: x + width / 2, y: y - 8 }, { x: 0, y: 500 });

    await expect(sheet).toBeHidden();
    await app.pressButton('One more, Book');
    await expect(app.getGroup('Total, $4.00')).toBeVisible();
  });
}
