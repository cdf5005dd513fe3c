import { screen } from '@testing-library/react-native';
import { getAmount, getButton, getNames, getSharedCsv } from '../support/queries';
import { renderTab } from '../support/renderApp';
import { press, pressKeys, selectOption } from '../support/userActions';

const SALES = [{ lines: [{ unitPriceMinor: 7000 }, { unitPriceMinor: 3000, seller: 'Ben' }] }];
const PAYOUTS = [{ seller: 'Ben', amountMinor: 3000 }];
const EARLIER_SALE = { lines: [{ unitPriceMinor: 500 }], localTime: '2027-05-14T09:00' };

async function openEndOfDay(seed = {}) {
  const services = await renderTab('Reports', { sales: SALES, ...seed });
  await press('End of day');
  return services;
}

describe('day', () => {
  it('is the latest day with sales under "All days"', async () => {
    await openEndOfDay({ sales: [EARLIER_SALE] });

    expect(screen.getByText('Friday, May 14')).toBeOnTheScreen();
  });

  it('is the day selected in Reports', async () => {
    await renderTab('Reports', { sales: [EARLIER_SALE, ...SALES] });

    await selectOption('Fri, May 14');
    await press('End of day');

    expect(getAmount('Revenue, $5.00')).toBeOnTheScreen();
  });

  it('can be changed', async () => {
    await openEndOfDay({ sales: [EARLIER_SALE, ...SALES] });

    await selectOption('Fri, May 14');

    expect(getAmount('Revenue, $5.00')).toBeOnTheScreen();
  });
});

describe('payouts', () => {
  it('explains a balance with both the other days and the amount paid', async () => {
    await openEndOfDay({
      sales: [EARLIER_SALE, ...SALES],
      payouts: [{ seller: 'Ana', amountMinor: 2000 }],
    });

    expect(
      getButton('Ana, This day $70.00, Other days $5.00, Already paid $20.00'),
    ).toBeOnTheScreen();
  });

  it('does not count an overpaid seller as paid', async () => {
    await openEndOfDay({ payouts: [{ seller: 'Ben', amountMinor: 5000 }] });

    expect(screen.getByText('0 of 2 paid')).toBeOnTheScreen();
  });

  it('pays a seller in full with two taps', async () => {
    await openEndOfDay();

    await press('Pay out $70.00, Ana');
    await press('Mark as paid');

    expect(getButton('Ana, This day $70.00, Paid')).toBeOnTheScreen();
  });

  it("says why a balance differs from the day's payout", async () => {
    await openEndOfDay({ sales: [EARLIER_SALE, ...SALES] });

    expect(getButton('Ana, This day $70.00, Other days $5.00')).toBeOnTheScreen();
    expect(getButton('Pay out $75.00, Ana')).toBeOnTheScreen();
  });

  it('filters a long list to unpaid sellers', async () => {
    const sellers = [...'ABCDEFG'];
    await openEndOfDay({
      sellers,
      sales: [{ lines: sellers.map(seller => ({ seller, unitPriceMinor: 100 })) }],
      payouts: sellers.slice(1).map(seller => ({ seller, amountMinor: 100 })),
    });

    await selectOption('Unpaid');

    expect(getNames('button', /, This day /)).toEqual(['A, This day $1.00']);
  });
});

describe('Count the till', () => {
  it('names the payouts of later days, which the count leaves out', async () => {
    await openEndOfDay({ sales: [EARLIER_SALE], payouts: [{ seller: 'Ana', amountMinor: 300 }] });

    await press('Count the till, $5.00 should be left from this day');

    expect(screen.getByText(/^\$3\.00 paid out on later days is not included/)).toBeOnTheScreen();
  });

  async function enterCashCount(countedKeys) {
    await openEndOfDay({ payouts: PAYOUTS });
    await press(/^Count the till/);
    await pressKeys('50');
    await selectOption(/^Counted/);
    await pressKeys(countedKeys);
  }

  it.each([
    ['118', 'Short, $2.00'],
    ['120', 'Exact, $0.00'],
    ['121', 'Over, $1.00'],
  ])(
    'compares a count of $%s with starting cash plus sales less payouts',
    async (keys, expectedVariance) => {
      await enterCashCount(keys);

      expect(getAmount('Should be there, $120.00')).toBeOnTheScreen();
      expect(getAmount(expectedVariance)).toBeOnTheScreen();
    },
  );

  it('shows the saved count in its row', async () => {
    await enterCashCount('118');

    await press('Save count');

    expect(getButton('Count the till, Counted $118.00 · Short $2.00')).toBeOnTheScreen();
  });
});

describe('sharing', () => {
  it("sends the day's summary as a message", async () => {
    const { sharing } = await openEndOfDay({ payouts: PAYOUTS });

    await press('Share');
    await press(/^Send as a message/);

    expect(sharing.shareMessage.mock.lastCall[0].split('\n')).toEqual([
      'Spring Sale · Saturday, May 15',
      'Revenue: $100.00',
      'Sales: 1',
      'Cash expected in the till: $100.00',
      '',
      'Payouts',
      'Ana: This day $70.00 · Still owed $70.00',
      'Ben: This day $30.00 · Paid in full',
    ]);
  });

  it('exports the payout list', async () => {
    const services = await openEndOfDay({ payouts: PAYOUTS });

    await press('Share');
    await press(/^Export as CSV/);

    expect(getSharedCsv(services).rows).toEqual([
      'Seller,Earnings,Commission,Paid,Balance',
      'Ana,70.00,0.00,0.00,70.00',
      'Ben,30.00,0.00,30.00,0.00',
    ]);
  });
});
