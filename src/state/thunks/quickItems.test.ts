import { TestApp } from '../../../test/support/TestApp';
import { createQuickItem, deleteQuickItem, moveQuickItem, updateQuickItem } from './quickItems';

const buildValues = (label, priceMinor = 200) => ({ label, priceMinor, defaultSellerId: null });

let app;
let bookId;

const loadStoredItems = async () => (await app.relaunch()).state.openEvent.quickItems;

beforeEach(async () => {
  app = await TestApp.launchWithEvent();
  await app.dispatch(createQuickItem(buildValues('Book')));
  await app.dispatch(createQuickItem(buildValues('Toy')));
  bookId = app.state.openEvent.quickItems[0].id;
});

it('updates one item', async () => {
  await app.dispatch(updateQuickItem(bookId, buildValues(' Comic ', 0)));

  expect(await loadStoredItems()).toMatchObject([
    { label: 'Comic', priceMinor: 0 },
    { label: 'Toy', priceMinor: 200 },
  ]);
});

it('renumbers the items after a move', async () => {
  await app.dispatch(moveQuickItem(bookId, 1));

  expect(await loadStoredItems()).toMatchObject([
    { label: 'Toy', sortOrder: 0 },
    { label: 'Book', sortOrder: 1 },
  ]);
});

it('deletes one item', async () => {
  await app.dispatch(deleteQuickItem(bookId));

  expect(await loadStoredItems()).toMatchObject([{ label: 'Toy' }]);
});

it.each([
  ['nameRequired', buildValues(' ')],
  ['priceOutOfRange', buildValues('Car', 100_000_000)],
])('refuses an item with %s', async (code, values) => {
  await expect(app.dispatch(createQuickItem(values))).rejects.toMatchObject({ issue: { code } });
});

it('refuses the 201st item', async () => {
  const createItem = () => app.dispatch(createQuickItem(buildValues('Mug')));
  await Promise.all(Array.from({ length: 198 }, createItem));

  await expect(createItem()).rejects.toMatchObject({ issue: { code: 'tooManyQuickItems' } });
});
