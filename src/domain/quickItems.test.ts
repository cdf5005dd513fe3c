import { buildSeller, indexSellers } from '../../test/support/builders';
import {
  convertFaceValue,
  getDefaultSeller,
  validateQuickItemCount,
  validateQuickItemLabel,
} from './quickItems';

it.each([
  [24, null],
  [25, { code: 'textTooLong', limit: 24 }],
])('answers a label of %i characters with %j', (length, expected) => {
  expect(validateQuickItemLabel('x'.repeat(length))).toEqual(expected);
});

it.each([
  [200, null],
  [201, { code: 'tooManyQuickItems', limit: 200 }],
])('answers a count of %i items with %j', (itemCount, expected) => {
  expect(validateQuickItemCount(itemCount)).toEqual(expected);
});

describe('getDefaultSeller', () => {
  const sellersById = indexSellers([buildSeller('Ana'), buildSeller('Hidden', { hidden: true })]);

  it('returns a visible seller', () => {
    expect(getDefaultSeller({ defaultSellerId: 'Ana' }, sellersById).name).toBe('Ana');
  });

  it.each([null, 'Hidden', 'Deleted'])(
    'returns null for the default seller %s',
    defaultSellerId => {
      expect(getDefaultSeller({ defaultSellerId }, sellersById)).toBeNull();
    },
  );
});

it.each([
  [200, 'USD', 'JPY', 2],
  [250, 'USD', 'JPY', 3],
  [500, 'JPY', 'JOD', 500_000],
  [99_999_999, 'JPY', 'USD', 99_999_999],
])('converts the face value of %i %s to %s as %i', (priceMinor, from, to, expectedMinor) => {
  expect(convertFaceValue(priceMinor, from, to)).toBe(expectedMinor);
});
