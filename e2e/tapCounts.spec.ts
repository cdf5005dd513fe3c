import { expect, test } from './support/fixtures';
import { startTapCounter, tapWithoutScrolling } from './support/pointer';

test('one quick item paid exactly takes 4 taps', async ({ app, page }) => {
  await app.openSampleEvent();
  const getTapCount = await startTapCounter(page);

  await tapWithoutScrolling(
    app.getButton('Book, $2.00, Theo'),
    app.getButton('Pay'),
    app.getButton('Exact'),
    app.getButton('Complete sale'),
  );

  await expect(app.getButton('Last sale #74 · $2.00, Change $0.00')).toBeVisible();
  expect(await getTapCount()).toBe(4);
});

const CONFIGURATIONS = [
  { title: 'at 390 × 844', viewport: { width: 390, height: 844 }, reducedMotion: 'reduce' },
  { title: 'at 360 × 640', viewport: { width: 360, height: 640 }, reducedMotion: 'reduce' },
  {
    title: 'with animations',
    viewport: { width: 390, height: 844 },
    reducedMotion: 'no-preference',
  },
] as const;

for (const { title, viewport, reducedMotion } of CONFIGURATIONS) {
  test.describe(title, () => {
    test.use({ viewport, contextOptions: { reducedMotion } });

    test('three hand-priced items for three sellers, paid with a 20, take 10 taps', async ({
      app,
      page,
    }) => {
      await app.openSampleEvent();
      const getTapCount = await startTapCounter(page);

      await tapWithoutScrolling(
        app.getButton('Custom'),
        app.getButton('2'),
        app.getButton('Me'),
        app.getButton('3'),
        app.getButton('Rosa'),
        app.getButton('4'),
        app.getButton('Kids'),
        app.getButton('Pay $9.00'),
        app.getButton('$20'),
        app.getButton('Complete sale'),
      );

      await expect(app.getToast('Sale saved · change $11.00')).toBeVisible();
      expect(await getTapCount()).toBe(10);
      await app.openTab('History');
      await expect(app.getButton(/^Item, #74 .* 3 items, \$9\.00, Me, Rosa, Kids$/)).toBeVisible();
    });
  });
}

test('among 200 numbered sellers, a line in the Custom sheet takes its digits plus 2 taps', async ({
  app,
  page,
}) => {
  await app.launch('scenario=large');
  await app.openEvent('Riverside Community Bazaar');
  await app.pressButton('Custom');
  const getTapCount = await startTapCounter(page);

  await tapWithoutScrolling(app.getButton('8'), app.getButton('Find'));
  await expect(app.getSearchField('Search sellers')).not.toBeEditable();
  await tapWithoutScrolling(
    app.getButton('1'),
    app.getButton('3'),
    app.getButton('7'),
    app.getRadio('137'),
  );

  await expect(app.getSheet('Custom item').getByText('Added $8.00 for 137')).toBeVisible();
  // 1 digit of the price, 3 digits of the seller number, Find and the seller's row.
  expect(await getTapCount()).toBe(6);
});
