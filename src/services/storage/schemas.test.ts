import { buildSale } from '../../../test/support/builders';
import { isSale, isTombstone } from './schemas';

const sale = buildSale([{}]);
const sellerIds = new Set(['Ana']);

describe('isSale', () => {
  it('accepts a sale', () => {
    expect(isSale(sale, 1, sellerIds)).toBe(true);
  });

  it.each([
    ['null', null],
    ['another number', { ...sale, number: 2 }],
    ['a missing eventId', { ...sale, eventId: undefined }],
    ['a malformed time', { ...sale, createdAt: '2027-13-01T00:00:00.000Z' }],
    ['a fractional total', { ...sale, totalMinor: 1.5 }],
    ['a null line', { ...sale, lines: [null] }],
    ['an unknown seller', buildSale([{ sellerId: 'Ben' }])],
  ])('refuses %s', (_title, value) => {
    expect(isSale(value, 1, sellerIds)).toBe(false);
  });
});

it.each([
  [{ id: 'sale', deleted: true }, true],
  [{ deleted: true }, false],
  [undefined, false],
])('judges whether %j is a tombstone', (value, expected) => {
  expect(isTombstone(value)).toBe(expected);
});
