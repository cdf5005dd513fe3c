import { screen } from '@testing-library/react-native';
import {
  getAmount,
  getButton,
  getCartLines,
  getNames,
  getOption,
  queryButton,
  queryHeading,
} from '../support/queries';
import { renderCheckout } from '../support/renderApp';
import {
  enterText,
  longPress,
  press,
  pressKeys,
  pressTwice,
  selectOption,
  setKeyboardVisible,
} from '../support/userActions';

async function openCustomSheet(seed = {}) {
  await renderCheckout(seed);
  await press('Custom');
}

it('opens once for a double tap', async () => {
  await renderCheckout();

  await pressTwice('Custom');
  await press('Done');

  expect(queryHeading('Custom item')).toBeNull();
});

describe('seller keys', () => {
  it('add the typed price for their seller and leave the sheet open for the next', async () => {
    await openCustomSheet();

    await pressKeys('3');
    await press('Ben');

    expect(screen.getByText('Added $3.00 for Ben')).toBeOnTheScreen();
    expect(getAmount('Price, $0.00')).toBeOnTheScreen();
  });

  it('only make the seller active while no price is typed', async () => {
    await openCustomSheet();

    await press('Ben');
    expect(screen.getByText('for Ben')).toBeOnTheScreen();
    await press('Done');

    expect(getOption('Ben')).toBeChecked();
    expect(getCartLines()).toEqual([]);
  });
});

it('removes only the last added line with Undo', async () => {
  await openCustomSheet();
  await pressKeys('2');
  await press('Ana');
  await pressKeys('3');
  await press('Ben');

  await press('Undo');
  await press('Done');

  expect(getCartLines()).toEqual(['Item, Ana, 1 × $2.00, $2.00']);
});

it('adds a free item for a typed 0', async () => {
  await openCustomSheet();
  expect(queryButton('Add to cart')).toBeNull();

  await pressKeys('0');
  await press('Add to cart');

  expect(getCartLines()).toEqual(['Item, Ana, 1 × $0.00, $0.00']);
});

it('adds the typed price and opens Payment with Pay', async () => {
  await openCustomSheet({ cart: [{ unitPriceMinor: 500 }] });

  await pressKeys('2');
  await press('One more');
  await press('Pay $9.00');

  expect(getAmount('Total due, $9.00')).toBeOnTheScreen();
});

it('disables Pay while the cart is empty and no price is typed', async () => {
  await openCustomSheet();

  expect(getButton('Pay $0.00')).toBeDisabled();
});

it('refuses a description of 61 characters and keeps the typed price', async () => {
  await openCustomSheet();
  await pressKeys('2');

  await enterText('Description (optional)', 'x'.repeat(61));
  await press('Add to cart');

  expect(screen.getByRole('alert')).toHaveTextContent('Use at most 60 characters.');
  expect(getAmount('Price, $2.00')).toBeOnTheScreen();
});

it('asks before discarding a typed description', async () => {
  await openCustomSheet();
  await enterText('Description (optional)', 'Lamp');

  await press('Close');
  await press('Keep editing');

  expect(screen.getByLabelText('Description (optional)')).toHaveDisplayValue('Lamp');
});

describe('keypad', () => {
  it('asks before a typed price is discarded', async () => {
    await openCustomSheet();

    await pressKeys('25');
    await press('Close');

    expect(queryHeading('Discard your changes?')).toBeOnTheScreen();
  });

  it('refuses a quantity with a fraction instead of reading it as 15', async () => {
    await openCustomSheet();

    await enterText('Quantity', '1.5');

    expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('1');
  });

  it('ignores a digit past the price limit and names the limit', async () => {
    await openCustomSheet();

    await pressKeys('1234567');

    expect(screen.getByText('The highest price is $999,999.99.')).toBeOnTheScreen();
    expect(getAmount('Price, $123,456.00')).toBeOnTheScreen();
  });

  it('clears the amount with a long press on Backspace', async () => {
    await openCustomSheet();
    await pressKeys('123');

    await longPress('Backspace');

    expect(getAmount('Price, $0.00')).toBeOnTheScreen();
  });

  it('has a 00 key for a currency without decimals', async () => {
    await openCustomSheet({ event: { currency: 'JPY' } });

    await pressKeys(['5', '00']);

    expect(getAmount('Price, ¥500')).toBeOnTheScreen();
  });

  it('is hidden while the system keyboard is visible', async () => {
    await openCustomSheet();

    await setKeyboardVisible(true);

    expect(queryButton('Backspace')).toBeNull();
    expect(getButton('Done')).toBeOnTheScreen();
  });

  it('continues the typed amount after the system keyboard is dismissed', async () => {
    await openCustomSheet();
    await pressKeys('1');
    await setKeyboardVisible(true);

    await setKeyboardVisible(false);
    await pressKeys('2');

    expect(getAmount('Price, $12.00')).toBeOnTheScreen();
  });
});

