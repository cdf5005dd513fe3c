import { buildSellerValues } from '../../../test/support/builders';
import { getThrownIssue } from '../../../test/support/getThrownIssue';
import { TestApp } from '../../../test/support/TestApp';
import { removeLines, restoreLines } from '../../domain/cart';
import { selectActiveSeller, selectQuickItemQuantity } from '../selectors/cart';
import { addQuickItemToCart, changeCart, setActiveSeller } from './cart';
import { createQuickItem } from './quickItems';
import { createSeller, deleteSeller, updateSeller } from './sellers';

/** Ana is the active seller. Ben is the default seller of the second quick item. */
let app;
let anaId;
let benId;

const tapQuickItem = index =>
  app.dispatch(addQuickItemToCart('checkout', app.state.openEvent.quickItems[index]));

beforeEach(async () => {
  app = await TestApp.launchWithEvent();
  anaId = await app.dispatch(createSeller(buildSellerValues('Ana')));
  benId = await app.dispatch(createSeller(buildSellerValues('Ben')));
  await app.dispatch(createQuickItem({ label: 'Book', priceMinor: 200, defaultSellerId: null }));
  await app.dispatch(createQuickItem({ label: 'Toy', priceMinor: 50, defaultSellerId: benId }));
  app.dispatch(setActiveSeller('checkout', anaId));
});

it('adds repeated taps to one line for the active seller', () => {
  [0, 0, 0].forEach(tapQuickItem);

  expect(app.cart.lines).toMatchObject([{ description: 'Book', quantity: 3, sellerId: anaId }]);
});

it("prefers a quick item's default seller", () => {
  tapQuickItem(1);

  expect(app.cart.lines[0].sellerId).toBe(benId);
});

it.each([
  ['deleted', () => deleteSeller(benId)],
  ['hidden', () => updateSeller(benId, buildSellerValues('Ben', { hidden: true }))],
])('sells for the active seller when the default seller is %s', async (_title, buildThunk) => {
  await app.dispatch(buildThunk());

  tapQuickItem(1);

  expect(app.cart.lines[0].sellerId).toBe(anaId);
});

it("counts a quick item's units across sellers", () => {
  tapQuickItem(0);
  app.dispatch(setActiveSeller('checkout', benId));
  tapQuickItem(0);

  expect(selectQuickItemQuantity(app.state, 'checkout', app.state.openEvent.quickItems[0].id)).toBe(
    2,
  );
});

it('makes the first visible seller active when the active one is hidden', async () => {
  await app.dispatch(updateSeller(anaId, buildSellerValues('Ana', { hidden: true })));

  expect(selectActiveSeller(app.state, 'checkout').name).toBe('Me');
});

it('keeps the active seller after a sale', async () => {
  await app.sell(100);

  expect(selectActiveSeller(app.state, 'checkout').name).toBe('Ana');
});

it('refuses to restore the line of a seller who has since been deleted', async () => {
  const previousCart = app.addLine(100, 'Ben').current;
  const lineIds = [previousCart.lines[0].id];
  app.dispatch(changeCart('checkout', cart => removeLines(cart, lineIds)));
  await app.dispatch(deleteSeller(benId));

  const undo = changeCart('checkout', cart => restoreLines(cart, previousCart, lineIds));

  expect(getThrownIssue(() => app.dispatch(undo))).toEqual({ code: 'sellerMissing' });
});
