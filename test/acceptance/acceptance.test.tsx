import { screen } from '@testing-library/react-native';
import { Rect } from 'react-native-svg';
import {
  getAmount,
  getButton,
  getCartLines,
  getHeading,
  getSaleNumbers,
  getSharedCsv,
} from '../support/queries';
import { renderApp, renderCheckout, renderSeededApp, renderTab } from '../support/renderApp';
import {
  enterText,
  longPress,
  payExactly,
  press,
  pressKeys,
  pressTab,
  selectOption,
} from '../support/userActions';

const BOOK = { label: 'Book', priceMinor: 200 };

/** Replaces every network API with one that fails, as in airplane mode, and returns its mock. */
function disableNetwork() {
  const sendRequest = jest.fn(() => {
    throw new TypeError('Network request failed');
  });
  Object.assign(globalThis, {
    fetch: sendRequest,
    XMLHttpRequest: sendRequest,
    WebSocket: sendRequest,
  });
  return sendRequest;
}

const getBarColor = row => row.findAllByType(Rect).at(-1).props.fill;

it('shows the empty state at first launch, without a network request', async () => {
  const sendRequest = disableNetwork();

  await renderApp();

  expect(getHeading('No sales events yet')).toBeOnTheScreen();
  expect(sendRequest).not.toHaveBeenCalled();
});

it('opens Sellers with "Me" after creating an event', async () => {
  await renderApp();
  await press('Create event');
  await enterText('Name', 'Spring Sale');
  expect(getButton('Currency, USD · US Dollar')).toBeOnTheScreen();

  await press('Save');

  expect(getHeading('Sellers')).toBeOnTheScreen();
  expect(getButton('Me, No sales yet, $0.00')).toBeOnTheScreen();
});

it('adds three taps on a quick item to one line', async () => {
  await renderCheckout({ quickItems: [BOOK] });

  await press('Book, $2.00, Ana');
  await press('Book, $2.00, Ana, 1 in cart');
  await press('Book, $2.00, Ana, 2 in cart');

  expect(getCartLines()).toEqual(['Book, Ana, 3 × $2.00, $6.00']);
  expect(getAmount('Total, $6.00')).toBeOnTheScreen();
});

it('adds a custom item', async () => {
  await renderCheckout();

  await press('Custom');
  await enterText('Description (optional)', 'Lamp');
  await pressKeys('7.5');
  await press('Add to cart');

  expect(getCartLines()).toEqual(['Lamp, Ana, 1 × $7.50, $7.50']);
  expect(getAmount('Total, $7.50')).toBeOnTheScreen();
});

it('shows the change, stores the sale and empties the cart', async () => {
  await renderCheckout({ cart: [{ unitPriceMinor: 1350 }] });

  await press('Pay');
  await pressKeys('20');
  expect(getAmount('Change due, $6.50')).toBeOnTheScreen();
  await press('Complete sale');

  expect(screen.getByText('Sale saved · change $6.50')).toBeOnTheScreen();
  expect(getCartLines()).toEqual([]);
  expect(getAmount('Total, $0.00')).toBeOnTheScreen();
  await pressTab('History');
  expect(getButton('Lamp, #1 · 10:00 AM · 1 item, $13.50, Ana')).toBeOnTheScreen();
});

it('refuses cash below the total', async () => {
  await renderCheckout({ cart: [{ unitPriceMinor: 1000 }] });

  await press('Pay');
  await pressKeys('5');

  expect(getButton('Complete sale')).toBeDisabled();
  expect(screen.getByText('Not enough cash')).toBeOnTheScreen();
});

it('splits one sale between two sellers, with bars in their colors', async () => {
  await renderCheckout({
    sellers: ['B', 'A'],
    quickItems: [
      { label: 'Mug', priceMinor: 400 },
      { label: 'Vase', priceMinor: 600 },
    ],
  });

  await selectOption('A');
  await press('Mug, $4.00, A');
  await selectOption('B');
  await press('Vase, $6.00, B');
  await payExactly();
  await pressTab('Reports');

  expect(getBarColor(getButton('A, 1 sale, $4.00'))).toBe('#DC2626');
  expect(getBarColor(getButton('B, 1 sale, $6.00'))).toBe('#2563EB');
});

it('lowers the total and the earnings after an edit, and keeps the sale number', async () => {
  await renderTab('History', { sales: [{ lines: [{ unitPriceMinor: 400, quantity: 2 }] }] });

  await press(/^Lamp, #1 /);
  await press('Edit');
  await press('One less, Lamp');
  await press('Save');
  await press('Save changes');

  expect(getHeading('Sale #1')).toBeOnTheScreen();
  expect(getAmount('Total, $4.00')).toBeOnTheScreen();
  await press('Back');
  await pressTab('Reports');
  expect(getButton('Ana, 1 sale, $4.00')).toBeOnTheScreen();
});

it('removes a deleted sale from History and Reports, and does not reuse its number', async () => {
  await renderTab('History', {
    sales: [{ lines: [{ unitPriceMinor: 400 }] }, { lines: [{ unitPriceMinor: 600 }] }],
    cart: [{ unitPriceMinor: 100 }],
  });

  await press(/^Lamp, #2 /);
  await press('Delete');
  await press('Delete');

  expect(getSaleNumbers()).toEqual([1]);
  await pressTab('Reports');
  expect(getAmount('Total revenue, $4.00')).toBeOnTheScreen();
  await pressTab('Checkout');
  await payExactly();
  await pressTab('History');
  expect(getSaleNumbers()).toEqual([3, 1]);
});

it('lists only the sales that match the search', async () => {
  await renderTab('History', {
    sales: ['Lamp', 'Book', 'Desk lamp'].map(description => ({
      lines: [{ description, unitPriceMinor: 400 }],
    })),
  });

  await enterText('Search sales', 'lamp');

  expect(getSaleNumbers()).toEqual([3, 1]);
});

it('completes a sale and exports one row per line while offline', async () => {
  const sendRequest = disableNetwork();
  const services = await renderCheckout(
    {
      cart: [
        { description: 'Book', unitPriceMinor: 200, quantity: 3 },
        { unitPriceMinor: 750, seller: 'Ben' },
      ],
    },
    { getCurrentTime: () => new Date('2027-05-15T14:41:05') },
  );

  await press('Pay');
  await press('$20');
  await press('Complete sale');
  await pressTab('Reports');
  await press('Export');

  expect(getSharedCsv(services)).toEqual({
    fileName: 'Spring-Sale_2027-05-15.csv',
    rows: [
      'Sale number,Date and time,Seller,Description,Unit price,Quantity,Line total,Sale total,Cash,Change',
      '1,2027-05-15 14:41:05,Ana,Book,2.00,3,6.00,13.50,20.00,6.50',
      '1,2027-05-15 14:41:05,Ben,Lamp,7.50,1,7.50,13.50,20.00,6.50',
    ],
  });
  expect(sendRequest).not.toHaveBeenCalled();
});

it('disables the currency field of an event with a sale', async () => {
  await renderSeededApp({ sales: [{ lines: [{ unitPriceMinor: 400 }] }] });

  await longPress(/^Spring Sale,/);
  await press('Edit');

  expect(getButton('Currency, USD · US Dollar')).toBeDisabled();
});
