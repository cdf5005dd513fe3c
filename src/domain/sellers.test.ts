import { buildCart, buildPayout, buildSale, buildSeller } from '../../test/support/builders';
import {
  appendSeller,
  getSellerBadgeText,
  hasMostlyNumericNames,
  sortSellers,
  validateSellerCount,
  validateSellerDeletion,
  validateSellerName,
} from './sellers';

const buildSellers = names => names.map((name, sortOrder) => buildSeller(name, { sortOrder }));

describe('validateSellerName', () => {
  it.each([
    [' zo\u00EB ', 'Zo\u00EB'],
    [' zoe\u0308 ', 'Zo\u00EB'],
    ['007', '7'],
  ])('refuses %j as a duplicate of %s', (name, existingName) => {
    expect(validateSellerName(name, buildSellers([existingName]))).toEqual({
      code: 'sellerNameTaken',
      name: existingName,
    });
  });

  it('accepts a name that differs by an accent', () => {
    expect(validateSellerName('Zoe', buildSellers(['Zoë']))).toBeNull();
  });

  it.each([
    [0, { code: 'nameRequired' }],
    [40, null],
    [41, { code: 'textTooLong', limit: 40 }],
  ])('answers a name of %i characters with %j', (length, expected) => {
    expect(validateSellerName('x'.repeat(length), [])).toEqual(expected);
  });
});

it.each([
  [1000, null],
  [1001, { code: 'tooManySellers', limit: 1000 }],
])('answers a count of %i sellers with %j', (sellerCount, expected) => {
  expect(validateSellerCount(sellerCount)).toEqual(expected);
});

it.each([
  ['ana', 'A'],
  ['Ana Maria Ruiz', 'AM'],
  ['Ana & Ben', 'AB'],
  ['042', '42'],
  ['🧸', '🧸'],
])('gives %s the badge %s', (name, expected) => {
  expect(getSellerBadgeText(name)).toBe(expected);
});

it('sorts named sellers as added, then numbered sellers numerically', () => {
  const sellers = sortSellers(buildSellers(['10', 'Me', '2', 'Ana']));

  expect(sellers.map(seller => seller.name)).toEqual(['Me', 'Ana', '2', '10']);
});

it.each([
  [['Me', '1', '2'], true],
  [['Me', '1'], false],
])('judges whether %j are mostly numbers', (names, expected) => {
  expect(hasMostlyNumericNames(buildSellers(names))).toBe(expected);
});

describe('validateSellerDeletion', () => {
  const [ana, ben] = buildSellers(['Ana', 'Ben']);
  const references = { sellers: [ana, ben], sales: [], payouts: [], cart: buildCart() };

  it('ignores the records of other sellers', () => {
    const anaRecords = {
      sales: [buildSale([{}])],
      payouts: [buildPayout(1)],
      cart: buildCart([{}]),
    };

    expect(validateSellerDeletion(ben, { ...references, ...anaRecords })).toBeNull();
  });

  it.each([
    ['sellerHasSales', { sales: [buildSale([{ unitPriceMinor: 0 }])] }],
    ['sellerHasPayouts', { payouts: [buildPayout(100)] }],
    ['sellerInCart', { cart: buildCart([{}]) }],
    ['lastVisibleSeller', { sellers: [ana, { ...ben, hidden: true }] }],
  ])('refuses with %s', (code, overrides) => {
    expect(validateSellerDeletion(ana, { ...references, ...overrides })).toEqual({
      code,
      name: 'Ana',
    });
  });
});

it('appends a seller after the last sort order', () => {
  const values = { id: 'new', eventId: 'event', name: 'Ben', color: '#DC2626' };

  expect(appendSeller([buildSeller('Ana', { sortOrder: 4 })], values)[1].sortOrder).toBe(5);
});
