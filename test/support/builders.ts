import { createCart } from '../../src/domain/cart';
import { createSale } from '../../src/domain/sale';
import { sumEarningsBySeller } from '../../src/domain/summary';

/** Returns the UTC timestamp of a local time such as `2027-05-15T10:00`, in any time zone. */
export function toTimestamp(localTime) {
  return new Date(localTime).toISOString();
}

export function buildEventValues(overrides = {}) {
  return {
    name: 'Spring Sale',
    startDate: '2027-05-15',
    endDate: null,
    currency: 'USD',
    commissionBasisPoints: 0,
    ...overrides,
  };
}

export function buildEvent(overrides = {}) {
  return {
    id: 'event',
    ...buildEventValues(),
    archived: false,
    createdAt: '2027-05-01T12:00:00.000Z',
    ...overrides,
  };
}

export function buildSellerValues(name, overrides = {}) {
  return { name, color: '#2563EB', hidden: false, commissionBasisPoints: null, ...overrides };
}

/** The seller's ID is `name`. */
export function buildSeller(name, overrides = {}) {
  return { id: name, eventId: 'event', sortOrder: 0, ...buildSellerValues(name), ...overrides };
}

export function indexSellers(sellers) {
  return new Map(sellers.map(seller => [seller.id, seller]));
}

export function buildLine(overrides = {}) {
  return {
    id: 'line',
    description: 'Book',
    unitPriceMinor: 200,
    quantity: 1,
    sellerId: 'Ana',
    quickItemId: null,
    ...overrides,
  };
}

/** Takes the overrides of each line. The lines get the IDs `line1`, `line2` and so on. */
export function buildCart(lines = [], overrides = {}) {
  return {
    ...createCart('cart', 'USD', null),
    lines: lines.map((line, index) => buildLine({ id: `line${index + 1}`, ...line })),
    ...overrides,
  };
}

/** Returns a sale of `lines`, paid exactly unless `cashReceivedMinor` is given. */
export function buildSale(
  lines,
  { number = 1, createdAt = toTimestamp('2027-05-15T10:00'), cashReceivedMinor = null } = {},
) {
  const cart = buildCart(lines, { id: `sale${number}` });
  const totalMinor = cart.lines.reduce((sum, line) => sum + line.unitPriceMinor * line.quantity, 0);
  const metadata = { eventId: 'event', number, createdAt, editedAt: null };
  return createSale(cart, cashReceivedMinor ?? totalMinor, metadata);
}

export function buildPayout(amountMinor, overrides = {}) {
  return {
    id: 'payout',
    eventId: 'event',
    sellerId: 'Ana',
    amountMinor,
    createdAt: toTimestamp('2027-05-15T17:00'),
    ...overrides,
  };
}

export function buildLedger({
  sales = [],
  sellers = [buildSeller('Ana'), buildSeller('Ben')],
  payouts = [],
  commissionBasisPoints = 0,
} = {}) {
  const event = buildEvent({ commissionBasisPoints });
  return { event, sellers, payouts, earningsBySellerId: sumEarningsBySeller(sales) };
}
