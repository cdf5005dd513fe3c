import { screen } from '@testing-library/react-native';
import { getAmount, getNames, getSaleNumbers, getSharedCsv } from '../support/queries';
import { renderTab } from '../support/renderApp';
import { advanceTime, press, pressKeys, pressTwice, selectOption } from '../support/userActions';

const SALES = [
  {
    lines: [
      { description: 'Book', unitPriceMinor: 500, quantity: 4 },
      { description: 'Lamp', unitPriceMinor: 750, seller: 'Ben' },
    ],
  },
];

async function openStatement(seed = {}) {
  const services = await renderTab('Reports', { sales: SALES, ...seed });
  await press(/^Ana, /);
  return services;
}

describe('balance', () => {
  it('does not mention commission when there is none', async () => {
    await openStatement();

    expect(getNames('group')).toEqual(['Earnings, $20.00', 'Still owed, $20.00']);
  });

  it('deducts commission', async () => {
    await openStatement({ event: { commissionBasisPoints: 1250 } });

    expect(getNames('group')).toEqual([
      'Earnings, $20.00',
      'Commission 12.5%, −$2.50',
      'Still owed, $17.50',
    ]);
  });
});

describe('items', () => {
  const sales = [
    { lines: [{ description: 'Mug', unitPriceMinor: 100 }], localTime: '2027-05-14T09:00' },
    ...SALES,
  ];

  it("follow the day filter, while the balance stays the event's", async () => {
    await openStatement({ sales });

    await selectOption('Fri, May 14');

    expect(getNames('button', /, × /)).toEqual(['Mug, × 1, $1.00']);
    expect(getAmount('Still owed, $21.00')).toBeOnTheScreen();
  });

  it('lead to their sales', async () => {
    await openStatement({ sales });

    await press('Book, × 4, $20.00');

    expect(getSaleNumbers()).toEqual([2]);
  });
});

describe('sharing', () => {
  it('sends a message with nothing about other sellers', async () => {
    const { sharing } = await openStatement();

    await press('Share');
    await press(/^Send as a message/);

    expect(sharing.shareMessage.mock.lastCall[0].split('\n')).toEqual([
      'Ana · Spring Sale',
      'Earnings: $20.00',
      'Still owed: $20.00',
      '',
      'Items sold (All days): 4 items · $20.00',
      'Book × 4: $20.00',
    ]);
  });

  it('exports a CSV with nothing about other sellers', async () => {
    const services = await openStatement();

    await press('Share');
    await press(/^Export as CSV/);

    expect(getSharedCsv(services).rows).toEqual([
      'Type,Sale number,Date and time,Description,Unit price,Quantity,Amount',
      'Sale,1,2027-05-15 10:00:00,Book,5.00,4,20.00',
    ]);
  });
});

describe('payouts', () => {
  it('records a part of the balance', async () => {
    await openStatement();

    await press('Pay out $20.00');
    await pressKeys('8');
    await press('Mark as paid');

    expect(getAmount('Still owed, $12.00')).toBeOnTheScreen();
  });

  it('refuses an amount of 0', async () => {
    await openStatement();

    await press('Pay out $20.00');
    await pressKeys('0');
    await press('Mark as paid');

    expect(screen.getByText('Enter an amount above 0.')).toBeOnTheScreen();
  });

  it('records one payout for two taps during a slow write', async () => {
    const { storage } = await openStatement();
    await press('Pay out $20.00');
    const releaseWrite = storage.holdCalls('setItems');

    await pressTwice('Mark as paid');
    releaseWrite();
    await advanceTime();

    expect(getNames('button', /^Paid /)).toEqual(['Paid Sat, May 15, −$20.00, Delete']);
  });

  it('keeps the balance when the write is refused', async () => {
    const { storage } = await openStatement();
    storage.failWrites();

    await press('Pay out $20.00');
    await press('Mark as paid');

    expect(screen.getByText('Storage full')).toBeOnTheScreen();
    await press('Close');
    expect(getAmount('Still owed, $20.00')).toBeOnTheScreen();
  });

  it('deletes a payout after confirmation', async () => {
    await openStatement({ payouts: [{ seller: 'Ana', amountMinor: 800 }] });

    await press('Paid Sat, May 15, −$8.00, Delete');
    await press('Delete');

    expect(getAmount('Still owed, $20.00')).toBeOnTheScreen();
  });

  it('settles an overpaid seller with the money returned', async () => {
    await openStatement({ payouts: [{ seller: 'Ana', amountMinor: 2500 }] });
    expect(getAmount('Overpaid, $5.00')).toBeOnTheScreen();

    await press('Record money returned');
    await press('Mark as returned');

    expect(getAmount('Paid in full, $0.00')).toBeOnTheScreen();
  });
});
