import { expect, test } from './support/fixtures';

/*
 * The expected figures, calculated from the sales below. Commission is rounded half up on a
 * seller's earnings to date, and Sunday's commission is the event's less Saturday's.
 *
 * Sale 1: a deal of 12.00 on 13.50. Theo 12 × 6.00 / 13.50 = 5.33, Rosa 12 × 7.50 / 13.50 = 6.67.
 *
 * Saturday  Earnings              Commission           This day  Paid
 * Me        40.00                  0%         0.00     40.00
 * Rosa      6.67 + 25.00 = 31.67  10% 3.167 → 3.17     28.50     20.00
 * Theo      5.33                  10% 0.533 → 0.53      4.80
 * Priya     6.50                  15% 0.975 → 0.98      5.52
 * Kids      1.25                  10% 0.125 → 0.13      1.12      1.12
 * Sum       84.75                             4.81     79.94     21.12
 * Till: 50.00 + 84.75 − 21.12 = 113.63. Counted 112.00, so 1.63 short.
 *
 * Sunday    Earnings  To date  Commission to date  On Sunday  This day  Carried over  Balance
 * Me        15.00      55.00            0.00       0.00       15.00     40.00         55.00
 * Rosa       2.50      34.17    3.417 → 3.42       0.25        2.25      8.50         10.75
 * Theo       4.00       9.33    0.933 → 0.93       0.40        3.60      4.80          8.40
 * Priya      9.00      15.50    2.325 → 2.33       1.35        7.65      5.52         13.17
 * Kids       1.25       2.50            0.25       0.12        1.13      0.00          1.13
 * Sum       31.75     116.50            6.93       2.12       29.63     58.82         88.45
 * Till: 112.00 + 31.75 − 88.45 = 55.30.
 *
 * Revenue 116.50 = commission 6.93 + payouts 21.12 + 88.45.
 */
