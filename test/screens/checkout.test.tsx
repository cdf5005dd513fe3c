import { fireEvent, screen } from '@testing-library/react-native';
import {
  getAmount,
  getButton,
  getCartLines,
  getHeading,
  getNames,
  getOption,
  queryButton,
} from '../support/queries';
import { renderCheckout } from '../support/renderApp';
import {
  advanceTime,
  enterText,
  longPress,
  press,
  pressKeys,
  selectOption,
} from '../support/userActions';

const BOOK = { label: 'Book', priceMinor: 200 };
const MIXED_CART = [
  { description: 'Book', unitPriceMinor: 200, quantity: 3 },
  { description: 'Lamp', unitPriceMinor: 750, seller: 'Ben' },
];
const BOOK_LINE = 'Book, Ana, 3 × $2.00, $6.00';
const LAMP_LINE = 'Lamp, Ben, 1 × $7.50, $7.50';

describe('empty cart', () => {
  it('disables Pay', async () => {
    await renderCheckout();

    expect(getButton('Pay')).toBeDisabled();
  });

  it("shows the last sale's change and opens that sale", async () => {
    await renderCheckout({ sales: [{ lines: MIXED_CART, cashReceivedMinor: 2000 }] });

    await press('Last sale #1 · $13.50, Change $6.50');

    expect(getHeading('Sale #1')).toBeOnTheScreen();
  });

  it("takes the starting cash before the day's first sale", async () => {
    await renderCheckout();

    await press('Starting cash, Enter amount');
    await pressKeys('50');
    await press('Save');

    expect(getButton('Starting cash, $50.00')).toBeOnTheScreen();
  });
});

it('moves "Today" to the new day at midnight', async () => {
  await renderCheckout({ sales: [{ lines: MIXED_CART }] });
  expect(screen.getByText('Today $13.50 · 1 sale')).toBeOnTheScreen();

  jest.setSystemTime(new Date('2027-05-15T23:59:55'));
  await advanceTime(10_000);

  expect(screen.getByText('Today $0.00 · 0 sales')).toBeOnTheScreen();
});

describe('quick item tiles', () => {
  it('sells for the default seller instead of the active one', async () => {
    await renderCheckout({ quickItems: [{ ...BOOK, seller: 'Ben' }] });

    await press('Book, $2.00, Ben');

    expect(getOption('Ana')).toBeChecked();
    expect(getCartLines()).toEqual(['Book, Ben, 1 × $2.00, $2.00']);
  });

  it('starts a second line for another seller', async () => {
    await renderCheckout({ quickItems: [BOOK] });

    await press('Book, $2.00, Ana');
    await selectOption('Ben');
    await press('Book, $2.00, Ben, 1 in cart');

    expect(getCartLines()).toEqual(['Book, Ana, 1 × $2.00, $2.00', 'Book, Ben, 1 × $2.00, $2.00']);
  });
});

describe('cart lines', () => {
  it("edits a line's price, description, quantity and seller", async () => {
    await renderCheckout({ cart: MIXED_CART });

    await press(BOOK_LINE);
    await pressKeys('5');
    await enterText('Description (optional)', 'Atlas');
    await enterText('Quantity', '2');
    await press('Seller, Ana');
    await selectOption('Ben');
    await press('Save');

    expect(getCartLines()).toEqual(['Atlas, Ben, 2 × $5.00, $10.00', LAMP_LINE]);
  });

  it('refuses to save a line whose price was cleared', async () => {
    await renderCheckout({ cart: MIXED_CART });

    await press(BOOK_LINE);
    await longPress('Backspace');
    await press('Save');

    expect(screen.getByText('Enter a price, or 0 for a free item.')).toBeOnTheScreen();
    expect(getHeading('Edit item')).toBeOnTheScreen();
  });

  it('removes a line with minus at quantity 1', async () => {
    await renderCheckout({ cart: MIXED_CART });

    await press('One less, Lamp');

    expect(getCartLines()).toEqual([BOOK_LINE]);
    expect(screen.getByText('Lamp removed')).toBeOnTheScreen();
  });

  it('removes a line with a swipe', async () => {
    await renderCheckout({ cart: MIXED_CART });

    fireEvent(getButton(BOOK_LINE), 'swipeableWillOpen');
    await advanceTime();

    expect(getCartLines()).toEqual([LAMP_LINE]);
  });

  it("removes a line with the screen reader's action", async () => {
    await renderCheckout({ cart: MIXED_CART });

    fireEvent(getButton(BOOK_LINE), 'accessibilityAction', {
      nativeEvent: { actionName: 'remove' },
    });
    await advanceTime();

    expect(getCartLines()).toEqual([LAMP_LINE]);
  });

  it('restores a removed line at its index with Undo', async () => {
    await renderCheckout({ cart: MIXED_CART });
    await press(BOOK_LINE);
    await press('Remove');

    await press('Undo');

    expect(getCartLines()).toEqual([BOOK_LINE, LAMP_LINE]);
  });

  it('restores a cleared cart with Undo', async () => {
    await renderCheckout({ cart: MIXED_CART });
    await press('Clear cart');
    expect(getCartLines()).toEqual([]);

    await press('Undo');

    expect(getCartLines()).toEqual([BOOK_LINE, LAMP_LINE]);
  });
});

