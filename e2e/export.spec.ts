import { downloadCsv, getDistinctValues, sumColumnMinor } from './support/csv';
import { expect, test } from './support/fixtures';

test('the export has one row for each sale line', async ({ app }) => {
  await app.launch();
  await app.createEvent('Spring Sale', ['Zoë']);
  await app.addCustomLines(['12" pan, red', '7.5', 'Zoë'], ['Mug', '2', 'Me']);
  await app.pressButton('One more, Mug');
  await app.completeSale('20');
  await app.addCustomLines(['=1+1', '3', 'Me']);
  await app.completeSale('5');
  await app.openTab('Reports');

  const { rows } = await downloadCsv(app.getButton('Export'));

  const dateTime = expect.stringMatching(/^2027-05-15 10:0\d:\d\d$/);
  expect(rows).toEqual([
    [
      'Sale number',
      'Date and time',
      'Seller',
      'Description',
      'Unit price',
      'Quantity',
      'Line total',
      'Sale total',
      'Cash',
      'Change',
    ],
    ['1', dateTime, 'Zoë', '12" pan, red', '7.50', '1', '7.50', '11.50', '20.00', '8.50'],
    ['1', dateTime, 'Me', 'Mug', '2.00', '2', '4.00', '11.50', '20.00', '8.50'],
    ['2', dateTime, 'Me', "'=1+1", '3.00', '1', '3.00', '3.00', '5.00', '2.00'],
  ]);
});

test.describe('in the sample event', () => {
  test.beforeEach(async ({ app }) => {
    await app.openSampleEvent();
    await app.openTab('Reports');
  });

  test('the sums of the export equal the figures in Reports', async ({ app }) => {
    const { records } = await downloadCsv(app.getButton('Export'));

    expect(sumColumnMinor(records, 'Line total')).toBe(58_400);
    await expect(app.getGroup('Total revenue, $584.00')).toBeVisible();
    expect(getDistinctValues(records, 'Sale number')).toHaveLength(73);
    await expect(app.getGroup('Sales, 73')).toBeVisible();
    for (const [sellerName, earningsMinor, rowName] of [
      ['Me', 21_450, /^Me, \d+ sales, \$214\.50$/],
      ['Rosa', 16_800, /^Rosa, \d+ sales, \$168\.00$/],
      ['Theo', 9_625, /^Theo, \d+ sales, \$96\.25$/],
      ['Priya', 7_400, /^Priya, \d+ sales, \$74\.00$/],
      ['Kids', 3_125, /^Kids, \d+ sales, \$31\.25$/],
    ] as const) {
      const sellerRecords = records.filter(record => record.Seller === sellerName);
      expect(sumColumnMinor(sellerRecords, 'Line total')).toBe(earningsMinor);
      await expect(app.getButton(rowName)).toBeVisible();
    }
  });

  test('the export follows the day filter', async ({ app }) => {
    await app.getRadio(/May 14/).click();
    await expect(app.getGroup('Total revenue, $402.50')).toBeVisible();

    const { fileName, records } = await downloadCsv(app.getButton('Export'));

    expect(fileName).toBe('Maple-Street-Sale_2027-05-14.csv');
    expect(records.filter(record => !record['Date and time']?.startsWith('2027-05-14'))).toEqual(
      [],
    );
    expect(sumColumnMinor(records, 'Line total')).toBe(40_250);
  });

  test('the payout list has the balance of every seller', async ({ app }) => {
    await app.pressButton('End of day');
    await app.pressButton('Share');

    const { fileName, rows } = await downloadCsv(app.getButton(/^Export as CSV/));

    expect(fileName).toBe('payouts_Maple-Street-Sale_2027-05-15.csv');
    // Commission is 10%, except for Me. Rosa and Kids were paid for the first day only.
    expect(rows).toEqual([
      ['Seller', 'Earnings', 'Commission', 'Paid', 'Balance'],
      ['Me', '214.50', '0.00', '214.50', '0.00'],
      ['Rosa', '168.00', '16.80', '101.70', '49.50'],
      ['Theo', '96.25', '9.63', '0.00', '86.62'],
      ['Priya', '74.00', '7.40', '66.60', '0.00'],
      ['Kids', '31.25', '3.13', '19.12', '9.00'],
      ['Omar', '0.00', '0.00', '0.00', '0.00'],
    ]);
  });

  test("a statement lists only the seller's own items and sums to their balance", async ({
    app,
  }) => {
    await app.pressButton(/^Rosa, \d+ sales/);
    await expect(app.getGroup('Still owed, $49.50')).toBeVisible();
    await app.pressButton('Share');

    const { fileName, records } = await downloadCsv(app.getButton(/^Export as CSV/));

    const saleRecords = records.filter(record => record.Type === 'Sale');
    expect(fileName).toBe('Rosa_Maple-Street-Sale_2027-05-15.csv');
    expect(getDistinctValues(saleRecords, 'Description').sort()).toEqual([
      'Armchair',
      'Clothes',
      'Lamp',
      'Scarf',
      'Shoes',
    ]);
    // Earnings 168.00 − commission 16.80 − payout 101.70.
    expect(sumColumnMinor(records, 'Amount')).toBe(4_950);
  });
});
