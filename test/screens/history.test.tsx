import { screen } from '@testing-library/react-native';
import {
  TAB_ROLE,
  getAmount,
  getButton,
  getCartLines,
  getHeading,
  getNames,
  getSaleNumbers,
  queryHeading,
} from '../support/queries';
import { renderTab } from '../support/renderApp';
import {
  advanceTime,
  enterText,
  press,
  pressKeys,
  pressTab,
  pressTwice,
  selectOption,
} from '../support/userActions';

const BOOK_SALE = { lines: [{ description: 'Book', unitPriceMinor: 500, quantity: 2 }] };
const LAMP_SALE = { lines: [{ unitPriceMinor: 1350, seller: 'Ben' }], cashReceivedMinor: 2000 };

async function openSale(seed = {}) {
  const services = await renderTab('History', { sales: [BOOK_SALE], ...seed });
  await press(/, #1 · /);
  return services;
}

async function openSaleEditor(seed = {}) {
  const services = await openSale(seed);
  await press('Edit');
  return services;
}

describe('History', () => {
  it('has an empty state that leads to Checkout', async () => {
    await renderTab('History');
    expect(getHeading('No sales yet')).toBeOnTheScreen();

    await press('Go to Checkout');

    expect(screen.getByRole(TAB_ROLE, { name: 'Checkout' })).toBeSelected();
  });

  it('groups sales by day, with day totals', async () => {
    await renderTab('History', {
      sales: [{ ...LAMP_SALE, localTime: '2027-05-14T23:30' }, BOOK_SALE, BOOK_SALE],
    });

    expect(screen.getByText('2 sales · $20.00')).toBeOnTheScreen();
    expect(screen.getByText('1 sale · $13.50')).toBeOnTheScreen();
    expect(getSaleNumbers()).toEqual([3, 2, 1]);
  });

  it('renames "Today" to "Yesterday" at midnight', async () => {
    await renderTab('History', { sales: [BOOK_SALE] });

    jest.setSystemTime(new Date('2027-05-15T23:59:55'));
    await advanceTime(10_000);

    expect(getHeading('Yesterday')).toBeOnTheScreen();
    expect(queryHeading('Today')).toBeNull();
  });

  it('opens a sale once for a double tap', async () => {
    await renderTab('History', { sales: [BOOK_SALE] });

    await pressTwice(/^Book, #1 /);
    await press('Back');

    expect(getSaleNumbers()).toEqual([1]);
  });

  it('lists every sale again after a search without matches is cleared', async () => {
    await renderTab('History', { sales: [BOOK_SALE, LAMP_SALE] });
    await enterText('Search sales', 'piano');
    expect(getHeading('No matching sales')).toBeOnTheScreen();

    await press('Clear search');

    expect(getSaleNumbers()).toEqual([2, 1]);
  });
});

it("shows a sale's lines, cash and change", async () => {
  await openSale({ sales: [LAMP_SALE] });

  expect(screen.getByText('Ben · 1 × $13.50')).toBeOnTheScreen();
  expect(getNames('group')).toEqual(['Total, $13.50', 'Cash received, $20.00', 'Change, $6.50']);
});

describe('editing a sale', () => {
  it("adds a quick item's tap to the sale's line of that item", async () => {
    await renderTab('History', {
      sales: [BOOK_SALE],
      quickItems: [{ label: 'Book', priceMinor: 500 }],
    });
    await press(/^Book, #1/);
    await press('Edit');

    await press('Book, $5.00, Ana, 2 in cart');

    expect(getButton('Book, Ana, 3 × $5.00, $15.00')).toBeOnTheScreen();
  });

  it('names the cash to give back before saving', async () => {
    await openSaleEditor();

    await press('One less, Book');
    await press('Save');

    expect(
      screen.getByText('The total goes down by $5.00, which is the cash to give back.'),
    ).toBeOnTheScreen();
  });

  it('cannot be saved with too little cash', async () => {
    await openSaleEditor();

    await press('One more, Book');

    expect(getButton('Cash received $10.00, Not enough cash')).toBeOnTheScreen();
    expect(getButton('Save')).toBeDisabled();
  });

  it('cannot be saved without lines', async () => {
    await openSaleEditor();

    await press('Clear cart');

    expect(screen.getByText('A sale needs at least one item')).toBeOnTheScreen();
    expect(getButton('Save')).toBeDisabled();
  });

  it('adds a line with more cash and recomputes the change', async () => {
    await openSaleEditor({ quickItems: [{ label: 'Mug', priceMinor: 300 }] });

    await press('Mug, $3.00, Ana');
    await press(/^Cash received/);
    await pressKeys('20');
    await press('Done');
    await press('Save');
    expect(
      screen.getByText('The total goes up by $3.00, which is the cash to collect.'),
    ).toBeOnTheScreen();
    await press('Save changes');

    expect(getNames('group')).toEqual(['Total, $13.00', 'Cash received, $20.00', 'Change, $7.00']);
  });

  it('reassigns a line, also to a hidden seller, and marks the sale as edited', async () => {
    await openSaleEditor({ hiddenSellers: ['Ben'] });

    await press('Book, Ana, 2 × $5.00, $10.00');
    await press('Seller, Ana');
    await selectOption('Ben, Hidden');
    await press('Save');
    await press('Save');
    await press('Save changes');
    await press('Back');

    expect(getButton('Book, #1 · 10:00 AM · 2 items · Edited, $10.00, Ben')).toBeOnTheScreen();
  });

  it('leaves the live cart unchanged', async () => {
    await openSaleEditor({ cart: [{ unitPriceMinor: 100 }] });

    await press('One less, Book');
    await press('Save');
    await press('Save changes');
    await press('Back');
    await pressTab('Checkout');

    expect(getCartLines()).toEqual(['Lamp, Ana, 1 × $1.00, $1.00']);
  });

  it('keeps the form and the stored sale when the write is refused', async () => {
    const { storage } = await openSaleEditor();
    await press('One less, Book');
    storage.failWrites();

    await press('Save');
    await press('Save changes');

    expect(screen.getByText('Storage full')).toBeOnTheScreen();
    expect(getCartLines()).toEqual(['Book, Ana, 1 × $5.00, $5.00']);
    await press('Back');
    await press('Discard');
    expect(getAmount('Total, $10.00')).toBeOnTheScreen();
  });
});

describe('deleting a sale', () => {
  it('names the cash to give back and keeps the sale when cancelled', async () => {
    await openSale();

    await press('Delete');
    expect(
      screen.getByText(
        'The total goes down by $10.00, which is the cash to give back. This cannot be undone.',
      ),
    ).toBeOnTheScreen();
    await press('Cancel');
    await press('Back');

    expect(getSaleNumbers()).toEqual([1]);
  });

  it('keeps the sale when the write is refused', async () => {
    const { storage } = await openSale();
    storage.failWrites();

    await press('Delete');
    await press('Delete');

    expect(screen.getByText('Storage full')).toBeOnTheScreen();
    await press('Back');
    expect(getSaleNumbers()).toEqual([1]);
  });

  it('warns that a paid seller will be overpaid, as End of day then shows', async () => {
    await openSale({
      sales: [{ lines: [{ unitPriceMinor: 500 }] }, { lines: [{ unitPriceMinor: 1500 }] }],
      payouts: [{ seller: 'Ana', amountMinor: 2000 }],
    });

    await press('Delete');
    expect(
      screen.getByText('“Ana” has already had a payout and will now be overpaid by $5.00.'),
    ).toBeOnTheScreen();
    await press('Delete');
    await pressTab('Reports');
    await press('End of day');

    expect(getButton('Overpaid $5.00, Ana')).toBeOnTheScreen();
  });
});
