import { screen } from '@testing-library/react-native';
import { getButton, getNames, getOption } from '../support/queries';
import { renderCheckout } from '../support/renderApp';
import { enterText, press, selectOption } from '../support/userActions';

const BEN_SALE = { lines: [{ unitPriceMinor: 400, seller: 'Ben' }] };

async function openSellers(seed = {}) {
  const services = await renderCheckout(seed);
  await press('Sellers');
  return services;
}

const getSellerRows = () => getNames('button', /(sales?|yet), \$/);
const toggleHidden = () => press(/^Hide from checkout/, 'switch');

it('lists each seller with their sales and earnings', async () => {
  await openSellers({ sales: [BEN_SALE] });

  expect(getSellerRows()).toEqual(['Ana, No sales yet, $0.00', 'Ben, 1 sale, $4.00']);
});

it('searches a list of more than six sellers', async () => {
  await openSellers({ sellers: ['Ana', 'Ben', 'Cleo', 'Dev', 'Eli', 'Fay', 'Zoë'] });

  await enterText('Search sellers', 'ZOE');

  expect(getSellerRows()).toEqual(['Zoë, No sales yet, $0.00']);
});

describe('seller form', () => {
  it('preselects the least-used color for a new seller', async () => {
    await openSellers();

    await press('Add');

    expect(getOption('Yellow')).toBeChecked();
  });

  it('saves a new name and color', async () => {
    await openSellers();

    await press(/^Ben,/);
    await enterText('Name', 'Benjamin');
    await selectOption('Teal');
    await press('Save');
    await press('Benjamin, No sales yet, $0.00');

    expect(getOption('Teal')).toBeChecked();
  });

  it.each([
    ['an empty name', '  ', 'Enter a name.'],
    ['a duplicate name', ' ana ', 'There is already a seller named Ana.'],
    ['a name of 41 characters', 'x'.repeat(41), 'Use at most 40 characters.'],
  ])('refuses %s and keeps the text', async (_title, name, expectedMessage) => {
    await openSellers();

    await press('Add');
    await enterText('Name', name);
    await press('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(screen.getByLabelText('Name')).toHaveProp('value', name);
  });

  it('keeps the typed name when the write is refused', async () => {
    const { storage } = await openSellers();
    await press('Add');
    await enterText('Name', 'Rosa');
    storage.failWrites();

    await press('Save');

    expect(screen.getByText('Storage full')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Rosa');
  });

  it("says that a new rate changes a paid seller's balance", async () => {
    await openSellers({ sales: [BEN_SALE], payouts: [{ seller: 'Ben', amountMinor: 400 }] });

    await press(/^Ben,/);
    await press('Set a commission');
    await enterText('Commission', '25');
    await press('Save');

    expect(
      screen.getByText('“Ben” has already had a payout and will now be overpaid by $1.00.'),
    ).toBeOnTheScreen();
  });
});

describe('deleting a seller', () => {
  it('makes their quick item sell for the active seller', async () => {
    await openSellers({ quickItems: [{ label: 'Book', priceMinor: 200, seller: 'Ben' }] });

    await press(/^Ben,/);
    await press('Delete seller');
    await press('Delete');
    expect(getSellerRows()).toEqual(['Ana, No sales yet, $0.00']);
    await press('Start selling');

    expect(getButton('Book, $2.00, Ana')).toBeOnTheScreen();
  });

  it("leaves the seller's statement", async () => {
    await openSellers();
    await press(/^Ben,/);
    await press('Statement');

    await press('Edit seller');
    await press('Delete seller');
    await press('Delete');

    expect(getSellerRows()).toEqual(['Ana, No sales yet, $0.00']);
  });

  it.each([
    {
      seed: { sales: [BEN_SALE] },
      expectedMessage: '“Ben” has sales and cannot be deleted, only hidden from checkout.',
    },
    {
      seed: { payouts: [{ seller: 'Ben', amountMinor: 100 }] },
      expectedMessage: '“Ben” has payouts and cannot be deleted, only hidden from checkout.',
    },
    {
      seed: { cart: BEN_SALE.lines },
      expectedMessage: '“Ben” has items in the cart. Remove them first.',
    },
    {
      seed: { sellers: ['Ben'] },
      expectedMessage: '“Ben” is the only seller at checkout. Add or unhide another seller first.',
    },
  ])('is refused with "$expectedMessage"', async ({ seed, expectedMessage }) => {
    await openSellers(seed);

    await press(/^Ben,/);
    await press('Delete seller');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });
});

describe('hiding a seller', () => {
  it('removes their chip from Checkout', async () => {
    await openSellers({ sales: [BEN_SALE] });

    await press(/^Ben,/);
    await toggleHidden();
    await press('Save');
    await press('Start selling');

    expect(getNames('radio')).toEqual(['Ana']);
  });

  it('can be undone', async () => {
    await openSellers({ hiddenSellers: ['Ben'] });

    await press(/^Ben,/);
    await toggleHidden();
    await press('Save');
    await press('Start selling');

    expect(getNames('radio')).toEqual(['Ana', 'Ben']);
  });

  it('is refused for the last visible seller', async () => {
    await openSellers({ hiddenSellers: ['Ben'] });

    await press(/^Ana,/);
    await toggleHidden();

    expect(
      screen.getByText('“Ana” is the only seller at checkout. Add or unhide another seller first.'),
    ).toBeOnTheScreen();
    expect(screen.getByRole('switch')).not.toBeChecked();
  });
});

describe('adding several sellers', () => {
  async function enterSellerList(text) {
    await openSellers();
    await press('Add several sellers');
    await enterText('Names or numbers', text);
  }

  it('previews why names are skipped', async () => {
    await enterSellerList('Rosa\t\r\n\r\nben\r\nRosa');

    expect(screen.getByText('Already a seller')).toBeOnTheScreen();
    expect(screen.getByText('Repeated in the list')).toBeOnTheScreen();
    expect(getButton('Add 1 seller')).toBeEnabled();
  });

  it('adds a range of numbers and returns to the list', async () => {
    await enterSellerList('9-11');

    await press('Add 3 sellers');

    expect(getNames('button', /^\d+,/)).toEqual([
      '9, No sales yet, $0.00',
      '10, No sales yet, $0.00',
      '11, No sales yet, $0.00',
    ]);
  });

  it('refuses a list past the seller limit', async () => {
    await enterSellerList('1-999');

    expect(screen.getByRole('alert')).toHaveTextContent('An event holds at most 1,000 sellers.');
    expect(getButton('Add')).toBeDisabled();
  });
});
