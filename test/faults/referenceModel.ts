// The expected records, computed without the app's code. A model maps event names to events.
// Events and sellers are identified by name, quick items by label, sales and payouts by ID.

/** Thrown when the product rules refuse a mutation. */
export class ModelRefusal extends Error {}

function refuseIf(condition, reason) {
  if (condition) {
    throw new ModelRefusal(reason);
  }
}

function getItem(items, field, value) {
  const item = items.find(candidate => candidate[field] === value);
  refuseIf(!item, `no item has ${field} ${value}`);
  return item;
}

export const sum = values => values.reduce((total, value) => total + value, 0);

function createSeller(name) {
  return { name, hidden: false, commissionBasisPoints: null };
}

/** Shares `totalMinor` between the sellers of `lines`; the largest remainders round up. */
function calculateEarnings(lines, totalMinor) {
  const subtotals = new Map();
  for (const { sellerName, lineTotalMinor } of lines) {
    subtotals.set(sellerName, (subtotals.get(sellerName) ?? 0) + lineTotalMinor);
  }
  const divisor = sum([...subtotals.values()]) || 1;
  const shares = [...subtotals].map(([name, subtotalMinor]) => ({
    name,
    floorMinor: Math.floor((subtotalMinor * totalMinor) / divisor),
    remainder: (subtotalMinor * totalMinor) % divisor,
  }));
  const unallocatedMinor = totalMinor - sum(shares.map(share => share.floorMinor));
  return Object.fromEntries(
    shares
      .sort((a, b) => b.remainder - a.remainder)
      .map((share, rank) => [share.name, share.floorMinor + (rank < unallocatedMinor ? 1 : 0)]),
  );
}

function calculateSaleValues(event, { cart, cashReceivedMinor }) {
  const totalMinor = cart.discountedTotalMinor ?? sum(cart.lines.map(line => line.lineTotalMinor));
  refuseIf(cart.lines.length === 0, 'the cart is empty');
  refuseIf(cashReceivedMinor < totalMinor, 'not enough cash');
  refuseIf(cart.currency !== event.currency, 'the currency has changed');
  cart.lines.forEach(line => getItem(event.sellers, 'name', line.sellerName));
  const earningsBySellerName = calculateEarnings(cart.lines, totalMinor);
  return { totalMinor, changeMinor: cashReceivedMinor - totalMinor, earningsBySellerName };
}

const isLastVisible = (event, seller) =>
  event.sellers.every(other => other === seller || other.hidden);

const EVENT_MUTATIONS = {
  updateEvent(event, { currency, commissionBasisPoints }) {
    if (currency !== event.currency) {
      refuseIf(event.sales.length > 0, 'the currency is locked');
      for (const item of event.quickItems) {
        item.priceMinor =
          currency === 'JPY' ? Math.round(item.priceMinor / 100) : item.priceMinor * 100;
      }
      Object.assign(event, { payouts: [], openingFloatsByDate: {} });
    }
    Object.assign(event, { currency, commissionBasisPoints });
  },
  setEventArchived(event, { archived }) {
    event.archived = archived;
  },
  createSeller(event, { name }) {
    event.sellers.push(createSeller(name));
  },
  createSellersFromList(event, { names }) {
    event.sellers.push(...names.map(createSeller));
  },
  updateSeller(event, { name, hidden, commissionBasisPoints }) {
    const seller = getItem(event.sellers, 'name', name);
    refuseIf(hidden && isLastVisible(event, seller), 'the last visible seller');
    Object.assign(seller, { hidden, commissionBasisPoints });
  },
  deleteSeller(event, { name }) {
    const seller = getItem(event.sellers, 'name', name);
    refuseIf(isLastVisible(event, seller), 'the last visible seller');
    refuseIf(
      event.sales.some(sale => name in sale.earningsBySellerName) ||
        event.payouts.some(payout => payout.sellerName === name),
      'the seller has sales or payouts',
    );
    event.sellers = event.sellers.filter(other => other !== seller);
  },
  createQuickItem(event, { label, priceMinor }) {
    event.quickItems.push({ label, priceMinor });
  },
  updateQuickItem(event, { label, priceMinor }) {
    event.quickItems = event.quickItems.map(item =>
      item.label === label ? { label, priceMinor } : item,
    );
  },
  moveQuickItem(event, { label }) {
    event.quickItems.sort((a, b) => Number(b.label === label) - Number(a.label === label));
  },
  deleteQuickItem(event, { label }) {
    event.quickItems = event.quickItems.filter(item => item.label !== label);
  },
  completeSale(event, values) {
    const { id } = values.cart;
    if (event.sales.some(sale => sale.id === id)) {
      return;
    }
    const saleValues = calculateSaleValues(event, values);
    event.lastSaleNumber += 1;
    event.sales.push({ id, number: event.lastSaleNumber, isEdited: false, ...saleValues });
  },
  saveSaleEdit(event, values) {
    const sale = getItem(event.sales, 'id', values.cart.id);
    Object.assign(sale, calculateSaleValues(event, values), { isEdited: true });
  },
  deleteSale(event, { id }) {
    const sale = getItem(event.sales, 'id', id);
    event.sales = event.sales.filter(other => other !== sale);
  },
  recordPayout(event, { id, sellerName, amountMinor }) {
    if (event.payouts.some(payout => payout.id === id)) {
      return;
    }
    getItem(event.sellers, 'name', sellerName);
    refuseIf(amountMinor === 0, 'the payout is 0');
    const sellerPayouts = event.payouts.filter(payout => payout.sellerName === sellerName);
    const paidMinor = sum(sellerPayouts.map(payout => payout.amountMinor));
    refuseIf(amountMinor < 0 && paidMinor + amountMinor < 0, 'more is returned than was paid');
    event.payouts.push({ id, sellerName, amountMinor });
  },
  deletePayout(event, { id }) {
    const payout = getItem(event.payouts, 'id', id);
    event.payouts = event.payouts.filter(other => other !== payout);
  },
  saveCashCount(event, { date, openingFloatMinor }) {
    event.openingFloatsByDate[date] = openingFloatMinor;
  },
};

/** Returns the model after `mutation`, or throws `ModelRefusal`. `model` is not modified. */
export function applyMutation(model, { type, eventName, values }) {
  const { [eventName]: currentEvent, ...otherEvents } = model;
  if (type === 'deleteEvent') {
    return otherEvents;
  }
  if (type === 'createEvent') {
    const event = {
      currency: 'USD',
      commissionBasisPoints: 0,
      archived: false,
      lastSaleNumber: 0,
      sellers: [createSeller('Me')],
      quickItems: [],
      sales: [],
      payouts: [],
      openingFloatsByDate: {},
    };
    return { ...model, [eventName]: event };
  }
  refuseIf(!currentEvent, 'the event is deleted');
  const event = JSON.parse(JSON.stringify(currentEvent));
  EVENT_MUTATIONS[type](event, values);
  return { ...model, [eventName]: event };
}

export function calculateSellerEarnings(event, sellerName) {
  return sum(event.sales.map(sale => sale.earningsBySellerName[sellerName] ?? 0));
}

export function calculateBalanceDue(event, seller) {
  const earningsMinor = calculateSellerEarnings(event, seller.name);
  const basisPoints = seller.commissionBasisPoints ?? event.commissionBasisPoints;
  const payouts = event.payouts.filter(payout => payout.sellerName === seller.name);
  return (
    earningsMinor -
    Math.round((earningsMinor * basisPoints) / 10_000) -
    sum(payouts.map(payout => payout.amountMinor))
  );
}