describe('limits', () => {
  it('names the quantity limit and keeps the line', async () => {
    await renderCheckout({ cart: [{ unitPriceMinor: 100, quantity: 999 }] });

    await press('One more, Lamp');

    expect(screen.getByText('The quantity must be from 1 to 999.')).toBeOnTheScreen();
    expect(getAmount('Total, $999.00')).toBeOnTheScreen();
  });

  it('names the line limit and keeps the cart', async () => {
    await renderCheckout({ quickItems: [BOOK], cart: Array(100).fill({ unitPriceMinor: 100 }) });

    fireEvent.press(screen.getByLabelText('Book, $2.00, Ana'));
    await advanceTime();

    expect(
      screen.getByText('A cart holds at most 100 lines. Complete this sale and start another.'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Total, $100.00')).toBeOnTheScreen();
  });
});

describe('Make a deal', () => {
  it('withdraws a pending Undo, which would change the cart behind the sheet', async () => {
    await renderCheckout({ cart: MIXED_CART });
    await press('One less, Lamp');

    await press('Make a deal');

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  it('returns when the custom line that removed it is undone', async () => {
    await renderCheckout({ cart: MIXED_CART });
    await press('Make a deal');
    await press('$12');
    await press('Use this price');
    await press('Custom');
    await pressKeys('1');
    await press('Ana');

    await press('Undo');

    expect(getButton('Pay $12.00')).toBeOnTheScreen();
  });

  async function openDeal(keys) {
    await renderCheckout({ cart: MIXED_CART });
    await press('Make a deal');
    await pressKeys(keys);
  }

  it("shows each seller's share before the price is accepted", async () => {
    await openDeal('12');

    expect(getNames('group', /^(Ana|Ben),/)).toEqual(['Ana, $5.33', 'Ben, $6.67']);
  });

  it('refuses a price above the subtotal', async () => {
    await openDeal('14');

    expect(screen.getByText('A deal cannot be more than the subtotal, $13.50.')).toBeOnTheScreen();
    expect(getButton('Use this price')).toBeDisabled();
  });

  it("charges the deal's price", async () => {
    await openDeal('12');

    await press('Use this price');
    await press('Pay');

    expect(getAmount('Total due, $12.00')).toBeOnTheScreen();
  });

  it('returns to the subtotal with "Remove deal"', async () => {
    await openDeal('12');
    await press('Use this price');
    expect(getAmount('Total, $12.00, instead of $13.50')).toBeOnTheScreen();

    await press('Remove deal');

    expect(getAmount('Total, $13.50')).toBeOnTheScreen();
  });

  it('says that a changed line removed the deal', async () => {
    await openDeal('12');
    await press('Use this price');

    await press('One more, Book');

    expect(screen.getByText('Deal removed because the cart changed')).toBeOnTheScreen();
    expect(getAmount('Total, $15.50')).toBeOnTheScreen();
  });

  it('is not offered at a subtotal of 0', async () => {
    await renderCheckout({ cart: [{ unitPriceMinor: 0 }] });

    expect(getButton('Clear cart')).toBeOnTheScreen();
    expect(queryButton('Make a deal')).toBeNull();
  });
});