test('a two-day event with five sellers ends with everyone paid to the cent', async ({
  app,
  page,
}) => {
  test.slow();

  await test.step('create the event with 10% commission', async () => {
    await app.launch();
    await app.pressButton('Create event');
    await app.getTextField('Name').fill('Oak Lane Sale');
    await app.pressButton('Ends (optional), No date');
    await app.getTextField('Ends (optional)').fill('2027-05-16');
    await app.submitSheet('Done');
    await app.getTextField('Commission (optional)').fill('10');
    await app.pressButton('Save');
  });

  await test.step('add the sellers, two commission overrides and a quick item', async () => {
    await app.addSellers(['Rosa', 'Theo', 'Priya', 'Kids']);
    await app.pressButton(/^Me,/);
    await app.getTextField('Commission').fill('0');
    await app.submitSheet('Save');
    await app.pressButton(/^Priya,/);
    await app.getTextField('Commission').fill('15');
    await app.submitSheet('Save');
    await app.pressButton('Start selling');
    await app.createQuickItem('Book', '2', 'Theo');
  });

  await test.step('Saturday: enter the opening float', async () => {
    await app.pressButton('Starting cash, Enter amount');
    await app.pressKeys('50');
    await app.submitSheet('Save');
  });

  await test.step('Saturday: sale 1, with a cart discount', async () => {
    await app.getButton(/^Book, \$2\.00, Theo/).click({ clickCount: 3 });
    await app.addCustomLines(['Lamp', '7.5', 'Rosa']);
    await app.pressButton('Make a deal');
    await app.pressKeys('12');
    await expect(app.getGroup('Theo, $5.33')).toBeVisible();
    await expect(app.getGroup('Rosa, $6.67')).toBeVisible();
    await app.submitSheet('Use this price');
    await app.completeSale('20');
    await expect(app.getButton('Last sale #1 · $12.00, Change $8.00')).toBeVisible();
  });

  await test.step('Saturday: sales 2 and 3', async () => {
    await app.addCustomLines(['Bike', '40', 'Me'], ['Plant', '6.5', 'Priya']);
    await app.completeSale('50');
    await expect(app.getButton('Last sale #2 · $46.50, Change $3.50')).toBeVisible();
    await app.addCustomLines(['Lemonade', '1.25', 'Kids'], ['Armchair', '25', 'Theo']);
    await app.completeSale('30');
  });

  await test.step('Saturday: reassign the armchair of sale 3 from Theo to Rosa', async () => {
    await app.pressButton('Last sale #3 · $26.25, Change $3.75');
    await app.pressButton('Edit');
    await app.pressButton('Armchair, Theo, 1 × $25.00, $25.00');
    await app.pressButton('Seller, Theo');
    await app.getRadio('Rosa').click();
    await app.submitSheet('Save');
    await app.pressButton('Save');
    await expect(page.getByRole('alertdialog')).toContainText('The total does not change.');
    await app.pressButton('Save changes');
    await expect(app.getHeading('Edit sale #3')).toBeHidden();
    await app.pressButton('Back');
  });

  await test.step('Saturday: End of day lists each payout', async () => {
    await app.openTab('Reports');
    await app.pressButton('End of day');
    await expect(app.getGroup('Revenue, $84.75')).toBeVisible();
    await expect(app.getButton('Me, This day $40.00')).toBeVisible();
    await expect(app.getButton('Rosa, This day $28.50')).toBeVisible();
    await expect(app.getButton('Theo, This day $4.80')).toBeVisible();
    await expect(app.getButton('Priya, This day $5.52')).toBeVisible();
    await expect(app.getButton('Kids, This day $1.12')).toBeVisible();
    await expect(app.getGroup('Commission this day, $4.81')).toBeVisible();
  });

  await test.step('Saturday: pay Rosa in part and Kids in full', async () => {
    await app.pressButton('Pay out $28.50, Rosa');
    await app.pressKeys('20');
    await expect(app.getGroup('Owed afterwards, $8.50')).toBeVisible();
    await app.submitSheet('Mark as paid');
    await app.pressButton('Pay out $1.12, Kids');
    await app.submitSheet('Mark as paid');
    await expect(app.getButton('Rosa, This day $28.50, Already paid $20.00')).toBeVisible();
    await expect(app.getButton('Kids, This day $1.12, Paid')).toBeVisible();
  });

  await test.step('Saturday: the cash count is short', async () => {
    await app.pressButton('Count the till, $113.63 should be there now');
    await app.pressKeys('112');
    await app.submitSheet('Save count');
    await expect(app.getButton('Count the till, Counted $112.00 · Short $1.63')).toBeVisible();
  });

  await test.step('Sunday: relaunch, enter the opening float and complete sales 4 and 5', async () => {
    await page.clock.setSystemTime('2027-05-16T09:00:00-07:00');
    await page.reload();
    await app.openEvent('Oak Lane Sale');
    await app.pressButton('Starting cash, Enter amount');
    await app.pressKeys('112');
    await app.submitSheet('Save');
    await app.getButton(/^Book, \$2\.00, Theo/).click({ clickCount: 2 });
    await app.addCustomLines(['Scarf', '2.5', 'Rosa']);
    await app.completeSale('10');
    await expect(app.getButton('Last sale #4 · $6.50, Change $3.50')).toBeVisible();
    await app.addCustomLines(
      ['Lemonade', '1.25', 'Kids'],
      ['Vase', '9', 'Priya'],
      ['Drill', '15', 'Me'],
    );
    await app.completeSale('40');
    await expect(app.getButton('Last sale #5 · $25.25, Change $14.75')).toBeVisible();
  });

  await test.step('Sunday: Reports cover both days', async () => {
    await app.openTab('Reports');
    await expect(app.getGroup('Total revenue, $116.50')).toBeVisible();
    await expect(app.getButton('Me, 2 sales, $55.00')).toBeVisible();
    await expect(app.getButton('Rosa, 3 sales, $34.17')).toBeVisible();
    await expect(app.getButton('Theo, 2 sales, $9.33')).toBeVisible();
    await expect(app.getButton('Priya, 2 sales, $15.50')).toBeVisible();
    await expect(app.getButton('Kids, 2 sales, $2.50')).toBeVisible();
  });

  await test.step('Sunday: End of day carries the unpaid balances over', async () => {
    await app.pressButton('End of day');
    await expect(app.getGroup('Revenue, $31.75')).toBeVisible();
    await expect(app.getButton('Me, This day $15.00, Other days $40.00')).toBeVisible();
    await expect(
      app.getButton('Rosa, This day $2.25, Other days $28.50, Already paid $20.00'),
    ).toBeVisible();
    await expect(app.getButton('Theo, This day $3.60, Other days $4.80')).toBeVisible();
    await expect(app.getButton('Priya, This day $7.65, Other days $5.52')).toBeVisible();
    await expect(app.getButton('Kids, This day $1.13')).toBeVisible();
    await expect(app.getGroup('Commission this day, $2.12')).toBeVisible();
  });

  await test.step('Sunday: pay every balance', async () => {
    for (const buttonName of [
      'Pay out $55.00, Me',
      'Pay out $10.75, Rosa',
      'Pay out $8.40, Theo',
      'Pay out $13.17, Priya',
      'Pay out $1.13, Kids',
    ]) {
      await app.pressButton(buttonName);
      await app.submitSheet('Mark as paid');
    }
    await expect(page.getByText('5 of 5 paid')).toBeVisible();
  });

  await test.step('Sunday: the cash count is exact', async () => {
    await app.pressButton('Count the till, $55.30 should be there now');
    await app.pressKeys('55.3');
    await app.submitSheet('Save count');
    await expect(app.getButton('Count the till, Counted $55.30 · Exact')).toBeVisible();
  });
});
