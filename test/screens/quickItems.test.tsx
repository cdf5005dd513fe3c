import { fireEvent, screen } from '@testing-library/react-native';
import { getButton, getNames } from '../support/queries';
import { renderCheckout, renderTab } from '../support/renderApp';
import {
  advanceTime,
  enterText,
  press,
  pressKeys,
  pressTab,
  selectOption,
} from '../support/userActions';

const QUICK_ITEMS = [
  { label: 'Book', priceMinor: 200 },
  { label: 'Mug', priceMinor: 100 },
];

async function openEditor() {
  const services = await renderTab('Settings', { quickItems: QUICK_ITEMS });
  await press('Quick items, 2');
  return services;
}

async function returnToCheckout() {
  await press('Back');
  await pressTab('Checkout');
}

/** A drag needs layout and native gestures, so this reports only its end to the grid. */
async function dropFirstItemLast() {
  const grid = screen.root.find(({ props }) => props.columns && props.onDragEnd);
  fireEvent(grid, 'dragEnd', { key: grid.props.data[0].id, fromIndex: 0, toIndex: 1 });
  await advanceTime();
}

const getTiles = () => getNames('button', /^\w+, \$/);

it('adds the first item from Checkout, for whoever is selected', async () => {
  await renderCheckout();

  await press('Add quick item');
  expect(getButton('Seller, Whoever is selected')).toBeOnTheScreen();
  await pressKeys('2');
  await enterText('Name', 'Book');
  await press('Save');

  expect(getTiles()).toEqual(['Book, $2.00, Ana']);
});

it('requires a name', async () => {
  await renderCheckout();

  await press('Add quick item');
  await pressKeys('2');
  await press('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a name.');
});

it('requires a price', async () => {
  await renderCheckout();

  await press('Add quick item');
  await enterText('Name', 'Book');
  await press('Save');

  expect(screen.getByText('Enter a price, or 0 for a free item.')).toBeOnTheScreen();
});

it("edits an item's price and default seller", async () => {
  await openEditor();

  await press('Book, $2.00');
  await pressKeys('3');
  await press('Seller, Whoever is selected');
  await selectOption('Ben');
  await press('Save');

  expect(getTiles()).toEqual(['Book, $3.00, Ben', 'Mug, $1.00']);
});

it('deletes an item after confirmation', async () => {
  await openEditor();

  await press('Book, $2.00');
  await press('Delete quick item');
  await press('Delete');

  expect(getTiles()).toEqual(['Mug, $1.00']);
});

it('reorders the tiles of Checkout with "Move later"', async () => {
  await openEditor();

  await press('Book, $2.00');
  await press('Move later');
  await press('Close');
  await returnToCheckout();

  expect(getTiles()).toEqual(['Mug, $1.00, Ana', 'Book, $2.00, Ana']);
});

it('reorders the tiles of Checkout after a drag', async () => {
  await openEditor();

  await dropFirstItemLast();
  await returnToCheckout();

  expect(getTiles()).toEqual(['Mug, $1.00, Ana', 'Book, $2.00, Ana']);
});

it('keeps the order when the write after a drag is refused', async () => {
  const { storage } = await openEditor();
  storage.failWrites();

  await dropFirstItemLast();

  expect(screen.getByText('Storage full')).toBeOnTheScreen();
  expect(getTiles()).toEqual(['Book, $2.00', 'Mug, $1.00']);
});