describe('seller picker', () => {
  it('lists a hidden seller first when their number is typed', async () => {
    await openCustomSheet({
      sellers: ['1', '2', '3', '4', '5', '6', '12', '120'],
      hiddenSellers: ['12'],
    });

    await press('Find');
    await pressKeys('12');

    expect(getButton('12, Hidden')).toBeOnTheScreen();
  });

  const NUMBERED_SELLERS = ['1', '2', '3', '4', '10', '11', '21'];
  const NAMED_SELLERS = ['Ana', 'Ben', 'Cleo', 'Dev', 'Eli', 'Fay', 'Zoë'];

  it('is not offered for six sellers, who all have a chip', async () => {
    await renderCheckout({ sellers: NAMED_SELLERS.slice(0, 6) });

    expect(getNames('radio')).toEqual(['Ana', 'Ben', 'Cleo', 'Dev', 'Eli', 'Fay']);
    expect(queryButton('Find')).toBeNull();
  });

  it('gives the picked seller a chip without moving the first four', async () => {
    await renderCheckout({ sellers: NAMED_SELLERS });

    await press('Find');
    await enterText('Search sellers', 'zoe');
    await selectOption('Zoë');

    expect(getNames('radio')).toEqual(['Ana', 'Ben', 'Cleo', 'Dev', 'Zoë']);
    expect(getOption('Zoë')).toBeChecked();
  });

  it("searches numbered sellers with the app's keypad, exact match first", async () => {
    await openCustomSheet({ sellers: NUMBERED_SELLERS });

    await press('Find');
    await pressKeys('01');

    expect(getNames('radio')).toEqual(['1', '10', '11', '21']);
  });

  it('switches from the keypad to letters', async () => {
    await renderCheckout({ sellers: NUMBERED_SELLERS });
    await press('Find');

    await press('ABC');

    expect(queryButton('Backspace')).toBeNull();
    expect(screen.getByLabelText('Search sellers')).toHaveProp('readOnly', false);
  });

  it('adds the typed price for the picked seller', async () => {
    await openCustomSheet({ sellers: NUMBERED_SELLERS });
    await pressKeys('5');

    await press('Find');
    await selectOption('21');

    expect(screen.getByText('Added $5.00 for 21')).toBeOnTheScreen();
  });

  it('adds one line for a double tap on a seller', async () => {
    await openCustomSheet({ sellers: NUMBERED_SELLERS });
    await pressKeys('5');
    await press('Find');

    await pressTwice('21', 'radio');
    await press('Done');

    expect(getCartLines()).toEqual(['Item, 21, 1 × $5.00, $5.00']);
  });

  it('creates a seller from the query and adds the typed price for them', async () => {
    await openCustomSheet({ sellers: NAMED_SELLERS });
    await pressKeys('5');

    await press('Find');
    await enterText('Search sellers', 'Rosa');
    await press('Add “Rosa” as a new seller');
    await press('Save');

    expect(screen.getByText('Added $5.00 for Rosa')).toBeOnTheScreen();
  });
});

it('makes a seller who is created during a sale active, and keeps the cart', async () => {
  await renderCheckout({ cart: [{ unitPriceMinor: 500 }] });

  await press('New');
  await enterText('Name', 'Rosa');
  await press('Save');

  expect(getOption('Rosa')).toBeChecked();
  expect(getCartLines()).toEqual(['Lamp, Ana, 1 × $5.00, $5.00']);
});
