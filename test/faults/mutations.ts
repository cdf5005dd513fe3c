import { calculateCartTotal } from '../../src/domain/cart';
import { createSaleDraft } from '../../src/domain/sale';
import * as events from '../../src/state/thunks/events';
import * as quickItems from '../../src/state/thunks/quickItems';
import * as sales from '../../src/state/thunks/sales';
import * as sellers from '../../src/state/thunks/sellers';
import * as settlement from '../../src/state/thunks/settlement';
import { buildEventValues, buildSellerValues } from '../support/builders';
import { pickItem } from './pickItem';
import { projectCart } from './projection';

// Each builder turns a step into a thunk for the app and the equivalent `values` for the reference
// model. It returns nothing when the app has no record that the step could apply to.

const RATES = [0, 1000, 1250, 10_000];

/** These apply to any event, open or not. */
const CATALOG_BUILDERS = {
  updateEvent({ event, step }) {
    const values = {
      currency: step.index % 3 === 0 ? 'JPY' : 'USD',
      commissionBasisPoints: pickItem(RATES, step.amountMinor),
    };
    const eventValues = buildEventValues({ name: event.name, ...values });
    return { values, thunk: events.updateEvent(event.id, eventValues) };
  },
  setEventArchived: ({ event }) => ({
    values: { archived: !event.archived },
    thunk: events.setEventArchived(event.id, !event.archived),
  }),
  deleteEvent: ({ event }) => ({ thunk: events.deleteEvent(event.id) }),
};

/** Pays too little in one of six cases. */
function chooseCash(cart, step) {
  return Math.max(0, calculateCartTotal(cart) + (step.index % 6 === 5 ? -1 : step.amountMinor));
}

const OPEN_EVENT_BUILDERS = {
  createSeller: ({ uniqueName }) => ({
    values: { name: uniqueName },
    thunk: sellers.createSeller(buildSellerValues(uniqueName)),
  }),
  createSellersFromList({ uniqueName }) {
    const names = [`${uniqueName} A`, `${uniqueName} B`];
    return { values: { names }, thunk: sellers.createSellersFromList(names.join('\n')) };
  },
  updateSeller({ seller, step }) {
    const values = buildSellerValues(seller.name, {
      hidden: step.quantity === 1,
      commissionBasisPoints: pickItem([null, ...RATES], step.amountMinor),
    });
    return { values, thunk: sellers.updateSeller(seller.id, values) };
  },
  deleteSeller: ({ seller }) => ({
    values: { name: seller.name },
    thunk: sellers.deleteSeller(seller.id),
  }),
  createQuickItem({ uniqueName, step }) {
    const values = { label: uniqueName, priceMinor: step.amountMinor, defaultSellerId: null };
    return { values, thunk: quickItems.createQuickItem(values) };
  },
  updateQuickItem({ item, seller, step }) {
    const values = { label: item?.label, priceMinor: step.amountMinor, defaultSellerId: seller.id };
    return item && { values, thunk: quickItems.updateQuickItem(item.id, values) };
  },
  moveQuickItem: ({ item }) =>
    item && { values: { label: item.label }, thunk: quickItems.moveQuickItem(item.id, 0) },
  deleteQuickItem: ({ item }) =>
    item && { values: { label: item.label }, thunk: quickItems.deleteQuickItem(item.id) },
  completeSale({ cart, overview, step }) {
    const cashReceivedMinor = chooseCash(cart, step);
    return {
      values: { cart: projectCart(cart, overview), cashReceivedMinor },
      thunk: sales.completeSale(cashReceivedMinor),
      isIdempotent: true,
    };
  },
  saveSaleEdit({ sale, seller, overview, step }) {
    if (!sale) {
      return undefined;
    }
    const draft = createSaleDraft(sale, overview.event.currency);
    Object.assign(draft.lines[0], { quantity: step.quantity, sellerId: seller.id });
    const cashReceivedMinor = chooseCash(draft, step);
    return {
      values: { cart: projectCart(draft, overview), cashReceivedMinor },
      thunk: sales.saveSaleEdit(draft, cashReceivedMinor),
    };
  },
  deleteSale: ({ sale }) => sale && { values: { id: sale.id }, thunk: sales.deleteSale(sale.id) },
  recordPayout({ seller, step }) {
    // Few distinct IDs, so that an ID is also recorded again after its payout was deleted.
    const payout = { id: `payout${step.quantity}`, amountMinor: step.amountMinor - 200 };
    return {
      values: { ...payout, sellerName: seller.name },
      thunk: settlement.recordPayout({ ...payout, sellerId: seller.id }),
      isIdempotent: true,
    };
  },
  deletePayout: ({ payout }) =>
    payout && { values: { id: payout.id }, thunk: settlement.deletePayout(payout.id) },
  saveCashCount({ step }) {
    const values = { date: `2027-05-1${step.quantity}`, openingFloatMinor: step.amountMinor };
    return { values, thunk: settlement.saveCashCount({ ...values, countedCashMinor: null }) };
  },
};

export const MUTATION_TYPES = [
  'createEvent',
  ...Object.keys(CATALOG_BUILDERS),
  ...Object.keys(OPEN_EVENT_BUILDERS),
];

/** Returns the mutation that `step` stands for in `state`, or `undefined` if there is none. */
export function buildMutation(state, step, uniqueName) {
  const { type, index } = step;
  if (type === 'createEvent') {
    const thunk = events.createEvent(buildEventValues({ name: uniqueName }), 'Me');
    return { type, eventName: uniqueName, thunk };
  }
  if (type in CATALOG_BUILDERS) {
    const event = pickItem(Object.values(state.events), index)?.event;
    return event && { type, eventName: event.name, ...CATALOG_BUILDERS[type]({ event, step }) };
  }
  const { status, eventId } = state.openEvent;
  if (status !== 'ready') {
    return undefined;
  }
  const overview = state.events[eventId];
  const mutation = OPEN_EVENT_BUILDERS[type]({
    step,
    uniqueName,
    overview,
    cart: state.carts.byEventId[eventId],
    seller: pickItem(overview.sellers, index),
    item: pickItem(state.openEvent.quickItems, index),
    sale: pickItem(state.sales.list, index),
    payout: pickItem(state.openEvent.payouts, index),
  });
  return mutation && { type, eventName: overview.event.name, ...mutation };
}
