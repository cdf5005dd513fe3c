import { expect, test } from './support/fixtures';
import { isTopmost } from './support/pointer';

test('a sale made after the first launch survives a reload', async ({ app, page }) => {
  await app.launch();
  await expect(page.getByText('No sales events yet')).toBeVisible();
  await app.createEvent('Spring Sale', ['Rosa']);
  await app.createQuickItem('Book', '2');
  await app.getButton(/^Book, \$2\.00, Me(,|$)/).click({ clickCount: 3 });
  await app.addCustomLines(['Lamp', '7.5', 'Rosa']);
  await app.completeSale('20');
  await expect(app.getToast('Sale saved · change $6.50')).toBeVisible();

  await page.reload();

  await app.openEvent('Spring Sale');
  await expect(app.getGroup('Total, $0.00')).toBeVisible();
  await app.openTab('History');
  await app.pressButton(/^Book, Lamp, #1 .* 4 items, \$13\.50, Me, Rosa$/);
  await expect(page.getByText('Me · 3 × $2.00')).toBeVisible();
  await expect(page.getByText('Rosa · 1 × $7.50')).toBeVisible();
  await expect(app.getGroup('Cash received, $20.00')).toBeVisible();
  await expect(app.getGroup('Change, $6.50')).toBeVisible();
});

test('a reload reopens Checkout with the cart in progress', async ({ app, page }) => {
  await app.launch();
  await app.createEvent('Spring Sale', ['Rosa']);
  await app.addCustomLines(['Lamp', '7.5', 'Rosa'], ['Mug', '1', 'Me']);

  await page.reload();

  await expect(app.getButton('Lamp, Rosa, 1 × $7.50, $7.50')).toBeVisible();
  await expect(app.getButton('Mug, Me, 1 × $1.00, $1.00')).toBeVisible();
  await expect(app.getGroup('Total, $8.50')).toBeVisible();
});

test.describe('when storage is full', () => {
  test.beforeEach(async ({ app }) => {
    await app.launch('scenario=sample&storage=full');
    await app.openEvent('Maple Street Sale');
    await app.pressButton('Book, $2.00, Theo');
    await app.pressButton('Pay');
    await app.pressButton('Exact');
    await app.pressButton('Complete sale');
  });

  test('"Storage full" shows above the Payment sheet', async ({ app }) => {
    const toast = app.getToast('Storage full');

    await expect(toast).toBeInViewport({ ratio: 1 });
    expect(await isTopmost(toast)).toBe(true);
    await expect(app.getSheet('Payment')).toBeVisible();
  });

  test('the cart is kept and no sale is added', async ({ app, page }) => {
    await expect(app.getToast('Storage full')).toBeVisible();

    await app.submitSheet('Close');

    await expect(app.getButton('Book, Theo, 1 × $2.00, $2.00')).toBeVisible();
    await expect(page.getByText('Today $181.50 · 24 sales')).toBeVisible();
  });
});
