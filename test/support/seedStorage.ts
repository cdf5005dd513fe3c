import { calculateCartTotal } from '../../src/domain/cart';
import { SELLER_COLORS, SELLER_COLOR_NAMES } from '../../src/domain/sellerColors';
import { selectCart } from '../../src/state/selectors/cart';
import { settingsChanged } from '../../src/state/slices/settings';
import { addCartLine } from '../../src/state/thunks/cart';
import { createEvent } from '../../src/state/thunks/events';
import { createQuickItem } from '../../src/state/thunks/quickItems';
import { completeSale } from '../../src/state/thunks/sales';
import { createSeller, updateSeller } from '../../src/state/thunks/sellers';
import { recordPayout } from '../../src/state/thunks/settlement';
import { buildEventValues, buildSellerValues } from './builders';
import { TestApp } from './TestApp';

/**
 * Returns storage that holds the event `Spring Sale`, written by the real thunks.
 *
 * - `sellers`: names, which get the palette's colors in order (blue, red, yellow and so on).
 * - `quickItems`: `{ label, priceMinor, seller? }`.
 * - `cart`: lines, each `{ unitPriceMinor, description?, quantity?, seller? }`.
 * - `sales`: `{ lines, cashReceivedMinor?, localTime? }`, paid exactly by default.
 * - `payouts`: `{ seller, amountMinor }`.
 *
 * `seller` is a name. A line without one belongs to the first seller.
 */
export async function seedStorage({
  event = {},
  sellers = ['Ana', 'Ben'],
  hiddenSellers = [],
  quickItems = [],
  sales = [],
  payouts = [],
  cart = [],
  settings = {},
} = {}) {
  const app = await TestApp.launch();
  const { dispatch, services } = app;
  const defaultTime = services.getCurrentTime();
  const [firstSeller, ...otherSellers] = sellers;

  function getSellerValues(name, overrides = {}) {
    const colorIndex = sellers.indexOf(name) % SELLER_COLOR_NAMES.length;
    const color = SELLER_COLORS[SELLER_COLOR_NAMES[colorIndex]];
    return buildSellerValues(name, { color, ...overrides });
  }

  function addLine({ seller = firstSeller, ...values }) {
    const sellerId = app.getSellerId(seller);
    dispatch(addCartLine('checkout', { description: 'Lamp', quantity: 1, sellerId, ...values }));
  }

  await app.openEvent(await dispatch(createEvent(buildEventValues(event), firstSeller)));
  for (const name of otherSellers) {
    await dispatch(createSeller(getSellerValues(name)));
  }
  for (const { seller, ...values } of quickItems) {
    const defaultSellerId = seller ? app.getSellerId(seller) : null;
    await dispatch(createQuickItem({ ...values, defaultSellerId }));
  }
  for (const { lines, cashReceivedMinor, localTime } of sales) {
    services.getCurrentTime = () => new Date(localTime ?? defaultTime);
    lines.forEach(addLine);
    await dispatch(
      completeSale(cashReceivedMinor ?? calculateCartTotal(selectCart(app.state, 'checkout'))),
    );
  }
  services.getCurrentTime = () => defaultTime;
  for (const { seller, amountMinor } of payouts) {
    const sellerId = app.getSellerId(seller);
    await dispatch(recordPayout({ id: services.generateId(), sellerId, amountMinor }));
  }
  for (const name of hiddenSellers) {
    await dispatch(updateSeller(app.getSellerId(name), getSellerValues(name, { hidden: true })));
  }
  cart.forEach(addLine);
  dispatch(settingsChanged(settings));
  await app.flush();
  return app.storage.clone();
}

/** Replaces the first stored value whose key starts with `keyPrefix` with invalid JSON. */
export function corruptValue(storage, keyPrefix) {
  const key = [...storage.values.keys()].find(candidate => candidate.startsWith(keyPrefix));
  if (key === undefined) {
    throw new RangeError(`No stored key starts with keyPrefix ${keyPrefix}`);
  }
  storage.values.set(key, '{"truncated');
}
