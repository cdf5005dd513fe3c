import { buildLine } from '../../test/support/builders';
import { countItems, sumLinesBySeller, validateLine } from './lines';

it('counts the units of all lines', () => {
  expect(countItems([buildLine({ quantity: 3 }), buildLine({ quantity: 2 })])).toBe(5);
});

it('sums lines by seller, in order of first line', () => {
  const lines = [
    buildLine({ sellerId: 'Ben', unitPriceMinor: 600 }),
    buildLine({ sellerId: 'Ana', unitPriceMinor: 400 }),
    buildLine({ sellerId: 'Ben', unitPriceMinor: 100, quantity: 2 }),
  ];

  expect(sumLinesBySeller(lines)).toEqual([
    { sellerId: 'Ben', amountMinor: 800 },
    { sellerId: 'Ana', amountMinor: 400 },
  ]);
});

it('accepts a line at every limit', () => {
  const line = buildLine({
    description: 'x'.repeat(60),
    unitPriceMinor: 99_999_999,
    quantity: 999,
  });

  expect(validateLine(line)).toBeNull();
});

it.each([0, 1000, 1.5])('refuses a quantity of %d', quantity => {
  expect(validateLine(buildLine({ quantity }))).toEqual({ code: 'quantityOutOfRange', limit: 999 });
});

it('refuses a description of 61 characters', () => {
  expect(validateLine(buildLine({ description: 'x'.repeat(61) }))).toEqual({
    code: 'textTooLong',
    limit: 60,
  });
});
